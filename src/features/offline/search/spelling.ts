/** Spelling correction against the words of a pack's own names. It has no trigram matching. */

import type { PlaceSearch } from './placeIndex';
import type { Corrections } from './Query';
import { hasOnlyLetters, type SearchRules } from './SearchRules';
import { listRange } from './sets';

const SINGLE_EDIT_COST = 0.45;
const MAX_CORRECTED_WORD_COUNT = 8;
const MIN_CORRECTABLE_LENGTH = 2;
const MAX_CORRECTABLE_LENGTH = 24;
const MIN_SPLITTABLE_LENGTH = 6;
/** A synonym this long, such as "saint", is a whole word that the index holds in another form. */
const MIN_UNABBREVIATED_LENGTH = 5;
const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

/** Returns `word` and every string one deletion, swap, substitution or insertion from it. */
function listSingleEdits(word: string): string[] {
  return listRange(0, word.length + 1).flatMap(index => {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    return [
      head + tail.slice(1),
      head + tail.slice(1, 2) + tail.slice(0, 1) + tail.slice(2),
      ...LETTERS.flatMap(letter => [head + letter + tail.slice(1), head + letter + tail]),
    ];
  });
}

/** Returns the pairs of words that give `word` if their space is dropped or mistyped. */
function listSplits(rules: SearchRules, word: string): string[][] {
  return listRange(2, word.length - 1).flatMap(index =>
    [index, index + 1].map(secondStart => [
      rules.getCanonicalWord(word.slice(0, index)),
      rules.getCanonicalWord(word.slice(secondStart)),
    ]),
  );
}

function isCorrectable(rules: SearchRules, word: string): boolean {
  return (
    hasOnlyLetters(word) &&
    word.length >= MIN_CORRECTABLE_LENGTH &&
    word.length <= MAX_CORRECTABLE_LENGTH &&
    !rules.isGenericWord(rules.getCanonicalWord(word))
  );
}

/** Returns the canonical words that each of `typedWords` may be a misspelling of. */
export async function findCorrections(
  { pack, yieldControl }: PlaceSearch,
  rules: SearchRules,
  typedWords: string[],
): Promise<Corrections> {
  const isKnown = (word: string) =>
    (word.length >= MIN_UNABBREVIATED_LENGTH && rules.synonyms.has(word)) ||
    pack.findValue('words', word) !== undefined;

  function correctWord(word: string): Map<string, number> {
    const spellings = listSingleEdits(word).filter(isKnown);
    if (word.length >= MIN_SPLITTABLE_LENGTH && !isKnown(word)) {
      const pairs = listSplits(rules, word).filter(pair => pair.every(isKnown));
      spellings.push(...pairs.map(pair => pair.join('')));
    }
    return new Map(
      spellings
        .filter(spelling => spelling !== word)
        .map(spelling => [rules.getCanonicalWord(spelling), SINGLE_EDIT_COST]),
    );
  }

  const words = typedWords.filter(word => isCorrectable(rules, word));
  const corrections: Corrections = new Map();
  for (const word of words.slice(0, MAX_CORRECTED_WORD_COUNT)) {
    await yieldControl();
    corrections.set(word, correctWord(word));
  }
  return corrections;
}
