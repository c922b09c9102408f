import type { PositionFix } from '../../../shared/services/positioning';

const MIN_MOVING_SPEED_MPS = 2;
const MAX_GOOD_ACCURACY_M = 50;

export function isMoving(fix: PositionFix): boolean {
  return (fix.speedMps ?? 0) > MIN_MOVING_SPEED_MPS;
}

/** Returns the direction of travel, or null at a speed where the receiver's course is noise. */
export function getCourseDeg(fix: PositionFix): number | null {
  return isMoving(fix) ? fix.headingDeg : null;
}

export function isLowAccuracy({ accuracyM }: Pick<PositionFix, 'accuracyM'>): boolean {
  return accuracyM > MAX_GOOD_ACCURACY_M;
}
