/** Closures and congestion as a sparse list of spans, which a search consults beside the graph. */

import type { Position } from '../../../shared/api/generated';
import { IMPASSABLE, type OverridesByEdge, type TrafficOverride } from './costs';
import type { Graph } from './Graph';
import { compareSnaps, isSamePoint, listSnaps, moveSnap, type Snap } from './projection';

const MAX_BLOCKED_POSITION_DISTANCE_DM = 500;
export const NO_OVERRIDES: OverridesByEdge = new Map();

export function isClosure({ delayDs }: Pick<TrafficOverride, 'delayDs'>): boolean {
  return delayDs === IMPASSABLE;
}

export function groupByEdge(overrides: TrafficOverride[]): OverridesByEdge {
  const overridesByEdge = new Map<number, TrafficOverride[]>();
  for (const override of overrides) {
    overridesByEdge.set(override.edge, [...(overridesByEdge.get(override.edge) ?? []), override]);
  }
  return overridesByEdge;
}

/** Returns those of the sorted `snaps` that share the closest point. */
export function selectClosestSnaps(snaps: Snap[]): Snap[] {
  const [closest] = snaps;
  return snaps.filter(snap => closest && isSamePoint(closest, snap));
}

/** Returns closures of no length on the road closest to `position`. */
export function blockPosition(graph: Graph, position: Position): TrafficOverride[] {
  const snaps = selectClosestSnaps(listSnaps(graph, position, MAX_BLOCKED_POSITION_DISTANCE_DM));
  return snaps.map(({ edge, offsetDm }) => ({
    edge,
    startDm: offsetDm,
    endDm: offsetDm,
    delayDs: IMPASSABLE,
  }));
}

/** Merges into `snaps`, by distance, the points where a closure stops a vehicle short of one. */
export function* addClosureSnaps(
  graph: Graph,
  snaps: Iterable<Snap>,
  overrides: OverridesByEdge,
): Iterable<Snap> {
  const pending: Snap[] = [];
  for (const snap of snaps) {
    while (pending[0] && compareSnaps(pending[0], snap) < 0) {
      yield pending.shift()!;
    }
    yield snap;
    for (const override of overrides.get(snap.edge) ?? []) {
      if (isClosure(override) && override.startDm > 0 && override.startDm < snap.offsetDm) {
        pending.push(moveSnap(graph, snap, override.startDm));
        pending.sort(compareSnaps);
      }
    }
  }
  yield* pending;
}
