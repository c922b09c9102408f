/**
 * What edges and turns cost one request. A cost is a duration plus penalties. Penalties choose the
 * route, and never enter its duration.
 */

import { orientOffset } from './geometry';
import type { EdgeRecord, Graph, Span } from './Graph';
import { Effect, PAGE_MASK } from './graphFormat';

export const IMPASSABLE = -1;
/** Ten hours: more than any detour, so a route enters as few access-only areas as it can. */
export const ACCESS_PENALTY_DS = 360_000;
/** A crew slows down to make a turn that other road users do not expect. */
const RESTRICTED_TURN_DELAY_DS = 40;
const { ACCESS_ONLY, RESTRICTED_TURN } = Effect;

export interface TrafficOverride extends Span {
  /** The time added to the whole span, or IMPASSABLE for a closure. */
  delayDs: number;
}

export type OverridesByEdge = ReadonlyMap<number, TrafficOverride[]>;

export interface Costing {
  /** The `Effect` bits of each rule, for this vehicle at this time. */
  ruleEffects: Uint8Array;
  forbiddenEffects: number;
  overrides: OverridesByEdge;
  humpPenaltyDs: number;
}

export function admitsVehicle({ ruleEffects, forbiddenEffects }: Costing, rule: number): boolean {
  return !(ruleEffects[rule]! & forbiddenEffects);
}

/** Returns the delay on a span, or IMPASSABLE if it enters a closure. It may leave one. */
export function getTrafficDelayDs(overrides: OverridesByEdge, span: Span): number {
  const edgeOverrides = overrides.get(span.edge);
  if (!edgeOverrides) {
    return 0;
  }
  let totalDelayDs = 0;
  for (const { startDm, endDm, delayDs } of edgeOverrides) {
    if (delayDs !== IMPASSABLE) {
      const overlapDm = Math.min(span.endDm, endDm) - Math.max(span.startDm, startDm);
      totalDelayDs += Math.floor((delayDs * Math.max(overlapDm, 0)) / (endDm - startDm));
    } else if (span.startDm <= startDm && startDm < span.endDm) {
      return IMPASSABLE;
    }
  }
  return totalDelayDs;
}

export function countHumps(graph: Graph, { edge, startDm, endDm }: Span): number {
  const { humpBounds, humpOffsetsDm } = graph.getSearchPage(edge);
  const index = edge & PAGE_MASK;
  let humpCount = 0;
  for (let hump = humpBounds[index]!; hump < humpBounds[index + 1]!; hump++) {
    const offsetDm = orientOffset(graph.getEdge(edge), humpOffsetsDm[hump]!);
    if (startDm <= offsetDm && offsetDm <= endDm) {
      humpCount++;
    }
  }
  return humpCount;
}

export function getFreeFlowDurationDs({ durationDs, lengthDm }: EdgeRecord, span: Span): number {
  return (
    Math.floor((durationDs * span.endDm) / lengthDm) -
    Math.floor((durationDs * span.startDm) / lengthDm)
  );
}

/** Returns the cost of a span of an edge whose rule admits the vehicle, or IMPASSABLE. */
export function getSpanCost(graph: Graph, costing: Costing, span: Span): number {
  const delayDs = getTrafficDelayDs(costing.overrides, span);
  if (delayDs === IMPASSABLE) {
    return IMPASSABLE;
  }
  const penaltyDs = costing.humpPenaltyDs * countHumps(graph, span);
  return getFreeFlowDurationDs(graph.getEdge(span.edge), span) + delayDs + penaltyDs;
}

export function getTurnDelayDs(turnEffects: number): number {
  return turnEffects & RESTRICTED_TURN ? RESTRICTED_TURN_DELAY_DS : 0;
}

/** The parameters are the effects of a turn and of the edges that it joins. */
export function entersAccessOnlyArea(
  fromEffects: number,
  turnEffects: number,
  toEffects: number,
): boolean {
  return ((turnEffects | (toEffects & ~fromEffects)) & ACCESS_ONLY) !== 0;
}
