import { listNearbyRoads, type FeatureBox } from '../../../shared/api/generated';
import type { Road } from './RoadNetwork';

/** Returns every drivable road that crosses `box`. This is the road matcher's only source. */
export async function loadRoads(box: FeatureBox, signal: AbortSignal): Promise<Road[]> {
  const { data } = await listNearbyRoads({ body: box, signal });
  return data.roads;
}
