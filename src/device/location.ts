import Geolocation, { type GeolocationOptions } from '@react-native-community/geolocation';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { colors } from '../shared/constants/theme';
import type {
  BackgroundNotification,
  LocationService,
  PositionFix,
} from '../shared/services/positioning';
import type { Unsubscribe } from '../shared/services/subscription';
import { startBackgroundTimers, stopBackgroundTimers } from './backgroundTimers';

const TRIP_TASK_NAME = 'tripLocationUpdates';
const FIX_INTERVAL_MS = 1000;
/** During a trip two sources report each position. The first report is used. */
const MIN_FIX_SPACING_MS = 500;
/** A fix that is older than the last by more than this follows a change of the clock. */
const MAX_DELIVERY_DELAY_MS = 30_000;
export const WATCHER_RESTART_DELAY_MS = 5000;

const WATCH_OPTIONS: GeolocationOptions = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  interval: FIX_INTERVAL_MS,
  fastestInterval: MIN_FIX_SPACING_MS,
  maximumAge: 0,
};

/** iOS reports an unknown value as negative. Android reports an unknown speed and course as 0. */
function toPositionFix({ coords, timestamp }: Location.LocationObject): PositionFix | null {
  const { accuracy, speed, heading } = coords;
  if (accuracy === null || accuracy < 0) {
    return null;
  }
  const speedMps = speed !== null && speed >= 0 ? speed : null;
  const hasCourse = speedMps !== 0 && heading !== null && heading >= 0;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: accuracy,
    speedMps,
    headingDeg: hasCourse ? heading : null,
    at: Math.round(timestamp),
  };
}

/**
 * The geolocation watcher serves the open app. A trip adds expo-location's task, which is what
 * holds Android's foreground service and iOS's background session.
 */
export class DeviceLocation implements LocationService {
  private readonly listeners = new Set<(fix: PositionFix) => void>();
  private watchId = 0;
  private restartTimer: ReturnType<typeof setTimeout> | undefined;
  private lastFixAt = 0;
  private isTripTaskRequested = false;

  constructor() {
    Geolocation.setRNConfiguration({
      skipPermissionRequests: true,
      enableBackgroundLocationUpdates: false,
      // "auto" never picks Play Services, and "playServices" falls back when they are absent.
      locationProvider: 'playServices',
    });
    defineTask<{ locations: Location.LocationObject[] }>(
      TRIP_TASK_NAME,
      async ({ data, error }) => {
        if (!this.isTripTaskRequested) {
          // The system revives the task of an app that was killed during a trip.
          await this.stopBackgroundUpdates();
        } else if (!error) {
          data.locations.forEach(location => this.emitFix(location));
        }
      },
    );
  }

  watchPosition(onFix: (fix: PositionFix) => void): Unsubscribe {
    // The library supports one watcher: a second one's id can collide with the first.
    if (this.listeners.size === 0) {
      this.startWatcher();
    }
    this.listeners.add(onFix);
    return () => {
      if (this.listeners.delete(onFix) && this.listeners.size === 0) {
        this.stopWatcher();
      }
    };
  }

  async startBackgroundUpdates({ title, body }: BackgroundNotification): Promise<void> {
    this.isTripTaskRequested = true;
    startBackgroundTimers();
    await Location.startLocationUpdatesAsync(TRIP_TASK_NAME, {
      accuracy: Location.Accuracy.BestForNavigation,
      // AutomotiveNavigation would snap positions to the roads that are open to the public.
      activityType: Location.ActivityType.OtherNavigation,
      timeInterval: FIX_INTERVAL_MS,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        notificationColor: colors.background,
      },
    });
  }

  async stopBackgroundUpdates(): Promise<void> {
    this.isTripTaskRequested = false;
    stopBackgroundTimers();
    const isTaskRunning = await Location.hasStartedLocationUpdatesAsync(TRIP_TASK_NAME);
    // A trip may have started during the await.
    if (isTaskRunning && !this.isTripTaskRequested) {
      await Location.stopLocationUpdatesAsync(TRIP_TASK_NAME);
    }
  }

  private startWatcher(): void {
    this.watchId = Geolocation.watchPosition(
      location => {
        clearTimeout(this.restartTimer);
        this.emitFix(location);
      },
      () => this.scheduleWatcherRestart(),
      WATCH_OPTIONS,
    );
  }

  private stopWatcher(): void {
    clearTimeout(this.restartTimer);
    Geolocation.clearWatch(this.watchId);
  }

  /** An Android watcher that starts while location is switched off reports one error and ends. */
  private scheduleWatcherRestart(): void {
    clearTimeout(this.restartTimer);
    this.restartTimer = setTimeout(() => {
      this.stopWatcher();
      this.startWatcher();
    }, WATCHER_RESTART_DELAY_MS);
  }

  private emitFix(location: Location.LocationObject): void {
    const fix = toPositionFix(location);
    if (fix && !this.isRepeat(fix)) {
      this.lastFixAt = fix.at;
      this.listeners.forEach(listener => listener(fix));
    }
  }

  private isRepeat(fix: PositionFix): boolean {
    const elapsedMs = fix.at - this.lastFixAt;
    return elapsedMs < MIN_FIX_SPACING_MS && elapsedMs > -MAX_DELIVERY_DELAY_MS;
  }
}
