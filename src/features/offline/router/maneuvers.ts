/** A path's manoeuvres. The import classified each turn; this joins those that belong together. */

import type { Maneuver, ManeuverType, Side, TurnSharpness } from '../../../shared/api/generated';
import { getHeadingDeltaDeg } from '../../../shared/utils/geo';
import { getItemAt } from '../../routing/sortedArrays';
import { locateOffset, fromMicrodegrees, toMetres } from './geometry';
import type { Graph } from './Graph';
import { EdgeFlag, TurnManeuver } from './graphFormat';
import { createLaneHint } from './laneHints';
import type { Plan } from './planner';
import { UNIT_VECTOR_LENGTH, type Snap } from './projection';
import type { Step, StepRoad } from './steps';

const MAX_ANGLES_DEG: [TurnSharpness, number][] = [
  ['straight', 20],
  ['slight', 50],
  ['normal', 125],
];
const MAX_STRAIGHT_OVER_DEG = 40;
const MIN_U_TURN_DEG = 150;
const MAX_CENTRAL_RESERVATION_DM = 300;
const MAX_CONNECTOR_LENGTH_DM = 600;
const MIN_FILTER_LANE_TURN_DEG = 60;
const MIN_SIDE_OFFSET_DM = 20;

const SIDE_BY_KEEP_MANEUVER: Record<number, Side | null> = {
  [TurnManeuver.KEEP_LEFT]: 'left',
  [TurnManeuver.KEEP_RIGHT]: 'right',
  [TurnManeuver.KEEP_AHEAD]: null,
};

/** A manoeuvre made of the turns onto steps `first` to `last`. */
interface Instruction {
  first: number;
  last: number;
  type: ManeuverType;
  side: Side | null;
  angleDeg: number;
  exitNumber?: number;
}

export function listManeuvers(graph: Graph, plan: Plan, mayUseBusLanes: boolean): Maneuver[] {
  const { steps } = plan.path;
  const maneuvers = listInstructions(steps).map((instruction, index): Maneuver => {
    const { first, last, type, side, angleDeg, exitNumber = null } = instruction;
    const entry = getItemAt(steps, first).start;
    const exit = getItemAt(steps, last).start;
    const road = findOnwardRoad(steps, last);
    const lanes = getItemAt(graph.tables.lane_layouts, getItemAt(steps, first - 1).end.laneLayout);
    return {
      index,
      type,
      roadName: road.name,
      roadNumber: road.number,
      distanceFromStartM: toMetres(entry.distanceDm),
      lat: fromMicrodegrees(entry.point.lat),
      lon: fromMicrodegrees(entry.point.lon),
      side,
      angleDeg,
      sharpness: getSharpness(angleDeg),
      exitNumber,
      exitDistanceFromStartM: exitNumber ? toMetres(exit.distanceDm) : null,
      lanes: createLaneHint(lanes, instruction, mayUseBusLanes),
      signpostedDestination: exit.signpost,
    };
  });
  return [...maneuvers, createArrival(graph, plan, maneuvers.length)];
}

function listInstructions(steps: Step[]): Instruction[] {
  const instructions: Instruction[] = [];
  steps.forEach((step, index) => {
    if (step.turn.maneuver && index > (instructions.at(-1)?.last ?? 0)) {
      instructions.push(createInstruction(steps, index));
    }
  });
  return instructions;
}

function createInstruction(steps: Step[], index: number): Instruction {
  const { maneuver } = getItemAt(steps, index).turn;
  const angleDeg = measureAngleDeg(steps, index - 1, index);
  if (maneuver === TurnManeuver.TURN) {
    return createTurn(steps, index, angleDeg);
  }
  const side = SIDE_BY_KEEP_MANEUVER[maneuver];
  if (side !== undefined) {
    const keep: Instruction = { first: index, last: index, type: 'keep', side, angleDeg };
    return findFilterLaneTurn(steps, keep) ?? keep;
  }
  if (maneuver === TurnManeuver.U_TURN) {
    return { first: index, last: index, type: 'uTurn', side: 'right', angleDeg: 180 };
  }
  return createRoundaboutInstruction(steps, index);
}

function createTurn(steps: Step[], index: number, angleDeg: number): Instruction {
  const type = angleDeg < 0 ? 'turnLeft' : 'turnRight';
  const turn: Instruction = { first: index, last: index, type, side: getSide(angleDeg), angleDeg };
  return findCarriagewayUTurn(steps, turn) ?? turn;
}

/** Returns a turn if `keep` leads onto a short lane that curves into another road. */
function findFilterLaneTurn(steps: Step[], { first, side }: Instruction): Instruction | null {
  if (!continuesWithoutManeuver(steps, first) || !isShort(getItemAt(steps, first))) {
    return null;
  }
  const angleDeg = measureAngleDeg(steps, first - 1, first + 1);
  const isTurn = Math.abs(angleDeg) >= MIN_FILTER_LANE_TURN_DEG && getSide(angleDeg) === side;
  return isTurn ? createTurn(steps, first, angleDeg) : null;
}

/** Returns one U-turn if `turn` crosses a central reservation and comes back along its road. */
function findCarriagewayUTurn(steps: Step[], turn: Instruction): Instruction | null {
  const approach = getItemAt(steps, turn.first - 1).road;
  const gapStartDm = getItemAt(steps, turn.first).start.distanceDm;
  if (!(approach.flags & EdgeFlag.ONE_WAY) || !isNamed(approach)) {
    return null;
  }
  for (let index = turn.first + 1; index < steps.length; index++) {
    const step = getItemAt(steps, index);
    const isPlainTurn = [TurnManeuver.NONE, TurnManeuver.TURN].includes(step.turn.maneuver);
    if (!isPlainTurn || step.start.distanceDm - gapStartDm > MAX_CENTRAL_RESERVATION_DM) {
      break;
    }
    const isSameRoad = step.road.name === approach.name && step.road.number === approach.number;
    if (isSameRoad && Math.abs(measureAngleDeg(steps, turn.first - 1, index)) >= MIN_U_TURN_DEG) {
      return { ...turn, last: index, type: 'uTurn', angleDeg: turn.side === 'left' ? -180 : 180 };
    }
  }
  return null;
}

function createRoundaboutInstruction(steps: Step[], first: number): Instruction {
  const last = steps.findIndex(
    (step, index) => index >= first && !(step.road.flags & EdgeFlag.ROUNDABOUT),
  );
  if (last < 0) {
    return { first, last: steps.length - 1, type: 'roundabout', side: null, angleDeg: 0 };
  }
  const startsOnRoundabout = getItemAt(steps, first).turn.maneuver === TurnManeuver.EXIT_ROUNDABOUT;
  const countedSteps = steps.slice(startsOnRoundabout ? 0 : first, last + 1);
  const exitNumber = countedSteps.reduce((sum, step) => sum + step.turn.exitCount, 0);

  const measuredDeg = measureRoundaboutAngleDeg(steps, first - 1, last);
  const angleDeg = measuredDeg < -MIN_U_TURN_DEG && exitNumber > 1 ? 180 : measuredDeg;
  const side = Math.abs(angleDeg) > MAX_STRAIGHT_OVER_DEG ? getSide(angleDeg) : null;
  return { first, last, type: 'roundabout', side, angleDeg, exitNumber };
}

/** An arm flares to the left at both entry and exit, so its direction is taken further out. */
function measureRoundaboutAngleDeg(steps: Step[], entry: number, exit: number): number {
  const skipsEntry = isFlare(getItemAt(steps, entry)) && continuesWithoutManeuver(steps, entry - 1);
  const skipsExit = isFlare(getItemAt(steps, exit)) && continuesWithoutManeuver(steps, exit);
  return measureAngleDeg(steps, skipsEntry ? entry - 1 : entry, skipsExit ? exit + 1 : exit);
}

/** Returns whether step `index` exists, and another follows it with no manoeuvre between them. */
function continuesWithoutManeuver(steps: Step[], index: number): boolean {
  return index >= 0 && steps[index + 1]?.turn.maneuver === TurnManeuver.NONE;
}

function isFlare(step: Step): boolean {
  const flags = step.road.flags & (EdgeFlag.ONE_WAY | EdgeFlag.ROUNDABOUT);
  return isShort(step) && flags === EdgeFlag.ONE_WAY;
}

function isShort({ start, end }: Step): boolean {
  return end.distanceDm - start.distanceDm <= MAX_CONNECTOR_LENGTH_DM;
}

function isNamed({ name, number }: StepRoad): boolean {
  return Boolean(name || number);
}

/** Returns the road that names a manoeuvre, looking past unnamed slip roads and connectors. */
function findOnwardRoad(steps: Step[], index: number): StepRoad {
  const step = getItemAt(steps, index);
  const isConnector = step.road.flags & EdgeFlag.SLIP_ROAD || isShort(step);
  const looksFurther = !isNamed(step.road) && isConnector && continuesWithoutManeuver(steps, index);
  return looksFurther ? findOnwardRoad(steps, index + 1) : step.road;
}

function measureAngleDeg(steps: Step[], before: number, after: number): number {
  const fromDeg = getItemAt(steps, before).end.bearingDeg;
  return getHeadingDeltaDeg(fromDeg, getItemAt(steps, after).start.bearingDeg);
}

function getSide(angleDeg: number): Side {
  return angleDeg < 0 ? 'left' : 'right';
}

function getSharpness(angleDeg: number): TurnSharpness {
  return MAX_ANGLES_DEG.find(([, maxDeg]) => Math.abs(angleDeg) <= maxDeg)?.[0] ?? 'sharp';
}

function createArrival(graph: Graph, { path, destination }: Plan, index: number): Maneuver {
  const { edge, endDm } = getItemAt(path.spans, path.spans.length - 1);
  const snap = destination.snaps.find(candidate => candidate.edge === edge)!;
  const { lat, lon } = locateOffset(graph, edge, endDm);
  return {
    index,
    type: 'arrive',
    roadName: snap.name,
    roadNumber: snap.number,
    distanceFromStartM: toMetres(path.distanceDm),
    lat: fromMicrodegrees(lat),
    lon: fromMicrodegrees(lon),
    side: getSideOfStreet(snap),
    angleDeg: 0,
    sharpness: 'straight',
    exitNumber: null,
    exitDistanceFromStartM: null,
    lanes: [],
    signpostedDestination: '',
  };
}

/** Returns null if the destination is on the road, or more ahead of its end than beside it. */
function getSideOfStreet(snap: Snap): Side | null {
  const rightward = snap.directionEast * snap.northDm - snap.directionNorth * snap.eastDm;
  const minOffsetDm = Math.max(MIN_SIDE_OFFSET_DM, Math.floor(snap.distanceDm / 2));
  return Math.abs(rightward) < minOffsetDm * UNIT_VECTOR_LENGTH ? null : getSide(rightward);
}
