import { getErrorCode, isConnectionError } from '../../shared/api/errors';
import { lookUpThreeWords, searchPlaces, type UserPlace } from '../../shared/api/generated';
import { createPositionPlace, createResultPlace } from '../../shared/utils/places';
import { useNetworkStore } from '../../store/networkStore';
import { listRecentPlaces, listSavedPlaces, usePlacesStore } from '../../store/placesStore';
import { getCrewPosition } from '../../store/positionStore';
import { searchPacks } from '../offline/lookups/places';
import { parseSearchInput } from './parsing/searchInput';
import { excludePlaces, filterPlaces } from './utils/placeLists';

/** Weak signal counts as offline, so a search waits less than other requests. */
const SEARCH_TIMEOUT_MS = 3_000;

export type SearchProblem = 'noMatch' | 'offline' | 'wordsNotFound' | 'wordsOffline' | 'failed';

export interface SearchOutcome {
  places: UserPlace[];
  /** Why `places` is empty or incomplete. */
  problem?: SearchProblem;
  /** Set when a three-word address is far enough away to have been misheard. */
  unconfirmedDistanceM?: number;
}

/** Searches everything that the phone holds. */
async function searchOffline(query: string, signal: AbortSignal): Promise<UserPlace[]> {
  const { places } = usePlacesStore.getState();
  const storedPlaces = [...listSavedPlaces(places), ...listRecentPlaces(places)];
  const ownPlaces = filterPlaces(storedPlaces, query);
  const results = await searchPacks(query, getCrewPosition(), signal);
  return [...ownPlaces, ...excludePlaces(results.map(createResultPlace), ownPlaces)];
}

/** The server does not know the names that the user gave, so places with those come first. */
async function searchOnline(query: string, signal: AbortSignal): Promise<UserPlace[]> {
  const body = { query, biasPosition: getCrewPosition() };
  const { data } = await searchPlaces({ body, signal, timeout: SEARCH_TIMEOUT_MS });
  const savedPlaces = listSavedPlaces(usePlacesStore.getState().places);
  const namedPlaces = filterPlaces(savedPlaces, query, place => place.customName ?? '');
  return [...namedPlaces, ...excludePlaces(data.places.map(createResultPlace), namedPlaces)];
}

async function searchText(query: string, signal: AbortSignal): Promise<SearchOutcome> {
  if (useNetworkStore.getState().isOnline) {
    try {
      const places = await searchOnline(query, signal);
      return { places, problem: places.length === 0 ? 'noMatch' : undefined };
    } catch (error) {
      if (!isConnectionError(error)) {
        throw error;
      }
    }
  }
  return { places: await searchOffline(query, signal), problem: 'offline' };
}

async function searchThreeWords(words: string, signal: AbortSignal): Promise<SearchOutcome> {
  try {
    const body = { words, crewPosition: getCrewPosition() };
    const { data } = await lookUpThreeWords({ body, signal });
    const place = createPositionPlace(data, {
      label: data.words,
      threeWords: data.words,
      source: 'threeWords',
      category: data.source === 'clearway' ? 'clearway_words' : 'three_words',
    });
    const distanceM = data.needsConfirmation ? data.distanceM : null;
    return { places: [place], unconfirmedDistanceM: distanceM ?? undefined };
  } catch (error) {
    if (isConnectionError(error)) {
      return { places: await searchOffline(words, signal), problem: 'wordsOffline' };
    }
    if (getErrorCode(error) === 'three_words_not_found') {
      return { places: [], problem: 'wordsNotFound' };
    }
    throw error;
  }
}

export async function findPlaces(text: string, signal: AbortSignal): Promise<SearchOutcome> {
  const input = parseSearchInput(text);
  switch (input.kind) {
    case 'empty':
      return { places: [] };
    case 'position':
      return { places: [input.place] };
    case 'threeWords':
      return searchThreeWords(input.words, signal);
    case 'text':
      return searchText(input.query, signal);
  }
}
