import type { Position, RouteProfile, RouteRequest } from '../../shared/api/generated';
import { zRouteProfile } from '../../shared/api/generated/zod.gen';
import type { PositionFix } from '../../shared/services/positioning';
import type { Place } from '../../shared/types/place';

/** At or below this speed a receiver's course is noise. */
export const MIN_COURSE_SPEED_MPS = 2;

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
  const isMoving = (fix.speedMps ?? 0) > MIN_COURSE_SPEED_MPS;
  return {
    origin: { lat: fix.lat, lon: fix.lon, headingDeg: isMoving ? fix.headingDeg : null },
    destination: { lat, lon, street, entrance, placeId },
    profile: zRouteProfile.parse(profile),
    ...preferences,
  };
}
