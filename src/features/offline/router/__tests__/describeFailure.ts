import { RouteError, type RouteFailureReason } from '../../../routing/routeError';

const SERVER_CODES: Partial<Record<RouteFailureReason, string>> = {
  noRoute: 'no_route',
  outsideCoverage: 'outside_coverage',
};

/** Returns a routing failure as the fixtures state it. */
export function describeFailure(error: unknown): { error?: string } {
  if (!(error instanceof RouteError)) {
    throw error;
  }
  return { error: SERVER_CODES[error.reason] ?? error.reason };
}
