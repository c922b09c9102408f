import { encode } from '@mapbox/polyline';
import { createLineSegments, POLYLINE_PRECISION } from '../../src/features/routing/routeLine';
import { getItemAt } from '../../src/features/routing/sortedArrays';
import type {
  ExemptionUse,
  Maneuver,
  Position,
  Route,
  RouteResponse,
  RouteSegment,
} from '../../src/shared/api/generated';
import { createRuler, toLonLat, toPosition } from '../../src/shared/utils/geo';

const ORIGIN: Position = { lat: 51.46, lon: -2.58 };
const ROUTE_SPEED_MPS = 10;

export type Offset = [eastM: number, northM: number];
/** Fields of something that lies on the point `pathIndex` of the route's path. */
type AtPathPoint<Fields> = Partial<Fields> & { pathIndex: number };

export interface RouteOptions extends Partial<
  Omit<Route, 'maneuvers' | 'exemptionsUsed' | 'segments'>
> {
  path?: Offset[];
  /** Each defaults to a right turn. The final `arrive` is added, with the fields of `arrival`. */
  maneuvers?: AtPathPoint<Maneuver>[];
  arrival?: Partial<Maneuver>;
  exemptionsUsed?: AtPathPoint<ExemptionUse>[];
  /** Each ends at its `pathIndex`. Defaults to one segment, High Street. */
  segments?: AtPathPoint<RouteSegment>[];
}

export function getTestPosition([eastM, northM]: Offset): Position {
  return toPosition(createRuler(ORIGIN.lat).offset(toLonLat(ORIGIN), eastM, northM));
}

export function encodeTestPath(path: Offset[]): string {
  return encode(
    path.map(getTestPosition).map(({ lat, lon }) => [lat, lon]),
    POLYLINE_PRECISION,
  );
}

export function createManeuver(fields: Partial<Maneuver> = {}): Maneuver {
  return {
    ...ORIGIN,
    index: 0,
    type: 'turnRight',
    roadName: '',
    roadNumber: '',
    distanceFromStartM: 0,
    side: 'right',
    angleDeg: 90,
    sharpness: 'normal',
    exitNumber: null,
    exitDistanceFromStartM: null,
    lanes: [],
    signpostedDestination: '',
    ...fields,
  };
}

/** Defaults to 1 km northwards with no turn. */
export function createRoute({
  path = [
    [0, 0],
    [0, 1000],
  ],
  maneuvers = [],
  arrival,
  exemptionsUsed = [],
  segments = [{ pathIndex: path.length - 1 }],
  ...routeFields
}: RouteOptions = {}): Route {
  const positions = path.map(getTestPosition);
  const lineSegments = createLineSegments(positions.map(toLonLat));
  const distancesM = [0, ...lineSegments.map(({ endDistanceM }) => Math.round(endDistanceM))];
  const locatePoint = (pathIndex: number) => ({
    ...getItemAt(positions, pathIndex),
    distanceFromStartM: getItemAt(distancesM, pathIndex),
  });
  const lastIndex = path.length - 1;
  const distanceM = getItemAt(distancesM, lastIndex);
  const allManeuvers: AtPathPoint<Maneuver>[] = [
    ...maneuvers,
    { pathIndex: lastIndex, type: 'arrive', side: null, angleDeg: 0, ...arrival },
  ];
  return {
    id: 'route-1',
    originLat: locatePoint(0).lat,
    originLon: locatePoint(0).lon,
    destPlaceId: null,
    profileId: null,
    patientMode: false,
    avoidTraffic: false,
    distanceM,
    durationS: Math.round(distanceM / ROUTE_SPEED_MPS),
    etaAt: new Date(Date.now() + (distanceM / ROUTE_SPEED_MPS) * 1000).toISOString(),
    polyline: encodeTestPath(path),
    maneuvers: allManeuvers.map(({ pathIndex, ...fields }, index) =>
      createManeuver({ index, ...locatePoint(pathIndex), ...fields }),
    ),
    exemptionsUsed: exemptionsUsed.map(({ pathIndex, ...fields }) => ({
      kind: 'busGate',
      description: 'Bus gate on High Street',
      lengthM: 0,
      ...locatePoint(pathIndex),
      ...fields,
    })),
    segments: segments.map(({ pathIndex, ...fields }) =>
      createRouteSegment(getItemAt(distancesM, pathIndex), fields),
    ),
    humpCount: 0,
    walkDistanceM: 0,
    computedOffline: false,
    ...routeFields,
  };
}

export function createRouteResponse(exempt: Route, nonExempt: Route = exempt): RouteResponse {
  const timeSavedS = nonExempt.durationS - exempt.durationS;
  return { exempt, nonExempt, timeSavedS, tripToken: 'trip-token' };
}

function createRouteSegment(endDistanceM: number, fields: Partial<RouteSegment>): RouteSegment {
  return {
    endDistanceM,
    endDurationS: endDistanceM / ROUTE_SPEED_MPS,
    roadName: 'High Street',
    roadNumber: '',
    speedLimitKph: null,
    isTunnel: false,
    isCongested: false,
    ...fields,
  };
}
