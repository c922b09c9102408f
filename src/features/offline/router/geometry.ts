/** Positions along edges, and their encoding as polylines. */

import { encode } from '@mapbox/polyline';
import { POLYLINE_PRECISION } from '../../routing/routeLine';
import { getItemAt } from '../../routing/sortedArrays';
import type { EdgeRecord, Graph, Span } from './Graph';
import { DM_PER_M, EdgeFlag, MICRODEGREES_PER_DEGREE, PAGE_MASK } from './graphFormat';

/** In microdegrees. */
export interface Point {
  lat: number;
  lon: number;
}

/** Rounds as the server does. */
export function roundHalfUp(value: number): number {
  return Math.floor(value + 0.5);
}

export function toMicrodegrees(degrees: number): number {
  return roundHalfUp(degrees * MICRODEGREES_PER_DEGREE);
}

export function fromMicrodegrees(microdegrees: number): number {
  return microdegrees / MICRODEGREES_PER_DEGREE;
}

export function toMetres(distanceDm: number): number {
  return roundHalfUp(distanceDm / DM_PER_M);
}

/** Converts an offset along an edge to one along its points, or back. */
export function orientOffset(record: EdgeRecord, offsetDm: number): number {
  return record.flags & EdgeFlag.REVERSED ? record.lengthDm - offsetDm : offsetDm;
}

export function locateOffset(graph: Graph, edge: number, offsetDm: number): Point {
  const { firstPoints, pointLats, pointLons, pointOffsetsDm } = graph.getDetailPage(edge);
  const pointOffsetDm = orientOffset(graph.getEdge(edge), offsetDm);
  let point = firstPoints[edge & PAGE_MASK]!;
  while (pointOffsetsDm[point + 1]! < pointOffsetDm) {
    point++;
  }
  const startDm = pointOffsetsDm[point]!;
  const fraction = (pointOffsetDm - startDm) / (pointOffsetsDm[point + 1]! - startDm);
  return {
    lat: pointLats[point]! + roundHalfUp((pointLats[point + 1]! - pointLats[point]!) * fraction),
    lon: pointLons[point]! + roundHalfUp((pointLons[point + 1]! - pointLons[point]!) * fraction),
  };
}

/** Returns the points of a span after its start, in its direction of travel. */
function listOnwardPoints(graph: Graph, { edge, startDm, endDm }: Span): Point[] {
  const record = graph.getEdge(edge);
  const page = graph.getDetailPage(edge);
  const firstPoint = page.firstPoints[edge & PAGE_MASK]!;
  const lastPoint = firstPoint + page.pointCounts[edge & PAGE_MASK]! - 1;
  const points = [];
  for (let point = firstPoint + 1; point < lastPoint; point++) {
    const offsetDm = orientOffset(record, page.pointOffsetsDm[point]!);
    if (startDm < offsetDm && offsetDm < endDm) {
      points.push({ lat: page.pointLats[point]!, lon: page.pointLons[point]! });
    }
  }
  if (record.flags & EdgeFlag.REVERSED) {
    points.reverse();
  }
  if (endDm > startDm) {
    points.push(locateOffset(graph, edge, endDm));
  }
  return points;
}

/** Returns the line along the consecutive `spans`. It has at least two points. */
export function encodePolyline(graph: Graph, spans: Span[]): string {
  const { edge, startDm } = getItemAt(spans, 0);
  const start = locateOffset(graph, edge, startDm);
  const onwardPoints = spans.flatMap(span => listOnwardPoints(graph, span));
  const points = onwardPoints.length > 0 ? [start, ...onwardPoints] : [start, start];
  return encode(
    points.map(({ lat, lon }) => [fromMicrodegrees(lat), fromMicrodegrees(lon)]),
    POLYLINE_PRECISION,
  );
}
