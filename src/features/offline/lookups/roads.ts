import type { FeatureBox } from '../../../shared/api/generated';
import type { Road } from '../../map/roads/RoadNetwork';
import { listInstalledPacks } from '../installedPacks';
import { listCoveringPacks } from '../pack/coverage';
import { encodePolyline } from '../router/geometry';
import { Graph } from '../router/Graph';
import { EdgeFlag, PAGE_MASK } from '../router/graphFormat';
import type { Lookup } from './preferServer';
import { readPacks } from './readPacks';

/** A box reaches about 700 m from its centre, and a pack has every road within 2 km of its region. */
const BOX_CENTRE_MARGIN_M = 1_200;

/** Returns null unless a pack has every road in the box. */
export function createRoadLookup({ west, south, east, north }: FeatureBox): Lookup<Road[]> | null {
  const centre = { lat: (south + north) / 2, lon: (west + east) / 2 };
  const [coveringPack] = listCoveringPacks(listInstalledPacks(), centre, BOX_CENTRE_MARGIN_M);
  if (!coveringPack) {
    return null;
  }
  return () =>
    readPacks([coveringPack], packs => {
      const graph = new Graph(packs);
      return graph
        .listEdges([west, south, east, north])
        .flatMap(edge => getRoad(graph, edge) ?? []);
    });
}

/** Returns null if another edge describes the same road. */
function getRoad(graph: Graph, edge: number): Road | null {
  const oppositeEdge = graph.findOppositeEdge(edge);
  const isTwoWay = oppositeEdge !== undefined && carriesTraffic(graph, oppositeEdge);
  if (!carriesTraffic(graph, edge) || (isTwoWay && oppositeEdge < edge)) {
    return null;
  }
  const { texts, names, numbers, speedLimitsKph } = graph.getDetailPage(edge);
  const index = edge & PAGE_MASK;
  return {
    polyline: encodePolyline(graph, [graph.getSpan(edge)]),
    name: texts[names[index]!] || null,
    roadNumber: texts[numbers[index]!] || null,
    isOneWay: !isTwoWay,
    speedLimitKph: speedLimitsKph[index] || null,
  };
}

function carriesTraffic(graph: Graph, edge: number): boolean {
  return !(graph.getEdge(edge).flags & (EdgeFlag.DUPLICATE | EdgeFlag.NO_ENTRY));
}
