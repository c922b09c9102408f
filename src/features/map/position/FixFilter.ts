import type { PositionFix } from '../../../shared/services/positioning';
import { getDistanceM } from '../../../shared/utils/geo';

/** About 200 mph. */
const MAX_SPEED_MPS = 90;
/** A receiver's accuracy is one standard deviation, so real errors are often larger. */
const ACCURACY_MARGIN_FACTOR = 2;
export const RELOCATION_FIX_COUNT = 3;

/**
 * Rejects fixes that the vehicle cannot have reached. Several in a row that agree with each other
 * are a relocation: the earlier position was the wrong one, or the clock was changed.
 */
export class FixFilter {
  private acceptedFix: PositionFix | undefined;
  private rejectedFixes: PositionFix[] = [];

  acceptFix(fix: PositionFix): boolean {
    if (!isValidFix(fix)) {
      return false;
    }
    if (this.acceptedFix && !isReachable(this.acceptedFix, fix)) {
      const previousFix = this.rejectedFixes.at(-1);
      const isConsistent = previousFix !== undefined && isReachable(previousFix, fix);
      this.rejectedFixes = isConsistent ? [...this.rejectedFixes, fix] : [fix];
      if (this.rejectedFixes.length < RELOCATION_FIX_COUNT) {
        return false;
      }
    }
    this.acceptedFix = fix;
    this.rejectedFixes = [];
    return true;
  }
}

/** iOS marks invalid coordinates with a negative accuracy. NaN fails every comparison. */
function isValidFix({ lat, lon, accuracyM }: PositionFix): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && accuracyM >= 0;
}

function isReachable(from: PositionFix, to: PositionFix): boolean {
  const elapsedS = (to.at - from.at) / 1000;
  const marginM = ACCURACY_MARGIN_FACTOR * (from.accuracyM + to.accuracyM);
  return elapsedS >= 0 && getDistanceM(from, to) <= MAX_SPEED_MPS * elapsedS + marginM;
}
