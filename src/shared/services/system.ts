import type { Unsubscribe } from './subscription';

export interface AppConfig {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
  /** Identifies this phone in the administrator's list of devices. */
  deviceName: string;
  /** The deep link that ends a work sign-in, as listed in the server's SSO_REDIRECT_URIS. */
  ssoRedirectUri: string;
}

export type ShareOutcome = 'shared' | 'cancelled';

export interface ShareService {
  shareText(text: string): Promise<ShareOutcome>;
}

export interface ClipboardService {
  setText(text: string): void;
}

export interface LinkService {
  /** Returns the URL that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  watchUrls(onUrl: (url: string) => void): Unsubscribe;
  /** Opens `url` in the system browser. */
  openUrl(url: string): Promise<void>;
}

export interface KeepAwakeService {
  setEnabled(isEnabled: boolean): void;
}

export interface CryptoService {
  createUuid(): string;
  getRandomBytes(byteCount: number): Uint8Array;
  computeSha256Base64(text: string): Promise<string>;
}

/** Breadcrumbs are a closed set of names, so none can carry a coordinate or an address. */
export type Breadcrumb =
  | 'route.requested'
  | 'route.computedOnline'
  | 'route.computedOffline'
  | 'route.failed'
  | 'share.opened'
  | 'share.sent'
  | 'share.copied'
  | 'share.cancelled';

export interface CrashReporter {
  captureError(error: unknown): void;
  addBreadcrumb(breadcrumb: Breadcrumb): void;
}
