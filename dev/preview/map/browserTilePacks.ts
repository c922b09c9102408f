import { z } from 'zod';
import {
  TilePackLimitError,
  type TilePackRequest,
  type TilePackService,
} from '../../../src/shared/services/tilePacks';
import type { BoundingBox } from '../../../src/shared/utils/geo';
import { projectToMercator } from '../../../src/shared/utils/mercator';
import { fetchMapResource } from './mapResources';

const CACHE_NAME_PREFIX = 'tile-packs/';
/** About 14 km by 14 km in England. A larger region shows the app's state for Mapbox's limit. */
const MAX_TILE_COUNT = 2_000;
const SPRITE_SUFFIXES = ['.json', '.png', '@2x.json', '@2x.png'];

const styleSchema = z.object({
  sprite: z.string(),
  sources: z.record(z.string(), z.object({ tiles: z.tuple([z.string()]), maxzoom: z.number() })),
});

/** Keeps a region's style, sprite and dev tiles in Cache Storage, where the map finds them. */
export const browserTilePacks: TilePackService = {
  async downloadPack(request) {
    const urls = await listResourceUrls(request);
    const cache = await caches.open(CACHE_NAME_PREFIX + request.name);
    let sizeBytes = 0;
    for (const [index, url] of urls.entries()) {
      // Like Mapbox, it takes a tile from any pack that already holds it.
      const response = (await caches.match(url)) ?? (await fetchMapResource(url, request.signal));
      const content = await response.blob();
      await cache.put(url, new Response(content));
      sizeBytes += content.size;
      request.onProgress((index + 1) / urls.length);
    }
    return sizeBytes;
  },

  listPackNames: async () =>
    (await caches.keys())
      .filter(cacheName => cacheName.startsWith(CACHE_NAME_PREFIX))
      .map(cacheName => cacheName.slice(CACHE_NAME_PREFIX.length)),

  async deletePack(name) {
    await caches.delete(CACHE_NAME_PREFIX + name);
  },
};

async function listResourceUrls(request: TilePackRequest): Promise<string[]> {
  const { styleUrl, bounds, maxZoom, signal } = request;
  const style = styleSchema.parse(await (await fetchMapResource(styleUrl, signal)).json());
  const tileUrls: string[] = [];
  for (const { tiles, maxzoom } of Object.values(style.sources)) {
    for (const tilePath of iterateTilePaths(bounds, Math.min(maxZoom, maxzoom))) {
      tileUrls.push(tiles[0].replace('{z}/{x}/{y}', tilePath));
      if (tileUrls.length > MAX_TILE_COUNT) {
        throw new TilePackLimitError(`The tile count exceeds MAX_TILE_COUNT=${MAX_TILE_COUNT}`);
      }
    }
  }
  return [styleUrl, ...SPRITE_SUFFIXES.map(suffix => style.sprite + suffix), ...tileUrls];
}

function* iterateTilePaths(
  [west, south, east, north]: BoundingBox,
  maxZoom: number,
): Generator<string> {
  const northWest = projectToMercator({ lat: north, lon: west });
  const southEast = projectToMercator({ lat: south, lon: east });
  for (let zoom = 0; zoom <= maxZoom; zoom += 1) {
    const scale = 2 ** zoom;
    for (let x = Math.floor(northWest.x * scale); x < southEast.x * scale; x += 1) {
      for (let y = Math.floor(northWest.y * scale); y < southEast.y * scale; y += 1) {
        yield `${zoom}/${x}/${y}`;
      }
    }
  }
}
