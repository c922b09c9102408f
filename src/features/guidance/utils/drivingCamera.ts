import type { Position } from '../../../shared/api/generated';
import {
  PUCK_TRANSITION_MS,
  type CentredCameraTarget,
  type EdgePadding,
} from '../../../shared/services/mapView';
import { createRuler, toLonLat, toPosition } from '../../../shared/utils/geo';
import { clamp, toRadians } from '../../../shared/utils/math';
import { getMetresPerDp } from '../../map/utils/mapStyle';
import { getPointAt, sliceRouteLine, type Pose } from '../../routing/routeLine';
import { getLeadDistanceM, LEADS } from '../core/leadDistances';
import {
  getCurrentManeuver,
  getManeuverEndM,
  getRemainingDistanceM,
  getSpeedMps,
} from '../core/selectors';
import type { GuidanceState } from '../core/types';

// The approach view starts later while a turn remains.
const APPROACH_DISTANCE_M = 150;
const LAST_ROAD_APPROACH_DISTANCE_M = 300;

/** The length of road beyond a turn that stays in view, to show where the turn leads. */
const TURN_EXIT_LENGTH_M = 40;
const DRIVING_PITCH_DEG = 45;
const MIN_ZOOM = 12;
const OPEN_SHEET_ZOOM = 16;
const MAX_DRIVING_ZOOM = 17.3;
const MAX_APPROACH_ZOOM = 18.2;

/** The map renderer's field of view puts the camera this many view heights from the ground. */
const CAMERA_DISTANCE_FACTOR = 1.5;

// The puck's distance from the bottom of the clear area.
const PUCK_OFFSET_FRACTION = 0.3;
const MAX_PUCK_OFFSET = 140;
/** Clears the buttons at the right edge. */
const SIDE_MARGIN = 72;
const TURN_MARGIN = 20;
const PIN_MARGIN = 52;
const PUCK_MARGIN = 24;
const MIN_EXTENT = 24;

/** Sizes in dp. */
export interface CameraFrame {
  width: number;
  height: number;
  /** The edges under system bars, panels and chips. */
  coveredEdges: EdgePadding;
  /** The height of the controls along the bottom of the remaining area, on approach. */
  controlsHeight: number;
  /** An open sheet leaves room for the vehicle alone. */
  isSheetOpen?: boolean;
}

/** Metres from the vehicle, along and across its heading. */
interface RelativeOffset {
  aheadM: number;
  rightM: number;
}

type Framing = Pick<CentredCameraTarget, 'centre' | 'zoom' | 'pitchDeg' | 'padding'>;

/** A course-up camera, as close as it can be with the next turn or the destination in view. */
export function getDrivingCamera(
  guidance: GuidanceState,
  vehicle: Pose,
  destination: Position,
  frame: CameraFrame,
): CentredCameraTarget {
  return {
    ...getFraming(guidance, vehicle, destination, frame),
    bearingDeg: vehicle.headingDeg,
    durationMs: PUCK_TRANSITION_MS,
    easing: 'linear',
  };
}

function getFraming(
  guidance: GuidanceState,
  vehicle: Pose,
  destination: Position,
  frame: CameraFrame,
): Framing {
  if (frame.isSheetOpen) {
    const centre = { lat: vehicle.lat, lon: vehicle.lon };
    return { centre, zoom: OPEN_SHEET_ZOOM, pitchDeg: 0, padding: frame.coveredEdges };
  }
  if (isApproaching(guidance)) {
    const { line, distanceM } = guidance;
    const remainingPath = sliceRouteLine(line, distanceM, line.lengthM).map(toPosition);
    return frameApproach(vehicle, [vehicle, destination, ...remainingPath], frame);
  }
  return frameRoadAhead(vehicle, listFocusPositions(guidance), frame);
}

function isApproaching(guidance: GuidanceState): boolean {
  const isOnLastRoad = getCurrentManeuver(guidance).type === 'arrive';
  const approachDistanceM = isOnLastRoad ? LAST_ROAD_APPROACH_DISTANCE_M : APPROACH_DISTANCE_M;
  return getRemainingDistanceM(guidance) <= approachDistanceM;
}

/** Returns the next turn and its exit, or while they are far, the road up to the early alert. */
function listFocusPositions(guidance: GuidanceState): Position[] {
  const maneuver = getCurrentManeuver(guidance);
  const horizonM = guidance.distanceM + getLeadDistanceM(LEADS.earlyAlert, getSpeedMps(guidance));
  return [
    Math.min(horizonM, maneuver.distanceFromStartM),
    Math.min(horizonM, getManeuverEndM(maneuver)) + TURN_EXIT_LENGTH_M,
  ].map(distanceM => getPointAt(guidance.line, distanceM));
}

/** A tilted view with the vehicle at a fixed point, low in the clear area. */
function frameRoadAhead(vehicle: Pose, positions: Position[], frame: CameraFrame): Framing {
  const { width, height } = getInnerSize(frame, frame.coveredEdges);
  const puckOffset = Math.min(MAX_PUCK_OFFSET, height * PUCK_OFFSET_FRACTION);
  const spaceAbove = Math.max(MIN_EXTENT, height - puckOffset - TURN_MARGIN);
  const spaceBeside = Math.max(MIN_EXTENT, width / 2 - SIDE_MARGIN);
  const cameraDistance = frame.height * CAMERA_DISTANCE_FACTOR;
  const pitchRad = toRadians(DRIVING_PITCH_DEG);

  // At `scale` dp per metre, perspective shrinks a length at `aheadM` by the factor
  // 1 + scale * aheadM * sin(pitch) / cameraDistance. This solves "fits in `space`" for scale.
  function getMaxScale(lengthM: number, aheadM: number, space: number): number {
    const metresPerDp = lengthM / space - (aheadM * Math.sin(pitchRad)) / cameraDistance;
    return metresPerDp > 0 ? 1 / metresPerDp : Infinity;
  }

  const maxScales = positions
    .map(position => getRelativeOffset(vehicle, position))
    .flatMap(({ aheadM, rightM }) => [
      getMaxScale(Math.abs(rightM), aheadM, spaceBeside),
      getMaxScale(
        Math.abs(aheadM) * Math.cos(pitchRad),
        aheadM,
        aheadM > 0 ? spaceAbove : puckOffset,
      ),
    ]);
  // The camera's centre lies midway between the top and bottom paddings.
  const top = frame.height - frame.coveredEdges.bottom - 2 * puckOffset;
  return {
    centre: { lat: vehicle.lat, lon: vehicle.lon },
    zoom: convertScaleToZoom(Math.min(...maxScales), vehicle.lat, MAX_DRIVING_ZOOM),
    pitchDeg: DRIVING_PITCH_DEG,
    padding: { ...frame.coveredEdges, top },
  };
}

/** A view from above, centred on `positions`, in which house numbers can be read. */
function frameApproach(vehicle: Pose, positions: Position[], frame: CameraFrame): Framing {
  const { top, right, bottom, left } = frame.coveredEdges;
  const padding = {
    top: top + PIN_MARGIN,
    right: right + SIDE_MARGIN + PUCK_MARGIN,
    bottom: bottom + frame.controlsHeight + PUCK_MARGIN,
    left: left + SIDE_MARGIN + PUCK_MARGIN,
  };
  const { width, height } = getInnerSize(frame, padding);
  const offsets = positions.map(position => getRelativeOffset(vehicle, position));
  const ahead = getRange(offsets.map(offset => offset.aheadM));
  const across = getRange(offsets.map(offset => offset.rightM));
  const scale = Math.min(height / ahead.length, width / across.length);
  const ruler = createRuler(vehicle.lat);
  const pointAhead = ruler.destination(toLonLat(vehicle), ahead.middle, vehicle.headingDeg);
  return {
    centre: toPosition(ruler.destination(pointAhead, across.middle, vehicle.headingDeg + 90)),
    zoom: convertScaleToZoom(scale, vehicle.lat, MAX_APPROACH_ZOOM),
    pitchDeg: 0,
    padding,
  };
}

function getRelativeOffset(vehicle: Pose, position: Position): RelativeOffset {
  const ruler = createRuler(vehicle.lat);
  const distanceM = ruler.distance(toLonLat(vehicle), toLonLat(position));
  const bearingDeg = ruler.bearing(toLonLat(vehicle), toLonLat(position));
  const angleRad = toRadians(bearingDeg - vehicle.headingDeg);
  return { aheadM: distanceM * Math.cos(angleRad), rightM: distanceM * Math.sin(angleRad) };
}

function getInnerSize(frame: CameraFrame, padding: EdgePadding): { width: number; height: number } {
  return {
    width: Math.max(MIN_EXTENT, frame.width - padding.left - padding.right),
    height: Math.max(MIN_EXTENT, frame.height - padding.top - padding.bottom),
  };
}

function getRange(values: number[]): { middle: number; length: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { middle: (min + max) / 2, length: max - min };
}

function convertScaleToZoom(dpPerMetre: number, lat: number, maxZoom: number): number {
  return clamp(Math.log2(dpPerMetre * getMetresPerDp(lat, 0)), MIN_ZOOM, maxZoom);
}
