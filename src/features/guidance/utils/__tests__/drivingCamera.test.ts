import { createFix } from '../../../../../dev/testing/createFix';
import { applyFixes, createOneTurnRoute } from '../../../../../dev/testing/guidance';
import { getTestPosition, type Offset } from '../../../../../dev/testing/routes';
import type { Position } from '../../../../shared/api/generated';
import type { CentredCameraTarget } from '../../../../shared/services/mapView';
import { createRuler, toLonLat } from '../../../../shared/utils/geo';
import { toRadians } from '../../../../shared/utils/math';
import { getDrivingCamera, type CameraFrame } from '../drivingCamera';

const TURN = getTestPosition([0, 1000]);
const DESTINATION = getTestPosition([990, 1080]);
const EQUATOR_LENGTH_M = 40_075_017;
const TILE_SIZE = 512;

// prettier-ignore
const FRAMES: CameraFrame[] = [
  { width: 390, height: 844, controlsHeight: 100, coveredEdges: { top: 290, right: 0, bottom: 190, left: 0 } },
  { width: 360, height: 640, controlsHeight: 100, coveredEdges: { top: 250, right: 0, bottom: 165, left: 0 } },
  { width: 844, height: 390, controlsHeight: 100, coveredEdges: { top: 60, right: 47, bottom: 21, left: 427 } },
];

/** The map renderer's perspective projection. */
function projectToScreen(position: Position, camera: CentredCameraTarget, frame: CameraFrame) {
  const { centre, zoom, bearingDeg, pitchDeg, padding } = camera;
  const ruler = createRuler(centre.lat);
  const scale = (TILE_SIZE * 2 ** zoom) / (EQUATOR_LENGTH_M * Math.cos(toRadians(centre.lat)));
  const length = scale * ruler.distance(toLonLat(centre), toLonLat(position));
  const angle = toRadians(ruler.bearing(toLonLat(centre), toLonLat(position)) - bearingDeg);
  const ahead = length * Math.cos(angle);
  const depth = 1 + (ahead * Math.sin(toRadians(pitchDeg))) / (1.5 * frame.height);
  return {
    x: (frame.width + padding.left - padding.right) / 2 + (length * Math.sin(angle)) / depth,
    y:
      (frame.height + padding.top - padding.bottom) / 2 -
      (ahead * Math.cos(toRadians(pitchDeg))) / depth,
  };
}

describe.each(FRAMES)('on a $width x $height screen', frame => {
  /** Returns the distance in dp from the nearest panel to the vehicle or to `target`. */
  function getClearance(target: Position, offset: Offset, headingDeg: number, speedMps: number) {
    const fix = createFix(offset, { headingDeg, speedMps });
    const { state } = applyFixes(createOneTurnRoute(), [fix]);
    const camera = getDrivingCamera(state, { ...fix, headingDeg }, DESTINATION, frame);
    const { top, right, bottom, left } = frame.coveredEdges;
    const clearances = [fix, target]
      .map(position => projectToScreen(position, camera, frame))
      .flatMap(({ x, y }) => [
        y - top,
        frame.width - right - x,
        frame.height - bottom - y,
        x - left,
      ]);
    return Math.min(...clearances);
  }

  test.each([
    [360, 30],
    [200, 10],
    [30, 5],
  ])('the puck and a turn %i m ahead at %i m/s are clear of the panels', (distanceM, speedMps) => {
    expect(getClearance(TURN, [0, 1000 - distanceM], 0, speedMps)).toBeGreaterThan(15);
  });

  test.each([290, 50, 0])('the puck and the destination are clear with %i m left', distanceM => {
    expect(getClearance(DESTINATION, [1000 - distanceM, 1000], 90, 5)).toBeGreaterThan(45);
  });
});
