/** Short traversals that spare a search from flooding the graph for a goal it cannot reach. */

import {
  admitsVehicle,
  entersAccessOnlyArea,
  getTrafficDelayDs,
  IMPASSABLE,
  type Costing,
} from './costs';
import type { Graph } from './Graph';
import { EdgeFlag, PAGE_MASK } from './graphFormat';

/** More than one, because closures can cut off a part of the main network. */
const PROBE_MAIN_EDGE_COUNT = 100;

/** An edge on which a route may start or end, with the cost of the part that it drives there. */
export interface Terminal {
  edge: number;
  cost: number;
}

export interface Traversal {
  graph: Graph;
  costing: Costing;
  starts: Terminal[];
  ends: Terminal[];
}

/** What a probe backwards from the destination found. */
export interface Approach {
  /** False proves that no start leads to the destination, nor to any edge in `layerByEdge`. */
  isOpen: boolean;
  /** The number of access penalties that a route from each visited edge pays at least. */
  layerByEdge: Map<number, number>;
  /** The same for any other edge. */
  outerLayer: number;
}

/** Walks backwards from the ends until the main network is reached or nothing is left. */
export function probeApproach(traversal: Traversal): Approach {
  const { graph, costing, starts, ends } = traversal;
  const { ruleEffects, forbiddenEffects } = costing;
  const startEdges = new Set(starts.map(start => start.edge));
  const approach: Approach = { isOpen: false, layerByEdge: new Map(), outerLayer: 0 };
  const queue = ends.map(end => end.edge);
  const nextLayer: number[] = [];

  function enqueueSources(edge: number, edgeEffects: number): void {
    const { entryBounds, entrySources, entryRules } = graph.getDetailPage(edge);
    const index = edge & PAGE_MASK;
    for (let entry = entryBounds[index]!; entry < entryBounds[index + 1]!; entry++) {
      const source = entrySources[entry]!;
      if (!graph.hasEdge(source)) {
        approach.isOpen = true;
        continue;
      }
      const turnEffects = ruleEffects[entryRules[entry]!]!;
      const sourceEffects = ruleEffects[graph.getEdge(source).rule]!;
      if ((sourceEffects | turnEffects | edgeEffects) & forbiddenEffects) {
        continue;
      }
      approach.isOpen ||= startEdges.has(source);
      if (!isClosed(traversal, source)) {
        (entersAccessOnlyArea(sourceEffects, turnEffects, edgeEffects) ? nextLayer : queue).push(
          source,
        );
      }
    }
  }

  let mainEdgeCount = 0;
  for (let queueIndex = 0; queueIndex < queue.length + nextLayer.length; queueIndex++) {
    if (queueIndex === queue.length) {
      approach.outerLayer++;
      queue.push(...nextLayer.splice(0));
    }
    const edge = queue[queueIndex]!;
    if (approach.layerByEdge.has(edge)) {
      continue;
    }
    approach.layerByEdge.set(edge, approach.outerLayer);
    const { flags, rule } = graph.getEdge(edge);
    mainEdgeCount += flags & EdgeFlag.MAIN_NETWORK ? 1 : 0;
    if (mainEdgeCount === PROBE_MAIN_EDGE_COUNT) {
      return { ...approach, isOpen: true };
    }
    enqueueSources(edge, ruleEffects[rule]!);
  }
  return approach;
}

function isClosed({ graph, costing: { overrides } }: Traversal, edge: number): boolean {
  return overrides.has(edge) && getTrafficDelayDs(overrides, graph.getSpan(edge)) === IMPASSABLE;
}

/**
 * Returns `startEdges` and the edges that they lead to, closures aside. Returns none if they lead
 * to the main network or out of the packs.
 */
export function listEnclosedEdges(
  graph: Graph,
  costing: Costing,
  startEdges: number[],
): Set<number> {
  const edges = new Set(startEdges);
  for (const edge of edges) {
    const { flags, turnBounds, turnTargets, turnRules } = graph.getSearchPage(edge);
    const index = edge & PAGE_MASK;
    if (flags[index]! & EdgeFlag.MAIN_NETWORK) {
      return new Set();
    }
    for (let turn = turnBounds[index]!; turn < turnBounds[index + 1]!; turn++) {
      const target = turnTargets[turn]!;
      if (!graph.hasEdge(target)) {
        return new Set();
      }
      const rules = [turnRules[turn]!, graph.getEdge(target).rule];
      if (rules.every(rule => admitsVehicle(costing, rule))) {
        edges.add(target);
      }
    }
  }
  return edges;
}
