import type { Unsubscribe } from './subscription';

export interface PositionFix {
  lat: number;
  lon: number;
  accuracyM: number;
  /** Null when the receiver reports no speed. */
  speedMps: number | null;
  /** Course over ground, clockwise from true north. Null when the receiver reports none. */
  headingDeg: number | null;
  /** Milliseconds since the epoch. */
  at: number;
}

export interface BackgroundNotification {
  title: string;
  body: string;
}

export interface LocationService {
  /** Delivers about one fix a second. Requires the location permission. */
  watchPosition(onFix: (fix: PositionFix) => void): Unsubscribe;
  /** Keeps fixes and audio running with the screen off. Android shows `notification` meanwhile. */
  startBackgroundUpdates(notification: BackgroundNotification): Promise<void>;
  stopBackgroundUpdates(): Promise<void>;
}

export interface CompassService {
  /** Delivers degrees clockwise from north. Never calls `onHeading` on a phone with no compass. */
  watchHeading(onHeading: (headingDeg: number) => void): Unsubscribe;
}

export type PermissionStatus = 'granted' | 'refused';

export interface PermissionService {
  /** Reads the foreground location permission without prompting. */
  checkLocation(): Promise<PermissionStatus>;
  requestLocation(): Promise<PermissionStatus>;
  requestBackgroundLocation(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
