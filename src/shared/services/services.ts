import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';
import type { SpeechService, ToneService } from './audio';
import type { Billing } from './billing';
import type { FileService } from './files';
import type { MapViewProps } from './mapView';
import type { NetworkService, OpenSocket } from './network';
import type { CompassService, LocationService, PermissionService } from './positioning';
import type { KeyValueStorage, TokenStorage } from './storage';
import type {
  AppConfig,
  ClipboardService,
  CrashReporter,
  CryptoService,
  KeepAwakeService,
  LinkService,
  ShareService,
} from './system';
import type { TilePackService } from './tilePacks';

/** Everything that the app needs from outside. The entry point supplies the implementations. */
export interface Services {
  config: AppConfig;
  httpClient: AxiosInstance;
  openSocket: OpenSocket;
  network: NetworkService;
  MapView: ComponentType<MapViewProps>;
  tilePacks: TilePackService;
  location: LocationService;
  compass: CompassService;
  permissions: PermissionService;
  speech: SpeechService;
  tone: ToneService;
  share: ShareService;
  clipboard: ClipboardService;
  tokenStorage: TokenStorage;
  keyValueStorage: KeyValueStorage;
  files: FileService;
  links: LinkService;
  keepAwake: KeepAwakeService;
  crypto: CryptoService;
  billing: Billing;
  crashReporter: CrashReporter;
}

// Held in the module, not in a React context, because guidance runs with no screen mounted.
let currentServices: Services | undefined;

export function setServices(services: Services): void {
  currentServices = services;
}

export function getServices(): Services {
  if (!currentServices) {
    throw new Error('getServices() was called before setServices()');
  }
  return currentServices;
}

export function captureError(error: unknown): void {
  getServices().crashReporter.captureError(error);
}
