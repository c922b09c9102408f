/** Reads of a pack's search index. Each follows a few paths of its tables, whatever their size. */

import type { Position } from '../../../shared/api/generated';
import { createRuler, toLonLat } from '../../../shared/utils/geo';
import {
  CELL_SIZE_DEG,
  listCells,
  type KeyEntry,
  type KeySummary,
  type TableRows,
} from '../pack/packFormat';
import type { RegionPack } from '../pack/RegionPack';
import type { YieldControl } from '../router/paths';
import { flatMapInBatches } from './batches';
import { estimateDistanceM, listMembers, METRES_PER_DEGREE, type Candidate } from './candidates';

const MAX_PLACES_PER_KEY = 16;
const MAX_PREFIX_ENTRY_COUNT = 500;
/** A place one tier higher must be this much nearer to be preferred. */
const TIER_DISTANCE_M = 0.05 * METRES_PER_DEGREE;
/** A common key's places are read in these circles. Beyond the last, only its sample is known. */
const COMMON_KEY_RADII_M = [1_500, 50_000];
/** Covers the rounding of an entry's position, and the error of an equirectangular distance. */
const RADIUS_MARGIN_M = 200;

export interface PlaceSearch {
  pack: RegionPack;
  bias: Position | null;
  yieldControl: YieldControl;
}

interface RankedGroup {
  groupId: number;
  /** The distance from the centre, plus TIER_DISTANCE_M for each tier. */
  rankM: number;
}

export function readGroup(pack: RegionPack, groupId: number, numbers?: Set<string>): Candidate[] {
  const group = pack.findValue('placeGroups', groupId);
  return group ? listMembers(pack, group, numbers) : [];
}

/** Returns the places nearest to `centre` for each of `keys` and `prefixes`. */
export async function findNamedPlaces(
  { pack, yieldControl }: PlaceSearch,
  keys: string[],
  prefixes: string[],
  centre: Position | null,
): Promise<Candidate[]> {
  function findKeyGroups(key: string): RankedGroup[] {
    const summary = pack.findValue('placesByKey', key);
    return summary ? selectBestGroups(listKeyEntries(pack, key, summary, centre), centre) : [];
  }
  const findPrefixGroups = (prefix: string) =>
    selectBestGroups(listPrefixEntries(pack, prefix, centre), centre);

  const groups = [
    ...(await flatMapInBatches(keys, findKeyGroups, yieldControl)),
    ...(await flatMapInBatches(prefixes, findPrefixGroups, yieldControl)),
  ];
  const groupIds = new Set(groups.map(({ groupId }) => groupId));
  return flatMapInBatches([...groupIds], groupId => readGroup(pack, groupId), yieldControl);
}

/** Returns the houses with one of `numbers` in the street or postcode `parent`. */
export function findHouses(pack: RegionPack, parent: Candidate, numbers: string[]): Candidate[] {
  const groupIds = pack.findValue('housesByParent', parent.placeIndex) ?? [];
  const numberSet = new Set(numbers);
  return groupIds.flatMap(groupId => readGroup(pack, groupId, numberSet));
}

/** Returns entries of `key` that include the best for `centre`. */
function listKeyEntries(
  pack: RegionPack,
  key: string,
  [entryCount, sample]: KeySummary,
  centre: Position | null,
): KeyEntry[] {
  if (entryCount === sample.length || !centre) {
    return sample;
  }
  // No other entry has a lower tier, so one must be near to outrank the last of the best so far.
  // A negative radius means that none can.
  const [, minTier] = sample.at(-1)!;
  let entries = sample;
  for (const maxRadiusM of COMMON_KEY_RADII_M) {
    const radiusM = selectBestGroups(entries, centre).at(-1)!.rankM - minTier * TIER_DISTANCE_M;
    const cells = listCellsAround(centre, Math.min(radiusM, maxRadiusM) + RADIUS_MARGIN_M);
    entries = cells
      .flatMap(cell => pack.findValue('placesByCommonKeyAndCell', `${key} ${cell}`) ?? [])
      .concat(sample);
  }
  return entries;
}

function listCellsAround(centre: Position, radiusM: number): number[] {
  return listCells(createRuler(centre.lat).bufferPoint(toLonLat(centre), radiusM), CELL_SIZE_DEG);
}

/** If too many places have the prefix, it reads some of them and all those around `centre`. */
function listPrefixEntries(pack: RegionPack, prefix: string, centre: Position | null): KeyEntry[] {
  const entries = [];
  let entryCount = 0;
  for (const [key, summary] of iterateCompletions(pack, 'placesByKey', prefix)) {
    entries.push(...listKeyEntries(pack, key, summary, centre));
    entryCount += summary[0];
    if (entryCount >= MAX_PREFIX_ENTRY_COUNT) {
      return centre ? listNearbyPrefixEntries(pack, prefix, centre).concat(entries) : entries;
    }
  }
  return entries;
}

function listNearbyPrefixEntries(pack: RegionPack, prefix: string, centre: Position): KeyEntry[] {
  const { lat, lon } = centre;
  const radius = CELL_SIZE_DEG / 2;
  return listCells([lon - radius, lat - radius, lon + radius, lat + radius], CELL_SIZE_DEG)
    .flatMap(cell => [...iterateCompletions(pack, 'placesByCellAndKey', `${cell} ${prefix}`)])
    .flatMap(([, entries]) => entries);
}

/** Yields the rows whose keys start with `prefix` and are longer. */
function* iterateCompletions<Name extends 'placesByKey' | 'placesByCellAndKey'>(
  pack: RegionPack,
  table: Name,
  prefix: string,
): Generator<TableRows[Name]> {
  for (const row of pack.iterateRows(table, prefix)) {
    const key = row[0];
    if (!key.startsWith(prefix)) {
      return;
    }
    if (key !== prefix) {
      yield row;
    }
  }
}

/** Returns the best first. A native sort of the ranks finds the few entries worth comparing. */
function selectBestGroups(entries: KeyEntry[], centre: Position | null): RankedGroup[] {
  const ranksMByGroup = new Map<number, number>();
  for (const [groupId, tier, lat, lon] of entries) {
    const rankM = tier * TIER_DISTANCE_M + (centre ? estimateDistanceM(centre, { lat, lon }) : 0);
    ranksMByGroup.set(groupId, Math.min(rankM, ranksMByGroup.get(groupId) ?? Infinity));
  }
  const sortedRanksM = new Float64Array(ranksMByGroup.values()).sort();
  const maxRankM = sortedRanksM[MAX_PLACES_PER_KEY - 1] ?? Infinity;
  const groups: RankedGroup[] = [];
  ranksMByGroup.forEach((rankM, groupId) => {
    if (rankM <= maxRankM) {
      groups.push({ groupId, rankM });
    }
  });
  return groups
    .sort((first, second) => first.rankM - second.rankM || first.groupId - second.groupId)
    .slice(0, MAX_PLACES_PER_KEY);
}
