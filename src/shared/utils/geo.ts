import CheapRuler from 'cheap-ruler';
import type { Position } from '../api/generated';

/** GeoJSON's coordinate order. */
export type LonLat = [lon: number, lat: number];
export type BoundingBox = [west: number, south: number, east: number, north: number];

export function toLonLat({ lat, lon }: Position): LonLat {
  return [lon, lat];
}

export function toPosition([lon, lat]: LonLat): Position {
  return { lat, lon };
}

/** Returns a ruler in metres that is accurate near latitude `lat`. */
export function createRuler(lat: number): CheapRuler {
  return new CheapRuler(lat, 'meters');
}

export function getDistanceM(from: Position, to: Position): number {
  return createRuler((from.lat + to.lat) / 2).distance(toLonLat(from), toLonLat(to));
}

export function doBoxesOverlap(first: BoundingBox, second: BoundingBox): boolean {
  const [west, south, east, north] = second;
  return first[0] <= east && first[1] <= north && first[2] >= west && first[3] >= south;
}

/** Returns `angleDeg` in the range [0, 360). */
export function normaliseHeadingDeg(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the shortest rotation from `fromDeg` to `toDeg`, in [-180, 180), positive clockwise. */
export function getHeadingDeltaDeg(fromDeg: number, toDeg: number): number {
  return normaliseHeadingDeg(toDeg - fromDeg + 180) - 180;
}

/** Returns e.g. "51.46440, -2.57066". */
export function formatCoordinates({ lat, lon }: Position): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
