import type { Place } from '../../../shared/types/place';
import { createPositionPlace } from '../../../shared/utils/places';
import { findCoordinates } from './coordinates';
import { findEastingNorthing, findGridReference } from './gridReferences';
import { findLinkTarget } from './links';

const MIN_QUERY_LENGTH = 2;
/** The server's limit. */
const MAX_QUERY_LENGTH = 500;

const THREE_WORDS = String.raw`([a-zà-ž]+\.[a-zà-ž]+\.[a-zà-ž]+)`;
/** Among other words they need their slashes, or "www.example.com" would be an address. */
const THREE_WORDS_PATTERN = new RegExp(`^/*${THREE_WORDS}$|///${THREE_WORDS}`);

type SearchInput =
  | { kind: 'empty' }
  | { kind: 'position'; place: Place }
  | { kind: 'threeWords'; words: string }
  | { kind: 'text'; query: string };

/** Decides what typed or pasted text is. This needs no connection. */
export function parseSearchInput(rawText: string): SearchInput {
  const text = rawText.replace(/\s+/g, ' ').trim();
  if (text.length < MIN_QUERY_LENGTH) {
    return { kind: 'empty' };
  }

  const link = findLinkTarget(text);
  if (link) {
    return 'place' in link ? { kind: 'position', place: link.place } : parseSearchInput(link.query);
  }

  const coordinates = findCoordinates(text);
  const place = coordinates
    ? createPositionPlace(coordinates)
    : (findGridReference(text) ?? findEastingNorthing(text));
  if (place) {
    return { kind: 'position', place };
  }

  const wordsMatch = THREE_WORDS_PATTERN.exec(text.toLowerCase());
  const words = wordsMatch?.[1] ?? wordsMatch?.[2];
  if (words) {
    return { kind: 'threeWords', words };
  }
  return { kind: 'text', query: [...text].slice(0, MAX_QUERY_LENGTH).join('') };
}
