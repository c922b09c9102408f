import { combineUnsubscribes, type Unsubscribe } from '../../../shared/services/subscription';
import { Emitter } from '../../../shared/utils/Emitter';
import { getActiveConditions, useTrafficStore } from '../../../store/trafficStore';
import { getTrip, updateTrip, useTripStore } from '../../../store/tripStore';
import { getPointAt } from '../../routing/routeLine';
import { findConditionsAhead } from '../core/conditionsAhead';
import { useGuidanceStore, type RerouteCause } from './guidanceStore';

/** Past the junction at which a crew waits when it sees that the next road is blocked. */
const BLOCKAGE_DISTANCE_AHEAD_M = 40;
/** The limit of `blockedPositions` in a route request. */
const MAX_BLOCKED_POSITION_COUNT = 20;

type RerouteListener = (cause: RerouteCause) => void;

const manualRequests = new Emitter<RerouteCause>();

export function requestReroute(): void {
  manualRequests.emit('manual');
}

export function reportRoadBlocked(): void {
  const trip = getTrip();
  const { guidance } = useGuidanceStore.getState();
  if (trip && guidance) {
    const { lat, lon } = getPointAt(guidance.line, guidance.distanceM + BLOCKAGE_DISTANCE_AHEAD_M);
    const blockedPositions = [...trip.blockedPositions, { lat, lon }];
    updateTrip({ blockedPositions: blockedPositions.slice(-MAX_BLOCKED_POSITION_COUNT) });
  }
}

export function clearBlockedRoads(): void {
  updateTrip({ blockedPositions: [] });
}

/** Reports every cause for a new route other than leaving the current one. */
export function watchRerouteTriggers(onTrigger: RerouteListener): Unsubscribe {
  return combineUnsubscribes([
    manualRequests.subscribe(onTrigger),
    watchTripOptions(onTrigger),
    watchTrafficAhead(onTrigger),
  ]);
}

function watchTripOptions(onTrigger: RerouteListener): Unsubscribe {
  if (isRouteForOtherOptions()) {
    onTrigger('optionsChanged');
  }
  return useTripStore.subscribe(({ trip, patientMode, avoidTraffic }, previous) => {
    if (!trip || trip.id !== previous.trip?.id) {
      return;
    }
    if (trip.blockedPositions !== previous.trip.blockedPositions) {
      onTrigger(trip.blockedPositions.length > 0 ? 'roadBlocked' : 'optionsChanged');
    } else if (
      patientMode !== previous.patientMode ||
      avoidTraffic !== previous.avoidTraffic ||
      trip.useExemptions !== previous.trip.useExemptions
    ) {
      onTrigger('optionsChanged');
    }
  });
}

/** True if the app was killed between a change of options and the reply to its reroute. */
function isRouteForOtherOptions(): boolean {
  const { trip, patientMode, avoidTraffic } = useTripStore.getState();
  return (
    trip !== null &&
    (trip.route.patientMode !== patientMode ||
      trip.route.avoidTraffic !== avoidTraffic ||
      (!trip.useExemptions && trip.route.exemptionsUsed.length > 0))
  );
}

function watchTrafficAhead(onTrigger: RerouteListener): Unsubscribe {
  // A condition that no route can avoid must not cause a reroute again and again.
  const reportedIds = new Set<string>();

  function checkRoute(): void {
    const { guidance } = useGuidanceStore.getState();
    const newConditions = getActiveConditions().filter(({ id }) => !reportedIds.has(id));
    const conditionsAhead = guidance ? findConditionsAhead(guidance, newConditions) : [];
    conditionsAhead.forEach(({ id }) => reportedIds.add(id));
    if (conditionsAhead.length > 0) {
      onTrigger(conditionsAhead.some(({ kind }) => kind === 'closure') ? 'closure' : 'congestion');
    }
  }

  checkRoute();
  return combineUnsubscribes([
    useTrafficStore.subscribe(checkRoute),
    useGuidanceStore.subscribe(({ guidance }, previous) => {
      if (guidance?.route !== previous.guidance?.route) {
        checkRoute();
      }
    }),
  ]);
}
