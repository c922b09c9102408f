/** Alignment of a place's name and context with the words of a query. */

import { MAX_KEY_WORD_COUNT, type Phrase, type Query } from './Query';
import { hasOnlyDigits, hasOnlyLetters, type SearchRules } from './SearchRules';
import { getDifference, type IndexSet } from './sets';

const DISTINCTIVE_WORD_WEIGHT = 1;
const GENERIC_WORD_WEIGHT = 0.5;
const NUMBER_WEIGHT = 0.3;
/** The fraction of its weight that a word of the name costs when the query omits it. */
const OMISSION_FACTOR = 0.25;
/** Paid each time the name's words are reordered or interrupted in the query. */
const FRAGMENT_COST = 0.3;

export interface NameMatch {
  score: number;
  /** The indexes of the query's words that the name accounts for. */
  wordIndexes: IndexSet;
  /** The matched fraction of the name, by weight. */
  completeness: number;
  isComplete: boolean;
}

function getWordWeight(rules: SearchRules, word: string): number {
  if (hasOnlyDigits(word)) {
    return NUMBER_WEIGHT;
  }
  const isDistinctive = hasOnlyLetters(word) && word.length > 1 && !rules.isGenericWord(word);
  return isDistinctive ? DISTINCTIVE_WORD_WEIGHT : GENERIC_WORD_WEIGHT;
}

function sumWordWeights(rules: SearchRules, words: string[]): number {
  return words.reduce((sum, word) => sum + getWordWeight(rules, word), 0);
}

export function sumQueryWeights(query: Query, wordIndexes: Iterable<number>): number {
  const words = [...wordIndexes].map(index => query.getWord(index));
  return sumWordWeights(query.rules, words);
}

/** Returns the unused phrase that spells the most leading `words`, and the count of those. */
function findPhrase(query: Query, words: string[], used: IndexSet): [Phrase, number] | null {
  const isUnused = ({ wordIndexes }: Phrase) => !wordIndexes.some(index => used.has(index));
  let wordCount = Math.min(words.length, MAX_KEY_WORD_COUNT);
  let key = words.slice(0, wordCount).join('');
  const prefixes = query.prefixes.filter(item => key.startsWith(item.prefix));
  for (; wordCount > 0; wordCount--) {
    const headLength = key.length - words[wordCount - 1]!.length;
    const phrase =
      query.phrases.get(key)?.find(isUnused) ??
      prefixes.find(item => item.prefix.length > headLength && isUnused(item.phrase))?.phrase;
    if (phrase) {
      return [phrase, wordCount];
    }
    key = key.slice(0, headLength);
  }
  return null;
}

/** Matches the normalised `name` from left to right, in any order of the query's words. */
export function matchName(query: Query, name: string): NameMatch {
  const words = name.split(' ');
  const nameWeight = sumWordWeights(query.rules, words);
  const used = new Set<number>();
  let score = 0;
  let omittedWeight = 0;
  while (words.length > 0) {
    const found = findPhrase(query, words, used);
    if (!found) {
      omittedWeight += sumWordWeights(query.rules, words.splice(0, 1));
      continue;
    }
    const [{ wordIndexes, cost }, wordCount] = found;
    score += sumQueryWeights(query, wordIndexes) - cost - (used.size > 0 ? FRAGMENT_COST : 0);
    wordIndexes.forEach(index => used.add(index));
    words.splice(0, wordCount);
  }
  const completeness = used.size > 0 ? 1 - omittedWeight / nameWeight : 0;
  return {
    score: score - OMISSION_FACTOR * omittedWeight,
    wordIndexes: used,
    completeness,
    isComplete: completeness === 1,
  };
}

export function mentionsPhrase(query: Query, text: string): boolean {
  return findPhrase(query, text.split(' '), new Set()) !== null;
}

/** Returns the indexes of the unused query words that begin a phrase of `context`. */
export function matchContext(query: Query, context: string[], used: IndexSet): IndexSet {
  const explained = new Set(used);
  for (const text of context) {
    const [phrase] = findPhrase(query, text.split(' '), explained) ?? [];
    phrase?.wordIndexes.forEach(index => explained.add(index));
  }
  return getDifference(explained, used);
}
