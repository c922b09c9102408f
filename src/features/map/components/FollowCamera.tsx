import type { ReactElement } from 'react';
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
import { UK_BOUNDS } from '../utils/bounds';
import { MapCamera } from './MapCamera';

/** The view widens from house numbers at walking pace to the next junctions at speed. */
const SLOW_VIEW = { speedMps: 2, zoom: 17.8 };
const FAST_VIEW = { speedMps: 22, zoom: 15.6 };
const MAX_ANIMATED_DISTANCE_M = 1000;

interface FollowCameraProps {
  isFollowing: boolean;
  padding: EdgePadding;
}

/** Keeps the vehicle in the middle with north at the top, or shows the UK until the first fix. */
export function FollowCamera({ isFollowing, padding }: FollowCameraProps): ReactElement {
  const fix = usePositionStore(state => state.fix);
  const previousFix = usePreviousValue(fix);
  return <MapCamera target={isFollowing ? getTarget(fix, previousFix, padding) : null} />;
}

function getTarget(
  fix: PositionFix | null,
  previousFix: PositionFix | null,
  padding: EdgePadding,
): CameraTarget {
  if (!fix) {
    return { bounds: UK_BOUNDS, padding, durationMs: 0, easing: 'ease' };
  }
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
