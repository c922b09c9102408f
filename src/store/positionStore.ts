import { create } from 'zustand';
import type { NearbyRoad, Position } from '../shared/api/generated';
import type { PermissionStatus, PositionFix } from '../shared/services/positioning';
import type { Unsubscribe } from '../shared/services/subscription';

export type CurrentRoad = Pick<NearbyRoad, 'name' | 'roadNumber' | 'speedLimitKph'>;

export interface PositionState {
  permission: PermissionStatus | 'unknown';
  /** The latest plausible fix. */
  fix: PositionFix | null;
  /** True when fixes have stopped, so `fix` is only the last known position. */
  isStale: boolean;
  /** A whole number from 0 to 359: the course while moving, otherwise the compass. */
  headingDeg: number | null;
  /** Null away from any road, and while `roadDataStatus` is not `loaded`. */
  road: CurrentRoad | null;
  roadDataStatus: 'loading' | 'loaded' | 'unavailable';
}

/** Changes with every fix, so components select only the values that they show. */
export const usePositionStore = create<PositionState>(() => ({
  permission: 'unknown',
  fix: null,
  isStale: false,
  headingDeg: null,
  road: null,
  roadDataStatus: 'loading',
}));

export function getCrewPosition(): Position | null {
  const { fix } = usePositionStore.getState();
  return fix && { lat: fix.lat, lon: fix.lon };
}

/** Calls `onFix` with each plausible fix from now on, after the store has been updated for it. */
export function watchFixes(onFix: (fix: PositionFix) => void): Unsubscribe {
  return usePositionStore.subscribe(({ fix }, previousState) => {
    if (fix && fix !== previousState.fix) {
      onFix(fix);
    }
  });
}
