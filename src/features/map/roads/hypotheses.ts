/**
 * A beam search for the vehicle's path along the roads (online Viterbi map matching). Costs are
 * negative log-likelihoods, so they add up and the lowest is the most likely.
 */
import type { PositionFix } from '../../../shared/services/positioning';
import { getHeadingDeltaDeg, toLonLat } from '../../../shared/utils/geo';
import { clamp, toRadians } from '../../../shared/utils/math';
import { getCourseDeg } from '../position/fixRules';
import type { Road, RoadNetwork, RoadSegment } from './RoadNetwork';

const MAX_HYPOTHESIS_COUNT = 16;

/** A road has width and is mapped with some error, however accurate the fix is. */
const MIN_POSITION_SIGMA_M = 7;
const SEARCH_RADIUS_SIGMAS = 5;
const MAX_SEARCH_RADIUS_M = 100;
const TRAVEL_SIGMA_M = 4;
const COURSE_SIGMA_DEG = 12;

/** Caps the effect of one wrong course, as in the middle of a turn. */
const MAX_COURSE_COST = 8;
const ROAD_CHANGE_COST = 0.5;
const AGAINST_ONE_WAY_COST = 2;
/** Driveways and car park aisles run beside many streets and are driven far less. */
const UNNAMED_ROAD_COST = 0.3;
const UNNAMED_START_COST = 1;
/** For a move that no road explains: a U-turn, a crossing of open ground or a wrong earlier match. */
const DISCONTINUITY_COST = 12;

/** One position that the vehicle may be at, with the cost of the best path that leads there. */
export interface Hypothesis {
  segment: RoadSegment;
  offsetM: number;
  cost: number;
}

interface Observation {
  network: RoadNetwork;
  fix: PositionFix;
  /** The distance driven since the previous fix. */
  travelM: number;
}

/** Returns the hypotheses after `observation`, the most likely first, or none away from any road. */
export function advanceHypotheses(previous: Hypothesis[], observation: Observation): Hypothesis[] {
  const { network, fix } = observation;
  const bestBySegment = new Map<RoadSegment, Hypothesis>();
  for (const segment of network.findSegmentsNear(toLonLat(fix), getSearchRadiusM(fix))) {
    bestBySegment.set(segment, startHypothesis(segment, observation));
  }

  for (const prediction of previous.flatMap(hypothesis => predictMoves(hypothesis, observation))) {
    const best = bestBySegment.get(prediction.segment);
    if (best && prediction.cost < best.cost) {
      const candidate = correctPrediction(prediction, observation);
      bestBySegment.set(prediction.segment, candidate.cost < best.cost ? candidate : best);
    }
  }

  const hypotheses = [...bestBySegment.values()].sort((first, second) => first.cost - second.cost);
  const lowestCost = hypotheses[0]?.cost ?? 0;
  return hypotheses
    .slice(0, MAX_HYPOTHESIS_COUNT)
    .map(hypothesis => ({ ...hypothesis, cost: hypothesis.cost - lowestCost }));
}

/** True if a crew would call both by the same name. */
export function isSameRoad(first: Road, second: Road): boolean {
  return (first.name ?? first.roadNumber) === (second.name ?? second.roadNumber);
}

/** Returns the hypothesis that the vehicle is on `segment`, whatever came before. */
function startHypothesis(segment: RoadSegment, observation: Observation): Hypothesis {
  const cost = DISCONTINUITY_COST + (isNamed(segment.road) ? 0 : UNNAMED_START_COST);
  return correctPrediction(
    { segment, offsetM: projectFix(segment, observation), cost },
    observation,
  );
}

/**
 * Returns each segment that the vehicle could have reached. `offsetM` is where the distance driven
 * puts it, which may be before the segment's start or beyond its end.
 */
function predictMoves(origin: Hypothesis, { network, fix, travelM }: Observation): Hypothesis[] {
  const predictions = new Map<RoadSegment, Hypothesis>();
  const originSegment = network.findSegment(origin.segment) ?? origin.segment;
  predictions.set(originSegment, {
    segment: originSegment,
    offsetM: origin.offsetM + travelM,
    cost: origin.cost,
  });
  // A Map's iterator also visits the entries added meanwhile, which makes this breadth-first.
  for (const { segment, offsetM, cost } of predictions.values()) {
    const nextOffsetM = offsetM - segment.lengthM;
    if (nextOffsetM < -getSearchRadiusM(fix) / 2) {
      continue;
    }
    for (const next of network.getNextSegments(segment)) {
      if (!predictions.has(next)) {
        const changeCost = isSameRoad(segment.road, next.road) ? 0 : ROAD_CHANGE_COST;
        predictions.set(next, { segment: next, offsetM: nextOffsetM, cost: cost + changeCost });
      }
    }
  }
  return [...predictions.values()];
}

/** Moves `prediction` to the point of its segment that best fits both it and the fix. */
function correctPrediction(prediction: Hypothesis, observation: Observation): Hypothesis {
  const { segment } = prediction;
  const { network, fix } = observation;
  const positionSigmaM = getPositionSigmaM(fix);
  const fixWeight = TRAVEL_SIGMA_M ** 2 / (TRAVEL_SIGMA_M ** 2 + positionSigmaM ** 2);
  const blendedOffsetM =
    fixWeight * projectFix(segment, observation) + (1 - fixWeight) * prediction.offsetM;
  const offsetM = clamp(blendedOffsetM, 0, segment.lengthM);
  const point = network.ruler.destination(segment.start, offsetM, segment.bearingDeg);
  const cost =
    prediction.cost +
    getGaussianCost(offsetM - prediction.offsetM, TRAVEL_SIGMA_M) +
    getGaussianCost(network.ruler.distance(point, toLonLat(fix)), positionSigmaM) +
    getSegmentCost(segment, fix);
  return { segment, offsetM, cost };
}

function getSegmentCost(
  { road, bearingDeg, isAgainstOneWay }: RoadSegment,
  fix: PositionFix,
): number {
  const courseErrorDeg = getHeadingDeltaDeg(bearingDeg, getCourseDeg(fix) ?? bearingDeg);
  return (
    Math.min(getGaussianCost(courseErrorDeg, COURSE_SIGMA_DEG), MAX_COURSE_COST) +
    (isAgainstOneWay ? AGAINST_ONE_WAY_COST : 0) +
    (isNamed(road) ? 0 : UNNAMED_ROAD_COST)
  );
}

/** Returns how far along the segment's line the fix lies. It is negative before the start. */
function projectFix(segment: RoadSegment, { network: { ruler }, fix }: Observation): number {
  const point = toLonLat(fix);
  const angleDeg = ruler.bearing(segment.start, point) - segment.bearingDeg;
  return ruler.distance(segment.start, point) * Math.cos(toRadians(angleDeg));
}

function isNamed({ name, roadNumber }: Road): boolean {
  return name !== null || roadNumber !== null;
}

function getPositionSigmaM(fix: PositionFix): number {
  return Math.max(fix.accuracyM, MIN_POSITION_SIGMA_M);
}

function getSearchRadiusM(fix: PositionFix): number {
  return Math.min(SEARCH_RADIUS_SIGMAS * getPositionSigmaM(fix), MAX_SEARCH_RADIUS_M);
}

function getGaussianCost(error: number, sigma: number): number {
  return (error / sigma) ** 2 / 2;
}
