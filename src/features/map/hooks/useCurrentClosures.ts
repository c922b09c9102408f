import { useMemo } from 'react';
import type { TrafficCondition } from '../../../shared/api/generated';
import { useTrafficStore } from '../../../store/trafficStore';
import { useClock } from './useClock';

export function useCurrentClosures(): TrafficCondition[] {
  const conditions = useTrafficStore(state => state.conditions);
  const now = useClock();
  return useMemo(
    () => conditions.filter(({ kind, endsAt }) => kind === 'closure' && new Date(endsAt) > now),
    [conditions, now],
  );
}
