import type { PermissionStatus } from '../../../shared/services/positioning';
import { captureError, getServices } from '../../../shared/services/services';
import type { Unsubscribe } from '../../../shared/services/subscription';
import { watchForeground } from '../../../shared/utils/appState';
import { usePositionStore } from '../../../store/positionStore';

export function checkLocationPermission(): Promise<void> {
  return storePermission(getServices().permissions.checkLocation());
}

/** Shows the system's prompt, unless the user has already answered it for good. */
export function requestLocationPermission(): Promise<void> {
  return storePermission(getServices().permissions.requestLocation());
}

export function openLocationSettings(): void {
  getServices().permissions.openSettings().catch(captureError);
}

/** Checks the permission now and on each return to the app, for instance from Settings. */
export function startPermissionChecks(): Unsubscribe {
  void checkLocationPermission();
  return watchForeground(() => void checkLocationPermission());
}

async function storePermission(status: Promise<PermissionStatus>): Promise<void> {
  const permission = await status.catch((error: unknown): PermissionStatus => {
    captureError(error);
    return 'refused';
  });
  usePositionStore.setState({ permission });
}
