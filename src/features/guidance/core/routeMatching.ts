import type { PositionFix } from '../../../shared/services/positioning';
import { getDistanceM, getHeadingDeltaDeg } from '../../../shared/utils/geo';
import { getCourseDeg } from '../../map/position/fixRules';
import {
  getPointAt,
  getSegmentsBetween,
  projectOntoSegments,
  type LineSegment,
  type Projection,
} from '../../routing/routeLine';
import { getSpeedMps } from './selectors';
import type { GuidanceState } from './types';

const SEARCH_BEHIND_M = 30;
const SEARCH_AHEAD_M = 60;
/** The most by which the road between two fixes is taken to exceed the straight line. */
const MAX_DETOUR_FACTOR = 3;

// The costs that separate two parts of the route near one fix, in metres of offset.
const OPPOSITE_COURSE_COST_M = 45;
const MAX_PROGRESS_ERROR_COST_M = 30;
const PROGRESS_ERROR_COST_PER_M = 0.5;

/** The share of a progress error that one fix corrects. The rest is treated as noise. */
const SMOOTHING_GAIN = 0.35;
const MAX_SMOOTHED_ERROR_M = 35;
const MAX_SMOOTHED_COURSE_ERROR_DEG = 60;

export interface RouteMatch {
  /** Progress along the route, smoothed with the vehicle's speed. */
  distanceM: number;
  offsetM: number;
  /** From 0 to 180. It is 0 when the fix has no course. */
  courseErrorDeg: number;
}

/** Searches only near the current progress, so its cost does not depend on the route's length. */
export function matchFixToRoute(state: GuidanceState, fix: PositionFix): RouteMatch {
  const predictedM = state.distanceM + getTravelledDistanceM(state, fix);
  const projection = projectOntoSegments(getNearbySegments(state, fix), fix, candidate =>
    getMatchCostM(candidate, fix, predictedM),
  );
  const errorM = projection.distanceM - predictedM;
  // The course check stops the prediction from taking a turn that the vehicle has missed.
  const isPredictionUsable =
    state.lastFix !== null &&
    !state.isEstimated &&
    Math.abs(errorM) <= MAX_SMOOTHED_ERROR_M &&
    getCourseErrorDeg(getPointAt(state.line, predictedM), fix) <= MAX_SMOOTHED_COURSE_ERROR_DEG;
  const distanceM = isPredictionUsable
    ? predictedM + errorM * SMOOTHING_GAIN
    : projection.distanceM;
  return {
    distanceM: Math.min(state.line.lengthM, distanceM),
    offsetM: projection.offsetM,
    courseErrorDeg: getCourseErrorDeg(projection, fix),
  };
}

function getTravelledDistanceM(state: GuidanceState, fix: PositionFix): number {
  const elapsedS = state.lastFix ? Math.max(0, fix.at - state.updatedAt) / 1000 : 0;
  return ((getSpeedMps(state) + (fix.speedMps ?? 0)) / 2) * elapsedS;
}

function getNearbySegments(state: GuidanceState, fix: PositionFix): LineSegment[] {
  const { line, distanceM, measuredDistanceM } = state;
  const displacementM = getDistanceM(getPointAt(line, measuredDistanceM), fix);
  const farthestM = Math.max(distanceM, measuredDistanceM + displacementM * MAX_DETOUR_FACTOR);
  return getSegmentsBetween(line, measuredDistanceM - SEARCH_BEHIND_M, farthestM + SEARCH_AHEAD_M);
}

function getMatchCostM(candidate: Projection, fix: PositionFix, expectedDistanceM: number): number {
  const progressErrorM = Math.abs(candidate.distanceM - expectedDistanceM);
  return (
    candidate.offsetM +
    (getCourseErrorDeg(candidate, fix) / 180) * OPPOSITE_COURSE_COST_M +
    Math.min(MAX_PROGRESS_ERROR_COST_M, progressErrorM * PROGRESS_ERROR_COST_PER_M)
  );
}

function getCourseErrorDeg({ headingDeg }: { headingDeg: number }, fix: PositionFix): number {
  return Math.abs(getHeadingDeltaDeg(headingDeg, getCourseDeg(fix) ?? headingDeg));
}
