import type { PositionFix } from '../../../shared/services/positioning';
import { getServices } from '../../../shared/services/services';
import { combineUnsubscribes, type Unsubscribe } from '../../../shared/services/subscription';
import { watchReconnection } from '../../../store/networkStore';
import { usePositionStore } from '../../../store/positionStore';
import { loadRoads } from '../roads/loadRoads';
import { RoadTracker } from '../roads/RoadTracker';
import { FixFilter } from './FixFilter';
import { HeadingSelector } from './HeadingSelector';
import { updateLastArea } from './lastAreaStore';
import { startPermissionChecks } from './locationPermission';

export const STALE_FIX_TIMEOUT_MS = 10_000;

/** Keeps the position store current for as long as the location permission is granted. */
export function startPositionTracking(): Unsubscribe {
  let stopSensors: Unsubscribe | undefined;
  usePositionStore.setState(usePositionStore.getInitialState());

  const unsubscribe = usePositionStore.subscribe(({ permission }, previousState) => {
    if (permission === previousState.permission) {
      return;
    }
    if (permission === 'granted') {
      stopSensors = startSensors();
    } else {
      stopSensors?.();
      stopSensors = undefined;
      usePositionStore.setState({ ...usePositionStore.getInitialState(), permission });
    }
  });

  return combineUnsubscribes([
    startPermissionChecks(),
    // The subscription above then stops the sensors and clears the position.
    () => usePositionStore.setState({ permission: 'unknown' }),
    unsubscribe,
  ]);
}

function startSensors(): Unsubscribe {
  const { location, compass } = getServices();
  const fixFilter = new FixFilter();
  const headingSelector = new HeadingSelector();
  const roadTracker = new RoadTracker(loadRoads, roadState => usePositionStore.setState(roadState));
  let staleTimer: ReturnType<typeof setTimeout> | undefined;

  function handleFix(fix: PositionFix): void {
    if (!fixFilter.acceptFix(fix)) {
      return;
    }
    clearTimeout(staleTimer);
    staleTimer = setTimeout(
      () => usePositionStore.setState({ isStale: true }),
      STALE_FIX_TIMEOUT_MS,
    );
    updateLastArea(fix);
    headingSelector.addFix(fix);
    const headingDeg = headingSelector.getHeadingDeg();
    usePositionStore.setState({ fix, isStale: false, headingDeg, ...roadTracker.trackFix(fix) });
  }

  function handleCompassReading(compassDeg: number): void {
    headingSelector.addCompassReading(compassDeg);
    const headingDeg = headingSelector.getHeadingDeg();
    if (headingDeg !== usePositionStore.getState().headingDeg) {
      usePositionStore.setState({ headingDeg });
    }
  }

  return combineUnsubscribes([
    location.watchPosition(handleFix),
    compass.watchHeading(handleCompassReading),
    watchReconnection(() => roadTracker.retryFailedCells()),
    () => roadTracker.stop(),
    () => clearTimeout(staleTimer),
  ]);
}
