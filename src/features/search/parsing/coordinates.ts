import Dms from 'geodesy/dms';
import type { Position } from '../../../shared/api/generated';
import { zPosition } from '../../../shared/api/generated/zod.gen';

const UK_AND_IRELAND = { south: 49, north: 61, west: -11, east: 2 };

const DECIMAL = String.raw`[-+]?\d{1,3}\.\d+`;
const PRECISE_DECIMAL = String.raw`[-+]?\d{1,3}\.\d{4,}`;
/** Degrees, then optional minutes and seconds. */
const ANGLE = String.raw`\d{1,3}(?:\.\d+)?(?:[°:' ]+\d{1,2}(?:\.\d+)?){0,2}`;
const SIGNED_ANGLE = String.raw`-?\d{1,3}(?:\.\d+)? ?°(?: ?[\d.]+ ?')?(?: ?[\d.]+ ?")?`;
const SEPARATOR = '[ ,;/]+';
const PAIR_LABEL = String.raw`(?:\b(?:long?|lng|gps|co-?ord\w*|loc|location|pos|position)[ :=(]+|@|\b(?:q|ll|query)=)`;

/** Each captures a latitude and a longitude. */
const COORDINATE_PATTERNS = [
  String.raw`\b(${ANGLE}[°'" ]*[NS])[ ,;/]*(${ANGLE}[°'" ]*[EW])\b`,
  String.raw`\b([NS] ?${ANGLE})[°'" ,;/]*([EW] ?${ANGLE})[°'"]*`,
  String.raw`(${SIGNED_ANGLE})${SEPARATOR}(${SIGNED_ANGLE})`,
  String.raw`\blat[a-z]*[ :="]*(${DECIMAL}(?:[° ]*[NS]\b)?)[° ,;&"]*(?:lon|lng)[a-z]*[ :="]*(${DECIMAL}(?:[° ]*[EW]\b)?)`,
  String.raw`${PAIR_LABEL}(${DECIMAL})${SEPARATOR}(${DECIMAL})`,
  String.raw`^[([]?(${DECIMAL})(?:${SEPARATOR}|(?=-))(${DECIMAL})[)\]]?$`,
  // No phone or incident number has four decimal places.
  String.raw`(?:^|[^\d.])(${PRECISE_DECIMAL})${SEPARATOR}(${PRECISE_DECIMAL}(?: ?[EW]\b)?)`,
].map(source => new RegExp(source, 'gi'));

function normaliseSymbols(text: string): string {
  return text
    .replace(/[−–—]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′‘’]/g, "'")
    .replace(/[″“”]|''/g, '"')
    .replace(/^(-?\d+),(\d+)[ ,;]+(-?\d+),(\d+)$/, '$1.$2 $3.$4');
}

function parseAngleDeg(text: string): number {
  // Dms.parse expects the hemisphere last.
  return Dms.parse(text.replace(/^([NSEW]) ?(.*)$/i, '$2$1'));
}

function isInUkOrIreland({ lat, lon }: Position): boolean {
  const { south, north, west, east } = UK_AND_IRELAND;
  return lat >= south && lat <= north && lon >= west && lon <= east;
}

/**
 * Finds decimal or degrees-minutes-seconds coordinates in `text`. Among other words they count
 * only in the UK and Ireland, where a longitude that comes first is also unambiguous.
 */
export function findCoordinates(text: string): Position | null {
  const normalisedText = normaliseSymbols(text);
  const matches = COORDINATE_PATTERNS.flatMap(pattern => [...normalisedText.matchAll(pattern)]);
  for (const [matchedText, latText = '', lonText = ''] of matches) {
    const position = { lat: parseAngleDeg(latText), lon: parseAngleDeg(lonText) };
    const swapped = { lat: position.lon, lon: position.lat };
    const isWholeText = matchedText === normalisedText;
    if (isWholeText && isInUkOrIreland(swapped)) {
      return swapped;
    }
    if (isWholeText ? zPosition.safeParse(position).success : isInUkOrIreland(position)) {
      return position;
    }
  }
  return null;
}
