import { offlineManager } from '@rnmapbox/maps';
import {
  TilePackLimitError,
  type TilePackRequest,
  type TilePackService,
} from '../../shared/services/tilePacks';

/** A pack whose tiles another pack already holds can complete without any progress event. */
export const STATUS_POLL_INTERVAL_MS = 2_000;
/** The library passes on only the message of the SDK's "tile count exceeded" error. */
const LIMIT_MESSAGE_PATTERN = /maximum allowed|tile count/i;

interface PackStatus {
  requiredResourceCount: number;
  completedResourceCount: number;
  completedResourceSize: number;
}

export const mapboxTilePacks: TilePackService = {
  downloadPack,
  listPackNames: async () => (await offlineManager.getPacks()).map(pack => String(pack.name)),
  deletePack: name => offlineManager.deletePack(name),
};

/** Aborting only ends the wait. The SDK continues until the pack is complete or deleted. */
function downloadPack(request: TilePackRequest): Promise<number> {
  const { name, onProgress, signal } = request;
  return new Promise((resolve, reject) => {
    const timer = setInterval(pollStatus, STATUS_POLL_INTERVAL_MS);
    signal.addEventListener('abort', handleAbort);
    startPack(request, handleStatus, handleError).catch(handleError);

    function removeListeners(): void {
      clearInterval(timer);
      signal.removeEventListener('abort', handleAbort);
      offlineManager.unsubscribe(name);
    }

    function pollStatus(): void {
      // The SDK has no status for a pack until it has loaded the style.
      getPackStatus(name).then(
        status => status && handleStatus(status),
        () => undefined,
      );
    }

    function handleStatus(status: PackStatus): void {
      // The library calls a pack complete before the SDK has counted its resources.
      if (status.requiredResourceCount > 0) {
        onProgress(status.completedResourceCount / status.requiredResourceCount);
        if (status.completedResourceCount >= status.requiredResourceCount) {
          removeListeners();
          resolve(status.completedResourceSize);
        }
      }
    }

    function handleError({ message }: { message: string }): void {
      removeListeners();
      const isOverLimit = LIMIT_MESSAGE_PATTERN.test(message);
      reject(isOverLimit ? new TilePackLimitError(message) : new Error(message));
    }

    function handleAbort(): void {
      handleError({ message: `The wait for tile pack name=${name} was aborted` });
    }
  });
}

async function getPackStatus(name: string): Promise<PackStatus | undefined> {
  return (await offlineManager.getPack(name))?.status();
}

async function startPack(
  { name, styleUrl, bounds: [west, south, east, north], maxZoom }: TilePackRequest,
  onStatus: (status: PackStatus) => void,
  onError: (error: { message: string }) => void,
): Promise<void> {
  const forwardStatus = (_pack: unknown, status: PackStatus): void => onStatus(status);
  const forwardError = (_pack: unknown, error: { message: string }): void => onError(error);
  const existingPack = await offlineManager.getPack(name);
  if (existingPack) {
    await offlineManager.subscribe(name, forwardStatus, forwardError);
    await existingPack.resume();
    return;
  }
  const northEast = [east, north];
  const southWest = [west, south];
  await offlineManager.createPack(
    { name, styleURL: styleUrl, bounds: [northEast, southWest], minZoom: 0, maxZoom },
    forwardStatus,
    forwardError,
  );
}
