import type { PositionFix } from '../../../shared/services/positioning';
import {
  createRuler,
  getDistanceM,
  normaliseHeadingDeg,
  toLonLat,
} from '../../../shared/utils/geo';

/** Derives the speed and course that a receiver did not report from the step since `previousFix`. */
export function addMissingVelocity(fix: PositionFix, previousFix: PositionFix | null): PositionFix {
  if (!previousFix || fix.at <= previousFix.at) {
    return fix;
  }
  const stepM = getDistanceM(previousFix, fix);
  if (stepM <= fix.accuracyM) {
    return fix;
  }
  return {
    ...fix,
    speedMps: fix.speedMps ?? stepM / ((fix.at - previousFix.at) / 1000),
    headingDeg:
      fix.headingDeg ??
      normaliseHeadingDeg(createRuler(fix.lat).bearing(toLonLat(previousFix), toLonLat(fix))),
  };
}
