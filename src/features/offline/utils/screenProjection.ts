import type { Position } from '../../../shared/api/generated';
import type { BoundingBox } from '../../../shared/utils/geo';
import { projectToMercator, unprojectFromMercator } from '../../../shared/utils/mercator';
import { TILE_SIZE_DP } from '../../map/utils/mapStyle';
import type { Point, Rect } from './selectionRect';

/** A flat map with north at the top, on which `position` lies at `point` of the screen. */
export interface ScreenProjection {
  position: Position;
  point: Point;
  zoom: number;
}

export function getPositionAt(projection: ScreenProjection, { x, y }: Point): Position {
  const { position, point, zoom } = projection;
  const anchor = projectToMercator(position);
  const worldSizeDp = TILE_SIZE_DP * 2 ** zoom;
  return unprojectFromMercator({
    x: anchor.x + (x - point.x) / worldSizeDp,
    y: anchor.y + (y - point.y) / worldSizeDp,
  });
}

export function getRectBounds(projection: ScreenProjection, rect: Rect): BoundingBox {
  const northWest = getPositionAt(projection, { x: rect.left, y: rect.top });
  const southEast = getPositionAt(projection, { x: rect.right, y: rect.bottom });
  return [
    Math.max(northWest.lon, -180),
    southEast.lat,
    Math.min(southEast.lon, 180),
    northWest.lat,
  ];
}
