import { HttpStatusCode, isCancel } from 'axios';
import { getErrorStatus } from '../../../shared/api/errors';
import { useNetworkStore } from '../../../store/networkStore';
import { waitAtMost } from './scheduling';

/** Weak signal counts as offline once the server has been silent for this long. */
const SERVER_TIMEOUT_MS = 1_500;

export type Lookup<Result> = (signal: AbortSignal) => Promise<Result>;

interface Sources<Result> {
  server: (signal?: AbortSignal) => Promise<Result>;
  /** Null if no installed pack can answer. */
  device: Lookup<Result> | null;
  signal?: AbortSignal;
}

/**
 * Asks both sources at once. The device's result stands in if the server is slow or fails. If the
 * device fails, the server has its whole timeout.
 */
export async function preferServer<Result>({
  server,
  device,
  signal,
}: Sources<Result>): Promise<Result> {
  if (!device || signal?.aborted) {
    return server(signal);
  }
  const controller = new AbortController();
  const abort = () => controller.abort();
  signal?.addEventListener('abort', abort);
  try {
    if (!useNetworkStore.getState().isOnline) {
      return await device(controller.signal);
    }
    return await raceResults(server(controller.signal), device, controller.signal);
  } finally {
    signal?.removeEventListener('abort', abort);
    abort();
  }
}

function raceResults<Result>(
  serverResult: Promise<Result>,
  device: Lookup<Result>,
  signal: AbortSignal,
): Promise<Result> {
  // The request leaves before the computation occupies the thread.
  const deviceResult = waitAtMost(0, signal).then(() => device(signal));
  const delayedDeviceResult = Promise.all([deviceResult, waitAtMost(SERVER_TIMEOUT_MS, signal)]);
  return Promise.race([
    serverResult.catch((error: unknown) => (isFinal(error) ? serverResult : deviceResult)),
    delayedDeviceResult.then(
      ([result]) => (signal.aborted ? serverResult : result),
      () => serverResult,
    ),
  ]);
}

/** A 422 is the server's answer, from newer data than a pack's: for example, that no route exists. */
function isFinal(error: unknown): boolean {
  return isCancel(error) || getErrorStatus(error) === HttpStatusCode.UnprocessableEntity;
}
