import { CanceledError } from 'axios';
import { getServices } from '../services/services';
import type { Unsubscribe } from '../services/subscription';
import { client } from './generated/client.gen';

/**
 * Sends `token` with each API request until stopped. A request still in flight then rejects as
 * cancelled, so that its reply cannot reach the next user's stores.
 */
export function startAuthorisingRequests(token: string): Unsubscribe {
  const interceptors = getServices().httpClient.interceptors.response;
  let isStopped = false;
  const interceptorId = interceptors.use(
    response => (isStopped ? Promise.reject(new CanceledError()) : response),
    (error: Error) => Promise.reject(isStopped ? new CanceledError() : error),
  );
  client.setConfig({ auth: token });
  return () => {
    isStopped = true;
    interceptors.eject(interceptorId);
    client.setConfig({ auth: undefined });
  };
}

/** Returns the headers that authorise a request made without the generated client. */
export function getAuthorisationHeaders(): Record<string, string> {
  const { auth } = client.getConfig();
  return typeof auth === 'string' ? { Authorization: `Bearer ${auth}` } : {};
}

/** A trip token authorises the running trip's requests after the session has been refused. */
export function getTripTokenHeaders(tripToken?: string | null): { 'X-Trip-Token'?: string } {
  return tripToken ? { 'X-Trip-Token': tripToken } : {};
}

/** Calls `onError` for each failed API request, before the request's caller sees the error. */
export function watchRequestErrors(onError: (error: unknown) => void): Unsubscribe {
  const interceptors = getServices().httpClient.interceptors.response;
  const interceptorId = interceptors.use(null, (error: Error) => {
    onError(error);
    return Promise.reject(error);
  });
  return () => interceptors.eject(interceptorId);
}
