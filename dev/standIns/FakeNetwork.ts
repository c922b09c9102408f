import axios, { AxiosError, type AxiosAdapter, type AxiosInstance } from 'axios';
import type { NetworkService, OpenSocket } from '../../src/shared/services/network';
import type { Unsubscribe } from '../../src/shared/services/subscription';
import { Emitter } from '../../src/shared/utils/Emitter';

/** A network that can be switched off, which fails requests and closes sockets. */
export class FakeNetwork implements NetworkService {
  private readonly changes = new Emitter<boolean>();
  isOnline = true;

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.changes.emit(isOnline);
  }

  watchConnectivity(onChange: (isOnline: boolean) => void): Unsubscribe {
    onChange(this.isOnline);
    return this.changes.subscribe(onChange);
  }

  createHttpClient(sendRequest: AxiosAdapter): AxiosInstance {
    return axios.create({
      adapter: config =>
        this.isOnline
          ? sendRequest(config)
          : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)),
    });
  }

  wrapOpenSocket(openSocket: OpenSocket): OpenSocket {
    return (url, handlers) => {
      const socket = openSocket(url, handlers);
      const unsubscribe = this.watchConnectivity(isOnline => isOnline || socket.close());
      return {
        send: data => socket.send(data),
        close: () => {
          unsubscribe();
          socket.close();
        },
      };
    };
  }
}
