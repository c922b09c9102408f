import type { Lane, LaneDirection, Maneuver } from '../../../shared/api/generated';
import { clamp, toRadians } from '../../../shared/utils/math';

/** An arrow in a 64 x 64 box. Left turns are right turns, mirrored. */
export interface ArrowShape {
  shaftPath: string;
  /** The middle of the head's base, and its direction clockwise from up. */
  head: [x: number, y: number, angleDeg: number];
  /** A road that is not taken, drawn dimmed. */
  otherRoadPath?: string;
  isMirrored?: boolean;
}

type RightwardDirection = Exclude<LaneDirection, 'slightLeft' | 'left' | 'sharpLeft'>;

export const ARROW_BOX_SIZE = 64;
const CENTRE = ARROW_BOX_SIZE / 2;
const ROUNDABOUT_RADIUS = 13;
const ROUNDABOUT_EXIT_RADIUS = 20;
/** A sharper exit would be drawn over the entry. */
const MAX_EXIT_ANGLE_DEG = 135;
/** An exit further to the left than this is the entry road again, reached by a full circle. */
const FULL_CIRCLE_ANGLE_DEG = -155;

const TURN_SHAPES = addLeftwardShapes({
  straight: { shaftPath: 'M32 58V22', head: [32, 22, 0] },
  slightRight: { shaftPath: 'M23 58V43Q23 36 28 31L37 22', head: [37, 22, 45] },
  right: { shaftPath: 'M15 58V34Q15 20 29 20H42', head: [42, 20, 90] },
  sharpRight: { shaftPath: 'M15 58V19Q15 5 25 15L41 31', head: [41, 31, 135] },
  uTurn: { shaftPath: 'M15 58V24A15 15 0 0 1 45 24V38', head: [45, 38, 180] },
});

/** These share one stem, so that a lane with several directions reads as a single marking. */
const BRANCH_SHAPES = addLeftwardShapes({
  straight: { shaftPath: 'M32 58V18', head: [32, 18, 0] },
  slightRight: { shaftPath: 'M32 58V49Q32 44 36 40L48 28', head: [48, 28, 45] },
  right: { shaftPath: 'M32 58V49Q32 39 42 39H47', head: [47, 39, 90] },
  sharpRight: { shaftPath: 'M32 58V37Q32 28 39 35L48 44', head: [48, 44, 135] },
  uTurn: { shaftPath: 'M32 58V38A10 10 0 0 1 52 38V44', head: [52, 44, 180] },
});

const FORK_SHAPE: ArrowShape = {
  shaftPath: 'M30 58V45Q30 38 34 32L41 22',
  head: [41, 22, 35],
  otherRoadPath: 'M30 45Q30 38 26 32L14 15',
};

export function getManeuverShape(maneuver: Maneuver): ArrowShape {
  const { type, side, sharpness, angleDeg } = maneuver;
  if (type === 'roundabout') {
    return createRoundaboutShape(angleDeg);
  }
  if (type === 'uTurn') {
    return { ...TURN_SHAPES.uTurn, isMirrored: side === 'left' };
  }
  if (type === 'turnLeft' || type === 'turnRight') {
    const { slightRight, right, sharpRight } = TURN_SHAPES;
    const shapes = { straight: slightRight, slight: slightRight, normal: right, sharp: sharpRight };
    return { ...shapes[sharpness], isMirrored: type === 'turnLeft' };
  }
  return side ? { ...FORK_SHAPE, isMirrored: side === 'left' } : TURN_SHAPES.straight;
}

/** A lane with no painted arrow goes straight on. */
export function getLaneShapes({ directions }: Lane): ArrowShape[] {
  return directions.length > 1
    ? directions.map(direction => BRANCH_SHAPES[direction])
    : [TURN_SHAPES[directions[0] ?? 'straight']];
}

/** Enters from the bottom and runs clockwise. */
function createRoundaboutShape(angleDeg: number): ArrowShape {
  const exitDeg =
    angleDeg < FULL_CIRCLE_ANGLE_DEG
      ? MAX_EXIT_ANGLE_DEG
      : clamp(angleDeg, -MAX_EXIT_ANGLE_DEG, MAX_EXIT_ANGLE_DEG);
  const entryPoint = getPolarPoint(ROUNDABOUT_RADIUS, 180).join(' ');
  const exitPoint = getPolarPoint(ROUNDABOUT_RADIUS, exitDeg).join(' ');
  const headPoint = getPolarPoint(ROUNDABOUT_EXIT_RADIUS, exitDeg);
  const createArc = (isOverHalf: boolean, endPoint: string) =>
    `A${ROUNDABOUT_RADIUS} ${ROUNDABOUT_RADIUS} 0 ${Number(isOverHalf)} 1 ${endPoint}`;
  return {
    shaftPath: `M32 60L${entryPoint}${createArc(exitDeg > 0, exitPoint)}L${headPoint.join(' ')}`,
    head: [...headPoint, exitDeg],
    otherRoadPath: `M${exitPoint}${createArc(exitDeg < 0, entryPoint)}`,
  };
}

function getPolarPoint(radius: number, angleDeg: number): [x: number, y: number] {
  const angleRad = toRadians(angleDeg);
  return [CENTRE + radius * Math.sin(angleRad), CENTRE - radius * Math.cos(angleRad)];
}

function addLeftwardShapes(
  shapes: Record<RightwardDirection, ArrowShape>,
): Record<LaneDirection, ArrowShape> {
  return {
    ...shapes,
    slightLeft: { ...shapes.slightRight, isMirrored: true },
    left: { ...shapes.right, isMirrored: true },
    sharpLeft: { ...shapes.sharpRight, isMirrored: true },
  };
}
