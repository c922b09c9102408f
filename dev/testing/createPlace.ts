import type { PlaceResult } from '../../src/shared/api/generated';
import type { Place } from '../../src/shared/types/place';
import { createResultPlace } from '../../src/shared/utils/places';

export function createPlaceResult(fields: Partial<PlaceResult> = {}): PlaceResult {
  return {
    id: '1-1',
    label: '204 Stapleton Road',
    address: `${fields.label ?? '204 Stapleton Road'}, Easton, BS5 0NY`,
    lat: 51.46444,
    lon: -2.57043,
    matchType: 'address',
    category: 'house',
    street: 'Stapleton Road',
    locality: 'Easton',
    postcode: 'BS5 0NY',
    entrance: null,
    ...fields,
  };
}

export function createPlace(fields: Partial<Place> = {}): Place {
  return { ...createResultPlace(createPlaceResult()), ...fields };
}
