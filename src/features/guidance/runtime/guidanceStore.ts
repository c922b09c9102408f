import { create } from 'zustand';
import type { RouteFailureReason } from '../../routing/routeError';
import type { GuidanceState } from '../core/types';

export type RerouteCause =
  'offRoute' | 'manual' | 'optionsChanged' | 'roadBlocked' | 'closure' | 'congestion';

export type RerouteState =
  | { status: 'requesting' | 'succeeded'; cause: RerouteCause }
  | { status: 'failed'; cause: RerouteCause; reason: RouteFailureReason };

interface GuidanceStoreState {
  /** Null without a trip. It changes with every fix, so components select only what they show. */
  guidance: GuidanceState | null;
  reroute: RerouteState | null;
}

export const useGuidanceStore = create<GuidanceStoreState>(() => ({
  guidance: null,
  reroute: null,
}));
