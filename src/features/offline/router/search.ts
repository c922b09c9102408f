/**
 * Edge-based A* with landmarks.
 *
 * On a tie the lowest predecessor wins, and the search continues until every cheapest path is
 * labelled. The result therefore depends on neither the heuristic nor the order of the queue, and
 * equals the server's.
 */

import { BucketQueue } from './BucketQueue';
import {
  ACCESS_PENALTY_DS,
  entersAccessOnlyArea,
  getSpanCost,
  getTurnDelayDs,
  IMPASSABLE,
} from './costs';
import type { Span } from './Graph';
import type { SearchPage } from './graphFormat';
import * as graphFormat from './graphFormat';
import type { LabelPage } from './labels';
import * as labelFormat from './labels';
import { createEstimator, type EstimateDuration } from './landmarks';
import type { Approach, Traversal } from './reachability';

// The bundler turns each use of an imported name into a call, which the inner loop cannot afford.
const { PAGE_MASK, PAGE_SHIFT } = graphFormat;
const { Labels, UNREACHED_COST } = labelFormat;

export const MAX_COST = UNREACHED_COST - 1;
const EDGES_PER_BATCH = 500;
const NOT_FOUND = Infinity;

interface SearchResult {
  cost: number;
  startIndex: number;
  endIndex: number;
  /** The whole edges between the start's and the end's. */
  innerSpans: Span[];
}

/** Finds the cheapest path that leaves a start's edge and enters an end's edge. */
export class LandmarkSearch {
  readonly labels = new Labels();
  /** Whether the search met a turn onto a road that no pack holds. */
  hasLeftPacks = false;
  /** Edges by their estimated total cost. */
  private readonly queue = new BucketQueue();
  private readonly estimateDuration: EstimateDuration;
  private readonly endEdges: Set<number>;
  private bestCost: number;
  private bestEndIndex = NOT_FOUND;

  constructor(
    private readonly traversal: Traversal,
    private readonly approach: Approach,
    maxCost: number,
  ) {
    const { graph, starts, ends } = traversal;
    this.estimateDuration = createEstimator(traversal);
    this.endEdges = new Set(ends.map(end => end.edge));
    this.bestCost = maxCost;
    starts.forEach(({ edge, cost }, index) =>
      this.relaxTurns(edge, graph.getSearchPage(edge), cost, index - starts.length),
    );
  }

  /** Does a few milliseconds of work, and returns whether any is left. */
  advance(): boolean {
    for (let edgeCount = 0; edgeCount < EDGES_PER_BATCH;) {
      const edges = this.queue.popBucket(this.bestCost);
      if (!edges) {
        return false;
      }
      edges.forEach(this.settleEdge);
      edgeCount += edges.length;
    }
    return true;
  }

  /** Returns null if no path costs `maxCost` or less. */
  tracePredecessors(): SearchResult | null {
    const { graph, starts, ends } = this.traversal;
    if (this.bestEndIndex === NOT_FOUND) {
      return null;
    }
    const innerSpans = [];
    let predecessor = this.labels.getPredecessor(ends[this.bestEndIndex]!.edge);
    while (predecessor >= 0) {
      innerSpans.push(graph.getSpan(predecessor));
      predecessor = this.labels.getPredecessor(predecessor);
    }
    return {
      cost: this.bestCost,
      startIndex: starts.length + predecessor,
      endIndex: this.bestEndIndex,
      innerSpans: innerSpans.reverse(),
    };
  }

  private readonly settleEdge = (edge: number): void => {
    const { costs, isOpen } = this.labels.getPage(edge >> PAGE_SHIFT);
    const index = edge & PAGE_MASK;
    if (!isOpen[index]) {
      return;
    }
    isOpen[index] = 0;
    if (this.endEdges.has(edge)) {
      this.recordArrival(edge, costs[index]!);
    }
    const { graph, costing } = this.traversal;
    const page = graph.searchPages.getValue(edge >> PAGE_SHIFT)!;
    const hasExtraCost =
      costing.overrides.has(edge) ||
      (costing.humpPenaltyDs > 0 && page.humpBounds[index] !== page.humpBounds[index + 1]);
    const edgeCost = hasExtraCost
      ? getSpanCost(graph, costing, graph.getSpan(edge))
      : page.durationsDs[index]!;
    if (edgeCost !== IMPASSABLE) {
      this.relaxTurns(edge, page, costs[index]! + edgeCost, edge);
    }
  };

  private recordArrival(edge: number, costAtStart: number): void {
    this.traversal.ends.forEach((end, index) => {
      const cost = costAtStart + end.cost;
      const isBetter =
        cost < this.bestCost || (cost === this.bestCost && index < this.bestEndIndex);
      if (end.edge === edge && isBetter) {
        this.bestCost = cost;
        this.bestEndIndex = index;
      }
    });
  }

  private relaxTurns(edge: number, page: SearchPage, costAtEnd: number, predecessor: number): void {
    const { graph, costing } = this.traversal;
    const { ruleEffects } = costing;
    const index = edge & PAGE_MASK;
    const labels = this.labels.getPage(edge >> PAGE_SHIFT);
    const endTurn = page.turnBounds[index + 1]!;

    for (let turn = page.turnBounds[index]!; turn < endTurn; turn++) {
      const target = page.turnTargets[turn]!;
      const isOnSamePage = target >> PAGE_SHIFT === edge >> PAGE_SHIFT;
      const targetLabels = isOnSamePage ? labels : this.labels.getPage(target >> PAGE_SHIFT);
      const targetIndex = target & PAGE_MASK;
      const knownCost = targetLabels.costs[targetIndex]!;
      if (knownCost <= costAtEnd) {
        continue;
      }
      const targetPage = isOnSamePage ? page : graph.searchPages.getValue(target >> PAGE_SHIFT);
      if (!targetPage) {
        this.hasLeftPacks = true;
        continue;
      }
      const turnEffects = ruleEffects[page.turnRules[turn]!]!;
      const targetEffects = ruleEffects[targetPage.rules[targetIndex]!]!;
      const effects = turnEffects | targetEffects;
      if (effects & costing.forbiddenEffects) {
        continue;
      }
      let cost = costAtEnd + page.turnDurationsDs[turn]!;
      cost += page.turnHumpCounts[turn]! * costing.humpPenaltyDs;
      if (effects) {
        const edgeEffects = ruleEffects[page.rules[index]!]!;
        const paysPenalty = entersAccessOnlyArea(edgeEffects, turnEffects, targetEffects);
        cost += getTurnDelayDs(effects) + (paysPenalty ? ACCESS_PENALTY_DS : 0);
      }
      if (cost < knownCost) {
        targetLabels.predecessors[targetIndex] = predecessor;
        this.openEdge(target, targetPage, targetLabels, cost);
      } else if (cost === knownCost && predecessor < targetLabels.predecessors[targetIndex]!) {
        targetLabels.predecessors[targetIndex] = predecessor;
      }
    }
  }

  private openEdge(edge: number, page: SearchPage, labels: LabelPage, cost: number): void {
    const index = edge & PAGE_MASK;
    const isNew = labels.costs[index] === UNREACHED_COST;
    labels.costs[index] = cost;
    const isDeadEnd = page.turnBounds[index] === page.turnBounds[index + 1];
    if (isDeadEnd && !this.endEdges.has(edge)) {
      return;
    }
    if (isNew) {
      const { layerByEdge, outerLayer } = this.approach;
      const penaltyDs = outerLayer && (layerByEdge.get(edge) ?? outerLayer) * ACCESS_PENALTY_DS;
      labels.estimates[index] = this.estimateDuration(page.landmarks, index) + penaltyDs;
    }
    labels.isOpen[index] = 1;
    this.queue.pushEdge(edge, cost + labels.estimates[index]!);
  }
}
