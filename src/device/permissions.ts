import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  requestMultiple,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type { PermissionService, PermissionStatus } from '../shared/services/positioning';
import type { KeyValueStorage } from '../shared/services/storage';

const { ANDROID, IOS } = PERMISSIONS;

/** A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
const FULL_ACCURACY_PURPOSE_KEY = 'Navigation';
const BACKGROUND_REQUESTED_KEY = 'device/backgroundLocationRequested';

function toPermissionStatus(status: SystemStatus): PermissionStatus {
  return status === 'granted' ? 'granted' : 'refused';
}

async function requestIosLocation(): Promise<SystemStatus> {
  const status = await request(IOS.LOCATION_WHEN_IN_USE);
  if (status === 'granted') {
    // iOS may decline to show this prompt. Approximate fixes then appear as "Low accuracy".
    await requestLocationAccuracy({ purposeKey: FULL_ACCURACY_PURPOSE_KEY }).catch(() => undefined);
  }
  return status;
}

/** Android ignores a request for precise location that does not include approximate location. */
async function requestAndroidLocation(): Promise<SystemStatus> {
  const statuses = await requestMultiple([
    ANDROID.ACCESS_FINE_LOCATION,
    ANDROID.ACCESS_COARSE_LOCATION,
  ]);
  return statuses[ANDROID.ACCESS_FINE_LOCATION];
}

export function createDevicePermissions(storage: KeyValueStorage): PermissionService {
  const isIos = Platform.OS === 'ios';
  const foregroundPermission = isIos ? IOS.LOCATION_WHEN_IN_USE : ANDROID.ACCESS_FINE_LOCATION;
  const backgroundPermission = isIos ? IOS.LOCATION_ALWAYS : ANDROID.ACCESS_BACKGROUND_LOCATION;

  return {
    checkLocation: () => check(foregroundPermission).then(toPermissionStatus),
    requestLocation: () =>
      (isIos ? requestIosLocation() : requestAndroidLocation()).then(toPermissionStatus),

    // The prompt covers guidance, and Android's leaves the app, so it appears on one trip only.
    async requestBackgroundLocation() {
      if (await storage.getItem(BACKGROUND_REQUESTED_KEY)) {
        return toPermissionStatus(await check(backgroundPermission));
      }
      await storage.setItem(BACKGROUND_REQUESTED_KEY, 'true');
      return toPermissionStatus(await request(backgroundPermission));
    },

    openSettings: () => openSettings(),
  };
}
