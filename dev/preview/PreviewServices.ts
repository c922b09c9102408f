import axios from 'axios';
import { openWebSocket } from '../../src/shared/services/network';
import type { Services } from '../../src/shared/services/services';
import { FakeBilling } from '../FakeBilling';
import { FakeNetwork } from '../standIns/FakeNetwork';
import { FakeCompass, FakeLocation, FakePermissions } from '../standIns/positioning';
import { RecordingKeepAwake, RecordingShare, RecordingTone } from '../standIns/recorders';
import { createTokenStorage } from '../standIns/storage';
import {
  browserCrypto,
  BrowserSpeech,
  browserStorage,
  ConsoleCrashReporter,
} from './browserAdapters';
import { BrowserClipboard } from './BrowserClipboard';
import { BrowserFiles } from './BrowserFiles';
import { BrowserLinks } from './BrowserLinks';
import { browserTilePacks } from './map/browserTilePacks';
import { MapLibreView } from './map/MapLibreView';

const apiPort =
  new URLSearchParams(location.search).get('apiPort') ?? process.env.EXPO_PUBLIC_API_PORT;

/** The stand-ins of the browser preview. The control panel and Playwright operate them. */
export class PreviewServices implements Services {
  readonly config = {
    apiUrl: `http://localhost:${apiPort}`,
    appVersion: 'preview',
    deviceName: 'Browser preview',
    ssoRedirectUri: `${location.origin}/sso.html`,
  };
  readonly network = new FakeNetwork();
  readonly httpClient = this.network.createHttpClient(axios.getAdapter('xhr'));
  readonly openSocket = this.network.wrapOpenSocket(openWebSocket);
  readonly MapView = MapLibreView;
  readonly tilePacks = browserTilePacks;
  readonly location = new FakeLocation();
  readonly compass = new FakeCompass();
  readonly permissions = new FakePermissions();
  readonly speech = new BrowserSpeech();
  readonly tone = new RecordingTone();
  readonly share = new RecordingShare();
  readonly clipboard = new BrowserClipboard();
  readonly keyValueStorage = browserStorage;
  readonly tokenStorage = createTokenStorage(browserStorage);
  readonly files = new BrowserFiles(this.httpClient);
  readonly links = new BrowserLinks();
  readonly keepAwake = new RecordingKeepAwake();
  readonly crypto = browserCrypto;
  readonly billing = new FakeBilling();
  readonly crashReporter = new ConsoleCrashReporter();
}

declare global {
  interface Window {
    /** Set in the window that runs the app. */
    previewServices: PreviewServices;
  }
}
