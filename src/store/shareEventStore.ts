import { z } from 'zod';
import type { ShareEvent } from '../shared/api/generated';
import { zShareEvent } from '../shared/api/generated/zod.gen';
import { getServices } from '../shared/services/services';
import { createPersistedStore } from './persistedStore';

export type SharedPosition = Omit<ShareEvent, 'id' | 'at'>;

/** Share events that the server has not confirmed yet, oldest first. */
export const useShareEventStore = createPersistedStore({
  name: 'shareEvents',
  scope: 'user',
  version: 1,
  schema: z.object({ queue: z.array(zShareEvent) }),
  initialState: { queue: [] },
});

/** The event keeps its id across retries, which lets the server store it exactly once. */
export function enqueueShareEvent(position: SharedPosition): void {
  const event = {
    ...position,
    id: getServices().crypto.createUuid(),
    at: new Date().toISOString(),
  };
  useShareEventStore.setState(({ queue }) => ({ queue: [...queue, event] }));
}

export function dequeueShareEvent(eventId: string): void {
  useShareEventStore.setState(({ queue }) => ({ queue: queue.filter(({ id }) => id !== eventId) }));
}
