/** Reads of a pack's search index. Each follows a few paths of its tables, whatever their size. */

import type { Position } from '../../../shared/api/generated';
import { CELL_SIZE_DEG, listCells, type KeyEntry } from '../pack/packFormat';
import type { RegionPack } from '../pack/RegionPack';
import { estimateDistanceM, listMembers, METRES_PER_DEGREE, type Candidate } from './candidates';

const MAX_PLACES_PER_KEY = 16;
const MAX_PREFIX_ENTRY_COUNT = 500;
/** A place one tier higher must be this much nearer to be preferred. */
const TIER_DISTANCE_M = 0.05 * METRES_PER_DEGREE;

export function readGroups(
  pack: RegionPack,
  groupIds: number[],
  numbers?: Set<string>,
): Candidate[] {
  return [...new Set(groupIds)].flatMap(groupId => {
    const group = pack.findValue('placeGroups', groupId);
    return group ? listMembers(pack, group, numbers) : [];
  });
}

/** Returns the places nearest to `centre` for each of `keys` and `prefixes`. */
export function findNamedPlaces(
  pack: RegionPack,
  keys: string[],
  prefixes: string[],
  centre: Position | null,
): Candidate[] {
  const entryLists = [
    ...keys.map(key => pack.findValue('placesByKey', key) ?? []),
    ...prefixes.map(prefix => listPrefixEntries(pack, prefix, centre)),
  ];
  const groupIds = entryLists.flatMap(entries => selectBestGroups(entries, centre));
  return readGroups(pack, groupIds);
}

/** Returns the houses with one of `numbers` in the street or postcode `parent`. */
export function findHouses(pack: RegionPack, parent: Candidate, numbers: string[]): Candidate[] {
  const groupIds = pack.findValue('housesByParent', parent.placeIndex) ?? [];
  return readGroups(pack, groupIds, new Set(numbers));
}

/** If too many keys have the prefix, it reads some of them and all those around `centre`. */
function listPrefixEntries(pack: RegionPack, prefix: string, centre: Position | null): KeyEntry[] {
  const entries = scanPrefix(pack, 'placesByKey', prefix, MAX_PREFIX_ENTRY_COUNT);
  if (entries.length < MAX_PREFIX_ENTRY_COUNT || !centre) {
    return entries;
  }
  const { lat, lon } = centre;
  const radius = CELL_SIZE_DEG / 2;
  const cells = listCells([lon - radius, lat - radius, lon + radius, lat + radius], CELL_SIZE_DEG);
  return entries.concat(
    cells.flatMap(cell => scanPrefix(pack, 'placesByCellAndKey', `${cell} ${prefix}`)),
  );
}

function scanPrefix(
  pack: RegionPack,
  table: 'placesByKey' | 'placesByCellAndKey',
  prefix: string,
  maxEntryCount = Infinity,
): KeyEntry[] {
  const entries = [];
  for (const [key, keyEntries] of pack.iterateRows(table, prefix)) {
    if (!key.startsWith(prefix) || entries.length >= maxEntryCount) {
      break;
    }
    if (key !== prefix) {
      entries.push(...keyEntries);
    }
  }
  return entries;
}

function selectBestGroups(entries: KeyEntry[], centre: Position | null): number[] {
  const groupIds = entries
    .map(([groupId, tier, lat, lon]) => {
      const distanceM = centre ? estimateDistanceM(centre, { lat, lon }) : 0;
      return { groupId, rankM: tier * TIER_DISTANCE_M + distanceM };
    })
    .sort((first, second) => first.rankM - second.rankM || first.groupId - second.groupId)
    .map(({ groupId }) => groupId);
  return [...new Set(groupIds)].slice(0, MAX_PLACES_PER_KEY);
}
