import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import axios from 'axios';
import { Platform } from 'react-native';
import appManifest from '../../app.json';
import { openWebSocket } from '../shared/services/network';
import type { Services } from '../shared/services/services';
import { unavailableBilling } from './billing';
import { readBuildSettings } from './buildSettings';
import { deviceCompass } from './compass';
import { createCrashReporter } from './crashReporter';
import { deviceCrypto } from './crypto';
import { deviceFiles } from './files';
import { deviceKeepAwake } from './keepAwake';
import { deviceLinks } from './links';
import { DeviceLocation } from './location';
import { createMapboxView } from './map/MapboxView';
import { mapboxTilePacks } from './map/tilePacks';
import { createDeviceNetwork } from './network';
import { createDevicePermissions } from './permissions';
import { deviceShare } from './share';
import { createDeviceSpeech } from './speech';
import { deviceTokenStorage } from './tokenStorage';
import { createDeviceTone } from './tone';

function getDeviceName(): string {
  if (Platform.OS === 'android') {
    return `${Platform.constants.Manufacturer} ${Platform.constants.Model}`;
  }
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

/** Call while the bundle loads: the system can deliver a background task before any screen mounts. */
export function createDeviceServices(): Services {
  const settings = readBuildSettings();
  const crashReporter = createCrashReporter(settings.SENTRY_DSN, appManifest.expo.version);
  const keyValueStorage = createAsyncStorage('clearway');

  return {
    config: {
      apiUrl: settings.API_URL,
      appVersion: appManifest.expo.version,
      deviceName: getDeviceName(),
      ssoRedirectUri: 'uk.clearway.app://sso',
    },
    httpClient: axios.create(),
    openSocket: openWebSocket,
    network: createDeviceNetwork(),
    MapView: createMapboxView(settings.MAPBOX_ACCESS_TOKEN),
    tilePacks: mapboxTilePacks,
    location: new DeviceLocation(),
    compass: deviceCompass,
    permissions: createDevicePermissions(keyValueStorage),
    speech: createDeviceSpeech(crashReporter),
    tone: createDeviceTone(),
    share: deviceShare,
    clipboard: { setText: text => Clipboard.setString(text) },
    tokenStorage: deviceTokenStorage,
    keyValueStorage,
    files: deviceFiles,
    links: deviceLinks,
    keepAwake: deviceKeepAwake,
    crypto: deviceCrypto,
    billing: unavailableBilling,
    crashReporter,
  };
}
