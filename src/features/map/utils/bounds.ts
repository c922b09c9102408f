import type { Position, Route } from '../../../shared/api/generated';
import { createRuler, toLonLat, type BoundingBox, type LonLat } from '../../../shared/utils/geo';
import { decodePolyline } from '../../routing/routeLine';

export const UK_BOUNDS: BoundingBox = [-8.2, 49.9, 1.8, 58.7];

/** Keeps the camera at street level around a very short route or a single position. */
const OVERVIEW_MARGIN_M = 50;

export function getBounds(points: LonLat[]): BoundingBox {
  return points.reduce<BoundingBox>(
    ([west, south, east, north], [lon, lat]) => [
      Math.min(west, lon),
      Math.min(south, lat),
      Math.max(east, lon),
      Math.max(north, lat),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  );
}

export function getBoundsCentre([west, south, east, north]: BoundingBox): Position {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

export function isInBounds(
  { lat, lon }: Position,
  [west, south, east, north]: BoundingBox,
): boolean {
  return lon >= west && lon <= east && lat >= south && lat <= north;
}

/** Returns the box for a camera that shows `destination` and the whole of each route. */
export function getOverviewBounds(destination: Position, routes: Route[]): BoundingBox {
  const points = [
    toLonLat(destination),
    ...routes.flatMap(route => decodePolyline(route.polyline)),
  ];
  return createRuler(destination.lat).bufferBBox(getBounds(points), OVERVIEW_MARGIN_M);
}
