/**
 * The routing graph as a pack holds it. server/clearway/routing/graph_format.py defines the terms,
 * and server/clearway/region_packs/graph_pages.py writes each page's arrays in the order read here.
 *
 * A page's arrays are indexed by `edge & PAGE_MASK`. Edge `i` has the turns from `turnBounds[i]` up
 * to `turnBounds[i + 1]`, and likewise for its humps and entries.
 */

import type { LaneDirection, VehicleClass } from '../../../shared/api/generated';
import { parseJson, readArrays, type IntegerArray } from '../pack/blocks';

export const PAGE_SHIFT = 10;
export const EDGES_PER_PAGE = 1 << PAGE_SHIFT;
export const PAGE_MASK = EDGES_PER_PAGE - 1;
export const EDGES_PER_BLOCK = 16;
export const LANDMARK_COLUMN_COUNT = 32;
export const MICRODEGREES_PER_DEGREE = 1_000_000;
export const DM_PER_MICRODEGREE = 1.11195;
export const DM_PER_M = 10;
export const DS_PER_S = 10;
export const U_TURN_DURATION_DS = 600;

export const EdgeFlag = {
  REVERSED: 1,
  DUPLICATE: 2,
  MAIN_NETWORK: 4,
  DETACHED: 8,
  TUNNEL: 16,
  ROUNDABOUT: 32,
  SLIP_ROAD: 64,
  ALLEY: 128,
  NARROW: 256,
  ONE_WAY: 512,
  NO_ENTRY: 1024,
};

export const TurnManeuver = {
  NONE: 0,
  TURN: 1,
  KEEP_LEFT: 2,
  KEEP_RIGHT: 3,
  KEEP_AHEAD: 4,
  U_TURN: 5,
  EXIT_ROUNDABOUT: 7,
};

export const Effect = {
  RESTRICTED_TURN: 1,
  BUS_GATE: 2,
  LTN_FILTER: 4,
  BUS_LANE: 8,
  NO_ENTRY: 16,
  EMERGENCY_ACCESS: 32,
  ACCESS_ONLY: 64,
  CLOSED: 128,
};

export const RoadClass = { SERVICE: 3, MOTORWAY: 12 };

export type Period = [
  firstDate: number,
  lastDate: number,
  weekdayMask: number,
  startMinute: number,
  endMinute: number,
];

export interface Restriction {
  effect: number;
  vehicle_classes: VehicleClass[];
  dimension: 'widthCm' | 'heightCm' | 'lengthCm' | 'weightKg' | null;
  limit: number;
  during: Period[];
  except_during: Period[];
}

export interface MarkedLane {
  directions: LaneDirection[];
  is_bus_lane: boolean;
}

/** The server's graph.json. */
export interface GraphTables {
  landmark_unit_ds: number;
  restrictions: Restriction[];
  rules: number[][];
  lane_layouts: MarkedLane[][];
}

const SEARCH_ARRAY_NAMES = [
  'durationsDs',
  'lengthsDm',
  'rules',
  'flags',
  'humpBounds',
  'humpOffsetsDm',
  'turnBounds',
  'turnTargets',
  'turnDurationsDs',
  'turnRules',
  'turnHumpCounts',
  'turnManeuvers',
  'turnExitCounts',
] as const;

const DETAIL_ARRAY_NAMES = [
  'textBytes',
  'names',
  'numbers',
  'signposts',
  'oppositeEdges',
  'startBearingsDeg',
  'endBearingsDeg',
  'laneLayouts',
  'speedLimitsKph',
  'roadClasses',
  'firstPoints',
  'pointCounts',
  'pointLats',
  'pointLons',
  'pointOffsetsDm',
  'entryBounds',
  'entrySources',
  'entryRules',
  'blockMinLats',
  'blockMinLons',
  'blockMaxLats',
  'blockMaxLons',
] as const;

/** What a search reads. */
export type SearchPage = Record<(typeof SEARCH_ARRAY_NAMES)[number], IntegerArray>;

/** What is read only near the ends of a trip and along its route. */
export interface DetailPage extends Record<(typeof DETAIL_ARRAY_NAMES)[number], IntegerArray> {
  /** Indexed by `names`, `numbers` and `signposts`. */
  texts: string[];
}

export function readSearchPage(bytes: Uint8Array): SearchPage {
  return readArrays(bytes, SEARCH_ARRAY_NAMES);
}

export function readDetailPage(bytes: Uint8Array): DetailPage {
  const arrays = readArrays(bytes, DETAIL_ARRAY_NAMES);
  return Object.assign(arrays, { texts: parseJson<string[]>(arrays.textBytes) });
}
