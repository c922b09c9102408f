/** Places near a position. */

import type { NearestAddress, PlaceResult, Position } from '../../../shared/api/generated';
import { createRuler, toLonLat } from '../../../shared/utils/geo';
import { ADDRESS_CELL_SIZE_DEG, listCells } from '../pack/packFormat';
import type { RegionPack } from '../pack/RegionPack';
import { dropDuplicates, estimateDistanceM, listMembers, type Candidate } from './candidates';
import { readGroup } from './placeIndex';

/** In a town the first is enough, and it holds a tenth of the houses. */
const ADDRESS_RADII_M = [40, 250];
const MAX_HOSPITAL_COUNT = 8;

/** Returns the nearest house within 250 m, by its number if it has one. */
export function getNearestAddress(packs: RegionPack[], position: Position): NearestAddress | null {
  for (const radiusM of ADDRESS_RADII_M) {
    const bbox = createRuler(position.lat).bufferPoint(toLonLat(position), radiusM);
    const cells = listCells(bbox, ADDRESS_CELL_SIZE_DEG);
    const houses = packs.flatMap(pack => {
      const groupIds = cells.flatMap(cell => pack.findValue('addressesByCell', cell) ?? []);
      return [...new Set(groupIds)].flatMap(groupId => readGroup(pack, groupId));
    });
    const [nearest] = sortByDistance(houses, position);
    if (nearest && nearest.distanceM <= radiusM) {
      return { ...nearest.place, distanceM: Math.round(nearest.distanceM) };
    }
  }
  return null;
}

/** Returns the hospitals with an A&E that are nearest to `position` in a straight line. */
export function listEmergencyHospitals(packs: RegionPack[], position: Position): PlaceResult[] {
  const hospitals = packs.flatMap(pack =>
    [...pack.iterateRows('hospitals', 0)].flatMap(([, group]) => listMembers(pack, group)),
  );
  const nearestHospitals = sortByDistance(hospitals, position)
    .slice(0, MAX_HOSPITAL_COUNT)
    .map(({ place }) => place)
    .sort((first, second) => Number(!first.entrance) - Number(!second.entrance));
  return dropDuplicates(nearestHospitals, MAX_HOSPITAL_COUNT);
}

/** Of two places at one position, a numbered house precedes a named one. */
function sortByDistance(places: Candidate[], position: Position) {
  return places
    .map(place => ({ place, distanceM: estimateDistanceM(position, place) }))
    .sort(
      (first, second) =>
        first.distanceM - second.distanceM || first.place.names.length - second.place.names.length,
    );
}
