import { createRouter, readFixture } from '../../../../../dev/testing/packFixtures';
import type { Maneuver, Position, Route, RouteRequest } from '../../../../shared/api/generated';
import { decodePolyline } from '../../../routing/routeLine';
import { compareRoutes } from '../service';
import { describeFailure } from './describeFailure';

const POSITION_TOLERANCE_DEG = 2e-6;

/** A case of scenarios/, whose README describes the keys of `expected`. */
interface ScenarioCase {
  name: string;
  pack: string;
  nodes: Record<string, Position>;
  request: RouteRequest;
  expected: object;
}

function listPassedNodes({ polyline }: Route, nodes: ScenarioCase['nodes']): string[] {
  return decodePolyline(polyline).flatMap(([lon, lat]) =>
    Object.entries(nodes)
      .filter(([, node]) => Math.hypot(node.lat - lat, node.lon - lon) < POSITION_TOLERANCE_DEG)
      .map(([name]) => name),
  );
}

function formatManeuver({ type, side, exitNumber, roadName, roadNumber }: Maneuver): string {
  const detail = type === 'keep' ? side : exitNumber;
  return [type, detail, roadName || roadNumber].filter(Boolean).join(' ');
}

function summariseRoute(route: Route, nodes: ScenarioCase['nodes']) {
  const [firstManeuver] = route.maneuvers;
  const arrival = route.maneuvers.at(-1);
  return {
    nodes: listPassedNodes(route, nodes).join(''),
    endsOn: arrival?.roadName,
    exemptions: route.exemptionsUsed.map(exemption => exemption.description),
    maneuvers: route.maneuvers.slice(0, -1).map(formatManeuver),
    lanes: firstManeuver?.lanes.map(lane => lane.isRecommended),
    signpost: firstManeuver?.signpostedDestination,
    arrivalSide: arrival?.side,
    humpCount: route.humpCount,
    walkDistanceM: route.walkDistanceM,
  };
}

test.each(readFixture<ScenarioCase[]>('scenarios'))('$name', async scenarioCase => {
  const { pack, nodes, request, expected } = scenarioCase;

  const summary = await compareRoutes(createRouter(pack), request).then(
    routes => summariseRoute(routes.exempt, nodes),
    describeFailure,
  );

  expect(summary).toMatchObject(expected);
});
