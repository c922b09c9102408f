import { CanceledError } from 'axios';
import { AppState, Platform } from 'react-native';
import type { YieldControl } from '../router/paths';

/** The longest that a computation keeps taps and position fixes waiting. */
const TIME_SLICE_MS = 25;

/**
 * In the background, Android runs JavaScript timers only during a headless task. A trip starts one,
 * but a reroute must not hang if the system has ended it.
 */
function mayTimersBeSuspended(): boolean {
  return Platform.OS === 'android' && AppState.currentState === 'background';
}

/** Resolves after `delayMs`, or sooner if `signal` aborts or the timer could no longer fire. */
export function waitAtMost(delayMs: number, signal: AbortSignal): Promise<void> {
  if (mayTimersBeSuspended() || signal.aborted) {
    return Promise.resolve();
  }
  return new Promise(resolve => {
    const stopWaiting = () => {
      clearTimeout(timer);
      subscription.remove();
      signal.removeEventListener('abort', stopWaiting);
      resolve();
    };
    const timer = setTimeout(stopWaiting, delayMs);
    const subscription = AppState.addEventListener('change', () => {
      if (mayTimersBeSuspended()) {
        stopWaiting();
      }
    });
    signal.addEventListener('abort', stopWaiting);
  });
}

export function createYieldControl(signal: AbortSignal): YieldControl {
  let sliceStartMs = performance.now();
  return async () => {
    if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      await waitAtMost(0, signal);
      sliceStartMs = performance.now();
    }
    if (signal.aborted) {
      // Callers already treat this error as routine, since a cancelled request gives it too.
      throw new CanceledError();
    }
  };
}
