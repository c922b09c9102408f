import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { configureApiClient } from '../../src/shared/api/client';
import { setServices, type Services } from '../../src/shared/services/services';
import type { CryptoService } from '../../src/shared/services/system';
import { FakeBilling } from '../FakeBilling';
import { FakeNetwork } from '../standIns/FakeNetwork';
import { MemoryFiles } from '../standIns/MemoryFiles';
import { FakeCompass, FakeLocation, FakePermissions } from '../standIns/positioning';
import {
  RecordingClipboard,
  RecordingCrashReporter,
  RecordingKeepAwake,
  RecordingLinks,
  RecordingShare,
  RecordingSpeech,
  RecordingTone,
} from '../standIns/recorders';
import { createTokenStorage, MemoryStorage } from '../standIns/storage';
import { FakeMapView } from './FakeMapView';
import { FakeTilePacks } from './FakeTilePacks';
import { InMemoryServer, TEST_API_URL } from './InMemoryServer';

const nodeCrypto: CryptoService = {
  createUuid: () => randomUUID(),
  getRandomBytes: byteCount => randomBytes(byteCount),
  computeSha256Base64: text => Promise.resolve(createHash('sha256').update(text).digest('base64')),
};

export function computeSha256Hex(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

/** The stand-ins of one Jest test, with their concrete types. */
export class TestServices implements Services {
  readonly server = new InMemoryServer();
  readonly config = {
    apiUrl: TEST_API_URL,
    appVersion: '1.0.0',
    deviceName: 'Test phone',
    ssoRedirectUri: 'uk.clearway.app://sso',
  };
  readonly network = new FakeNetwork();
  readonly httpClient = this.network.createHttpClient(this.server.sendRequest);
  readonly openSocket = this.network.wrapOpenSocket(this.server.openSocket);
  readonly MapView = FakeMapView;
  readonly tilePacks = new FakeTilePacks();
  readonly location = new FakeLocation();
  readonly compass = new FakeCompass();
  readonly permissions = new FakePermissions();
  readonly speech = new RecordingSpeech();
  readonly tone = new RecordingTone();
  readonly share = new RecordingShare();
  readonly clipboard = new RecordingClipboard();
  readonly keyValueStorage = new MemoryStorage();
  readonly tokenStorage = createTokenStorage(new MemoryStorage());
  readonly files = new MemoryFiles(this.httpClient, bytes =>
    Promise.resolve(computeSha256Hex(bytes)),
  );
  readonly links = new RecordingLinks();
  readonly keepAwake = new RecordingKeepAwake();
  readonly crypto = nodeCrypto;
  readonly billing = new FakeBilling();
  readonly crashReporter = new RecordingCrashReporter();
}

/** Installs fresh stand-ins for a test of one module or screen, without starting the runtime. */
export function installTestServices(): TestServices {
  const services = new TestServices();
  setServices(services);
  configureApiClient(services);
  return services;
}
