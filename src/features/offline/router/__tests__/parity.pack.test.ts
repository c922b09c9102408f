import {
  createRouter,
  IMPORTED_MAP_NAMES,
  readFixture,
  type RouteCase,
} from '../../../../../dev/testing/packFixtures';
import type { Route } from '../../../../shared/api/generated';
import { resolveTraffic } from '../knownTraffic';
import { compareRoutes, planBothRoutes, type RouteComparison, type Router } from '../service';
import { describeFailure } from './describeFailure';

const TIMEOUT_MS = 600_000;

/** Clears the fields that may differ between the two routers. */
function normaliseRoute(route: Route): Route {
  return { ...route, id: '', computedOffline: true, etaAt: new Date(route.etaAt).toISOString() };
}

function normaliseRoutes({ exempt, nonExempt, timeSavedS }: RouteComparison): RouteComparison {
  return { exempt: normaliseRoute(exempt), nonExempt: normaliseRoute(nonExempt), timeSavedS };
}

async function answerCase(baseRouter: Router, { request, stretches }: RouteCase) {
  const { graph, yieldControl } = baseRouter;
  const { dataVersion } = graph;
  const traffic = await resolveTraffic(graph, { dataVersion, stretches }, yieldControl);
  const router = { ...baseRouter, traffic };
  const plans = await planBothRoutes(router, request, new Date(request.departAt));
  return {
    edges: plans.map(plan => plan.path.spans.map(span => span.edge)),
    routes: normaliseRoutes(await compareRoutes(router, request)),
  };
}

test.each(['grid', ...IMPORTED_MAP_NAMES])(
  "random trips in %s have the server's edges and routes",
  async mapName => {
    const router = createRouter(mapName);
    expect.hasAssertions();

    for (const routeCase of readFixture<RouteCase[]>(`${mapName}-routes`)) {
      const { expected } = routeCase;

      const answer = await answerCase(router, routeCase).catch(describeFailure);

      expect(answer).toEqual({
        ...expected,
        routes: expected.routes && normaliseRoutes(expected.routes),
      });
    }
  },
  TIMEOUT_MS,
);
