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

/** In degrees. */
type LatLon = [lat: number, lon: number];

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

/** Adds the points of a span after its start to `line`, in its direction of travel. */
function appendSpan(line: LatLon[], graph: Graph, { edge, startDm, endDm }: Span): void {
  const { flags, lengthDm } = graph.getEdge(edge);
  const { firstPoints, pointCounts, pointLats, pointLons, pointOffsetsDm } =
    graph.getDetailPage(edge);
  const index = edge & PAGE_MASK;
  const pointCount = pointCounts[index]!;
  const isReversed = flags & EdgeFlag.REVERSED;
  let offsetDm = 0;
  for (let step = 1; offsetDm < endDm; step++) {
    const point = firstPoints[index]! + (isReversed ? pointCount - 1 - step : step);
    offsetDm = isReversed ? lengthDm - pointOffsetsDm[point]! : pointOffsetsDm[point]!;
    if (offsetDm > endDm) {
      const { lat, lon } = locateOffset(graph, edge, endDm);
      line.push(toLatLon(lat, lon));
    } else if (offsetDm > startDm) {
      line.push(toLatLon(pointLats[point]!, pointLons[point]!));
    }
  }
}

function toLatLon(lat: number, lon: number): LatLon {
  return [fromMicrodegrees(lat), fromMicrodegrees(lon)];
}

/** Returns the line along the consecutive `spans`. It has at least two points. */
export function encodePolyline(graph: Graph, spans: Span[]): string {
  const { edge, startDm } = getItemAt(spans, 0);
  const { lat, lon } = locateOffset(graph, edge, startDm);
  const start = toLatLon(lat, lon);
  const line = [start];
  spans.filter(span => span.endDm > span.startDm).forEach(span => appendSpan(line, graph, span));
  return encode(line.length > 1 ? line : [start, start], POLYLINE_PRECISION);
}
