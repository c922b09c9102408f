import type { UserPlace } from '../../../shared/api/generated';
import { getUserPlaceId } from '../../../store/placesStore';

function splitWords(text: string): string[] {
  const plainText = text.normalize('NFD').replace(/[\u0300-\u036f]|['’]/g, '');
  return plainText.toLowerCase().match(/[a-z\d]+/g) ?? [];
}

/** A number must match whole. A word may be unfinished, or cut to its ends ("rd", "ln"). */
function matchesWord(queryWord: string, word: string): boolean {
  if (/^\d+$/.test(queryWord)) {
    return parseInt(word, 10) === Number(queryWord);
  }
  return word.startsWith(queryWord) || queryWord === word.charAt(0) + word.slice(-1);
}

function getSearchableText({ customName, label, address }: UserPlace): string {
  return `${customName ?? ''} ${label} ${address}`;
}

/** Returns the `places` whose text has every word of `query`. */
export function filterPlaces(
  places: UserPlace[],
  query: string,
  getText = getSearchableText,
): UserPlace[] {
  const queryWords = splitWords(query);
  if (queryWords.length === 0) {
    return [];
  }
  return places.filter(place => {
    const words = splitWords(getText(place));
    return queryWords.every(queryWord => words.some(word => matchesWord(queryWord, word)));
  });
}

/** Returns the `places` that are not at the position of one of `excludedPlaces`. */
export function excludePlaces(places: UserPlace[], excludedPlaces: UserPlace[]): UserPlace[] {
  const excludedIds = new Set(excludedPlaces.map(getUserPlaceId));
  return places.filter(place => !excludedIds.has(getUserPlaceId(place)));
}
