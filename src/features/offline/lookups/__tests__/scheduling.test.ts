import { isCancel } from 'axios';
import { AppState, Platform, type AppStateStatus } from 'react-native';
import { createYieldControl } from '../scheduling';

const controller = new AbortController();

beforeEach(() => {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'android');
  setAppState('active');
});

afterEach(() => jest.useRealTimers());

function setAppState(state: AppStateStatus): void {
  AppState.currentState = state;
  jest.mocked(AppState.addEventListener).mock.calls.forEach(([, onChange]) => onChange(state));
}

/** Yields after `durationMs` of work. Only `jest.advanceTimersByTime` fires a timer. */
function yieldAfter(durationMs: number): Promise<void> {
  const yieldControl = createYieldControl(controller.signal);
  jest.advanceTimersByTime(durationMs);
  return yieldControl();
}

test('a computation continues without a timer within its time slice', async () => {
  await expect(yieldAfter(10)).resolves.toBeUndefined();
});

test('a computation waits for a timer once its time slice is used', () => {
  void yieldAfter(30);

  expect(jest.getTimerCount()).toBe(1);
});

test('a computation in the background does not wait for a timer', async () => {
  setAppState('background');

  await expect(yieldAfter(30)).resolves.toBeUndefined();
});

test('a waiting computation resumes when the app enters the background', async () => {
  const resumption = yieldAfter(30);

  setAppState('background');

  await expect(resumption).resolves.toBeUndefined();
});

test('an aborted computation is cancelled at its next yield', async () => {
  const abortedController = new AbortController();
  abortedController.abort();

  await expect(createYieldControl(abortedController.signal)().catch(isCancel)).resolves.toBe(true);
});
