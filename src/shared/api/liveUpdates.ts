import { watchReconnection } from '../../store/networkStore';
import type { Socket } from '../services/network';
import { getServices } from '../services/services';
import type { Unsubscribe } from '../services/subscription';
import { Emitter } from '../utils/Emitter';
import type { LiveUpdate } from './generated';
import { zLiveUpdate } from './generated/zod.gen';

export const MIN_RECONNECT_DELAY_MS = 1_000;
export const MAX_RECONNECT_DELAY_MS = 60_000;

const liveEvents = new Emitter<LiveUpdate>();

/** Delivery is best effort: `subscribed` follows each gap, and is the cue to refetch. */
export function watchLiveEvents(onEvent: (event: LiveUpdate) => void): Unsubscribe {
  return liveEvents.subscribe(onEvent);
}

/** Keeps one WebSocket open for the session `token`, reconnecting with exponential backoff. */
export function startLiveUpdates(token: string): Unsubscribe {
  const { config, openSocket } = getServices();
  const url = `${config.apiUrl.replace(/^http/, 'ws')}/live-updates`;
  let currentSocket: Socket | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function disconnect(): void {
    clearTimeout(reconnectTimer);
    const socket = currentSocket;
    currentSocket = undefined;
    socket?.close();
  }

  function connect(): void {
    disconnect();
    const socket = openSocket(url, {
      onOpen: () => socket.send(JSON.stringify({ token })),
      onMessage: message => {
        failureCount = 0;
        const event = parseEvent(message);
        if (event && socket === currentSocket) {
          liveEvents.emit(event);
        }
      },
      onClose: () => {
        if (socket === currentSocket) {
          reconnectTimer = setTimeout(connect, getReconnectDelayMs(failureCount));
          failureCount += 1;
        }
      },
    });
    currentSocket = socket;
  }

  const unsubscribe = watchReconnection(connect);
  connect();

  return () => {
    unsubscribe();
    disconnect();
  };
}

/** The jitter keeps a fleet from reconnecting all at once after a server restart. */
function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS / 2);
  return delayMs * (1 + Math.random());
}

/** Returns undefined for a message that this version does not know, such as a newer event type. */
function parseEvent(message: string): LiveUpdate | undefined {
  try {
    return zLiveUpdate.parse(JSON.parse(message));
  } catch {
    return undefined;
  }
}
