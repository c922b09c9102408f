import type { Position } from '../api/generated';
import { toDegrees, toRadians } from './math';

/** Web Mercator coordinates from 0 to 1, from the north-west corner of the world. */
interface MercatorPoint {
  x: number;
  y: number;
}

export function projectToMercator({ lat, lon }: Position): MercatorPoint {
  return {
    x: lon / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(toRadians(lat))) / (2 * Math.PI),
  };
}

export function unprojectFromMercator({ x, y }: MercatorPoint): Position {
  return {
    lat: toDegrees(Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI))),
    lon: (x - 0.5) * 360,
  };
}
