import type { LineString, MultiLineString } from 'geojson';
import type { ExemptionUse, RouteSegment } from '../../../shared/api/generated';
import { sliceRouteLine, type RouteLine } from '../../routing/routeLine';

/** A restricted turn or a gate has no length, so its approach and exit are drawn instead. */
const MIN_EXEMPTION_STRETCH_M = 60;

/** A part of a route, by distance from its start. */
export interface Stretch {
  fromM: number;
  toM: number;
}

export function getExemptionStretch({ distanceFromStartM, lengthM }: ExemptionUse): Stretch {
  const marginM = Math.max(0, MIN_EXEMPTION_STRETCH_M - lengthM) / 2;
  return { fromM: distanceFromStartM - marginM, toM: distanceFromStartM + lengthM + marginM };
}

export function listCongestedStretches(segments: RouteSegment[]): Stretch[] {
  return segments.flatMap(({ isCongested, endDistanceM }, index) =>
    isCongested ? [{ fromM: segments[index - 1]?.endDistanceM ?? 0, toM: endDistanceM }] : [],
  );
}

export function createRouteShape(line: RouteLine): LineString {
  return { type: 'LineString', coordinates: sliceRouteLine(line, 0, line.lengthM) };
}

export function createStretchesShape(line: RouteLine, stretches: Stretch[]): MultiLineString {
  return {
    type: 'MultiLineString',
    coordinates: stretches.map(({ fromM, toM }) => sliceRouteLine(line, fromM, toM)),
  };
}
