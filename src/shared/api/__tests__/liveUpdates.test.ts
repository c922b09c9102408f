import { installTestServices, type TestServices } from '../../../../dev/testing/testServices';
import { startNetworkMonitoring } from '../../../store/networkStore';
import { combineUnsubscribes, type Unsubscribe } from '../../services/subscription';
import {
  MAX_RECONNECT_DELAY_MS,
  MIN_RECONNECT_DELAY_MS,
  startLiveUpdates,
  watchLiveEvents,
} from '../liveUpdates';

let services: TestServices;
let stopTasks: Unsubscribe;
const onEvent = jest.fn();

beforeEach(async () => {
  jest.useFakeTimers();
  onEvent.mockClear();
  services = installTestServices();
  stopTasks = combineUnsubscribes([
    startNetworkMonitoring(),
    startLiveUpdates('session-token'),
    watchLiveEvents(onEvent),
  ]);
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => stopTasks());

test('sends the token as the first message', () => {
  expect(services.server.socketMessages).toEqual(['{"token":"session-token"}']);
});

test('delivers an event to its watchers', () => {
  services.server.publishEvent({ type: 'trafficChanged' });

  expect(onEvent).toHaveBeenCalledWith({ type: 'trafficChanged' });
});

test('ignores an event of an unknown type', () => {
  services.server.publishEvent({ type: 'addedInALaterVersion' });

  expect(onEvent).not.toHaveBeenCalled();
});

test('reconnects after the server closes the socket', async () => {
  services.server.closeSockets();

  await jest.advanceTimersByTimeAsync(2 * MIN_RECONNECT_DELAY_MS);

  expect(services.server.sockets.size).toBe(1);
});

test('doubles the delay after a second failure', async () => {
  services.server.closeSockets();
  await jest.advanceTimersByTimeAsync(2 * MIN_RECONNECT_DELAY_MS);

  services.server.closeSockets();
  await jest.advanceTimersByTimeAsync(2 * MIN_RECONNECT_DELAY_MS - 1);

  expect(services.server.sockets.size).toBe(0);
});

test('reconnects at once when the network returns', () => {
  services.network.setOnline(false);

  services.network.setOnline(true);

  expect(services.server.sockets.size).toBe(1);
});

test('does not reconnect after it is stopped', async () => {
  stopTasks();

  await jest.advanceTimersByTimeAsync(MAX_RECONNECT_DELAY_MS);

  expect(services.server.sockets.size).toBe(0);
});
