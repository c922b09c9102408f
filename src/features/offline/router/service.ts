/**
 * The router's entry point: a request in, both routes out.
 *
 * Each module here mirrors the one of the same name in server/clearway/routing/. Change them
 * together: the tests require identical routes.
 */

import type { RouteRequest, RouteResponse } from '../../../shared/api/generated';
import { RouteError } from '../../routing/routeError';
import type { Costing, TrafficOverride } from './costs';
import { describeRoute } from './description';
import { usesExemption } from './exemptions';
import type { Graph } from './Graph';
import { Effect } from './graphFormat';
import type { SearchContext, YieldControl } from './paths';
import { planRoute, planWalk, type Plan } from './planner';
import { blockPosition, groupByEdge, isClosure } from './trafficOverrides';
import { ALL_EXEMPTIONS, getAllowedExemptions, getRuleEffects } from './vehicleRules';

const FORBIDDEN_TO_PUBLIC = Effect.CLOSED | ALL_EXEMPTIONS;

export type RouteComparison = Omit<RouteResponse, 'tripToken'>;

export interface Router {
  graph: Graph;
  traffic: TrafficOverride[];
  yieldControl: YieldControl;
  createRouteId: () => string;
}

/** Rejects with a `RouteError` if the packs give no route. */
export async function compareRoutes(
  router: Router,
  request: RouteRequest,
): Promise<RouteComparison> {
  const departure = new Date(request.departAt ?? Date.now());
  const describePlan = (plan: Plan, profile = request.profile) => ({
    id: router.createRouteId(),
    ...describeRoute(router.graph, { ...request, profile }, plan, departure),
  });

  const [exemptPlan, nonExemptPlan] = await planBothRoutes(router, request, departure);
  const exempt = describePlan(exemptPlan);
  const nonExempt =
    nonExemptPlan === exemptPlan
      ? exempt
      : describePlan(nonExemptPlan, { ...request.profile, useExemptions: false });
  return { exempt, nonExempt, timeSavedS: nonExempt.durationS - exempt.durationS };
}

/** Returns the plans with and without exemptions, which are one object if none helps. */
export async function planBothRoutes(
  router: Router,
  request: RouteRequest,
  departure: Date,
): Promise<[exempt: Plan, nonExempt: Plan]> {
  const { graph, traffic, yieldControl } = router;
  const costing = createCosting(router, request, departure);
  const congestion = groupByEdge(traffic.filter(override => !isClosure(override)));
  const context = { graph, costing, congestion, yieldControl };
  const exempt = await planRoute(context, request);
  const isExempt = usesExemption(exempt.path.steps);
  // In patient mode an unused exemption still matters: it tightens the humpless allowance.
  if (costing.forbiddenEffects === FORBIDDEN_TO_PUBLIC || (!request.patientMode && !isExempt)) {
    return [exempt, exempt];
  }

  const publicRequest = { ...request, profile: { ...request.profile, useExemptions: false } };
  const publicCosting = createCosting(router, publicRequest, departure);
  const nonExempt = await findRoute({ ...context, costing: publicCosting }, request);
  if (!nonExempt) {
    return [exempt, isExempt ? planWalk(exempt) : exempt];
  }
  const isBetter =
    exempt.durationS < nonExempt.durationS ||
    (request.patientMode && exempt.path.humpCount < nonExempt.path.humpCount);
  return [isBetter && isExempt ? exempt : nonExempt, nonExempt];
}

function createCosting(
  { graph, traffic }: Router,
  request: RouteRequest,
  departure: Date,
): Costing {
  const { profile, avoidTraffic, blockedPositions = [] } = request;
  return {
    ruleEffects: getRuleEffects(graph, profile, departure),
    forbiddenEffects: FORBIDDEN_TO_PUBLIC & ~getAllowedExemptions(profile),
    overrides: groupByEdge([
      ...(avoidTraffic ? traffic : traffic.filter(isClosure)),
      ...blockedPositions.flatMap(position => blockPosition(graph, position)),
    ]),
    humpPenaltyDs: 0,
  };
}

async function findRoute(context: SearchContext, request: RouteRequest): Promise<Plan | null> {
  try {
    return await planRoute(context, request);
  } catch (error) {
    if (error instanceof RouteError) {
      return null;
    }
    throw error;
  }
}
