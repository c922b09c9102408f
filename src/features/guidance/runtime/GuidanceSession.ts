import { t } from '../../../i18n';
import type { Route } from '../../../shared/api/generated';
import type { PositionFix } from '../../../shared/services/positioning';
import { getServices } from '../../../shared/services/services';
import { combineUnsubscribes, type Unsubscribe } from '../../../shared/services/subscription';
import { usePositionStore, watchFixes } from '../../../store/positionStore';
import { useSettingsStore } from '../../../store/settingsStore';
import { endTrip, useTripStore, type Trip } from '../../../store/tripStore';
import { advanceGuidance, createGuidanceState, estimateGuidance } from '../core/guidance';
import type { GuidanceEffect, GuidanceState, GuidanceUpdate } from '../core/types';
import { Announcer } from './Announcer';
import { startBackgroundOperation } from './backgroundOperation';
import { getCheckpointDistanceM, saveCheckpoint } from './checkpoint';
import { getCurrentFix } from './currentFix';
import { useGuidanceStore } from './guidanceStore';
import { Rerouter } from './Rerouter';
import { watchRerouteTriggers } from './rerouteTriggers';
import { startTripTokenSync } from './tripTokenSync';

const ESTIMATE_INTERVAL_MS = 1000;

/** Feeds one trip's fixes to the guidance function, publishes its state and runs its effects. */
export class GuidanceSession {
  private readonly announcer: Announcer;
  private readonly rerouter: Rerouter;
  private readonly tripId: string;
  private state: GuidanceState;
  /** The receiver's clock minus the phone's. */
  private clockOffsetMs = 0;
  private stopDriving: Unsubscribe | undefined;

  constructor(trip: Trip) {
    this.announcer = new Announcer(trip.destination);
    this.rerouter = new Rerouter(this.announcer);
    this.tripId = trip.id;
    this.state = createGuidanceState(trip.route, getCheckpointDistanceM(trip));
  }

  start(): void {
    const { fix, isStale } = usePositionStore.getState();
    this.applyUpdate({ state: this.state, effects: [] });
    this.stopDriving = combineUnsubscribes([
      startBackgroundOperation(),
      startTripTokenSync(),
      stopSpeechWhenMuted(),
      this.startEstimating(),
      this.watchRoute(),
      watchFixes(nextFix => this.handleFix(nextFix)),
      watchRerouteTriggers(cause => this.rerouter.startReroute(cause)),
      () => this.rerouter.cancelReroute(),
    ]);
    if (fix && !isStale) {
      this.handleFix(fix);
    }
  }

  stop(): void {
    this.finishDriving();
    getServices().speech.stop();
    useGuidanceStore.setState({ guidance: null });
  }

  /** A crew that is still driving decides whether to take the new destination. */
  handleNewDestination(): void {
    if (this.state.hasArrived) {
      endTrip();
    } else {
      this.announcer.playWarning(t('guidance.newDestination.speech'));
    }
  }

  private finishDriving(): void {
    this.stopDriving?.();
    this.stopDriving = undefined;
  }

  private startEstimating(): Unsubscribe {
    const timer = setInterval(() => {
      this.rerouter.handleTick();
      this.applyUpdate(estimateGuidance(this.state, Date.now() + this.clockOffsetMs));
    }, ESTIMATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  private watchRoute(): Unsubscribe {
    return useTripStore.subscribe(({ trip }) => {
      if (trip?.id === this.tripId && trip.route !== this.state.route) {
        this.followRoute(trip.route);
      }
    });
  }

  private handleFix(fix: PositionFix): void {
    this.clockOffsetMs = fix.at - Date.now();
    this.rerouter.handleTick();
    this.applyUpdate(advanceGuidance(this.state, fix));
  }

  private followRoute(route: Route): void {
    const state = createGuidanceState(route);
    const fix = getCurrentFix();
    this.applyUpdate(fix ? advanceGuidance(state, fix) : { state, effects: [] });
  }

  private applyUpdate({ state, effects }: GuidanceUpdate): void {
    this.state = state;
    useGuidanceStore.setState({ guidance: state });
    saveCheckpoint(this.tripId, state);
    effects.forEach(effect => this.runEffect(effect));
    if (state.hasArrived) {
      this.finishDriving();
    }
  }

  private runEffect(effect: GuidanceEffect): void {
    switch (effect.type) {
      case 'offRoute':
        return this.rerouter.handleOffRoute();
      case 'backOnRoute':
        return this.rerouter.handleBackOnRoute();
      default:
        return this.announcer.playPrompt(effect);
    }
  }
}

function stopSpeechWhenMuted(): Unsubscribe {
  return useSettingsStore.subscribe(({ isMuted }) => {
    if (isMuted) {
      getServices().speech.stop();
    }
  });
}
