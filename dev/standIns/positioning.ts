import type {
  CompassService,
  LocationService,
  PermissionService,
  PermissionStatus,
  PositionFix,
} from '../../src/shared/services/positioning';
import type { Unsubscribe } from '../../src/shared/services/subscription';
import { Emitter } from '../../src/shared/utils/Emitter';

export class FakeLocation implements LocationService {
  readonly fixes = new Emitter<PositionFix>();
  isUpdatingInBackground = false;

  watchPosition(onFix: (fix: PositionFix) => void): Unsubscribe {
    return this.fixes.subscribe(onFix);
  }

  startBackgroundUpdates(): Promise<void> {
    this.isUpdatingInBackground = true;
    return Promise.resolve();
  }

  stopBackgroundUpdates(): Promise<void> {
    this.isUpdatingInBackground = false;
    return Promise.resolve();
  }
}

export class FakeCompass implements CompassService {
  readonly headings = new Emitter<number>();

  watchHeading(onHeading: (headingDeg: number) => void): Unsubscribe {
    return this.headings.subscribe(onHeading);
  }
}

export class FakePermissions implements PermissionService {
  locationStatus: PermissionStatus = 'granted';
  backgroundLocationStatus: PermissionStatus = 'granted';
  backgroundRequestCount = 0;
  settingsOpenCount = 0;

  checkLocation(): Promise<PermissionStatus> {
    return Promise.resolve(this.locationStatus);
  }

  requestLocation(): Promise<PermissionStatus> {
    return Promise.resolve(this.locationStatus);
  }

  requestBackgroundLocation(): Promise<PermissionStatus> {
    this.backgroundRequestCount += 1;
    return Promise.resolve(this.backgroundLocationStatus);
  }

  openSettings(): Promise<void> {
    this.settingsOpenCount += 1;
    return Promise.resolve();
  }
}
