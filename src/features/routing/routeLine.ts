import { decode } from '@mapbox/polyline';
import type { Position, Route } from '../../shared/api/generated';
import { createRuler, normaliseHeadingDeg, toLonLat, type LonLat } from '../../shared/utils/geo';
import { clamp } from '../../shared/utils/math';
import { findIntervalIndex, getItemAt } from './sortedArrays';

export interface Pose extends Position {
  headingDeg: number;
}

/** The straight line between two consecutive points of a route's polyline. */
export interface LineSegment {
  start: LonLat;
  end: LonLat;
  startDistanceM: number;
  endDistanceM: number;
  headingDeg: number;
}

/** A route's geometry, addressed by distance from its start. It has at least one segment. */
export interface RouteLine {
  segments: LineSegment[];
  lengthM: number;
}

/** The point of one line segment that is nearest to a position. */
export interface Projection {
  distanceM: number;
  /** The distance from the position to that point. */
  offsetM: number;
  headingDeg: number;
}

export const POLYLINE_PRECISION = 6;

export function decodePolyline(polyline: string): LonLat[] {
  return decode(polyline, POLYLINE_PRECISION).map(([lat, lon]) => [lon, lat]);
}

export function createLineSegments(points: LonLat[]): LineSegment[] {
  const segments: LineSegment[] = [];
  for (let index = 1; index < points.length; index += 1) {
    const start = getItemAt(points, index - 1);
    const end = getItemAt(points, index);
    const ruler = createRuler(start[1]);
    const lengthM = ruler.distance(start, end);
    const previous = segments.at(-1) ?? { endDistanceM: 0, headingDeg: 0 };
    segments.push({
      start,
      end,
      startDistanceM: previous.endDistanceM,
      endDistanceM: previous.endDistanceM + lengthM,
      headingDeg:
        lengthM > 0 ? normaliseHeadingDeg(ruler.bearing(start, end)) : previous.headingDeg,
    });
  }
  return segments;
}

/** Distances are scaled to `route.distanceM`, so that they agree with those of the manoeuvres. */
export function createRouteLine(route: Pick<Route, 'polyline' | 'distanceM'>): RouteLine {
  const segments = createLineSegments(decodePolyline(route.polyline));
  const measuredLengthM = getItemAt(segments, segments.length - 1).endDistanceM;
  const scale = measuredLengthM > 0 ? route.distanceM / measuredLengthM : 1;
  return {
    lengthM: route.distanceM,
    segments: segments.map(segment => ({
      ...segment,
      startDistanceM: segment.startDistanceM * scale,
      endDistanceM: segment.endDistanceM * scale,
    })),
  };
}

/** A `distanceM` beyond either end gives that end. */
export function getPointAt(line: RouteLine, distanceM: number): Pose {
  const segment = getItemAt(line.segments, findSegmentIndex(line, distanceM));
  const { start, end, startDistanceM, endDistanceM, headingDeg } = segment;
  const fraction = getFraction(distanceM, startDistanceM, endDistanceM);
  return {
    lon: start[0] + (end[0] - start[0]) * fraction,
    lat: start[1] + (end[1] - start[1]) * fraction,
    headingDeg,
  };
}

export function getSegmentsBetween(line: RouteLine, fromM: number, toM: number): LineSegment[] {
  return line.segments.slice(findSegmentIndex(line, fromM), findSegmentIndex(line, toM) + 1);
}

export function sliceRouteLine(line: RouteLine, fromM: number, toM: number): LonLat[] {
  const innerPoints = getSegmentsBetween(line, fromM, toM)
    .slice(1)
    .map(segment => segment.start);
  return [toLonLat(getPointAt(line, fromM)), ...innerPoints, toLonLat(getPointAt(line, toM))];
}

/** Returns the projection of `position` onto `segments` that has the lowest cost. */
export function projectOntoSegments(
  segments: LineSegment[],
  position: Position,
  getCost: (projection: Projection) => number = projection => projection.offsetM,
): Projection {
  const ruler = createRuler(position.lat);
  const point = toLonLat(position);
  return segments
    .map(({ start, end, startDistanceM, endDistanceM, headingDeg }) => {
      const nearest = ruler.pointOnLine([start, end], point);
      return {
        distanceM: startDistanceM + (endDistanceM - startDistanceM) * nearest.t,
        offsetM: ruler.distance(point, nearest.point),
        headingDeg,
      };
    })
    .reduce((best, projection) => (getCost(projection) < getCost(best) ? projection : best));
}

/** Returns where `value` lies between `start` and `end`, clamped to the range 0 to 1. */
export function getFraction(value: number, start: number, end: number): number {
  return end > start ? clamp((value - start) / (end - start), 0, 1) : 1;
}

function findSegmentIndex(line: RouteLine, distanceM: number): number {
  return findIntervalIndex(line.segments, distanceM, segment => segment.endDistanceM);
}
