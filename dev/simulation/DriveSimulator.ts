import { RELOCATION_FIX_COUNT } from '../../src/features/map/position/FixFilter';
import {
  createRouteLine,
  getPointAt,
  projectOntoSegments,
  type Pose,
  type RouteLine,
} from '../../src/features/routing/routeLine';
import { getRemainingDurationS } from '../../src/features/routing/routeSegments';
import type { Position, Route } from '../../src/shared/api/generated';
import { combineUnsubscribes, type Unsubscribe } from '../../src/shared/services/subscription';
import { Emitter } from '../../src/shared/utils/Emitter';
import { createRuler, toLonLat, toPosition } from '../../src/shared/utils/geo';
import { getTrip, useTripStore } from '../../src/store/tripStore';
import type { FakeCompass, FakeLocation } from '../standIns/positioning';
import { addNoise, DEFAULT_ACCURACY_M, FIX_INTERVAL_MS } from './simulatedFixes';
import { findWrongTurnRoute } from './wrongTurn';

const STRAIGHT_SPEED_MPS = 13;
const MIN_ROUTE_SPEED_MPS = 5;
const SPEED_SAMPLE_DISTANCE_M = 50;
/** Where a route passes the vehicle twice, this selects the earlier pass. */
const JOIN_COST_PER_M = 0.002;

export interface SimulatorSettings {
  /** Null drives at the route's own speeds. */
  speedMps: number | null;
  /** Simulated seconds per real second while driving. */
  timeScale: number;
  /** The standard deviation of the position error on each axis. */
  noiseM: number;
  accuracyM: number;
  /** Without a signal the vehicle keeps moving but emits no fix. */
  hasSignal: boolean;
  /** Whether the vehicle sets off by itself when a trip starts. */
  drivesTrips: boolean;
}

export interface SimulatorState extends SimulatorSettings {
  pose: Pose | null;
  isDriving: boolean;
}

type Motion =
  | { type: 'parked' }
  | { type: 'straight' }
  | { type: 'route'; route: Route; line: RouteLine; distanceM: number };

/** A simulated vehicle. The app sees only the fixes and compass headings that it emits. */
export class DriveSimulator {
  readonly changes = new Emitter<SimulatorState>();
  private settings: SimulatorSettings = {
    speedMps: null,
    timeScale: 1,
    noiseM: 0,
    accuracyM: DEFAULT_ACCURACY_M,
    hasSignal: true,
    drivesTrips: true,
  };
  private pose: Pose | null = null;
  private motion: Motion = { type: 'parked' };
  private simulatedTimeMs = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly location: FakeLocation,
    private readonly compass: FakeCompass,
  ) {}

  /** Emits one fix per simulated second, and follows the running trip's route. */
  start(): Unsubscribe {
    this.scheduleStep();
    return combineUnsubscribes([
      () => clearTimeout(this.timer),
      useTripStore.subscribe(({ trip }, previous) => {
        if (trip?.route !== previous.trip?.route) {
          this.followTripRoute(trip?.route);
        }
      }),
    ]);
  }

  getState(): SimulatorState {
    return { ...this.settings, pose: this.pose, isDriving: this.motion.type !== 'parked' };
  }

  configure(changes: Partial<SimulatorSettings>): void {
    this.settings = { ...this.settings, ...changes };
    this.changes.emit(this.getState());
  }

  /** Parks the vehicle at a position. */
  setPosition({ lat, lon, headingDeg = 0 }: Position & { headingDeg?: number }): void {
    this.pose = { lat, lon, headingDeg };
    this.park();
    // The app drops a jump as an outlier until further fixes confirm it.
    for (let fixCount = 0; fixCount < RELOCATION_FIX_COUNT; fixCount += 1) {
      this.emitFix(0);
    }
  }

  /** Drives to the end of `route` from its point nearest to the vehicle. */
  drive(route: Route): void {
    const line = createRouteLine(route);
    this.setMotion({ type: 'route', route, line, distanceM: this.findDistanceAlong(line) });
  }

  /** Drives along the current heading, whether or not there is a road. */
  driveStraight(): void {
    this.setMotion({ type: 'straight' });
  }

  park(): void {
    this.setMotion({ type: 'parked' });
  }

  /** Leaves the trip's route along real roads. Resolves to false if no nearby road leads away. */
  async takeWrongTurn(): Promise<boolean> {
    const trip = getTrip();
    const route =
      trip && (await findWrongTurnRoute(trip, this.findDistanceAlong(createRouteLine(trip.route))));
    if (route) {
      this.drive(route);
    }
    return route !== null;
  }

  /** Advances by one simulated second. */
  step(): void {
    const speedMps = this.getSpeedMps();
    this.simulatedTimeMs += FIX_INTERVAL_MS;
    this.moveBy(speedMps);
    this.emitFix(speedMps);
    this.changes.emit(this.getState());
  }

  private emitFix(speedMps: number): void {
    this.simulatedTimeMs = Math.max(Date.now(), this.simulatedTimeMs);
    const { hasSignal, accuracyM, noiseM } = this.settings;
    if (this.pose && hasSignal) {
      const exactFix = { ...this.pose, accuracyM, speedMps, at: this.simulatedTimeMs };
      this.compass.headings.emit(this.pose.headingDeg);
      this.location.fixes.emit(addNoise(exactFix, noiseM, Math.random));
    }
  }

  private scheduleStep(): void {
    const timeScale = this.motion.type === 'parked' ? 1 : this.settings.timeScale;
    this.timer = setTimeout(() => {
      this.scheduleStep();
      this.step();
    }, FIX_INTERVAL_MS / timeScale);
  }

  private followTripRoute(route: Route | undefined): void {
    if (!route) {
      this.park();
    } else if (this.settings.drivesTrips || this.motion.type === 'route') {
      this.drive(route);
    }
  }

  private setMotion(motion: Motion): void {
    this.motion = motion;
    this.changes.emit(this.getState());
  }

  private findDistanceAlong(line: RouteLine): number {
    if (!this.pose) {
      return 0;
    }
    return projectOntoSegments(
      line.segments,
      this.pose,
      ({ offsetM, distanceM }) => offsetM + distanceM * JOIN_COST_PER_M,
    ).distanceM;
  }

  private getSpeedMps(): number {
    switch (this.motion.type) {
      case 'parked':
        return 0;
      case 'straight':
        return this.settings.speedMps ?? STRAIGHT_SPEED_MPS;
      case 'route':
        return this.settings.speedMps ?? getRouteSpeedMps(this.motion.route, this.motion.distanceM);
    }
  }

  private moveBy(stepM: number): void {
    const { motion, pose } = this;
    if (motion.type === 'route') {
      const distanceM = motion.distanceM + stepM;
      this.pose = getPointAt(motion.line, distanceM);
      this.motion = distanceM < motion.line.lengthM ? { ...motion, distanceM } : { type: 'parked' };
    } else if (motion.type === 'straight' && pose) {
      const point = createRuler(pose.lat).destination(toLonLat(pose), stepM, pose.headingDeg);
      this.pose = { ...pose, ...toPosition(point) };
    }
  }
}

/** Returns the router's mean speed over the stretch that starts at `distanceM`. */
function getRouteSpeedMps(route: Route, distanceM: number): number {
  const lengthM = Math.min(SPEED_SAMPLE_DISTANCE_M, route.distanceM - distanceM);
  const durationS =
    getRemainingDurationS(route, distanceM) - getRemainingDurationS(route, distanceM + lengthM);
  return Math.max(MIN_ROUTE_SPEED_MPS, lengthM / Math.max(1, durationS));
}
