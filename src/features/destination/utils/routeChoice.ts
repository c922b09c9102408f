import type { Route } from '../../../shared/api/generated';
import type { ComputedRoutes } from '../../routing/requestRoutes';

export type RouteChoice = 'exempt' | 'nonExempt';

/** The two routes of a response are equal unless one uses an exemption. */
export function hasTwoRoutes({ exempt }: ComputedRoutes): boolean {
  return exempt.exemptionsUsed.length > 0;
}

/** Returns the distinct routes of `response`, the chosen one first. */
export function listRoutes(response: ComputedRoutes, choice: RouteChoice): Route[] {
  const otherRoute = choice === 'exempt' ? response.nonExempt : response.exempt;
  return hasTwoRoutes(response) ? [response[choice], otherRoute] : [response[choice]];
}
