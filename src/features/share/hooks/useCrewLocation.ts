import { usePositionStore } from '../../../store/positionStore';
import { useCurrentRoad } from '../../guidance/hooks/useCurrentRoad';
import { useGuidance } from '../../guidance/hooks/useGuidance';
import { getCurrentFix } from '../../guidance/runtime/currentFix';
import { isLowAccuracy } from '../../map/position/fixRules';
import type { CrewLocation } from '../locationCard';

/** Returns the position and road that Map or Navigation shows, or null before the first fix. */
export function useCrewLocation(): CrewLocation | null {
  const { fix, headingDeg, isStale } = usePositionStore();
  const estimatedFix = useGuidance(({ isEstimated }) => (isEstimated ? getCurrentFix() : null));
  const road = useCurrentRoad();
  if (estimatedFix) {
    return { fix: estimatedFix, headingDeg, road, caution: 'estimated' };
  }
  if (fix && isStale) {
    return { fix, headingDeg, road, caution: 'lastKnown' };
  }
  return fix && { fix, headingDeg, road, caution: isLowAccuracy(fix) ? 'lowAccuracy' : null };
}
