import type { PositionFix } from '../../../shared/services/positioning';
import { usePositionStore } from '../../../store/positionStore';
import { getPointAt } from '../../routing/routeLine';
import { useGuidanceStore } from './guidanceStore';

/** Returns the latest fix, or the estimated position while there is no usable signal. */
export function getCurrentFix(): PositionFix | null {
  const { guidance } = useGuidanceStore.getState();
  if (guidance?.isEstimated && guidance.lastFix) {
    const { lastFix, line, distanceM, updatedAt } = guidance;
    return { ...lastFix, ...getPointAt(line, distanceM), at: updatedAt };
  }
  return usePositionStore.getState().fix;
}
