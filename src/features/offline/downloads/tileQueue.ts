import { startSyncLoop } from '../../../shared/api/syncLoop';
import type { MapTheme } from '../../../shared/constants/theme';
import { getServices } from '../../../shared/services/services';
import { combineUnsubscribes, type Unsubscribe } from '../../../shared/services/subscription';
import { TilePackLimitError } from '../../../shared/services/tilePacks';
import { watchReconnection } from '../../../store/networkStore';
import {
  findRegion,
  getRegions,
  updateRegion,
  watchMatchingRegions,
  type Region,
} from '../../../store/regionStore';
import { getMapStyleUrl } from '../../map/utils/mapStyle';
import { runRegionTasks } from './regionTasks';

/** House numbers exist only in the tiles of this zoom level. */
const MAX_TILE_ZOOM = 16;
const MAP_THEMES: MapTheme[] = ['day', 'night'];
const MIN_PROGRESS_STEP = 0.01;

/** Saves the map view of each installed pack. It is apart from the pack queue, so it blocks none. */
export function startTileQueue(userId: string): Unsubscribe {
  retryFailedTiles();
  const loop = startSyncLoop(loopSignal =>
    runRegionTasks(isPending, (region, signal) => runDownload(userId, region, signal), loopSignal),
  );
  return combineUnsubscribes([
    watchMatchingRegions(isPending, loop.requestSync),
    watchReconnection(retryFailedTiles),
    loop.stop,
  ]);
}

export function queueTiles(region: Region): void {
  updateRegion(region.id, { tileStatus: 'downloading' });
}

/** Returns the prefix of the names of the tile packs to keep: old ones stay until replaced. */
export function getTilePackPrefix(userId: string, region: Region): string {
  return region.tileStatus === 'ready' && region.installedPack
    ? getVersionPrefix(userId, region)
    : `${userId}/${region.id}/`;
}

function getVersionPrefix(userId: string, { id, installedPack }: Region): string {
  return `${userId}/${id}/${installedPack?.dataVersion}/`;
}

function isPending({ tileStatus, installedPack }: Region): boolean {
  return tileStatus === 'downloading' && installedPack !== null;
}

function retryFailedTiles(): void {
  getRegions()
    .filter(({ tileStatus }) => tileStatus === 'failed')
    .forEach(queueTiles);
}

async function runDownload(userId: string, region: Region, signal: AbortSignal): Promise<void> {
  const namePrefix = getVersionPrefix(userId, region);
  const outcome = await downloadTilePacks(namePrefix, region, signal).then(
    (tileBytes): Partial<Region> => ({ tileStatus: 'ready', tileFraction: 1, tileBytes }),
    (error): Partial<Region> => ({
      tileStatus: error instanceof TilePackLimitError ? 'overLimit' : 'failed',
    }),
  );
  const currentRegion = findRegion(region.id);
  if (signal.aborted || !currentRegion) {
    return;
  }
  const wasUpdatedMeanwhile =
    isPending(currentRegion) && getVersionPrefix(userId, currentRegion) !== namePrefix;
  if (wasUpdatedMeanwhile) {
    await runDownload(userId, currentRegion, signal);
  } else {
    updateRegion(region.id, outcome);
  }
}

/** Resolves with the size. Both styles use the same tiles, which the provider stores once. */
async function downloadTilePacks(
  namePrefix: string,
  region: Region,
  signal: AbortSignal,
): Promise<number> {
  let sizeBytes = 0;
  for (const theme of MAP_THEMES) {
    const packSizeBytes = await getServices().tilePacks.downloadPack({
      name: namePrefix + theme,
      styleUrl: getMapStyleUrl(theme),
      bounds: region.bbox,
      maxZoom: MAX_TILE_ZOOM,
      onProgress: fraction => storeProgress(region.id, fraction),
      signal,
    });
    sizeBytes = Math.max(sizeBytes, packSizeBytes);
  }
  return sizeBytes;
}

function storeProgress(regionId: string, tileFraction: number): void {
  const region = findRegion(regionId);
  if (region && tileFraction - region.tileFraction >= MIN_PROGRESS_STEP) {
    updateRegion(regionId, { tileFraction });
  }
}
