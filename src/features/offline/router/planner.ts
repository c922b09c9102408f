/** Planning of one route: where it starts, where it ends, and which way it goes. */

import type { RouteRequest } from '../../../shared/api/generated';
import { RouteError } from '../../routing/routeError';
import { getItemAt } from '../../routing/sortedArrays';
import { admitsVehicle } from './costs';
import { roundHalfUp } from './geometry';
import { DS_PER_S, EdgeFlag, Effect } from './graphFormat';
import type { Labels } from './labels';
import { PathSearch, type Path, type SearchContext, type Start } from './paths';
import type { Snap } from './projection';
import { listEnclosedEdges } from './reachability';
import { rankDestinations, rankOrigins, type SnapGroup } from './snapping';
import { NO_OVERRIDES } from './trafficOverrides';

const HUMP_PENALTY_DS = 250;
const HUMPLESS_ALLOWANCE_PERCENT = 20;
const WALKING_SPEED_DM_PER_S = 14;
const MAX_POSITION_ERROR_DM = 400;

const U_TURN_LEAD_DM = 300;
const SHORT_LEAD_PENALTY_DS_PER_DM = 1;
const NARROW_U_TURN_PENALTY_DS = 3000;

export interface Endpoint {
  /** Those at one point whose edges admit the vehicle. */
  snaps: SnapGroup;
  /** How much further from the requested position the point is than the best one. */
  shortfallDm: number;
}

export interface Plan {
  path: Path;
  origin: Endpoint;
  destination: Endpoint;
  durationS: number;
}

/** Returns the route to the best-ranked point near the destination that the vehicle can reach. */
export async function planRoute(context: SearchContext, request: RouteRequest): Promise<Plan> {
  const { graph, costing } = context;
  const origin = selectOrigin(context, request);
  const starts = listStarts(context, origin, request);
  const cutOffEdges = new Set<number>();
  let floodLabels: Labels | undefined;
  const mayBeReachable = ({ edge }: Snap) =>
    starts.some(start => start.span.edge === edge) ||
    (!cutOffEdges.has(edge) && (floodLabels?.isReached(edge) ?? true));

  const destinations = rankDestinations(graph, request.destination, costing.overrides);
  for (const destination of selectUsablePoints(context, destinations)) {
    await context.yieldControl();
    const ends = destination.snaps
      .filter(mayBeReachable)
      .map(({ edge, offsetDm }) => ({ edge, startDm: 0, endDm: offsetDm }));
    const search = new PathSearch(context, starts, ends);
    const fastest = await search.findPath();
    if (fastest) {
      const path = request.patientMode ? await avoidHumps(search, fastest) : fastest;
      return { path, origin, destination, durationS: getDurationS(path, origin, destination) };
    }
    if (!search.landmarkSearch) {
      search.approach.layerByEdge.forEach((_layer, edge) => cutOffEdges.add(edge));
    } else if (search.landmarkSearch.hasLeftPacks) {
      // The way there may lie outside the packs, so a route that stops short could mislead.
      throw new RouteError('noConnection');
    } else {
      floodLabels = search.landmarkSearch.labels;
    }
  }
  throw new RouteError('noRoute');
}

/** Returns a plan that leaves the vehicle at the start of `path`, and covers it all on foot. */
export function planWalk({ path, origin, destination }: Plan): Plan {
  const span = getItemAt(path.spans, 0);
  const step = getItemAt(path.steps, 0);
  const totals = { distanceDm: 0, durationDs: 0, humpCount: 0 };
  const emptyPath: Path = {
    ...totals,
    cost: 0,
    spans: [{ ...span, endDm: span.startDm }],
    steps: [{ ...step, road: { ...step.road, effects: 0 }, end: { ...step.end, ...totals } }],
  };
  const walkDm = path.distanceDm + destination.shortfallDm;
  const snap = origin.snaps.find(({ edge }) => edge === span.edge) ?? origin.snaps[0];
  const end: Endpoint = { snaps: [{ ...snap, distanceDm: walkDm }], shortfallDm: walkDm };
  return {
    path: emptyPath,
    origin,
    destination: end,
    durationS: getDurationS(emptyPath, origin, end),
  };
}

/** A shortfall counts at walking pace, or a route that stops short would look faster. */
function getDurationS(path: Path, origin: Endpoint, destination: Endpoint): number {
  const shortfallDm = origin.shortfallDm + destination.shortfallDm;
  const walkingDs = Math.floor((shortfallDm * DS_PER_S) / WALKING_SPEED_DM_PER_S);
  return roundHalfUp((path.durationDs + walkingDs) / DS_PER_S);
}

async function avoidHumps(search: PathSearch, fastest: Path): Promise<Path> {
  if (fastest.humpCount === 0) {
    return fastest;
  }
  const maxCost =
    fastest.cost + Math.floor((fastest.durationDs * HUMPLESS_ALLOWANCE_PERCENT) / 100);
  const humpless = await search.withHumpPenalty(maxCost + 1).findPath(maxCost);
  return humpless ?? (await search.withHumpPenalty(HUMP_PENALTY_DS).findPath()) ?? fastest;
}

function* selectUsablePoints(
  { costing }: SearchContext,
  rankedPoints: Iterable<SnapGroup>,
): Generator<Endpoint, undefined> {
  let bestDistanceDm: number | undefined;
  for (const point of rankedPoints) {
    const { distanceDm } = point[0];
    bestDistanceDm ??= distanceDm;
    const [first, ...others] = point.filter(snap => admitsVehicle(costing, snap.rule));
    if (first) {
      yield { snaps: [first, ...others], shortfallDm: Math.max(distanceDm - bestDistanceDm, 0) };
    }
  }
}

function selectOrigin(context: SearchContext, request: RouteRequest): Endpoint {
  const origins = selectUsablePoints(context, rankOrigins(context.graph, request.origin));
  const origin = origins.next().value;
  if (!origin) {
    throw new RouteError('noRoute');
  }
  const enclosure = findEnclosure(context, origin, request);
  if (enclosure.size === 0) {
    return origin;
  }
  const [destinationSnaps] = rankDestinations(context.graph, request.destination, NO_OVERRIDES);
  if (!destinationSnaps?.some(snap => enclosure.has(snap.edge))) {
    // The vehicle got in, so the crew knows a way out that the map does not, such as a key.
    for (const point of origins) {
      if (
        !enclosure.has(point.snaps[0].edge) &&
        findEnclosure(context, point, request).size === 0
      ) {
        return point;
      }
    }
  }
  if (origin.shortfallDm > MAX_POSITION_ERROR_DM && isOnClosedRoad(context, request)) {
    throw new RouteError('noRoute');
  }
  return origin;
}

function isOnClosedRoad({ graph, costing }: SearchContext, request: RouteRequest): boolean {
  const [snaps = []] = rankOrigins(graph, request.origin);
  return snaps.every(({ rule }) => costing.ruleEffects[rule]! & Effect.CLOSED);
}

/** Returns the edges that `origin` leads to, closures aside, or none if it joins the network. */
function findEnclosure(
  context: SearchContext,
  origin: Endpoint,
  request: RouteRequest,
): Set<number> {
  const startEdges = listStarts(context, origin, request).map(start => start.span.edge);
  return listEnclosedEdges(context.graph, context.costing, startEdges);
}

function listStarts(context: SearchContext, { snaps }: Endpoint, request: RouteRequest): Start[] {
  const starts = snaps.map(({ edge, offsetDm, lengthDm }) => ({
    span: { edge, startDm: offsetDm, endDm: lengthDm },
    penaltyDs: 0,
  }));
  const isMoving = request.origin.headingDeg != null;
  return isMoving ? [...starts, ...snaps.flatMap(snap => listUTurnStarts(context, snap))] : starts;
}

/** Returns a turn in the road a little ahead and, in case that is blocked, one on the spot. */
function listUTurnStarts({ graph, costing }: SearchContext, snap: Snap): Start[] {
  const { edge, offsetDm, lengthDm, flags } = snap;
  const oppositeEdge = graph.findOppositeEdge(edge);
  if (oppositeEdge === undefined || !admitsVehicle(costing, graph.getEdge(oppositeEdge).rule)) {
    return [];
  }
  const narrowPenaltyDs = flags & EdgeFlag.NARROW ? NARROW_U_TURN_PENALTY_DS : 0;
  const leadsDm = [Math.min(U_TURN_LEAD_DM, Math.floor((lengthDm - offsetDm) / 2)), 0];
  return leadsDm.map(leadDm => ({
    span: { edge: oppositeEdge, startDm: lengthDm - offsetDm - leadDm, endDm: lengthDm },
    lead: { edge, startDm: offsetDm, endDm: offsetDm + leadDm },
    penaltyDs: (U_TURN_LEAD_DM - leadDm) * SHORT_LEAD_PENALTY_DS_PER_DM + narrowPenaltyDs,
  }));
}
