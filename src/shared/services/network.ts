import type { Unsubscribe } from './subscription';

export interface NetworkService {
  /** Calls `onChange` with the current state and after each change. */
  watchConnectivity(onChange: (isOnline: boolean) => void): Unsubscribe;
}

export interface SocketHandlers {
  onOpen: () => void;
  onMessage: (data: string) => void;
  /** Called once when the socket closes or fails to connect. */
  onClose: () => void;
}

export interface Socket {
  send(data: string): void;
  close(): void;
}

export type OpenSocket = (url: string, handlers: SocketHandlers) => Socket;

export const openWebSocket: OpenSocket = (url, { onOpen, onMessage, onClose }) => {
  const socket = new WebSocket(url);
  socket.onopen = onOpen;
  socket.onmessage = event => onMessage(String(event.data));
  socket.onclose = onClose;
  return socket;
};
