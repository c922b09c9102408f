import { HttpStatusCode } from 'axios';
import { getErrorStatus } from '../../shared/api/errors';
import { logShareEvent } from '../../shared/api/generated';
import { startSyncLoop } from '../../shared/api/syncLoop';
import { captureError } from '../../shared/services/services';
import { combineUnsubscribes, type Unsubscribe } from '../../shared/services/subscription';
import { dequeueShareEvent, useShareEventStore } from '../../store/shareEventStore';

/** Sends the signed-in user's queued share events to the server. */
export function startShareEventSync(): Unsubscribe {
  const { requestSync, stop } = startSyncLoop(sendQueuedEvents);
  return combineUnsubscribes([
    stop,
    useShareEventStore.subscribe(({ queue }, previousState) => {
      if (queue.length > previousState.queue.length) {
        requestSync();
      }
    }),
  ]);
}

async function sendQueuedEvents(signal: AbortSignal): Promise<void> {
  for (const event of useShareEventStore.getState().queue) {
    await logShareEvent({ body: event, signal }).catch(rethrowUnlessInvalid);
    dequeueShareEvent(event.id);
  }
}

/** An event that fails validation can never succeed, and would block the events behind it. */
function rethrowUnlessInvalid(error: unknown): void {
  if (getErrorStatus(error) !== HttpStatusCode.UnprocessableEntity) {
    throw error;
  }
  captureError(new Error('POST /share-events rejected a queued event with status=422'));
}
