import { watchReconnection } from '../../store/networkStore';
import { captureUnexpectedError } from './errors';

export const SYNC_RETRY_DELAY_MS = 30_000;

export interface SyncLoop {
  /** Runs the task now, or once more after the run in progress. */
  requestSync: () => void;
  stop: () => void;
}

/**
 * Runs `syncTask` at once, on request, on reconnection and after a failure, one run at a time.
 * The task passes `signal` to its requests, so no reply is applied after `stop`.
 */
export function startSyncLoop(syncTask: (signal: AbortSignal) => Promise<void>): SyncLoop {
  const abortController = new AbortController();
  const { signal } = abortController;
  let isRunning = false;
  let isRerunRequested = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function handleFailure(error: unknown): void {
    captureUnexpectedError(error);
    if (!signal.aborted) {
      retryTimer = setTimeout(requestSync, SYNC_RETRY_DELAY_MS);
    }
  }

  function requestSync(): void {
    isRerunRequested = isRunning;
    if (isRunning || signal.aborted) {
      return;
    }
    clearTimeout(retryTimer);
    isRunning = true;
    void syncTask(signal)
      .catch(handleFailure)
      .finally(() => {
        isRunning = false;
        if (isRerunRequested) {
          requestSync();
        }
      });
  }

  const unsubscribe = watchReconnection(requestSync);
  requestSync();

  return {
    requestSync,
    stop: () => {
      abortController.abort();
      clearTimeout(retryTimer);
      unsubscribe();
    },
  };
}
