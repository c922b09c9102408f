/** The cheapest path between given points of the road network. */

import { getItemAt } from '../../routing/sortedArrays';
import { getSpanCost, IMPASSABLE, type Costing, type OverridesByEdge } from './costs';
import type { Graph, Span } from './Graph';
import { U_TURN_DURATION_DS } from './graphFormat';
import { probeApproach, type Approach, type Terminal, type Traversal } from './reachability';
import { LandmarkSearch, MAX_COST } from './search';
import { listSteps, type Step } from './steps';

/** Lets other work run if that is due. It rejects to cancel the computation. */
export type YieldControl = () => Promise<void>;

export interface SearchContext {
  graph: Graph;
  costing: Costing;
  /** Marked on a path, whether or not `costing` counts it. */
  congestion: OverridesByEdge;
  yieldControl: YieldControl;
}

/** One way of setting off. */
export interface Start {
  /** Runs to the end of its edge. */
  span: Span;
  /** What the vehicle drives before it turns in the road onto `span`, if it does. */
  lead?: Span;
  penaltyDs: number;
}

export interface Path {
  cost: number;
  spans: Span[];
  steps: Step[];
  durationDs: number;
  distanceDm: number;
  humpCount: number;
}

/** A search from any of `starts` to any of `ends`, which are spans from their edges' starts. */
export class PathSearch {
  readonly approach: Approach;
  /** The search of the latest `findPath`, unless the approach made one needless. */
  landmarkSearch: LandmarkSearch | undefined;
  private readonly onwardStarts: (Terminal & { start: Start })[];
  private readonly openEnds: (Terminal & { span: Span })[];
  private readonly traversal: Traversal;

  constructor(
    private readonly context: SearchContext,
    private readonly starts: Start[],
    private readonly ends: Span[],
  ) {
    const { graph, costing } = context;
    this.onwardStarts = starts
      .map(start => ({ start, edge: start.span.edge, cost: this.getStartCost(start) }))
      .filter(({ cost }) => cost !== IMPASSABLE);
    this.openEnds = ends
      .map(span => ({ span, edge: span.edge, cost: getSpanCost(graph, costing, span) }))
      .filter(({ cost }) => cost !== IMPASSABLE);
    this.traversal = { graph, costing, starts: this.onwardStarts, ends: this.openEnds };
    this.approach = probeApproach(this.traversal);
  }

  withHumpPenalty(humpPenaltyDs: number): PathSearch {
    const costing = { ...this.context.costing, humpPenaltyDs };
    return new PathSearch({ ...this.context, costing }, this.starts, this.ends);
  }

  /** Returns the cheapest path that costs at most `maxCost`. */
  async findPath(maxCost = MAX_COST): Promise<Path | null> {
    const directPath = this.findDirectPath(maxCost);
    if (!this.approach.isOpen) {
      return directPath;
    }
    const costToBeat = directPath ? directPath.cost - 1 : maxCost;
    this.landmarkSearch = new LandmarkSearch(this.traversal, this.approach, costToBeat);
    while (this.landmarkSearch.advance()) {
      await this.context.yieldControl();
    }
    const result = this.landmarkSearch.tracePredecessors();
    if (!result) {
      return directPath;
    }
    const { start } = getItemAt(this.onwardStarts, result.startIndex);
    const { span } = getItemAt(this.openEnds, result.endIndex);
    return this.createPath(result.cost, start, [...result.innerSpans, span]);
  }

  /** Returns the cheapest path to an end that lies further along a start's own edge. */
  private findDirectPath(maxCost: number): Path | null {
    const directStarts = this.starts.flatMap(start =>
      this.ends
        .filter(end => end.edge === start.span.edge && end.endDm >= start.span.startDm)
        .map(({ endDm }) => ({ ...start, span: { ...start.span, endDm } })),
    );
    let bestPath = null;
    for (const start of directStarts) {
      const cost = this.getStartCost(start);
      if (cost !== IMPASSABLE && cost <= maxCost) {
        bestPath = this.createPath(cost, start, []);
        maxCost = cost - 1;
      }
    }
    return bestPath;
  }

  private getStartCost({ span, lead, penaltyDs }: Start): number {
    const { graph, costing } = this.context;
    const costs = [getSpanCost(graph, costing, span), penaltyDs];
    if (lead) {
      costs.push(getSpanCost(graph, costing, lead), U_TURN_DURATION_DS);
    }
    return costs.includes(IMPASSABLE) ? IMPASSABLE : costs.reduce((sum, cost) => sum + cost);
  }

  private createPath(cost: number, { lead, span }: Start, laterSpans: Span[]): Path {
    const spans = lead ? [lead, span, ...laterSpans] : [span, ...laterSpans];
    const steps = listSteps(this.context, spans, lead !== undefined);
    const { distanceDm, durationDs, humpCount } = getItemAt(steps, steps.length - 1).end;
    return { cost, spans, steps, distanceDm, durationDs, humpCount };
  }
}
