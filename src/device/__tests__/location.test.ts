import Geolocation from '@react-native-community/geolocation';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import type { PositionFix } from '../../shared/services/positioning';
import { DeviceLocation, WATCHER_RESTART_DELAY_MS } from '../location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: {},
  ActivityType: {},
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: () => Promise.resolve(true),
}));

const NOTIFICATION = { title: 'Guiding', body: 'Tap to open' };
const START_TIME = 1_800_000_000_000;

let location: DeviceLocation;
let fixes: PositionFix[];
let unsubscribe: () => void;

function createLocation(coords = {}, timestamp = START_TIME) {
  const defaults = { latitude: 51.5, longitude: -2.5, accuracy: 8, speed: 12, heading: 90 };
  return { timestamp, coords: { ...defaults, altitude: null, altitudeAccuracy: null, ...coords } };
}

function emitFromWatcher(nativeLocation: ReturnType<typeof createLocation>) {
  jest.mocked(Geolocation.watchPosition).mock.lastCall?.[0](nativeLocation);
}

async function emitFromTask(nativeLocation: ReturnType<typeof createLocation>) {
  await jest.mocked(defineTask).mock.lastCall?.[1]({
    data: { locations: [nativeLocation] },
    error: null,
    executionInfo: { eventId: '1', taskName: 'task' },
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  fixes = [];
  location = new DeviceLocation();
  unsubscribe = location.watchPosition(fix => fixes.push(fix));
});

test('converts a native location to a fix', () => {
  emitFromWatcher(createLocation());

  expect(fixes).toEqual([
    { lat: 51.5, lon: -2.5, accuracyM: 8, speedMps: 12, headingDeg: 90, at: START_TIME },
  ]);
});

test.each([
  ['unknown values on iOS', { speed: -1, heading: -1 }, { speedMps: null, headingDeg: null }],
  ['unknown values on Android', { speed: 0, heading: 0 }, { speedMps: 0, headingDeg: null }],
  ['a course due north', { speed: 20, heading: 0 }, { speedMps: 20, headingDeg: 0 }],
])('converts %s', (_description, coords, expected) => {
  emitFromWatcher(createLocation(coords));

  expect(fixes).toMatchObject([expected]);
});

test('drops a location that iOS marks invalid', () => {
  emitFromWatcher(createLocation({ accuracy: -1 }));

  expect(fixes).toEqual([]);
});

test('shares one native watcher between listeners', () => {
  location.watchPosition(jest.fn());

  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
});

test('clears the native watcher after the last listener leaves', () => {
  unsubscribe();

  expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
});

test('delivers the fixes of the background task', async () => {
  await location.startBackgroundUpdates(NOTIFICATION);

  await emitFromTask(createLocation());

  expect(fixes).toHaveLength(1);
});

test('delivers a position once when both sources report it', async () => {
  await location.startBackgroundUpdates(NOTIFICATION);

  emitFromWatcher(createLocation());
  await emitFromTask(createLocation());

  expect(fixes).toHaveLength(1);
});

test('keeps delivering after the clock is set back', () => {
  emitFromWatcher(createLocation());
  emitFromWatcher(createLocation({}, START_TIME - 3_600_000));

  expect(fixes).toHaveLength(2);
});

test('stops a task that the system revived with no trip', async () => {
  await emitFromTask(createLocation());

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalled();
});

test('keeps the task when a trip starts while the previous one is stopping', async () => {
  await Promise.all([
    location.stopBackgroundUpdates(),
    location.startBackgroundUpdates(NOTIFICATION),
  ]);

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

describe('after a watcher error', () => {
  beforeEach(() => {
    jest.useFakeTimers();
    jest.mocked(Geolocation.watchPosition).mock.lastCall?.[1]?.({
      code: 2,
      message: 'Location not available',
      PERMISSION_DENIED: 1,
      POSITION_UNAVAILABLE: 2,
      TIMEOUT: 3,
    });
  });

  test('restarts the watcher', () => {
    jest.advanceTimersByTime(WATCHER_RESTART_DELAY_MS);

    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
  });

  test.each([
    ['a fix arrives', () => emitFromWatcher(createLocation())],
    ['the last listener leaves', () => unsubscribe()],
  ])('does not restart it if %s', (_description, causeEvent) => {
    causeEvent();
    jest.advanceTimersByTime(WATCHER_RESTART_DELAY_MS);

    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
  });
});
