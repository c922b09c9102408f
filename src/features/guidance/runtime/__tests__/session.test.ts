import { createFix } from '../../../../../dev/testing/createFix';
import {
  createOneTurnRoute,
  emitFixes,
  startGuidanceTasks,
  startTestTrip,
} from '../../../../../dev/testing/guidance';
import { installTestServices, type TestServices } from '../../../../../dev/testing/testServices';
import type { Unsubscribe } from '../../../../shared/services/subscription';
import { updateSettings } from '../../../../store/settingsStore';
import { useToastStore } from '../../../../store/toastStore';
import { endTrip, getTrip } from '../../../../store/tripStore';
import { MAX_CHECKPOINT_AGE_MS } from '../checkpoint';
import { useGuidanceStore } from '../guidanceStore';

const EARLY_ALERT_FIX = createFix([0, 817]);
const EARLY_ALERT = 'In 200 yards, turn right onto Mill Lane';
const ARRIVAL_FIX = createFix([1000, 1000], { headingDeg: 90 });

let services: TestServices;
let stopTasks: Unsubscribe;

beforeEach(async () => {
  jest.useFakeTimers();
  services = installTestServices();
  stopTasks = await startGuidanceTasks();
});

afterEach(() => stopTasks());

async function restartApp(downtimeMs = 0) {
  stopTasks();
  jest.advanceTimersByTime(downtimeMs);
  stopTasks = await startGuidanceTasks();
}

describe('audio', () => {
  test('an alert plays the tone and the voice', async () => {
    startTestTrip(createOneTurnRoute());

    await emitFixes(services, [EARLY_ALERT_FIX]);

    expect(services.tone.playCount).toBe(1);
    expect(services.speech.utterances).toEqual([EARLY_ALERT]);
  });

  test('mute silences both', async () => {
    updateSettings({ isMuted: true });
    startTestTrip(createOneTurnRoute());

    await emitFixes(services, [EARLY_ALERT_FIX]);

    expect(services.tone.playCount).toBe(0);
    expect(services.speech.utterances).toEqual([]);
  });

  test('an alert does not cut off an exemption warning', async () => {
    startTestTrip(createOneTurnRoute({ exemptionsUsed: [{ pathIndex: 1 }] }));
    await emitFixes(services, [createFix([0, 900])]);
    const { stopCount } = services.speech;

    await emitFixes(services, [createFix([0, 945])]);

    expect(services.speech.utterances.slice(-2)).toEqual([
      'Caution. Bus gate ahead, exemption needed',
      'In 60 yards, turn right',
    ]);
    expect(services.speech.stopCount).toBe(stopCount);
  });
});

describe('fixes stop at a tunnel mouth at 20 m/s, 600 m before the turn', () => {
  beforeEach(async () => {
    startTestTrip(
      createOneTurnRoute({ segments: [{ pathIndex: 1, isTunnel: true }, { pathIndex: 2 }] }),
    );
    await emitFixes(services, [createFix([0, 400], { speedMps: 20 })]);
    await jest.advanceTimersByTimeAsync(20_000);
  });

  test('the alert still plays', () => {
    expect(services.speech.utterances).toEqual(['In 260 yards, turn right onto Mill Lane']);
  });

  test('a fix 5,000 km away leaves the estimate running', async () => {
    await emitFixes(services, [createFix([0, -5_000_000])]);

    expect(useGuidanceStore.getState().guidance).toMatchObject({
      isEstimated: true,
      distanceM: expect.closeTo(820, 0),
    });
  });
});

describe('background operation', () => {
  test('is not requested before a trip starts', () => {
    expect(services.permissions.backgroundRequestCount).toBe(0);
  });

  test('starts with the trip', async () => {
    startTestTrip(createOneTurnRoute());
    await jest.advanceTimersByTimeAsync(0);

    expect(services).toMatchObject({
      permissions: { backgroundRequestCount: 1 },
      location: { isUpdatingInBackground: true },
      keepAwake: { isEnabled: true },
    });
  });

  test.each([
    ['End', () => Promise.resolve(endTrip())],
    ['arrival', () => emitFixes(services, [ARRIVAL_FIX])],
  ])('stops on %s', async (_event, finishTrip) => {
    startTestTrip(createOneTurnRoute());

    await finishTrip();
    await jest.advanceTimersByTimeAsync(0);

    expect(services).toMatchObject({
      location: { isUpdatingInBackground: false },
      keepAwake: { isEnabled: false },
    });
  });

  test('tells the crew if it cannot start', async () => {
    jest.spyOn(services.location, 'startBackgroundUpdates').mockRejectedValue(new Error('refused'));

    startTestTrip(createOneTurnRoute());
    await jest.advanceTimersByTimeAsync(0);

    expect(useToastStore.getState().toast?.message).toMatch(/Keep Clearway open/);
  });
});

describe('after the app is killed', () => {
  beforeEach(() => startTestTrip(createOneTurnRoute()));

  test('the trip shows its saved step before the first fix', async () => {
    await emitFixes(services, [createFix([300, 1000], { headingDeg: 90 })]);

    await restartApp();

    expect(useGuidanceStore.getState().guidance?.maneuverIndex).toBe(1);
  });

  test('guidance continues from wherever the vehicle has reached', async () => {
    await emitFixes(services, [createFix([0, 300])]);

    await restartApp(50_000);
    await emitFixes(services, [EARLY_ALERT_FIX]);

    expect(services.speech.utterances).toEqual([EARLY_ALERT]);
  });

  test('a trip that had arrived is not restored', async () => {
    await emitFixes(services, [ARRIVAL_FIX]);

    await restartApp();

    expect(getTrip()).toBeNull();
  });

  test('a trip from an earlier call is not restored', async () => {
    await restartApp(MAX_CHECKPOINT_AGE_MS + 1);

    expect(getTrip()).toBeNull();
  });
});
