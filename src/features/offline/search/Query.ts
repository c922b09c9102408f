import { isNumberWord } from './houseNumbers';
import type { SearchRules } from './SearchRules';
import { getUnion, listRange, type IndexSet } from './sets';

export const MAX_KEY_WORD_COUNT = 5;
const MIN_PREFIX_LENGTH = 2;
const PREFIX_COST = 0.35;
const POSTCODE_PATTERN = /^[a-z]{1,2}\d[a-z\d]? \d[a-z]{2}$/;

/** For each typed word, the cost of reading it as each other word. */
export type Corrections = Map<string, Map<string, number>>;

/** A reading of some consecutive words of the query. */
export interface Phrase {
  wordIndexes: number[];
  /** Zero for the words as typed. */
  cost: number;
}

/** A search text as words, and the phrases that those words may stand for. */
export class Query {
  readonly words: string[];
  /** Keyed like the index, by the words without spaces. */
  readonly phrases = new Map<string, Phrase[]>();
  /** The phrases that end at the last word, which may be unfinished. Longest first. */
  readonly prefixes: { prefix: string; phrase: Phrase }[] = [];
  readonly numberIndexes: number[];

  constructor(
    readonly rules: SearchRules,
    readonly typedWords: string[],
    private readonly corrections: Corrections = new Map(),
  ) {
    const wordCount = typedWords.length;
    this.words = typedWords.map(word => rules.getCanonicalWord(word));
    this.numberIndexes = listRange(0, wordCount).filter(index => this.isHouseNumber(index));
    for (let start = 0; start < wordCount; start++) {
      for (let end = start + 1; end <= Math.min(start + MAX_KEY_WORD_COUNT, wordCount); end++) {
        this.addPhrases(start, end);
      }
    }
  }

  getWord(index: number): string {
    return this.words[index] ?? '';
  }

  /** Returns whether `wordIndexes` cover every word that is not a number. */
  isExplainedBy(wordIndexes: IndexSet): boolean {
    return getUnion(wordIndexes, this.numberIndexes).size === this.words.length;
  }

  private isHouseNumber(index: number): boolean {
    const word = this.getWord(index);
    return isNumberWord(word) && !POSTCODE_PATTERN.test(`${this.getWord(index - 1)} ${word}`);
  }

  private addPhrases(start: number, end: number): void {
    const wordIndexes = listRange(start, end);
    const words = this.words.slice(start, end);
    const typedWords = this.typedWords.slice(start, end);
    const addPhrase = (key: string, cost: number) =>
      this.phrases.set(key, [...(this.phrases.get(key) ?? []), { wordIndexes, cost }]);

    // As typed too: a space inside a word can leave a part that looks like an abbreviation.
    new Set([words.join(''), typedWords.join('')]).forEach(key => addPhrase(key, 0));
    typedWords.forEach((word, index) =>
      this.corrections.get(word)?.forEach((cost, correction) => {
        addPhrase([...words.slice(0, index), correction, ...words.slice(index + 1)].join(''), cost);
      }),
    );

    const prefix = [...words.slice(0, -1), ...typedWords.slice(-1)].join('');
    const isNumber = words.length === 1 && isNumberWord(prefix);
    if (end === this.words.length && prefix.length >= MIN_PREFIX_LENGTH && !isNumber) {
      this.prefixes.push({ prefix, phrase: { wordIndexes, cost: PREFIX_COST } });
    }
  }
}
