import { usePositionStore, type CurrentRoad } from '../../../store/positionStore';
import { findRouteSegmentAt } from '../../routing/routeSegments';
import { isOnRoute } from '../core/selectors';
import { useGuidance } from './useGuidance';

/** Returns the route's own road while the vehicle follows it, and otherwise the matched road. */
export function useCurrentRoad(): CurrentRoad | null {
  const matchedRoad = usePositionStore(state => state.road);
  const segment = useGuidance(guidance =>
    isOnRoute(guidance) ? findRouteSegmentAt(guidance.route, guidance.distanceM) : undefined,
  );
  return segment ? { ...segment, name: segment.roadName } : matchedRoad;
}
