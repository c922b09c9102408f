import type { ReactElement } from 'react';
import type { Position } from '../../../shared/api/generated';
import { usePositionStore } from '../../../store/positionStore';
import { ClosureLayer } from '../../map/components/ClosureLayer';
import { DestinationLayer } from '../../map/components/DestinationLayer';
import { MapCamera } from '../../map/components/MapCamera';
import { MapPuck } from '../../map/components/MapPuck';
import { RouteLayer } from '../../map/components/RouteLayer';
import { isWaitingAtStart } from '../core/selectors';
import { useGuidanceStore } from '../runtime/guidanceStore';
import { getDisplayedDistanceM, getDisplayedPose } from '../utils/displayedPose';
import { getDrivingCamera, type CameraFrame } from '../utils/drivingCamera';

interface GuidanceLayersProps {
  destination: Position;
  frame: CameraFrame;
  isFollowing: boolean;
}

/** The parts of the map that move with every fix. */
export function GuidanceLayers({
  destination,
  frame,
  isFollowing,
}: GuidanceLayersProps): ReactElement | null {
  const guidance = useGuidanceStore(state => state.guidance);
  const { fix, headingDeg, isStale } = usePositionStore();
  if (!guidance) {
    return null;
  }
  const pose = getDisplayedPose(guidance, { fix, headingDeg });
  return (
    <>
      <MapCamera
        target={isFollowing ? getDrivingCamera(guidance, pose, destination, frame) : null}
      />
      <ClosureLayer />
      <RouteLayer
        route={guidance.route}
        destination={destination}
        drivenDistanceM={getDisplayedDistanceM(guidance)}
      />
      <DestinationLayer destination={destination} />
      <MapPuck
        position={pose}
        headingDeg={isWaitingAtStart(guidance) ? headingDeg : pose.headingDeg}
        accuracyM={fix?.accuracyM ?? 0}
        isEstimated={guidance.isEstimated || isStale || fix === null}
      />
    </>
  );
}
