/** Conversion of a plan to the API's route. */

import type { Route, RouteRequest, RouteSegment } from '../../../shared/api/generated';
import { listExemptions } from './exemptions';
import { encodePolyline, toMetres } from './geometry';
import type { Graph } from './Graph';
import { DS_PER_S, Effect } from './graphFormat';
import { listManeuvers } from './maneuvers';
import type { Endpoint, Plan } from './planner';
import { haveSameDescription, type Step } from './steps';
import { getAllowedExemptions } from './vehicleRules';

/** A building's centre can be this far from the street that it stands on. */
const MAX_KERBSIDE_DISTANCE_DM = 400;

export function describeRoute(
  graph: Graph,
  request: RouteRequest,
  plan: Plan,
  departure: Date,
): Omit<Route, 'id'> {
  const { path, durationS } = plan;
  const mayUseBusLanes = (getAllowedExemptions(request.profile) & Effect.BUS_LANE) !== 0;
  return {
    originLat: request.origin.lat,
    originLon: request.origin.lon,
    destPlaceId: request.destination.placeId ?? null,
    profileId: request.profile.id ?? null,
    patientMode: request.patientMode ?? false,
    avoidTraffic: request.avoidTraffic ?? false,
    distanceM: toMetres(path.distanceDm),
    durationS,
    etaAt: new Date(departure.getTime() + durationS * 1000).toISOString(),
    polyline: encodePolyline(graph, path.spans),
    maneuvers: listManeuvers(graph, plan, mayUseBusLanes),
    exemptionsUsed: listExemptions(path.steps),
    segments: listSegments(path.steps),
    humpCount: path.humpCount,
    walkDistanceM: getWalkDistanceM(plan.destination),
    computedOffline: true,
  };
}

function getWalkDistanceM({ snaps: [{ distanceDm }], shortfallDm }: Endpoint): number {
  const isReached = shortfallDm === 0 && distanceDm <= MAX_KERBSIDE_DISTANCE_DM;
  return isReached ? 0 : toMetres(distanceDm);
}

function listSegments(steps: Step[]): RouteSegment[] {
  const endsSegment = (step: Step, index: number) => {
    const nextStep = steps[index + 1];
    return !nextStep || !haveSameDescription(step.road, nextStep.road);
  };
  return steps.filter(endsSegment).map(({ road, end }) => ({
    endDistanceM: toMetres(end.distanceDm),
    endDurationS: end.durationDs / DS_PER_S,
    roadName: road.name,
    roadNumber: road.number,
    speedLimitKph: road.speedLimitKph || null,
    isTunnel: road.isTunnel,
    isCongested: road.isCongested,
  }));
}
