import { addRegion } from '../../src/features/offline/regionActions';
import { startOfflineRegions } from '../../src/features/offline/startOfflineRegions';
import { describeRegion, type RegionStatus } from '../../src/features/offline/utils/regionStatus';
import { startAuthorisingRequests } from '../../src/shared/api/authorisation';
import { startLiveUpdates } from '../../src/shared/api/liveUpdates';
import { combineUnsubscribes, type Unsubscribe } from '../../src/shared/services/subscription';
import type { BoundingBox } from '../../src/shared/utils/geo';
import { startNetworkMonitoring } from '../../src/store/networkStore';
import { attachUserStores } from '../../src/store/persistedStore';
import { getRegions, useRegionStore, type Region } from '../../src/store/regionStore';
import { CHUNK_DURATION_MS, CHUNK_OFFSETS, FakeRegionApi, REGION_SIZE } from './FakeRegionApi';
import { installTestServices } from './testServices';

export const SESSION_TOKEN = 'session-token';

/** Bristol and Bath touch. York touches neither. */
export const REGION_BOXES = {
  Bristol: [-2.7, 51.4, -2.5, 51.5],
  Bath: [-2.5, 51.3, -2.3, 51.45],
  York: [-1.2, 53.9, -1, 54],
} satisfies Record<string, BoundingBox>;

type RegionName = keyof typeof REGION_BOXES;

let stopTasks: Unsubscribe | undefined;

beforeEach(() => jest.useFakeTimers());
afterEach(() => stopTasks?.());

/** The region tasks without any screen, under fake timers. Storage outlives a restart. */
export class RegionTestPhone {
  readonly services = installTestServices();
  readonly api = new FakeRegionApi(this.services.server);

  /** Ends the running tasks, if any, and starts those of `userId` from storage. */
  async launch(userId = 'user-1'): Promise<void> {
    stopTasks?.();
    const detachStores = await attachUserStores(userId);
    stopTasks = combineUnsubscribes([
      startNetworkMonitoring(),
      startAuthorisingRequests(SESSION_TOKEN),
      startLiveUpdates(SESSION_TOKEN),
      startOfflineRegions(userId),
      detachStores,
    ]);
    await waitForPacks(0);
  }
}

/** Advances time by as long as `packCount` packs take to download. */
export function waitForPacks(packCount: number): Promise<void> {
  return jest.advanceTimersByTimeAsync(packCount * CHUNK_OFFSETS.length * CHUNK_DURATION_MS + 1);
}

/** Adds a region and waits for `fraction` of its pack. */
export async function downloadRegion(name: RegionName, fraction = 1): Promise<void> {
  addRegion({ name, bbox: REGION_BOXES[name], ...REGION_SIZE });
  await waitForPacks(fraction);
}

export function getRegion(name: string): Region {
  const region = getRegions().find(candidate => candidate.name === name);
  if (!region) {
    throw new Error(`The store has no region with name=${name}`);
  }
  return region;
}

export function getRegionStatus(name: string): RegionStatus {
  return describeRegion(getRegion(name), useRegionStore.getState().dataVersion).status;
}
