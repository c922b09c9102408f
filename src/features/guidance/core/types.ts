import type { ExemptionUse, Maneuver, Route, RouteSegment } from '../../../shared/api/generated';
import type { PositionFix } from '../../../shared/services/positioning';
import type { RouteLine } from '../../routing/routeLine';

/** The last prompt that was played for the current manoeuvre. */
export type PromptStage = 'none' | 'followRoad' | 'early' | 'final' | 'roundaboutExit';

export interface GuidanceState {
  route: Route;
  line: RouteLine;
  /** The time of this state, on the clock of the fixes. */
  updatedAt: number;
  /** The last fix that was accurate enough to use. */
  lastFix: PositionFix | null;
  /** Progress along the route. */
  distanceM: number;
  /** Progress at the last fix on the route. It trails `distanceM` while that is estimated. */
  measuredDistanceM: number;
  /** Whether `distanceM` comes from dead reckoning. */
  isEstimated: boolean;
  estimateExpiresAt: number;

  hasJoinedRoute: boolean;
  /** The nearest that the vehicle has been to the route. */
  minOffsetM: number;
  /** The first of the consecutive fixes that are away from the route or against its direction. */
  deviationStartedAt: number | null;
  hasArrived: boolean;

  /** The manoeuvre that the vehicle is approaching or making. */
  maneuverIndex: number;
  promptStage: PromptStage;
  warnedExemptionCount: number;
  /** The exemptions that have been announced and not yet passed. */
  activeExemptions: ExemptionUse[];
}

export interface ManeuverAlert {
  type: 'maneuverAlert';
  stage: 'early' | 'final';
  maneuver: Maneuver;
  distanceM: number;
  /** The manoeuvres that follow closely, each announced with "then". */
  followingManeuvers: Maneuver[];
}

export type Prompt =
  | ManeuverAlert
  | { type: 'followRoad'; road: RouteSegment | undefined; distanceM: number }
  | { type: 'roundaboutExit'; maneuver: Maneuver; distanceM: number }
  | { type: 'exemptionWarning'; exemption: ExemptionUse }
  | { type: 'arrival'; maneuver: Maneuver; walkDistanceM: number };

/** `offRoute` repeats with every fix for as long as the vehicle is off the route. */
export type GuidanceEffect = Prompt | { type: 'offRoute' } | { type: 'backOnRoute' };

export interface GuidanceUpdate {
  state: GuidanceState;
  effects: GuidanceEffect[];
}
