import type { Position } from '../api/generated';

/** Web Mercator coordinates from 0 to 1, from the north-west corner of the world. */
export interface MercatorPoint {
  x: number;
  y: number;
}

const RADIANS_PER_DEGREE = Math.PI / 180;

export function projectToMercator({ lat, lon }: Position): MercatorPoint {
  return {
    x: lon / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI),
  };
}

export function unprojectFromMercator({ x, y }: MercatorPoint): Position {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: (x - 0.5) * 360,
  };
}
