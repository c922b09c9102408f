import { AppState } from 'react-native';
import { createFix } from '../../../../../dev/testing/createFix';
import { createNorthwardPath, createRoad } from '../../../../../dev/testing/createRoad';
import { installTestServices, type TestServices } from '../../../../../dev/testing/testServices';
import type { PositionFix } from '../../../../shared/services/positioning';
import { combineUnsubscribes, type Unsubscribe } from '../../../../shared/services/subscription';
import { startNetworkMonitoring } from '../../../../store/networkStore';
import { usePositionStore, watchFixes } from '../../../../store/positionStore';
import { CELL_RETRY_DELAY_MS } from '../../roads/RoadCellCache';
import { STALE_FIX_TIMEOUT_MS, startPositionTracking } from '../positionTracking';

const ROADS_ENDPOINT = 'POST /map-features/roads';
const ROADS_REPLY = {
  body: { roads: [createRoad('High Street', createNorthwardPath(0, [-100, 9000]))] },
};

let services: TestServices;
let stopTracking: Unsubscribe;

beforeEach(async () => {
  jest.useFakeTimers();
  jest.mocked(AppState.addEventListener).mockClear();
  services = installTestServices();
  services.server.setReply(ROADS_ENDPOINT, ROADS_REPLY);
  stopTracking = combineUnsubscribes([startNetworkMonitoring(), startPositionTracking()]);
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => stopTracking());

/** Emits a fix and lets one second pass. */
async function emitFix(northM = 0, overrides: Partial<PositionFix> = {}) {
  services.location.fixes.emit(createFix([0, northM], { at: Date.now(), ...overrides }));
  await jest.advanceTimersByTimeAsync(1000);
}

async function returnFromSettings(locationStatus: 'granted' | 'refused') {
  services.permissions.locationStatus = locationStatus;
  jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active'));
  await jest.advanceTimersByTimeAsync(0);
}

describe('permission', () => {
  test('fixes are ignored while the permission is refused', async () => {
    await returnFromSettings('refused');
    await emitFix();
    expect(usePositionStore.getState()).toMatchObject({ permission: 'refused', fix: null });
  });

  test('tracking starts when the permission is granted in Settings', async () => {
    await returnFromSettings('refused');
    await returnFromSettings('granted');
    await emitFix();
    expect(usePositionStore.getState().fix).not.toBeNull();
  });

  test('stopping forgets the position', async () => {
    await emitFix();
    stopTracking();
    await emitFix();
    expect(usePositionStore.getState()).toEqual(usePositionStore.getInitialState());
  });
});

describe('heading', () => {
  test.each([
    { source: 'course', speedMps: 2.1, expected: 90 },
    { source: 'compass', speedMps: 2, expected: 200 },
    { source: 'compass', speedMps: null, expected: 200 },
  ])('is the $source at speedMps=$speedMps', async ({ speedMps, expected }) => {
    await emitFix(0, { speedMps, headingDeg: 90 });
    services.compass.headings.emit(200);
    expect(usePositionStore.getState().headingDeg).toBe(expected);
  });

  test('keeps the last course after stopping on a phone with no compass', async () => {
    await emitFix(0, { headingDeg: 90 });
    await emitFix(0, { speedMps: 0, headingDeg: 0 });
    expect(usePositionStore.getState().headingDeg).toBe(90);
  });

  test('rounds 359.7 degrees to 0', async () => {
    await emitFix(0, { headingDeg: 359.7 });
    expect(usePositionStore.getState().headingDeg).toBe(0);
  });

  test('ignores compass jitter', () => {
    [359, 1, 358].forEach(headingDeg => services.compass.headings.emit(headingDeg));
    expect(usePositionStore.getState().headingDeg).toBe(359);
  });
});

describe('fixes', () => {
  test('watchFixes receives each plausible fix once', async () => {
    const onFix = jest.fn();
    const unsubscribe = watchFixes(onFix);
    await emitFix(0);
    await emitFix(900_000);
    await emitFix(20);
    unsubscribe();
    expect(onFix).toHaveBeenCalledTimes(2);
  });

  test('the last fix becomes stale when fixes stop', async () => {
    await emitFix();
    jest.advanceTimersByTime(STALE_FIX_TIMEOUT_MS);
    expect(usePositionStore.getState().isStale).toBe(true);
  });

  test('a new fix ends the stale state', async () => {
    await emitFix();
    jest.advanceTimersByTime(STALE_FIX_TIMEOUT_MS);
    await emitFix();
    expect(usePositionStore.getState().isStale).toBe(false);
  });
});

describe('current road', () => {
  async function driveNorth(distanceM: number) {
    for (let northM = 0; northM <= distanceM; northM += 30) {
      await emitFix(northM, { speedMps: 30 });
    }
  }

  test('is named as soon as its cell loads, without a second fix', async () => {
    await emitFix();
    expect(usePositionStore.getState().road?.name).toBe('High Street');
  });

  test('stays named across cell boundaries', async () => {
    await emitFix();
    const names = new Set<string | null | undefined>();
    const unsubscribe = usePositionStore.subscribe(({ road }) => names.add(road?.name));
    await driveNorth(5000);
    unsubscribe();
    expect([...names]).toEqual(['High Street']);
  });

  test('each cell is requested once', async () => {
    await driveNorth(5000);
    const boxes = services.server
      .getRequests(ROADS_ENDPOINT)
      .map(({ body }) => JSON.stringify(body));
    expect(boxes).toEqual([...new Set(boxes)]);
  });

  test('is unavailable offline in a cell that was never loaded', async () => {
    services.network.setOnline(false);
    await emitFix();
    expect(usePositionStore.getState()).toMatchObject({
      road: null,
      roadDataStatus: 'unavailable',
    });
  });

  test('is named on reconnection', async () => {
    services.network.setOnline(false);
    await emitFix();
    services.network.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);
    expect(usePositionStore.getState().road?.name).toBe('High Street');
  });

  test('a failed cell is requested again only after the retry delay', async () => {
    services.server.setTimeoutFailure(ROADS_ENDPOINT);
    for (let elapsedMs = 0; elapsedMs <= CELL_RETRY_DELAY_MS; elapsedMs += 1000) {
      await emitFix(0, { speedMps: 0 });
    }
    expect(services.server.getRequests(ROADS_ENDPOINT)).toHaveLength(2);
  });
});
