import { HttpStatusCode, isAxiosError, isCancel } from 'axios';
import { captureError } from '../services/services';
import type { ErrorResponse } from './generated';

export function getErrorStatus(error: unknown): HttpStatusCode | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** Returns the server's machine-readable error code, e.g. "outside_coverage". */
export function getErrorCode(error: unknown): string | undefined {
  // A proxy's error page has no ErrorResponse body.
  return isAxiosError<Partial<ErrorResponse> | undefined>(error)
    ? error.response?.data?.error?.code
    : undefined;
}

/** True for no network, a timeout or a 5xx: failures that say nothing about the request. */
export function isConnectionError(error: unknown): boolean {
  if (isCancel(error) || !isAxiosError(error)) {
    return false;
  }
  const status = getErrorStatus(error);
  return status === undefined || status >= HttpStatusCode.InternalServerError;
}

/** Reports `error` unless it is a failed or cancelled request, which is routine on a phone. */
export function captureUnexpectedError(error: unknown): void {
  if (!isAxiosError(error)) {
    captureError(error);
  }
}
