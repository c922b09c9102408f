import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type FetchQueryOptions,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useNetworkStore } from '../../../store/networkStore';
import { findPlaces, type SearchOutcome } from '../findPlaces';

const DEBOUNCE_DELAY_MS = 150;

interface SearchState {
  /** Remains that of the previous text while `isLoading`. */
  outcome: SearchOutcome;
  isLoading: boolean;
  /** Skips the debounce delay. Resolves with null if the search fails or the text changes. */
  searchNow: () => Promise<SearchOutcome | null>;
}

function createSearchOptions(text: string, isOnline: boolean): FetchQueryOptions<SearchOutcome> {
  return {
    queryKey: ['search', text, isOnline],
    queryFn: ({ signal }) => findPlaces(text, signal),
    // Results depend on the crew's position, so none is reused.
    gcTime: 0,
  };
}

/** Searches as `text` changes. Each text is its own query, so a late reply replaces nothing. */
export function useSearchOutcome(text: string): SearchState {
  const queryClient = useQueryClient();
  const isOnline = useNetworkStore(state => state.isOnline);
  const [debouncedText, setDebouncedText] = useState(text);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), text ? DEBOUNCE_DELAY_MS : 0);
    return () => clearTimeout(timer);
  }, [text]);

  const { data, isFetching, isError } = useQuery({
    ...createSearchOptions(debouncedText, isOnline),
    placeholderData: keepPreviousData,
  });

  return {
    outcome: isError ? { places: [], problem: 'failed' } : (data ?? { places: [] }),
    isLoading: text !== '' && (isFetching || text !== debouncedText),
    searchNow: () => {
      setDebouncedText(text);
      return queryClient.fetchQuery(createSearchOptions(text, isOnline)).catch(() => null);
    },
  };
}
