import type { PlaceResult, Position } from '../api/generated';
import { placeSchema, type Place } from '../types/place';
import { formatCoordinates } from './geo';

const POSTCODE_SPACE_PATTERN = / (?=\d[A-Z]{2}$)/;
const COORDINATES_SPACE_PATTERN = / (?=-?\d+\.\d{5}$)/;
const NO_BREAK_SPACE = '\u00a0';

export function createResultPlace(result: PlaceResult): Place {
  return placeSchema.parse({ ...result, source: 'search' });
}

/** Returns a place that is known only by its position. */
export function createPositionPlace({ lat, lon }: Position, fields: Partial<Place> = {}): Place {
  const coordinates = formatCoordinates({ lat, lon });
  return {
    id: coordinates,
    label: coordinates,
    address: coordinates,
    lat,
    lon,
    source: 'search',
    category: 'coordinates',
    ...fields,
  };
}

/** Returns what the address adds to the label, for display: "Easton, BS5 0NY". It can be empty. */
export function getAddressDetail({ label, address }: Place): string {
  const detail = address.startsWith(label) ? address.slice(label.length) : address;
  return preventPostcodeWrap(
    detail.replace(/^, /, '').replace(COORDINATES_SPACE_PATTERN, NO_BREAK_SPACE),
  );
}

/** Keeps the postcode at the end of `address` on one line. */
export function preventPostcodeWrap(address: string): string {
  return address.replace(POSTCODE_SPACE_PATTERN, NO_BREAK_SPACE);
}
