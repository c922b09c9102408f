import { captureError } from '../services/services';
import type { Unsubscribe } from '../services/subscription';

/**
 * Starts `tasks` in order, and later stops them in the same order. One that throws is reported and
 * affects no other, so it can neither stop the app from starting nor leave a sign-out half done.
 */
export function startTasks(tasks: (() => Unsubscribe)[]): Unsubscribe {
  const stopFunctions = tasks.flatMap(startTask => callAndCaptureError(startTask) ?? []);
  return () => stopFunctions.forEach(callAndCaptureError);
}

function callAndCaptureError<Result>(callback: () => Result): Result | undefined {
  try {
    return callback();
  } catch (error) {
    captureError(error);
    return undefined;
  }
}
