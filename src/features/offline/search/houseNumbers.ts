/** House numbers: "12", "12a", ranges such as "20-24", and normalised units ("unit3"). */

import { listRange } from './sets';

const MAX_RANGE_SPAN = 400;

const NUMBER_WORD_PATTERN = /^(?:\d+[a-z]{0,2}|\d+[a-z]?-\d+[a-z]?|unit[a-z]?\d+[a-z]?)$/;
const RANGE_PATTERN = /^(\d{1,5})([a-z]?)-(\d{1,5})([a-z]?)$/;
const SUFFIX_PATTERN = /^(\d+)[a-z]$/;

export function isNumberWord(word: string): boolean {
  return NUMBER_WORD_PATTERN.test(word);
}

/** Returns the numbers of a range, ends included. Ends of equal parity mean one side of a street. */
function expandRange(number: string): string[] {
  const match = RANGE_PATTERN.exec(number);
  if (!match) {
    return [];
  }
  const [, firstDigits, firstSuffix, lastDigits, lastSuffix] = match;
  const first = Number(firstDigits);
  const last = Number(lastDigits);
  const ends = number.split('-');
  if (first === last && lastSuffix) {
    const suffixCodes = listRange((firstSuffix || 'a').charCodeAt(0), lastSuffix.charCodeAt(0));
    return [...ends, ...suffixCodes.map(code => first + String.fromCharCode(code))];
  }
  if (last - first > MAX_RANGE_SPAN) {
    return ends;
  }
  const step = (last - first) % 2 === 0 ? 2 : 1;
  return [...ends, ...listRange(first + step, last, step).map(String)];
}

/** Returns `number`, the members of its range, and each of those without its letter. */
export function listRelatedNumbers(number: string): string[] {
  const numbers = [number, ...expandRange(number)];
  return [...numbers, ...numbers.map(value => value.replace(SUFFIX_PATTERN, '$1'))];
}
