import { startSyncLoop, SYNC_RETRY_DELAY_MS } from '../../../shared/api/syncLoop';
import { combineUnsubscribes, type Unsubscribe } from '../../../shared/services/subscription';
import {
  getRegions,
  updateDownload,
  watchMatchingRegions,
  type DownloadFailure,
  type Region,
} from '../../../store/regionStore';
import { verifyInstalledPacks } from '../installedPacks';
import { getDownloadFailure } from './downloadError';
import { downloadPack } from './packDownload';
import { runRegionTasks } from './regionTasks';
import { installStagedPacks, queueDownload, queueTouchingUpdates } from './touchingRegions';

/** Any other failure waits for the user. */
const TRANSIENT_FAILURES: DownloadFailure[] = ['noConnection', 'packChanged'];

/** Downloads packs one at a time, including those that a kill or a lost connection interrupted. */
export function startPackQueue(userId: string): Unsubscribe {
  const loop = startSyncLoop(loopSignal =>
    runRegionTasks(isPending, (region, signal) => runDownload(userId, region, signal), loopSignal),
  );
  const retryTimer = setInterval(loop.requestSync, SYNC_RETRY_DELAY_MS);
  void verifyInstalledPacks().then(repairRegions);
  return combineUnsubscribes([
    watchMatchingRegions(isQueued, loop.requestSync),
    () => clearInterval(retryTimer),
    loop.stop,
  ]);
}

function isQueued({ download }: Region): boolean {
  return download?.phase === 'queued' && download.failure === null;
}

function isPending({ download }: Region): boolean {
  if (!download || download.phase === 'staged') {
    return false;
  }
  return download.failure === null || TRANSIENT_FAILURES.includes(download.failure);
}

/** Finishes a swap that a kill interrupted, and replaces the packs that were found damaged. */
function repairRegions(): void {
  installStagedPacks();
  getRegions()
    .filter(({ download }) => download?.failure === 'damaged')
    .forEach(queueDownload);
}

async function runDownload(userId: string, region: Region, signal: AbortSignal): Promise<void> {
  try {
    await downloadPack(userId, region, signal);
    if (!signal.aborted) {
      installStagedPacks();
      queueTouchingUpdates(region);
    }
  } catch (error) {
    if (!signal.aborted) {
      updateDownload(region.id, { failure: await getDownloadFailure(error) });
    }
  }
}
