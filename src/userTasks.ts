import { startPositionTracking } from './features/map/position/positionTracking';
import { combineUnsubscribes, type Unsubscribe } from './shared/services/subscription';

/** Starts the work that runs while a user is signed in. That user's stores are already loaded. */
export function startUserTasks(): Unsubscribe {
  return combineUnsubscribes([startPositionTracking()]);
}
