import { t } from '../../../i18n';
import type { PositionFix } from '../../../shared/services/positioning';
import { getTrip, updateTrip, useTripStore, type Trip } from '../../../store/tripStore';
import { requestRoutes, type ComputedRoutes } from '../../routing/requestRoutes';
import { getRouteFailureReason } from '../../routing/routeError';
import { createRouteRequest } from '../../routing/routeRequest';
import type { Announcer } from './Announcer';
import { getCurrentFix } from './currentFix';
import { useGuidanceStore, type RerouteCause, type RerouteState } from './guidanceStore';

/** The wait before a failed reroute is retried, and between two off-route reroutes. */
export const REROUTE_INTERVAL_MS = 5000;

/**
 * Replaces the trip's route, with at most one request in flight. It has no timer, because Android
 * stops timers in the background: `handleTick` runs with every fix.
 */
export class Rerouter {
  private requestInFlight: AbortController | null = null;
  private lastReplyAt = -Infinity;

  constructor(private readonly announcer: Announcer) {}

  /** Supersedes any reroute in progress, whose reply is then ignored. */
  startReroute(cause: RerouteCause): void {
    this.cancelReroute();
    setRerouteState({ status: 'requesting', cause });
    this.announcer.playWarning(t(`guidance.reroute.requesting.${cause}`));
    void this.sendRequest(cause);
  }

  cancelReroute(): void {
    this.requestInFlight?.abort();
    this.requestInFlight = null;
    setRerouteState(null);
  }

  handleOffRoute(): void {
    if (getRerouteState() === null) {
      this.startReroute('offRoute');
    }
  }

  handleBackOnRoute(): void {
    if (getRerouteState()?.cause === 'offRoute') {
      this.cancelReroute();
    }
  }

  /** After `REROUTE_INTERVAL_MS`, clears a reroute that succeeded and retries any other. */
  handleTick(): void {
    const reroute = getRerouteState();
    if (!reroute || this.requestInFlight || Date.now() - this.lastReplyAt < REROUTE_INTERVAL_MS) {
      return;
    }
    if (reroute.status === 'succeeded') {
      setRerouteState(null);
    } else {
      void this.sendRequest(reroute.cause);
    }
  }

  private async sendRequest(cause: RerouteCause): Promise<void> {
    const trip = getTrip();
    const fix = getCurrentFix();
    if (!trip || !fix) {
      return;
    }
    this.requestInFlight = new AbortController();
    const { signal } = this.requestInFlight;
    const outcome = await requestTripRoutes(trip, fix, signal).then(
      response => ({ response }),
      (error: unknown) => ({ reason: getRouteFailureReason(error) }),
    );
    if (signal.aborted) {
      return;
    }
    this.requestInFlight = null;
    this.lastReplyAt = Date.now();
    if ('response' in outcome) {
      const { exempt, tripToken } = outcome.response;
      setRerouteState({ status: 'succeeded', cause });
      updateTrip({ route: exempt, tripToken: tripToken ?? trip.tripToken });
      return;
    }
    if (getRerouteState()?.status !== 'failed') {
      this.announcer.playWarning(t('guidance.speech.rerouteFailed'));
    }
    setRerouteState({ status: 'failed', cause, reason: outcome.reason });
  }
}

async function requestTripRoutes(
  trip: Trip,
  fix: PositionFix,
  signal: AbortSignal,
): Promise<ComputedRoutes> {
  const { patientMode, avoidTraffic } = useTripStore.getState();
  const request = createRouteRequest({
    fix,
    destination: trip.destination,
    profile: { ...trip.profile, useExemptions: trip.profile.useExemptions && trip.useExemptions },
    patientMode,
    avoidTraffic,
    blockedPositions: trip.blockedPositions,
  });
  return requestRoutes(request, { tripToken: trip.tripToken, signal });
}

function getRerouteState(): RerouteState | null {
  return useGuidanceStore.getState().reroute;
}

function setRerouteState(reroute: RerouteState | null): void {
  useGuidanceStore.setState({ reroute });
}
