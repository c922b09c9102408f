import { AxiosError, CanceledError, type AxiosAdapter, type AxiosResponse } from 'axios';
import type { OpenSocket, SocketHandlers } from '../../src/shared/services/network';

export const TEST_API_URL = 'https://api.clearway.test';

export interface RecordedRequest {
  /** The method and path, e.g. "POST /routes". */
  endpoint: string;
  headers: Record<string, unknown>;
  body: unknown;
}

export interface Reply {
  status?: number;
  headers?: Record<string, string>;
  body?: unknown;
}

type RequestHandler = (request: RecordedRequest) => Reply | Promise<Reply>;

export function createErrorReply(status: number, code: string): Reply {
  return { status, body: { error: { code, message: code } } };
}

/** A stand-in for the server that returns the replies and statuses which a test configures. */
export class InMemoryServer {
  private readonly handlers = new Map<string, RequestHandler>();
  readonly requests: RecordedRequest[] = [];
  readonly sockets = new Set<SocketHandlers>();
  readonly socketMessages: string[] = [];

  /** `endpoint` is e.g. "POST /routes". A final "/*" matches any last path segment. */
  setHandler(endpoint: string, handler: RequestHandler): void {
    this.handlers.set(endpoint, handler);
  }

  setReply(endpoint: string, reply: Reply): void {
    this.setHandler(endpoint, () => reply);
  }

  /** Answers the next request to `endpoint` with `reply`, and later ones as before. */
  setNextReply(endpoint: string, reply: Reply): void {
    const handler = this.getHandler(endpoint);
    this.setHandler(endpoint, () => {
      this.setHandler(endpoint, handler);
      return reply;
    });
  }

  /** Handles each request to `endpoint` at once, but delivers the reply after `delayMs`. */
  setReplyDelay(endpoint: string, delayMs: number): void {
    const handler = this.getHandler(endpoint);
    this.setHandler(endpoint, request => {
      const reply = handler(request);
      return new Promise(resolve => setTimeout(() => resolve(reply), delayMs));
    });
  }

  setTimeoutFailure(endpoint: string): void {
    this.setHandler(endpoint, () =>
      Promise.reject(new AxiosError('timeout', AxiosError.ECONNABORTED)),
    );
  }

  getRequests(endpoint: string): RecordedRequest[] {
    return this.requests.filter(request => request.endpoint === endpoint);
  }

  publishEvent(event: unknown): void {
    this.sockets.forEach(socket => socket.onMessage(JSON.stringify(event)));
  }

  closeSockets(): void {
    this.sockets.forEach(socket => socket.onClose());
    this.sockets.clear();
  }

  readonly sendRequest: AxiosAdapter = async config => {
    const request: RecordedRequest = {
      endpoint: `${config.method?.toUpperCase()} ${config.url?.replace(TEST_API_URL, '')}`,
      headers: config.headers.toJSON(),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : undefined,
    };
    this.requests.push(request);
    const { status = 200, headers = {}, body } = await this.getHandler(request.endpoint)(request);
    if (config.signal?.aborted) {
      throw new CanceledError();
    }
    const response: AxiosResponse = { config, status, statusText: '', headers, data: body };
    if (config.validateStatus?.(status) === false) {
      throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  };

  readonly openSocket: OpenSocket = (_url, handlers) => {
    this.sockets.add(handlers);
    void Promise.resolve().then(() => this.sockets.has(handlers) && handlers.onOpen());
    return {
      send: message => void this.socketMessages.push(message),
      close: () => {
        if (this.sockets.delete(handlers)) {
          void Promise.resolve().then(handlers.onClose);
        }
      },
    };
  };

  private getHandler(endpoint: string): RequestHandler {
    return (
      this.handlers.get(endpoint) ??
      this.handlers.get(endpoint.replace(/[^/]+$/, '*')) ??
      (() => createErrorReply(503, 'no_handler'))
    );
  }
}
