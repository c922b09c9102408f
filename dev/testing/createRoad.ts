import type { Road } from '../../src/features/map/roads/RoadNetwork';
import { encodeTestPath, type Offset } from './routes';

export function createRoad(
  name: string | null,
  path: Offset[],
  overrides: Partial<Road> = {},
): Road {
  return {
    name,
    polyline: encodeTestPath(path),
    roadNumber: null,
    isOneWay: false,
    speedLimitKph: null,
    ...overrides,
  };
}

/** Returns a straight path from south to north with a point at each of `northingsM`. */
export function createNorthwardPath(eastM: number, northingsM: number[]): Offset[] {
  return northingsM.map(northM => [eastM, northM]);
}

export function createEastwardPath(northM: number, eastingsM: number[]): Offset[] {
  return eastingsM.map(eastM => [eastM, northM]);
}
