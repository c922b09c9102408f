/**
 * Projection of a position onto the edges around it. To get the server's integers, it does the
 * server's floating-point operations in the same order.
 */

import type { Position } from '../../../shared/api/generated';
import { toRadians } from '../../../shared/utils/math';
import { RouteError } from '../../routing/routeError';
import {
  locateOffset,
  orientOffset,
  roundHalfUp,
  fromMicrodegrees,
  toMicrodegrees,
  type Point,
} from './geometry';
import type { Graph } from './Graph';
import { DM_PER_MICRODEGREE, EdgeFlag, PAGE_MASK } from './graphFormat';

const COVERAGE_RADIUS_DM = 20_000;
const SEARCH_RADII_DM = [600, 1_200, 2_500, 7_500, COVERAGE_RADIUS_DM];
const RADIANS_PER_MICRODEGREE = Math.PI / 180_000_000;
export const SAME_POINT_TOLERANCE_DM = 10;
export const UNIT_VECTOR_LENGTH = 1000;

/** The point of an edge that is closest to a position. */
export interface Snap {
  distanceDm: number;
  edge: number;
  offsetDm: number;
  /** With `northDm`, the vector from the position to the point. */
  eastDm: number;
  northDm: number;
  /** With `directionNorth`, the direction of travel there, of length UNIT_VECTOR_LENGTH. */
  directionEast: number;
  directionNorth: number;
  lengthDm: number;
  rule: number;
  flags: number;
  roadClass: number;
  name: string;
  number: string;
}

/** In decimetres: the vector to the closest point, and the vector of the segment that it is on. */
interface Projection {
  edge: number;
  square: number;
  pointOffset: number;
  east: number;
  north: number;
  dx: number;
  dy: number;
}

/** The scales are in decimetres per microdegree. */
interface Circle extends Point {
  radiusDm: number;
  latScale: number;
  lonScale: number;
}

export function compareSnaps(first: Snap, second: Snap): number {
  return (
    first.distanceDm - second.distanceDm ||
    first.edge - second.edge ||
    first.offsetDm - second.offsetDm
  );
}

/** Returns the decimetres per microdegree of longitude, from a Taylor series of the cosine. */
function getLongitudeScale(lat: number): number {
  const radians = lat * RADIANS_PER_MICRODEGREE;
  const square = radians * radians;
  const cosine = 1 - (square / 2) * (1 - (square / 12) * (1 - (square / 30) * (1 - square / 56)));
  return cosine * DM_PER_MICRODEGREE;
}

/** Returns undefined if the edge is not in `circle`. */
function projectOntoEdge(graph: Graph, edge: number, circle: Circle): Projection | undefined {
  const { lat, lon, latScale, lonScale } = circle;
  const { firstPoints, pointCounts, pointLats, pointLons, pointOffsetsDm } =
    graph.getDetailPage(edge);
  const index = edge & PAGE_MASK;
  const lastPoint = firstPoints[index]! + pointCounts[index]! - 1;
  let minSquare = circle.radiusDm * circle.radiusDm;
  let closest;
  for (let point = firstPoints[index]!; point < lastPoint; point++) {
    const x = (pointLons[point]! - lon) * lonScale;
    const y = (pointLats[point]! - lat) * latScale;
    const dx = (pointLons[point + 1]! - pointLons[point]!) * lonScale;
    const dy = (pointLats[point + 1]! - pointLats[point]!) * latScale;
    const fraction = Math.min(Math.max(-(x * dx + y * dy) / Math.max(dx * dx + dy * dy, 1), 0), 1);
    const east = x + fraction * dx;
    const north = y + fraction * dy;
    const square = east * east + north * north;
    if (square < minSquare) {
      const startDm = pointOffsetsDm[point]!;
      const pointOffset = startDm + fraction * (pointOffsetsDm[point + 1]! - startDm);
      closest = { edge, square, pointOffset, east, north, dx, dy };
      minSquare = square;
    }
  }
  return closest;
}

function getDistanceDm({ square }: Projection): number {
  return roundHalfUp(Math.sqrt(square));
}

function createSnap(graph: Graph, projection: Projection): Snap {
  const { edge, dx, dy } = projection;
  const record = graph.getEdge(edge);
  const { roadClasses, texts, names, numbers } = graph.getDetailPage(edge);
  const index = edge & PAGE_MASK;
  const sign = record.flags & EdgeFlag.REVERSED ? -1 : 1;
  const normaliser = (sign * UNIT_VECTOR_LENGTH) / Math.max(Math.sqrt(dx * dx + dy * dy), 1);
  return {
    distanceDm: getDistanceDm(projection),
    edge,
    offsetDm: orientOffset(record, roundHalfUp(projection.pointOffset)),
    eastDm: roundHalfUp(projection.east),
    northDm: roundHalfUp(projection.north),
    directionEast: roundHalfUp(dx * normaliser),
    directionNorth: roundHalfUp(dy * normaliser),
    lengthDm: record.lengthDm,
    rule: record.rule,
    flags: record.flags,
    roadClass: roadClasses[index]!,
    name: texts[names[index]!]!,
    number: texts[numbers[index]!]!,
  };
}

/** Returns a snap for each edge within `radiusDm`, closest first. */
export function listSnaps(graph: Graph, { lat, lon }: Position, radiusDm: number): Snap[] {
  const circle = {
    lat: toMicrodegrees(lat),
    lon: toMicrodegrees(lon),
    radiusDm: radiusDm + SAME_POINT_TOLERANCE_DM,
    latScale: DM_PER_MICRODEGREE,
    lonScale: getLongitudeScale(toMicrodegrees(lat)),
  };
  const latRadius = fromMicrodegrees(circle.radiusDm / circle.latScale);
  const lonRadius = fromMicrodegrees(circle.radiusDm / circle.lonScale);
  return graph
    .listEdges([lon - lonRadius, lat - latRadius, lon + lonRadius, lat + latRadius])
    .map(edge => projectOntoEdge(graph, edge, circle))
    .filter(projection => projection !== undefined)
    .filter(projection => getDistanceDm(projection) <= radiusDm)
    .map(projection => createSnap(graph, projection))
    .sort(compareSnaps);
}

/** Yields the snaps of `position` from the closest outwards, searching only as far as needed. */
export function* iterateSnaps(graph: Graph, position: Position): Generator<Snap, void> {
  let yieldedCount = 0;
  for (const radiusDm of SEARCH_RADII_DM) {
    const snaps = listSnaps(graph, position, radiusDm);
    yield* snaps.slice(yieldedCount);
    yieldedCount = snaps.length;
  }
  if (yieldedCount === 0) {
    throw new RouteError('outsideCoverage');
  }
}

/** Returns the snap of the same position at another offset of the same edge. */
export function moveSnap(graph: Graph, snap: Snap, offsetDm: number): Snap {
  const from = locateOffset(graph, snap.edge, snap.offsetDm);
  const to = locateOffset(graph, snap.edge, offsetDm);
  const eastDm = snap.eastDm + roundHalfUp((to.lon - from.lon) * getLongitudeScale(to.lat));
  const northDm = snap.northDm + roundHalfUp((to.lat - from.lat) * DM_PER_MICRODEGREE);
  const distanceDm = Math.floor(Math.sqrt(eastDm * eastDm + northDm * northDm));
  return { ...snap, distanceDm: Math.max(distanceDm, snap.distanceDm), offsetDm, eastDm, northDm };
}

/** Returns whether two snaps of one position coincide, as those at a junction do. */
export function isSamePoint(first: Snap, second: Snap): boolean {
  return (
    Math.abs(first.eastDm - second.eastDm) <= SAME_POINT_TOLERANCE_DM &&
    Math.abs(first.northDm - second.northDm) <= SAME_POINT_TOLERANCE_DM
  );
}

/** Returns the cosine of the angle between a snap and a heading, times UNIT_VECTOR_LENGTH². */
export function getAlignment(snap: Snap, headingDeg: number): number {
  // Whole degrees and a rounded vector hide the differences between two libraries' sines.
  const radians = toRadians(roundHalfUp(headingDeg));
  return (
    snap.directionEast * roundHalfUp(Math.sin(radians) * UNIT_VECTOR_LENGTH) +
    snap.directionNorth * roundHalfUp(Math.cos(radians) * UNIT_VECTOR_LENGTH)
  );
}
