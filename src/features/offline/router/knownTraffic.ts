/** Conversion of the last known traffic to the edges of a pack, which may be of another version. */

import type { TrafficStretch } from '../../../shared/api/generated';
import { toPosition } from '../../../shared/utils/geo';
import { createLineSegments, decodePolyline, type LineSegment } from '../../routing/routeLine';
import { IMPASSABLE, type TrafficOverride } from './costs';
import type { Graph } from './Graph';
import { DM_PER_M } from './graphFormat';
import type { YieldControl } from './paths';
import { getAlignment, listSnaps, UNIT_VECTOR_LENGTH } from './projection';
import { groupByEdge, isClosure, selectClosestSnaps } from './trafficOverrides';

/** How far, and by how much (30°), a road may have been redrawn between two versions of the map. */
const MAX_SHIFT_DM = 50;
const MIN_ALIGNMENT = Math.cos(Math.PI / 6) * UNIT_VECTOR_LENGTH * UNIT_VECTOR_LENGTH;

export interface KnownTraffic {
  /** The version to which each `edgeIndex` refers. */
  dataVersion: string | null;
  stretches: TrafficStretch[];
}

/** On a pack of another version, closures are matched by their lines and congestion is dropped. */
export async function resolveTraffic(
  graph: Graph,
  { dataVersion, stretches }: KnownTraffic,
  yieldControl: YieldControl,
): Promise<TrafficOverride[]> {
  if (dataVersion === graph.dataVersion) {
    return stretches.map(stretch => ({ ...stretch, edge: stretch.edgeIndex }));
  }
  const closures = [];
  for (const { polyline } of stretches.filter(isClosure)) {
    closures.push(...matchClosure(graph, polyline));
    await yieldControl();
  }
  return closures;
}

/** Returns one closure for each edge, because a vehicle may leave a closure but not enter another. */
function matchClosure(graph: Graph, polyline: string): TrafficOverride[] {
  const segments = createLineSegments(decodePolyline(polyline));
  const partsByEdge = groupByEdge(segments.flatMap(segment => matchSegment(graph, segment)));
  return [...partsByEdge].map(([edge, parts]) => ({
    edge,
    startDm: Math.min(...parts.map(part => part.startDm)),
    endDm: Math.max(...parts.map(part => part.endDm)),
    delayDs: IMPASSABLE,
  }));
}

function matchSegment(graph: Graph, segment: LineSegment): TrafficOverride[] {
  const { start, end, startDistanceM, endDistanceM, headingDeg } = segment;
  const middle = toPosition([(start[0] + end[0]) / 2, (start[1] + end[1]) / 2]);
  const halfLengthDm = Math.ceil(((endDistanceM - startDistanceM) * DM_PER_M) / 2);
  const alignedSnaps = listSnaps(graph, middle, MAX_SHIFT_DM).filter(
    snap => getAlignment(snap, headingDeg) >= MIN_ALIGNMENT,
  );
  return selectClosestSnaps(alignedSnaps).map(({ edge, offsetDm, lengthDm }) => ({
    edge,
    startDm: Math.max(offsetDm - halfLengthDm, 0),
    endDm: Math.min(offsetDm + halfLengthDm, lengthDm),
    delayDs: IMPASSABLE,
  }));
}
