/** The JSON in a pack, which server/clearway/region_packs/ writes. See docs/region-packs.md. */

import type { MatchType } from '../../../shared/api/generated';
import type { BoundingBox } from '../../../shared/utils/geo';

export type Extent = [offset: number, length: number];
export type TableRoot = [extent: Extent, height: number];

export interface PageExtents {
  search: Extent;
  landmarks: Extent;
  detail: Extent;
}

export type GroupMember = [
  placeIndex: number,
  labelPrefix: string,
  lat: number,
  lon: number,
  numberKeys: string[],
  entranceLat?: number,
  entranceLon?: number,
];

/** One named place, or numbered houses that have all of these fields in common. */
export type PlaceGroup = [
  matchType: MatchType,
  category: string,
  labelEndsWithStreet: boolean,
  addressSuffix: string,
  street: string | null,
  locality: string | null,
  postcode: string | null,
  names: string[],
  context: string[],
  members: GroupMember[],
];

export type KeyEntry = [groupId: number, tier: number, lat: number, lon: number];

/** How many places have a key, and all of them or a sample, lowest tier first. */
export type KeySummary = [entryCount: number, sample: KeyEntry[]];

/** The key and the value of each sorted table. */
export interface TableRows {
  pages: [page: number, extents: PageExtents];
  pagesByCell: [cell: number, pages: [page: number, bbox: BoundingBox][]];
  placeGroups: [groupId: number, group: PlaceGroup];
  placesByKey: [key: string, summary: KeySummary];
  placesByCellAndKey: [cellAndKey: string, entries: KeyEntry[]];
  placesByCommonKeyAndCell: [keyAndCell: string, entries: KeyEntry[]];
  housesByParent: [streetOrPostcodeIndex: number, groupIds: number[]];
  addressesByCell: [addressCell: number, groupIds: number[]];
  hospitals: [groupId: number, group: PlaceGroup];
  words: [word: string, exists: 1];
}

export type TableName = keyof TableRows;

export interface PackHeader {
  bbox: BoundingBox;
  dataVersion: string;
  mapVersionId: number;
  timeZone: string;
  graphTables: Extent;
  searchRules: Extent;
  tables: Record<TableName, TableRoot>;
}

export const CELL_SIZE_DEG = 0.05;
export const ADDRESS_CELL_SIZE_DEG = 0.0025;

/** Returns the grid cells that a box overlaps. They are numbered by row from 90°S, 180°W. */
export function listCells([west, south, east, north]: BoundingBox, cellSizeDeg: number): number[] {
  const columnCount = Math.round(360 / cellSizeDeg);
  const getRow = (lat: number) => Math.floor((lat + 90) / cellSizeDeg);
  const getColumn = (lon: number) => Math.floor((lon + 180) / cellSizeDeg);
  const cells = [];
  for (let row = getRow(south); row <= getRow(north); row++) {
    for (let column = getColumn(west); column <= getColumn(east); column++) {
      cells.push(row * columnCount + column);
    }
  }
  return cells;
}
