import {
  getRegionPack,
  requestRegionPack,
  saveRegion,
  type PackManifest,
} from '../../../shared/api/generated';
import { watchLiveEvents } from '../../../shared/api/liveUpdates';
import { updateDownload, type Region } from '../../../store/regionStore';
import { DownloadError } from './downloadError';

export const BUILD_POLL_INTERVAL_MS = 3_000;

/** Asks the server for the region's pack of the active map, and waits until it is built. */
export async function fetchPackManifest(
  { id: regionId, name, bbox }: Region,
  signal: AbortSignal,
): Promise<PackManifest> {
  const options = { path: { regionId }, signal };
  // The region is new, or another phone may have deleted the server's copy.
  await saveRegion({ ...options, body: { name, bbox } });
  let build = (await requestRegionPack(options)).data;
  while (!build.manifest) {
    if (build.status === 'failed') {
      throw new DownloadError('buildFailed');
    }
    updateDownload(regionId, { phase: 'building', failure: null, buildFraction: build.progress });
    await followBuildEvents(regionId, signal);
    build = (await getRegionPack(options)).data;
  }
  return build.manifest;
}

/** Stores live progress until the build ends or its events stop, as when the socket is down. */
function followBuildEvents(regionId: string, signal: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    let timer = setTimeout(stopFollowing, BUILD_POLL_INTERVAL_MS);
    signal.addEventListener('abort', stopFollowing);
    const unsubscribe = watchLiveEvents(event => {
      if (event.type !== 'regionPackProgress' || event.regionId !== regionId) {
        return;
      }
      if (event.status === 'building') {
        updateDownload(regionId, { buildFraction: event.progress });
        clearTimeout(timer);
        timer = setTimeout(stopFollowing, BUILD_POLL_INTERVAL_MS);
      } else {
        stopFollowing();
      }
    });

    function stopFollowing(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', stopFollowing);
      unsubscribe();
      resolve();
    }
  });
}
