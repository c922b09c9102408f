import { z } from 'zod';
import { t } from '../i18n';
import type { Position, UserPlace } from '../shared/api/generated';
import { zUserPlace } from '../shared/api/generated/zod.gen';
import { placeSchema, type Place } from '../shared/types/place';
import { formatCoordinates } from '../shared/utils/geo';
import { createPersistedStore } from './persistedStore';
import { showToast } from './toastStore';

// The server's limits.
export const MAX_SAVED_COUNT = 1000;
const MAX_RECENT_COUNT = 30;

/** The Saved and Recent lists. A place in neither is a removal that the server has yet to see. */
export const usePlacesStore = createPersistedStore({
  name: 'places',
  scope: 'user',
  version: 1,
  schema: z.object({ places: z.array(zUserPlace), unsyncedIds: z.array(z.string()) }),
  initialState: { places: [], unsyncedIds: [] },
});

/** The position is the id, because a search result's own id changes with each map import. */
export function getUserPlaceId(position: Position): string {
  return formatCoordinates(position);
}

function findUserPlace(places: UserPlace[], position: Position): UserPlace | undefined {
  const id = getUserPlaceId(position);
  return places.find(place => place.id === id);
}

export function useIsPlaceSaved(place: Place): boolean {
  return usePlacesStore(({ places }) => Boolean(findUserPlace(places, place)?.savedAt));
}

function listNewestFirst(places: UserPlace[], field: 'savedAt' | 'lastUsedAt'): UserPlace[] {
  return places
    .filter(place => place[field])
    .sort((first, second) => Date.parse(second[field] ?? '') - Date.parse(first[field] ?? ''));
}

export function listSavedPlaces(places: UserPlace[]): UserPlace[] {
  return listNewestFirst(places, 'savedAt');
}

/** Omits saved places, which have their own list. */
export function listRecentPlaces(places: UserPlace[]): UserPlace[] {
  const unsavedPlaces = places.filter(place => !place.savedAt);
  return listNewestFirst(unsavedPlaces, 'lastUsedAt').slice(0, MAX_RECENT_COUNT);
}

/** Returns a time after `previousTime`, which another phone's faster clock may have written. */
function getChangeTime(previousTime: string | null | undefined): string {
  const earliestTimeMs = previousTime ? Date.parse(previousTime) + 1 : 0;
  return new Date(Math.max(Date.now(), earliestTimeMs)).toISOString();
}

function updatePlace(
  place: Place,
  changeTimeField: 'savedChangedAt' | 'recentChangedAt',
  changes: Partial<UserPlace>,
): void {
  usePlacesStore.setState(({ places, unsyncedIds }) => {
    const stored = findUserPlace(places, place);
    const updated: UserPlace = {
      // A saved place keeps its description when its position is opened in another way.
      ...(stored?.savedAt ? stored : { ...stored, ...placeSchema.parse(place) }),
      ...changes,
      id: getUserPlaceId(place),
      [changeTimeField]: getChangeTime(stored?.[changeTimeField]),
    };
    return {
      places: [updated, ...places.filter(other => other !== stored)],
      unsyncedIds: [...new Set([...unsyncedIds, updated.id])],
    };
  });
}

/** Refuses, with a message, once `MAX_SAVED_COUNT` places are saved. */
export function savePlace(place: Place): void {
  if (listSavedPlaces(usePlacesStore.getState().places).length >= MAX_SAVED_COUNT) {
    showToast(t('search.savedLimit', { maximum: MAX_SAVED_COUNT }), 'caution');
    return;
  }
  updatePlace(place, 'savedChangedAt', { savedAt: new Date().toISOString() });
}

export function removeSavedPlace(place: Place): void {
  updatePlace(place, 'savedChangedAt', { savedAt: null, customName: null });
}

/** A blank `name` restores the place's own label. */
export function renameSavedPlace(place: Place, name: string): void {
  updatePlace(place, 'savedChangedAt', { customName: name.trim() || null });
}

export function recordRecentPlace(place: Place): void {
  updatePlace(place, 'recentChangedAt', { lastUsedAt: new Date().toISOString() });
}

export function removeRecentPlace(place: Place): void {
  updatePlace(place, 'recentChangedAt', { lastUsedAt: null });
}
