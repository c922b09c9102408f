/**
 * The ranking of the roads on which a route could start or end. A snap's score is its distance plus
 * a penalty, so a road with a penalty of 40 m is chosen only if it is that much closer.
 */

import TinyQueue from 'tinyqueue';
import type { RouteDestination, RouteOrigin } from '../../../shared/api/generated';
import type { OverridesByEdge } from './costs';
import type { Graph } from './Graph';
import { EdgeFlag, RoadClass } from './graphFormat';
import {
  compareSnaps,
  getAlignment,
  isSamePoint,
  iterateSnaps,
  SAME_POINT_TOLERANCE_DM,
  UNIT_VECTOR_LENGTH,
  type Snap,
} from './projection';
import { addClosureSnaps } from './trafficOverrides';

const CARRIAGEWAY_HALF_WIDTH_DM = 80;
const MAX_HARD_SHOULDER_DISTANCE_DM = 150;
const ALLEY_HALF_WIDTH_DM = 30;
const MAX_OWN_STREET_DISTANCE_DM = 1500;

const NO_FRONTAGE_PENALTY_DM = 2000;
const DETACHED_PENALTY_DM = 500;
const ALLEY_PENALTY_DM = 250;
const OTHER_STREET_PENALTY_DM = 1500;
const DRIVE_PENALTY_DM = 400;
const OPPOSITE_HEADING_PENALTY_DM = 400;

/** Equally good snaps at one point: both directions of a road, or a junction's arms. */
export type SnapGroup = [Snap, ...Snap[]];
type GetPenalty = (snap: Snap) => number;

interface ScoredSnap {
  score: number;
  snap: Snap;
}

/** Yields the points where the vehicle may be, best first. */
export function rankOrigins(graph: Graph, origin: RouteOrigin): Iterable<SnapGroup> {
  const { headingDeg } = origin;
  return rankPoints(skipDuplicates(iterateSnaps(graph, origin)), snap =>
    headingDeg == null
      ? getRoadPenaltyDm(snap, MAX_HARD_SHOULDER_DISTANCE_DM)
      : getHeadingPenaltyDm(snap, headingDeg),
  );
}

/** Yields the points where the vehicle may stop, best first. */
export function rankDestinations(
  graph: Graph,
  destination: RouteDestination,
  overrides: OverridesByEdge,
): Iterable<SnapGroup> {
  const { street, entrance } = destination;
  const snaps = addClosureSnaps(graph, iterateSnaps(graph, entrance ?? destination), overrides);
  const streetKey = entrance ? '' : normaliseStreet(street ?? '');
  const streetSnap = streetKey && findStreetNearby(iterateSnaps(graph, destination), streetKey);
  if (streetSnap) {
    return rankPoints(snaps, snap => getAddressPenaltyDm(snap, streetKey, streetSnap.distanceDm));
  }
  const motorwayRadiusDm = street || entrance ? 0 : CARRIAGEWAY_HALF_WIDTH_DM;
  return rankPoints(snaps, snap => getRoadPenaltyDm(snap, motorwayRadiusDm));
}

function* skipDuplicates(snaps: Iterable<Snap>): Iterable<Snap> {
  for (const snap of snaps) {
    if (!(snap.flags & EdgeFlag.DUPLICATE)) {
      yield snap;
    }
  }
}

/** Returns a key that is equal for "St. Paul's Road" and "Saint Pauls Road". */
function normaliseStreet(name: string): string {
  return name
    .toLowerCase()
    .replace(/saint /g, 'st')
    .replace(/[^a-z0-9]/g, '');
}

function isOnStreet({ name, number }: Snap, streetKey: string): boolean {
  return normaliseStreet(name) === streetKey || normaliseStreet(number) === streetKey;
}

function findStreetNearby(snaps: Iterable<Snap>, streetKey: string): Snap | undefined {
  for (const snap of snaps) {
    if (snap.distanceDm > MAX_OWN_STREET_DISTANCE_DM) {
      break;
    }
    if (isOnStreet(snap, streetKey)) {
      return snap;
    }
  }
  return undefined;
}

function getAddressPenaltyDm(snap: Snap, streetKey: string, streetDistanceDm: number): number {
  if (isOnStreet(snap, streetKey)) {
    return snap.flags & EdgeFlag.TUNNEL ? NO_FRONTAGE_PENALTY_DM : 0;
  }
  const mayBeOwnDrive = isDrive(snap) && snap.distanceDm < streetDistanceDm;
  const penaltyDm = mayBeOwnDrive ? DRIVE_PENALTY_DM : OTHER_STREET_PENALTY_DM;
  return penaltyDm + getRoadPenaltyDm(snap, 0);
}

function isDrive({ roadClass, name, flags }: Snap): boolean {
  return roadClass <= RoadClass.SERVICE && !name && !(flags & EdgeFlag.ALLEY);
}

/** Penalises roads that buildings do not face, but no motorway within `motorwayRadiusDm`. */
function getRoadPenaltyDm(
  { flags, roadClass, distanceDm }: Snap,
  motorwayRadiusDm: number,
): number {
  if (flags & EdgeFlag.TUNNEL) {
    return NO_FRONTAGE_PENALTY_DM;
  }
  if (roadClass === RoadClass.MOTORWAY) {
    return distanceDm < motorwayRadiusDm ? 0 : NO_FRONTAGE_PENALTY_DM;
  }
  if (flags & EdgeFlag.DETACHED) {
    return DETACHED_PENALTY_DM;
  }
  return flags & EdgeFlag.ALLEY && distanceDm > ALLEY_HALF_WIDTH_DM ? ALLEY_PENALTY_DM : 0;
}

function getHeadingPenaltyDm(snap: Snap, headingDeg: number): number {
  const maxAlignment = UNIT_VECTOR_LENGTH * UNIT_VECTOR_LENGTH;
  const misalignment = Math.max(maxAlignment - getAlignment(snap, headingDeg), 0);
  const penaltyDm = Math.floor((OPPOSITE_HEADING_PENALTY_DM * misalignment) / (2 * maxAlignment));
  return penaltyDm + (snap.flags & EdgeFlag.DETACHED ? DETACHED_PENALTY_DM : 0);
}

/** Sorts lazily. `snaps` ascend by distance, so no later one scores below its own distance. */
function* sortByScore(snaps: Iterable<Snap>, getPenaltyDm: GetPenalty): Iterable<ScoredSnap> {
  const pending = new TinyQueue<ScoredSnap>(
    [],
    (first, second) => first.score - second.score || compareSnaps(first.snap, second.snap),
  );
  for (const snap of snaps) {
    while (pending.length > 0 && pending.peek()!.score < snap.distanceDm) {
      yield pending.pop()!;
    }
    pending.push({ score: snap.distanceDm + getPenaltyDm(snap), snap });
  }
  while (pending.length > 0) {
    yield pending.pop()!;
  }
}

function* rankPoints(snaps: Iterable<Snap>, getPenaltyDm: GetPenalty): Iterable<SnapGroup> {
  let group: SnapGroup | undefined;
  let groupScore = 0;
  for (const { score, snap } of sortByScore(snaps, getPenaltyDm)) {
    const isTied = score - groupScore <= SAME_POINT_TOLERANCE_DM;
    if (group && isTied && isSamePoint(group[0], snap)) {
      group.push(snap);
      continue;
    }
    if (group) {
      yield group;
    }
    group = [snap];
    groupScore = score;
  }
  if (group) {
    yield group;
  }
}
