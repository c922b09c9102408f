import { useShallow } from 'zustand/react/shallow';
import type { GuidanceState } from '../core/types';
import { useGuidanceStore } from '../runtime/guidanceStore';

/** Re-renders only when the selection changes by shallow comparison. Null once the trip ends. */
export function useGuidance<Selection>(
  selector: (guidance: GuidanceState) => Selection,
): Selection | null {
  return useGuidanceStore(useShallow(({ guidance }) => guidance && selector(guidance)));
}
