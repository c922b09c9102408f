import { advanceGuidance, createGuidanceState } from '../../src/features/guidance/core/guidance';
import type { GuidanceUpdate } from '../../src/features/guidance/core/types';
import { startGuidance } from '../../src/features/guidance/runtime/startGuidance';
import { startPositionTracking } from '../../src/features/map/position/positionTracking';
import { createRouteLine, getPointAt } from '../../src/features/routing/routeLine';
import type { Route } from '../../src/shared/api/generated';
import type { PositionFix } from '../../src/shared/services/positioning';
import { combineUnsubscribes, type Unsubscribe } from '../../src/shared/services/subscription';
import { attachUserStores } from '../../src/store/persistedStore';
import { startTrip, type Trip } from '../../src/store/tripStore';
import { FIX_INTERVAL_MS } from '../simulation/simulatedFixes';
import { createPlace } from './createPlace';
import { createVehicle } from './createVehicle';
import { createRoute, type RouteOptions } from './routes';
import type { TestServices } from './testServices';

/** 1 km north along High Street, a right turn onto Mill Lane, then 1 km east. */
export function createOneTurnRoute(options: RouteOptions = {}): Route {
  return createRoute({
    path: [
      [0, 0],
      [0, 1000],
      [1000, 1000],
    ],
    maneuvers: [{ pathIndex: 1, roadName: 'Mill Lane' }],
    ...options,
  });
}

export function repeatFix(
  fixCount: number,
  createFix: (index: number) => PositionFix,
): PositionFix[] {
  return Array.from({ length: fixCount }, (_, index) => createFix(index));
}

/** Applies `fixes` a second apart. Returns the final state and the effects of all of them. */
export function applyFixes(route: Route, fixes: PositionFix[]): GuidanceUpdate {
  const result: GuidanceUpdate = { state: createGuidanceState(route), effects: [] };
  fixes.forEach((fix, index) => {
    const update = advanceGuidance(result.state, { ...fix, at: index * FIX_INTERVAL_MS });
    result.state = update.state;
    result.effects.push(...update.effects);
  });
  return result;
}

/** Starts what guides a signed-in user, with no screen mounted. Requires fake timers. */
export async function startGuidanceTasks(): Promise<Unsubscribe> {
  const detachStores = await attachUserStores('user-1');
  const stopTasks = combineUnsubscribes([startGuidance(), startPositionTracking(), detachStores]);
  await jest.advanceTimersByTimeAsync(0);
  return stopTasks;
}

/** Starts a trip to 5 Mill Lane, which lies at the end of `route`. */
export function startTestTrip(route: Route, fields: Partial<Trip> = {}): void {
  const { lat, lon } = getPointAt(createRouteLine(route), route.distanceM);
  const address = { label: '5 Mill Lane', address: '5 Mill Lane, BS5 0NY', street: 'Mill Lane' };
  startTrip({
    destination: createPlace({ ...address, lat, lon }),
    profile: createVehicle(),
    useExemptions: true,
    tripToken: 'trip-token',
    route,
    ...fields,
  });
}

/** Delivers `fixes` a second apart through the location service. Requires fake timers. */
export async function emitFixes(services: TestServices, fixes: PositionFix[]): Promise<void> {
  for (const fix of fixes) {
    await jest.advanceTimersByTimeAsync(FIX_INTERVAL_MS);
    services.location.fixes.emit({ ...fix, at: Date.now() });
    await jest.advanceTimersByTimeAsync(0);
  }
}
