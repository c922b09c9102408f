/** What server/tests/region_packs/phone_fixtures.py writes. Only `*.pack.test.ts` can read it. */

import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { RegionPack } from '../../src/features/offline/pack/RegionPack';
import { Graph } from '../../src/features/offline/router/Graph';
import type { RouteComparison, Router } from '../../src/features/offline/router/service';
import { findMatches, selectResults } from '../../src/features/offline/search/search';
import type {
  PlaceResult,
  Position,
  RouteRequest,
  TrafficStretch,
} from '../../src/shared/api/generated';
import { getServices } from '../../src/shared/services/services';
import { createRegion, useRegionStore } from '../../src/store/regionStore';

const FIXTURE_DIRECTORY = String(process.env.PACK_FIXTURE_DIRECTORY);

/** The maps that have places as well as roads. */
export const IMPORTED_MAP_NAMES = process.env.OSM_EXTRACT_DIRECTORY
  ? ['town', 'bristol']
  : ['town'];

export interface RouteCase {
  request: RouteRequest & { departAt: string };
  stretches: TrafficStretch[];
  /** The server's answer: its routes and their edges, or its error code. */
  expected: { routes?: RouteComparison; edges?: number[][]; error?: string };
}

export function readFixture<Value>(name: string): Value {
  return JSON.parse(readFileSync(join(FIXTURE_DIRECTORY, `${name}.json`), 'utf8')) as Value;
}

export function readPackBytes(name: string): Uint8Array {
  return new Uint8Array(readFileSync(join(FIXTURE_DIRECTORY, `${name}.pack`)));
}

export function openPack(bytes: Uint8Array): RegionPack {
  return new RegionPack({ readBytes: (offset, length) => bytes.slice(offset, offset + length) });
}

function yieldControl(): Promise<void> {
  return Promise.resolve();
}

export function createRouter(packName: string): Router {
  return {
    graph: new Graph([openPack(readPackBytes(packName))]),
    traffic: [],
    yieldControl,
    createRouteId: () => 'route',
  };
}

export async function searchPack(
  pack: RegionPack,
  query: string,
  bias: Position | null,
): Promise<PlaceResult[]> {
  return selectResults(await findMatches({ pack, bias, yieldControl }, query));
}

/** Makes the named packs the phone's only regions. A pack's path is `packs/NAME`. */
export async function installPacks(...names: string[]): Promise<void> {
  const { files } = getServices();
  const regions = names.map(async name => {
    const bytes = readPackBytes(name);
    const { bbox, dataVersion } = openPack(bytes).header;
    const path = `packs/${name}`;
    await files.writeBytes(path, 0, bytes);
    const sha256 = await files.computeSha256(path);
    return {
      ...createRegion({ id: name, name, bbox, packBytes: bytes.length, tileBytes: 0 }),
      installedPack: { path, sha256, sizeBytes: bytes.length, dataVersion },
    };
  });
  useRegionStore.setState({ regions: await Promise.all(regions) });
}
