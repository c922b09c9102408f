import type { Maneuver } from '../../../shared/api/generated';
import { isMoving } from '../../map/position/fixRules';
import { getItemAt } from '../../routing/sortedArrays';
import type { GuidanceState } from './types';

const MAX_START_DISTANCE_M = 20;

export function getSpeedMps(state: GuidanceState): number {
  return state.lastFix?.speedMps ?? 0;
}

export function isOnRoute(state: GuidanceState): boolean {
  return state.hasJoinedRoute && state.deviationStartedAt === null && !state.hasArrived;
}

/** A route from a standstill can start in either direction, so the vehicle may face against it. */
export function isWaitingAtStart(state: GuidanceState): boolean {
  const { lastFix, distanceM } = state;
  return (
    isOnRoute(state) && distanceM <= MAX_START_DISTANCE_M && lastFix !== null && !isMoving(lastFix)
  );
}

export function getCurrentManeuver({ route, maneuverIndex }: GuidanceState): Maneuver {
  return getItemAt(route.maneuvers, maneuverIndex);
}

/** Returns where `maneuver` is complete: a roundabout's exit, or the junction itself. */
export function getManeuverEndM(maneuver: Maneuver): number {
  return maneuver.exitDistanceFromStartM ?? maneuver.distanceFromStartM;
}

/** Returns the distance to the current manoeuvre or, once on a roundabout, to its exit. */
export function getDistanceToManeuverM(state: GuidanceState): number {
  const maneuver = getCurrentManeuver(state);
  const distanceToEntryM = maneuver.distanceFromStartM - state.distanceM;
  return distanceToEntryM > 0
    ? distanceToEntryM
    : Math.max(0, getManeuverEndM(maneuver) - state.distanceM);
}

export function getRemainingDistanceM({ route, distanceM }: GuidanceState): number {
  return route.distanceM - distanceM;
}
