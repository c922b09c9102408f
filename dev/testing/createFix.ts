import type { PositionFix } from '../../src/shared/services/positioning';
import { getTestPosition, type Offset } from './routes';

/** Defaults to an accurate fix of a vehicle that drives north at 10 m/s. */
export function createFix(
  offset: Offset = [0, 0],
  overrides: Partial<PositionFix> = {},
): PositionFix {
  return {
    ...getTestPosition(offset),
    accuracyM: 8,
    speedMps: 10,
    headingDeg: 0,
    at: 0,
    ...overrides,
  };
}
