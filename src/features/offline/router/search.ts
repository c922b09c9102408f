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
import { Estimator } from './landmarks';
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
  private readonly estimator: Estimator;
  private readonly endEdges: Set<number>;
  private bestCost: number;
  private bestEndIndex = NOT_FOUND;
  /** The page of the edge that is being settled, which is often that of the next one too. */
  private pageIndex = NOT_FOUND;
  private page!: SearchPage;
  private pageLabels!: LabelPage;

  constructor(
    private readonly traversal: Traversal,
    private readonly approach: Approach,
    maxCost: number,
  ) {
    const { starts, ends } = traversal;
    this.estimator = new Estimator(traversal);
    this.endEdges = new Set(ends.map(end => end.edge));
    this.bestCost = maxCost;
    starts.forEach(({ edge, cost }, index) => {
      this.selectPage(edge >> PAGE_SHIFT);
      this.relaxTurns(edge & PAGE_MASK, cost, index - starts.length);
    });
  }

  /** Does a few milliseconds of work, and returns whether any is left. */
  advance(): boolean {
    for (let edgeCount = 0; edgeCount < EDGES_PER_BATCH;) {
      const bucketSize = this.queue.drainBucket(this.bestCost, this.settleEdge);
      if (bucketSize === 0) {
        return false;
      }
      edgeCount += bucketSize;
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

  private selectPage(pageIndex: number): void {
    this.pageIndex = pageIndex;
    this.page = this.traversal.graph.searchPages.getValue(pageIndex)!;
    this.pageLabels = this.labels.getPage(pageIndex);
  }

  private readonly settleEdge = (edge: number): void => {
    if (edge >> PAGE_SHIFT !== this.pageIndex) {
      this.selectPage(edge >> PAGE_SHIFT);
    }
    const { page } = this;
    const { costs, isOpen } = this.pageLabels;
    const index = edge & PAGE_MASK;
    if (!isOpen[index]) {
      return;
    }
    isOpen[index] = 0;
    if (this.endEdges.has(edge)) {
      this.recordArrival(edge, costs[index]!);
    }
    const { graph, costing } = this.traversal;
    const hasExtraCost =
      costing.overrides.has(edge) ||
      (costing.humpPenaltyDs > 0 && page.humpBounds[index] !== page.humpBounds[index + 1]);
    if (!hasExtraCost) {
      this.relaxTurns(index, costs[index]! + page.durationsDs[index]!, edge);
      return;
    }
    const edgeCost = getSpanCost(graph, costing, graph.getSpan(edge));
    if (edgeCost !== IMPASSABLE) {
      this.relaxTurns(index, costs[index]! + edgeCost, edge);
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

  /** `index` is that of an edge in the selected page. */
  private relaxTurns(index: number, costAtEnd: number, predecessor: number): void {
    const { pageIndex, page, pageLabels } = this;
    const { graph, costing } = this.traversal;
    const { ruleEffects } = costing;
    const endTurn = page.turnBounds[index + 1]!;

    for (let turn = page.turnBounds[index]!; turn < endTurn; turn++) {
      const target = page.turnTargets[turn]!;
      const isOnSamePage = target >> PAGE_SHIFT === pageIndex;
      const targetLabels = isOnSamePage ? pageLabels : this.labels.getPage(target >> PAGE_SHIFT);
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
    labels.costs[index] = cost;
    const isDeadEnd = page.turnBounds[index] === page.turnBounds[index + 1];
    if (isDeadEnd && !this.endEdges.has(edge)) {
      return;
    }
    const { layerByEdge, outerLayer } = this.approach;
    const penaltyDs = outerLayer && (layerByEdge.get(edge) ?? outerLayer) * ACCESS_PENALTY_DS;
    labels.estimateDuration ??= this.estimator.loadPage(edge);
    labels.isOpen[index] = 1;
    this.queue.pushEdge(edge, cost + labels.estimateDuration(index) + penaltyDs);
  }
}
