import { useGuidanceStore } from '../../../src/features/guidance/runtime/guidanceStore';
import { combineUnsubscribes, type Unsubscribe } from '../../../src/shared/services/subscription';
import { usePositionStore } from '../../../src/store/positionStore';
import { createOneTurnRoute, startGuidanceTasks, startTestTrip } from '../../testing/guidance';
import { getTestPosition } from '../../testing/routes';
import { installTestServices } from '../../testing/testServices';
import { DriveSimulator } from '../DriveSimulator';

let simulator: DriveSimulator;
let stopTasks: Unsubscribe;

beforeEach(async () => {
  jest.useFakeTimers();
  const { location, compass } = installTestServices();
  simulator = new DriveSimulator(location, compass);
  stopTasks = combineUnsubscribes([await startGuidanceTasks(), simulator.start()]);
  simulator.setPosition(getTestPosition([0, 0]));
});

afterEach(() => stopTasks());

test('the app accepts a distant position at once', () => {
  const position = getTestPosition([50_000, 0]);

  simulator.setPosition(position);

  expect(usePositionStore.getState().fix).toMatchObject(position);
});

test("a trip is driven to arrival in about the route's duration", () => {
  const route = createOneTurnRoute();
  startTestTrip(route);

  jest.advanceTimersByTime((route.durationS + 2) * 1000);

  expect(useGuidanceStore.getState().guidance?.hasArrived).toBe(true);
});

test.each([
  [{ speedMps: 20 }, 200],
  [{ speedMps: 20, timeScale: 5 }, 920],
  [{ speedMps: 20, drivesTrips: false }, 0],
])('with %j the vehicle covers %i m in 10 s', (settings, expectedDistanceM) => {
  simulator.configure(settings);
  startTestTrip(createOneTurnRoute());

  jest.advanceTimersByTime(10_000);

  expect(useGuidanceStore.getState().guidance?.distanceM).toBeCloseTo(expectedDistanceM, 0);
});

test('a lost signal makes the app estimate its position', () => {
  startTestTrip(createOneTurnRoute());
  jest.advanceTimersByTime(5000);

  simulator.configure({ hasSignal: false });
  jest.advanceTimersByTime(5000);

  expect(useGuidanceStore.getState().guidance?.isEstimated).toBe(true);
});
