import type { ReactElement } from 'react';
import type { Position } from '../../../shared/api/generated';
import {
  PUCK_TRANSITION_MS,
  type CameraTarget,
  type EdgePadding,
} from '../../../shared/services/mapView';
import type { PositionFix } from '../../../shared/services/positioning';
import { getDistanceM } from '../../../shared/utils/geo';
import { usePositionStore } from '../../../store/positionStore';
import { getFraction } from '../../routing/routeLine';
import { usePreviousValue } from '../hooks/usePreviousValue';
import { useLastAreaStore } from '../position/lastAreaStore';
import { UK_BOUNDS } from '../utils/bounds';
import { MapCamera } from './MapCamera';

/** The view widens from house numbers at walking pace to the next junctions at speed. */
const SLOW_VIEW = { speedMps: 2, zoom: 17.8 };
const FAST_VIEW = { speedMps: 22, zoom: 15.6 };
const LAST_AREA_ZOOM = 13;
const MAX_ANIMATED_DISTANCE_M = 1000;

interface FollowCameraProps {
  isFollowing: boolean;
  padding: EdgePadding;
}

/** Keeps the vehicle in the middle with north at the top. */
export function FollowCamera({ isFollowing, padding }: FollowCameraProps): ReactElement {
  const fix = usePositionStore(state => state.fix);
  const previousFix = usePreviousValue(fix);
  const lastCentre = useLastAreaStore(state => state.centre);
  const target = fix ? getFixTarget(fix, previousFix, padding) : getAreaTarget(lastCentre, padding);
  return <MapCamera target={isFollowing ? target : null} />;
}

function getAreaTarget(centre: Position | null, padding: EdgePadding): CameraTarget {
  const view = centre
    ? { centre, zoom: LAST_AREA_ZOOM, bearingDeg: 0, pitchDeg: 0 }
    : { bounds: UK_BOUNDS };
  return { ...view, padding, durationMs: 0, easing: 'ease' };
}

function getFixTarget(
  fix: PositionFix,
  previousFix: PositionFix | null,
  padding: EdgePadding,
): CameraTarget {
  const speedFraction = getFraction(fix.speedMps ?? 0, SLOW_VIEW.speedMps, FAST_VIEW.speedMps);
  const isJump = !previousFix || getDistanceM(previousFix, fix) > MAX_ANIMATED_DISTANCE_M;
  return {
    centre: { lat: fix.lat, lon: fix.lon },
    zoom: SLOW_VIEW.zoom + (FAST_VIEW.zoom - SLOW_VIEW.zoom) * speedFraction,
    bearingDeg: 0,
    pitchDeg: 0,
    padding,
    durationMs: isJump ? 0 : PUCK_TRANSITION_MS,
    easing: 'linear',
  };
}
