import { useQuery } from '@tanstack/react-query';
import { useEffect, useId } from 'react';
import {
  isCardOutdated,
  loadLocationCard,
  type CrewLocation,
  type LocationCard,
} from '../locationCard';
import { PENDING_LOOKUP } from '../positionLookups';

/** Returns a card at once, fills in its lookups, and replaces it whole as the vehicle moves on. */
export function useLocationCard(location: CrewLocation): LocationCard {
  const {
    data: card,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['locationCard', useId()],
    queryFn: ({ signal }) => loadLocationCard(location, signal),
    gcTime: 0,
  });
  const needsRefresh = card !== undefined && !isFetching && isCardOutdated(card, location);

  useEffect(() => {
    if (needsRefresh) {
      void refetch();
    }
  }, [needsRefresh, refetch]);

  return card ?? { ...location, nearestAddress: PENDING_LOOKUP, words: PENDING_LOOKUP };
}
