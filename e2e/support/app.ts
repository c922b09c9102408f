import { expect, type CDPSession, type Locator, type Page } from '@playwright/test';
import type { EdgePadding } from '../../src/shared/services/mapView';
import { APP_URL, PREVIEW_URL } from './environment';

export const COLD_BUNDLE_TIMEOUT_MS = 300_000;

const PHONE_INSETS = { top: 47, bottom: 24 };

/** One for each page, because an override lasts only as long as the session that set it. */
const devToolsSessions = new WeakMap<Page, CDPSession>();

/** Opens the preview with a phone's insets, and without the reloads that a source edit causes. */
export async function openApp(page: Page): Promise<void> {
  await page.routeWebSocket(
    url => url.host === new URL(PREVIEW_URL).host,
    () => undefined,
  );
  await setSafeAreaInsets(page, PHONE_INSETS);
  // The API can be up before Metro listens.
  await expect(() => page.goto(APP_URL, { timeout: COLD_BUNDLE_TIMEOUT_MS })).toPass({
    timeout: COLD_BUNDLE_TIMEOUT_MS,
  });
  await page.waitForFunction(() => 'previewServices' in window);
}

export async function setSafeAreaInsets(page: Page, insets: Partial<EdgePadding>): Promise<void> {
  const session = devToolsSessions.get(page) ?? (await page.context().newCDPSession(page));
  devToolsSessions.set(page, session);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: { top: 0, right: 0, bottom: 0, left: 0, ...insets },
  });
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getTab(page: Page, name: 'Map' | 'Search' | 'Offline' | 'Account'): Locator {
  return page.getByRole('tab', { name, exact: true });
}

export async function expectMapToBeOpen(page: Page): Promise<void> {
  await expect(getTab(page, 'Map')).toHaveAttribute('aria-selected', 'true');
}

export async function setOnline(page: Page, isOnline: boolean): Promise<void> {
  await page.evaluate(value => window.previewServices.network.setOnline(value), isOnline);
}
