import { isNumberWord } from './houseNumbers';

interface SearchRulesJson {
  replacements: [pattern: string, template: string][];
  synonyms: Record<string, string>;
  genericWords: string[];
  prominentCategories: string[];
  minorCategories: string[];
  areaRadiiM: Record<string, number>;
}

/** The rules by which a pack's index was built: the server's text.py and categories.py. */
export class SearchRules {
  readonly synonyms: Map<string, string>;
  readonly prominentCategories: Set<string>;
  readonly minorCategories: Set<string>;
  /** How far from its centre the name of a settlement or a postcode still describes an address. */
  readonly areaRadiiM: Map<string, number>;
  private readonly replacements: [RegExp, string][];
  private readonly genericWords: Set<string>;

  constructor(json: SearchRulesJson) {
    this.synonyms = new Map(Object.entries(json.synonyms));
    this.prominentCategories = new Set(json.prominentCategories);
    this.minorCategories = new Set(json.minorCategories);
    this.areaRadiiM = new Map(Object.entries(json.areaRadiiM));
    this.replacements = json.replacements.map(([from, to]) => [new RegExp(from, 'g'), to]);
    this.genericWords = new Set(json.genericWords);
  }

  /** Returns the words of `text` with their abbreviations unexpanded. */
  splitWords(text: string): string[] {
    const plainText = this.replacements.reduce(
      (result, [pattern, template]) => result.replace(pattern, template),
      text.normalize('NFKD').toLowerCase(),
    );
    return plainText.split(' ').filter(Boolean);
  }

  getCanonicalWord(word: string): string {
    return this.synonyms.get(word) ?? word;
  }

  isGenericWord(word: string): boolean {
    return this.genericWords.has(word);
  }

  isSpecificWord(word: string): boolean {
    return !this.isGenericWord(word) && !isNumberWord(word);
  }
}

export function hasOnlyDigits(word: string): boolean {
  return /^\d+$/.test(word);
}

export function hasOnlyLetters(word: string): boolean {
  return /^[a-z]+$/.test(word);
}
