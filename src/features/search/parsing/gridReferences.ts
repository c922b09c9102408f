import type { Place } from '../../../shared/types/place';
import { convertEastingNorthing, convertGridReference } from '../../../shared/utils/osGrid';
import { createPositionPlace } from '../../../shared/utils/places';

const GRID_LABEL = String.raw`\b(?:grid(?: ref\w*)?|map ref\w*|os ref\w*|ngr|osgr|osgb|gr|os|bng|e/n|co-?ord\w*)[ :=.]+`;
const DIGIT_PAIRS = [5, 4, 3].map(count => String.raw`\d{${count}}[ ,]*\d{${count}}`).join('|');
const GRID_REFERENCE_PATTERN = new RegExp(
  String.raw`(${GRID_LABEL})?\b([HNST][A-HJ-Z]) ?(${DIGIT_PAIRS})\b`,
  'gi',
);
/** Squares that are also words: "incident no 123456", "High St 123456", "tel no 0117 4960". */
const ORDINARY_TEXT_PATTERN = /^(?:no |(?:st|so|to|nr) \d+$)/i;

const EASTING = String.raw`(\d{6}(?:\.\d+)?)`;
const NORTHING = String.raw`(\d{5,7}(?:\.\d+)?)`;
const EASTING_NORTHING_PATTERNS = [
  String.raw`^${EASTING}[ ,/]+${NORTHING}$`,
  String.raw`${GRID_LABEL}${EASTING}[ ,/]+${NORTHING}\b`,
  String.raw`\b(?:eastings?|e|x)[ :=]*${EASTING}[ ,;/]*(?:northings?|n|y)[ :=]*${NORTHING}\b`,
  String.raw`\bnorthings?[ :=]+${EASTING}[ ,/]+${NORTHING}\b`,
  String.raw`\b${EASTING} ?E[ ,/]*${NORTHING} ?N\b`,
].map(source => new RegExp(source, 'i'));

/** Finds an OS grid reference of 6, 8 or 10 digits in `text`. */
export function findGridReference(text: string): Place | null {
  for (const match of text.matchAll(GRID_REFERENCE_PATTERN)) {
    const [matchedText, gridLabel, letters = '', digitPair = ''] = match;
    const isOrdinaryText =
      !gridLabel && matchedText !== text && ORDINARY_TEXT_PATTERN.test(matchedText);
    const digits = digitPair.replace(/\D/g, '');
    const position = isOrdinaryText ? null : convertGridReference(letters, digits);
    if (position) {
      const middle = digits.length / 2;
      const label = `${letters.toUpperCase()} ${digits.slice(0, middle)} ${digits.slice(middle)}`;
      return createPositionPlace(position, { label, category: 'grid_reference' });
    }
  }
  return null;
}

/** Finds an easting and a northing that are labelled or are the whole of `text`. */
export function findEastingNorthing(text: string): Place | null {
  for (const pattern of EASTING_NORTHING_PATTERNS) {
    const match = pattern.exec(text);
    const position = match && convertEastingNorthing(Number(match[1]), Number(match[2]));
    if (position) {
      const label = `${match[1]} ${match[2]}`;
      return createPositionPlace(position, { label, category: 'grid_reference' });
    }
  }
  return null;
}
