/** Steps: the stretches of a path over which nothing that its description mentions changes. */

import { countHumps, getFreeFlowDurationDs, getTrafficDelayDs, getTurnDelayDs } from './costs';
import { locateOffset, type Point } from './geometry';
import type { Span } from './Graph';
import { EdgeFlag, PAGE_MASK, TurnManeuver, U_TURN_DURATION_DS } from './graphFormat';
import type { SearchContext } from './paths';

const MIN_CONGESTION_DELAY_PERCENT = 25;
const GUIDANCE_FLAGS = EdgeFlag.ROUNDABOUT | EdgeFlag.SLIP_ROAD | EdgeFlag.ONE_WAY;
/** The edge after a fork stays a step of its own, because its curve tells a turn from a fork. */
const FORK_MANEUVERS = [TurnManeuver.KEEP_LEFT, TurnManeuver.KEEP_RIGHT];

interface Turn {
  maneuver: number;
  exitCount: number;
  effects: number;
  durationDs: number;
  humpCount: number;
}

const NO_TURN: Turn = { maneuver: 0, exitCount: 0, effects: 0, durationDs: 0, humpCount: 0 };
const TURN_IN_ROAD = { ...NO_TURN, maneuver: TurnManeuver.U_TURN, durationDs: U_TURN_DURATION_DS };

export interface StepRoad {
  effects: number;
  flags: number;
  name: string;
  number: string;
  speedLimitKph: number;
  isTunnel: boolean;
  isCongested: boolean;
}

interface Totals {
  distanceDm: number;
  durationDs: number;
  humpCount: number;
}

/** A turn and the road after it. Distances and totals count from the start of the route. */
export interface Step {
  turn: Turn;
  start: { point: Point; distanceDm: number; bearingDeg: number; signpost: string };
  road: StepRoad;
  end: Totals & { bearingDeg: number; laneLayout: number };
}

/** Returns the steps of `spans`. `turnsRound` means a turn in the road after the first span. */
export function listSteps(context: SearchContext, spans: Span[], turnsRound: boolean): Step[] {
  const steps: Step[] = [];
  spans.forEach((span, index) => {
    const previous = steps.at(-1);
    const totals = previous?.end ?? { distanceDm: 0, durationDs: 0, humpCount: 0 };
    const turn =
      index === 1 && turnsRound ? TURN_IN_ROAD : getTurn(context, spans[index - 1], span);
    const road = getRoad(context, span);
    const end = getEnd(context, span, turn, totals);
    if (previous && continuesStep(previous, turn, road)) {
      previous.end = end;
    } else {
      steps.push({ turn, start: getStart(context, span, totals), road, end });
    }
  });
  return steps;
}

/** Returns whether two roads are the same to a driver, who sees neither effects nor flags. */
export function haveSameDescription(first: StepRoad, second: StepRoad): boolean {
  return (
    first.name === second.name &&
    first.number === second.number &&
    first.speedLimitKph === second.speedLimitKph &&
    first.isTunnel === second.isTunnel &&
    first.isCongested === second.isCongested
  );
}

function continuesStep(step: Step, turn: Turn, road: StepRoad): boolean {
  const hasEvent = turn.maneuver || turn.exitCount || turn.effects;
  return (
    !hasEvent &&
    !FORK_MANEUVERS.includes(step.turn.maneuver) &&
    road.effects === step.road.effects &&
    road.flags === step.road.flags &&
    haveSameDescription(road, step.road)
  );
}

function getTurn({ graph, costing }: SearchContext, from: Span | undefined, to: Span): Turn {
  if (!from) {
    return NO_TURN;
  }
  const page = graph.getSearchPage(from.edge);
  const turn = page.turnTargets.indexOf(to.edge, page.turnBounds[from.edge & PAGE_MASK]);
  const effects = costing.ruleEffects[page.turnRules[turn]!]!;
  return {
    maneuver: page.turnManeuvers[turn]!,
    exitCount: page.turnExitCounts[turn]!,
    effects,
    durationDs: page.turnDurationsDs[turn]! + getTurnDelayDs(effects),
    humpCount: page.turnHumpCounts[turn]!,
  };
}

function getStart({ graph }: SearchContext, span: Span, before: Totals): Step['start'] {
  const { texts, signposts, startBearingsDeg } = graph.getDetailPage(span.edge);
  const index = span.edge & PAGE_MASK;
  return {
    point: locateOffset(graph, span.edge, span.startDm),
    distanceDm: before.distanceDm,
    bearingDeg: startBearingsDeg[index]!,
    signpost: texts[signposts[index]!]!,
  };
}

function getRoad({ graph, costing, congestion }: SearchContext, span: Span): StepRoad {
  const record = graph.getEdge(span.edge);
  const { texts, names, numbers, speedLimitsKph } = graph.getDetailPage(span.edge);
  const index = span.edge & PAGE_MASK;
  const congestionDs = getTrafficDelayDs(congestion, span);
  const freeFlowDs = getFreeFlowDurationDs(record, span);
  return {
    effects: costing.ruleEffects[record.rule]!,
    flags: record.flags & GUIDANCE_FLAGS,
    name: texts[names[index]!]!,
    number: texts[numbers[index]!]!,
    speedLimitKph: speedLimitsKph[index]!,
    isTunnel: (record.flags & EdgeFlag.TUNNEL) !== 0,
    isCongested: 100 * congestionDs > MIN_CONGESTION_DELAY_PERCENT * freeFlowDs,
  };
}

function getEnd(context: SearchContext, span: Span, turn: Turn, before: Totals): Step['end'] {
  const { graph, costing } = context;
  const { endBearingsDeg, laneLayouts } = graph.getDetailPage(span.edge);
  const index = span.edge & PAGE_MASK;
  const freeFlowDs = getFreeFlowDurationDs(graph.getEdge(span.edge), span);
  const delayDs = getTrafficDelayDs(costing.overrides, span);
  return {
    distanceDm: before.distanceDm + span.endDm - span.startDm,
    durationDs: before.durationDs + turn.durationDs + freeFlowDs + delayDs,
    humpCount: before.humpCount + turn.humpCount + countHumps(graph, span),
    bearingDeg: endBearingsDeg[index]!,
    laneLayout: laneLayouts[index]!,
  };
}
