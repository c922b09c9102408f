/** A place as a search reads it. */

import type { PlaceResult, Position } from '../../../shared/api/generated';
import { toRadians } from '../../../shared/utils/math';
import type { GroupMember, PlaceGroup } from '../pack/packFormat';
import type { RegionPack } from '../pack/RegionPack';

export const METRES_PER_DEGREE = 111_200;
/** Places of one label within this distance are one thing that is mapped several times. */
const DUPLICATE_DISTANCE_M = 150;
const DUPLICATE_DISTANCES_M_BY_CATEGORY = new Map([
  ['emergency_hospital', 1_000],
  ['junction', 2_000],
  ['bus_stop', 1_000],
]);

export interface Candidate extends PlaceResult {
  placeIndex: number;
  /** Empty for a numbered house, which is found through its street or its postcode. */
  names: string[];
  /** Phrases that may accompany the name in a query: street, localities, postcodes, unit. */
  context: string[];
  /** Every number that finds a house, its own first. */
  numberKeys: string[];
}

/** Returns the members of a group, or only those that have one of `numbers`. */
export function listMembers(
  pack: RegionPack,
  group: PlaceGroup,
  numbers?: Set<string>,
): Candidate[] {
  const [matchType, category, labelEndsWithStreet, addressSuffix, street, ...details] = group;
  const [locality, postcode, names, context, members] = details;
  const isSelected = ([, , , , numberKeys]: GroupMember) =>
    !numbers || numberKeys.some(key => numbers.has(key));

  return members.filter(isSelected).map(member => {
    const [placeIndex, labelPrefix, lat, lon, numberKeys, entranceLat, entranceLon] = member;
    const label = labelEndsWithStreet ? labelPrefix + street : labelPrefix;
    const hasEntrance = entranceLat !== undefined && entranceLon !== undefined;
    return {
      id: `${pack.header.mapVersionId}-${placeIndex}`,
      label,
      address: label + addressSuffix,
      lat,
      lon,
      matchType,
      category,
      street,
      locality,
      postcode,
      entrance: hasEntrance ? { lat: entranceLat, lon: entranceLon } : null,
      placeIndex,
      names,
      context,
      numberKeys,
    };
  });
}

/** Returns the server's equirectangular distance, so that places rank in the same order. */
export function estimateDistanceM(start: Position, end: Position): number {
  const eastDeg = (end.lon - start.lon) * Math.cos(toRadians(start.lat));
  return Math.hypot(eastDeg, end.lat - start.lat) * METRES_PER_DEGREE;
}

/** Returns up to `maxCount` of `places`: the first of each group that stands for the same thing. */
export function dropDuplicates(places: Candidate[], maxCount: number): Candidate[] {
  const distinctPlaces: Candidate[] = [];
  for (const place of places) {
    const minDistanceM =
      DUPLICATE_DISTANCES_M_BY_CATEGORY.get(place.category) ?? DUPLICATE_DISTANCE_M;
    const isDuplicate = distinctPlaces.some(
      other => other.label === place.label && estimateDistanceM(place, other) <= minDistanceM,
    );
    if (!isDuplicate && distinctPlaces.length < maxCount) {
      distinctPlaces.push(place);
    }
  }
  return distinctPlaces;
}
