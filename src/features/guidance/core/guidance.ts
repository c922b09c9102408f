import type { Route } from '../../../shared/api/generated';
import type { PositionFix } from '../../../shared/services/positioning';
import { isLowAccuracy, isMoving } from '../../map/position/fixRules';
import { createRouteLine } from '../../routing/routeLine';
import { findRouteSegmentAt } from '../../routing/routeSegments';
import { findIntervalIndex } from '../../routing/sortedArrays';
import { isOffRoute, trackDeviation } from './deviation';
import { getLeadDistanceM, LEADS } from './leadDistances';
import { addMissingVelocity } from './missingVelocity';
import { schedulePrompts } from './prompts';
import { matchFixToRoute } from './routeMatching';
import {
  getCurrentManeuver,
  getManeuverEndM,
  getRemainingDistanceM,
  getSpeedMps,
  isOnRoute,
} from './selectors';
import type { GuidanceState, GuidanceUpdate } from './types';

/** A manoeuvre stays current this far past its junction, so noise cannot clear it too soon. */
const MANEUVER_PASSED_MARGIN_M = 8;
const SIGNAL_TIMEOUT_MS = 2500;
/** How long dead reckoning continues outside a tunnel, where the vehicle may have turned off. */
const MAX_OPEN_ROAD_ESTIMATE_MS = 30_000;

/** `distanceM` above 0 resumes a route on which the vehicle had already made that progress. */
export function createGuidanceState(route: Route, distanceM = 0): GuidanceState {
  return {
    route,
    line: createRouteLine(route),
    updatedAt: 0,
    lastFix: null,
    distanceM,
    measuredDistanceM: distanceM,
    isEstimated: false,
    estimateExpiresAt: 0,
    hasJoinedRoute: distanceM > 0,
    minOffsetM: Infinity,
    deviationStartedAt: null,
    hasArrived: false,
    maneuverIndex: findManeuverIndex(route, distanceM),
    promptStage: 'none',
    warnedExemptionCount: 0,
    activeExemptions: [],
  };
}

export function advanceGuidance(previous: GuidanceState, rawFix: PositionFix): GuidanceUpdate {
  if (previous.hasArrived) {
    return { state: previous, effects: [] };
  }
  if (isLowAccuracy(rawFix)) {
    return estimateGuidance(previous, rawFix.at);
  }
  const fix = addMissingVelocity(rawFix, previous.lastFix);
  const match = matchFixToRoute(previous, fix);
  const state: GuidanceState = {
    ...previous,
    ...trackDeviation(previous, fix, match),
    updatedAt: fix.at,
    lastFix: fix,
    isEstimated: false,
    estimateExpiresAt: fix.at + MAX_OPEN_ROAD_ESTIMATE_MS,
  };
  if (!isOnRoute(state)) {
    return { state, effects: isOffRoute(state) ? [{ type: 'offRoute' }] : [] };
  }
  // Only a fix that corrects an estimate may bring back a manoeuvre that was counted as passed.
  const minManeuverIndex = previous.isEstimated ? 0 : previous.maneuverIndex;
  const moved = {
    ...moveAlongRoute(state, match.distanceM, minManeuverIndex),
    measuredDistanceM: match.distanceM,
  };
  const update = isAtDestination(moved) ? completeRoute(moved) : schedulePrompts(moved);
  return isOffRoute(previous)
    ? { ...update, effects: [{ type: 'backOnRoute' }, ...update.effects] }
    : update;
}

/** Dead reckoning at the last speed once fixes have stopped. `at` is on the clock of the fixes. */
export function estimateGuidance(previous: GuidanceState, at: number): GuidanceUpdate {
  if (!canEstimate(previous, at)) {
    return { state: previous, effects: [] };
  }
  const { route, updatedAt, maneuverIndex } = previous;
  const travelledM = (getSpeedMps(previous) * (at - updatedAt)) / 1000;
  const distanceM = Math.min(route.distanceM, previous.distanceM + travelledM);
  const isInTunnel = findRouteSegmentAt(route, distanceM)?.isTunnel;
  return schedulePrompts({
    ...moveAlongRoute(previous, distanceM, maneuverIndex),
    updatedAt: at,
    isEstimated: true,
    estimateExpiresAt: isInTunnel ? at + MAX_OPEN_ROAD_ESTIMATE_MS : previous.estimateExpiresAt,
  });
}

function canEstimate(state: GuidanceState, at: number): boolean {
  const { lastFix, updatedAt, estimateExpiresAt } = state;
  return (
    lastFix !== null &&
    isMoving(lastFix) &&
    isOnRoute(state) &&
    at - lastFix.at >= SIGNAL_TIMEOUT_MS &&
    at > updatedAt &&
    at <= estimateExpiresAt
  );
}

function moveAlongRoute(
  state: GuidanceState,
  distanceM: number,
  minManeuverIndex: number,
): GuidanceState {
  const maneuverIndex = Math.max(minManeuverIndex, findManeuverIndex(state.route, distanceM));
  const promptStage = maneuverIndex === state.maneuverIndex ? state.promptStage : 'none';
  return { ...state, distanceM, maneuverIndex, promptStage };
}

function findManeuverIndex(route: Route, distanceM: number): number {
  return findIntervalIndex(route.maneuvers, distanceM - MANEUVER_PASSED_MARGIN_M, getManeuverEndM);
}

/** Arrival is measured along the route, which can pass close to its own end much earlier. */
function isAtDestination(state: GuidanceState): boolean {
  const lastTurnM = state.route.maneuvers.at(-2)?.distanceFromStartM ?? 0;
  return (
    getRemainingDistanceM(state) <= getLeadDistanceM(LEADS.arrival, getSpeedMps(state)) &&
    state.distanceM >= lastTurnM - MANEUVER_PASSED_MARGIN_M
  );
}

function completeRoute(previous: GuidanceState): GuidanceUpdate {
  const { distanceM, maneuvers, walkDistanceM } = previous.route;
  const state = {
    ...previous,
    hasArrived: true,
    distanceM,
    maneuverIndex: maneuvers.length - 1,
    activeExemptions: [],
  };
  const maneuver = getCurrentManeuver(state);
  return { state, effects: [{ type: 'arrival', maneuver, walkDistanceM }] };
}
