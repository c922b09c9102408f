import type { Position, RouteProfile, RouteRequest } from '../../shared/api/generated';
import { zRouteProfile } from '../../shared/api/generated/zod.gen';
import type { PositionFix } from '../../shared/services/positioning';
import type { Place } from '../../shared/types/place';
import { getCourseDeg } from '../map/position/fixRules';

interface RouteQuery {
  fix: PositionFix;
  destination: Place;
  /** Fields beyond those of `RouteProfile`, such as a stored vehicle's name, are not sent. */
  profile: RouteProfile;
  patientMode: boolean;
  avoidTraffic: boolean;
  blockedPositions?: Position[];
}

export function createRouteRequest({
  fix,
  destination,
  profile,
  ...preferences
}: RouteQuery): RouteRequest {
  const { id: placeId, lat, lon, street, entrance } = destination;
  return {
    origin: { lat: fix.lat, lon: fix.lon, headingDeg: getCourseDeg(fix) },
    destination: { lat, lon, street, entrance, placeId },
    profile: zRouteProfile.parse(profile),
    ...preferences,
  };
}
