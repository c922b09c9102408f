import { HttpStatusCode } from 'axios';
import { getErrorCode, getErrorStatus, isConnectionError } from '../../shared/api/errors';

export type RouteFailureReason =
  'noConnection' | 'noRoute' | 'outsideCoverage' | 'accessRefused' | 'unexpected';

const ACCESS_REFUSAL_STATUSES = new Set<HttpStatusCode | undefined>([
  HttpStatusCode.Unauthorized,
  HttpStatusCode.PaymentRequired,
  HttpStatusCode.Forbidden,
]);

/** It omits its cause, because an HTTP error holds the request's coordinates. */
export class RouteError extends Error {
  constructor(readonly reason: RouteFailureReason) {
    super(`Route computation failed with reason=${reason}`);
    this.name = 'RouteError';
  }
}

export function getRouteFailureReason(error: unknown): RouteFailureReason {
  if (error instanceof RouteError) {
    return error.reason;
  }
  if (isConnectionError(error)) {
    return 'noConnection';
  }
  if (ACCESS_REFUSAL_STATUSES.has(getErrorStatus(error))) {
    return 'accessRefused';
  }
  switch (getErrorCode(error)) {
    case 'no_route':
      return 'noRoute';
    case 'outside_coverage':
      return 'outsideCoverage';
    default:
      return 'unexpected';
  }
}
