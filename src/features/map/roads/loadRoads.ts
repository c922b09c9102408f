import { listNearbyRoads, type FeatureBox } from '../../../shared/api/generated';
import { preferServer } from '../../offline/lookups/preferServer';
import { createRoadLookup } from '../../offline/lookups/roads';
import type { Road } from './RoadNetwork';

/** Returns every drivable road that crosses `box`. This is the road matcher's only source. */
export function loadRoads(box: FeatureBox, signal: AbortSignal): Promise<Road[]> {
  return preferServer({
    server: async signal => (await listNearbyRoads({ body: box, signal })).data.roads,
    device: createRoadLookup(box),
    signal,
  });
}
