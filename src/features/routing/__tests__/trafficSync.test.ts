import { installTestServices, type TestServices } from '../../../../dev/testing/testServices';
import { startLiveUpdates } from '../../../shared/api/liveUpdates';
import { combineUnsubscribes, type Unsubscribe } from '../../../shared/services/subscription';
import { useTrafficStore } from '../../../store/trafficStore';
import { startTrafficSync } from '../trafficSync';

const ENDPOINT = 'POST /traffic/conditions';

let services: TestServices;
let stopTasks: Unsubscribe;

beforeEach(async () => {
  jest.useFakeTimers();
  services = installTestServices();
  services.server.setReply(ENDPOINT, { body: { dataVersion: 'first', conditions: [] } });
  stopTasks = combineUnsubscribes([startTrafficSync(), startLiveUpdates('token')]);
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => stopTasks());

async function publishTrafficChange() {
  services.server.publishEvent({ type: 'trafficChanged' });
  await jest.advanceTimersByTimeAsync(0);
}

test('a live update refetches the conditions', async () => {
  services.server.setReply(ENDPOINT, { body: { dataVersion: 'second', conditions: [] } });

  await publishTrafficChange();

  expect(useTrafficStore.getState().dataVersion).toBe('second');
});

test('a failed fetch keeps the last known conditions', async () => {
  services.server.setTimeoutFailure(ENDPOINT);

  await publishTrafficChange();

  expect(useTrafficStore.getState().dataVersion).toBe('first');
});
