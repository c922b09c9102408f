import { AxiosError } from 'axios';
import { useNetworkStore } from '../../../store/networkStore';
import { startSyncLoop, SYNC_RETRY_DELAY_MS, type SyncLoop } from '../syncLoop';

const syncTask = jest.fn<Promise<void>, [AbortSignal]>();
let loop: SyncLoop;

beforeEach(() => {
  jest.useFakeTimers();
  syncTask.mockReset().mockResolvedValue();
});

afterEach(() => loop.stop());

test('merges the requests made during a run into one further run', async () => {
  loop = startSyncLoop(syncTask);

  loop.requestSync();
  loop.requestSync();
  await jest.runAllTimersAsync();

  expect(syncTask).toHaveBeenCalledTimes(2);
});

test('retries a failed run after the retry delay', async () => {
  syncTask.mockRejectedValueOnce(new AxiosError('Network Error'));
  loop = startSyncLoop(syncTask);

  await jest.advanceTimersByTimeAsync(SYNC_RETRY_DELAY_MS);

  expect(syncTask).toHaveBeenCalledTimes(2);
});

test('runs on reconnection', async () => {
  loop = startSyncLoop(syncTask);
  await jest.runAllTimersAsync();

  useNetworkStore.setState({ isOnline: false });
  useNetworkStore.setState({ isOnline: true });

  expect(syncTask).toHaveBeenCalledTimes(2);
});

test('stop aborts the run in progress', () => {
  loop = startSyncLoop(syncTask);

  loop.stop();

  expect(syncTask.mock.calls[0]?.[0].aborted).toBe(true);
});
