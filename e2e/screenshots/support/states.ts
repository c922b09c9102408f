import type { Page } from '@playwright/test';
import { createRouteLine, getPointAt } from '../../../src/features/routing/routeLine';
import type { Route } from '../../../src/shared/api/generated';
import { API_URL } from '../../support/environment';
import { test as base } from '../../support/fixtures';
import { setMapTheme } from './capture';

export const LONG_ROAD_NAME = 'Ffordd Caergybi / Holyhead Road, Llanfairpwllgwyngyll';
export const LONG_PLACE_NAME = 'Ysgol Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch';

/** Guidance smooths its progress, and the camera rests only once that has converged. */
const CONVERGENCE_FIX_COUNT = 100;
const FROZEN_FIX_INTERVAL_MS = 1500;

/** The end-to-end fixtures, with the night map whatever the time of day. */
export const test = base.extend({
  signedInApp: async ({ signedInApp }, provide) => {
    await setMapTheme(signedInApp, 'night');
    await provide(signedInApp);
  },
});

export async function waitForText(page: Page, text: string | RegExp): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}

export async function openLink(page: Page, url: string): Promise<void> {
  await page.evaluate(link => window.previewServices.links.incomingUrls.emit(link), url);
}

/** Leaves each request for `path` unanswered, which holds a loading state. */
export async function stallRequests(page: Page, path: string): Promise<void> {
  await page.route(API_URL + path, () => undefined);
}

export async function failRequests(
  page: Page,
  path: string,
  { status, code } = { status: 429, code: 'rate_limited' },
): Promise<void> {
  await page.route(API_URL + path, route =>
    route.fulfill({ status, json: { error: { code, message: 'Injected failure' } } }),
  );
}

/** Gives each field named in `overrides` that value, at any depth of the responses for `path`. */
export async function overrideResponseFields(
  page: Page,
  path: string,
  overrides: Record<string, unknown>,
): Promise<void> {
  await page.route(API_URL + path, async route => {
    const response = await route.fetch();
    const body = JSON.stringify(
      await response.json(),
      (key, value: unknown) => overrides[key] ?? value,
    );
    await route.fulfill({ response, body });
  });
}

/** Repeats one fix with timestamps 1 ms apart, so the vehicle shows a speed but does not advance. */
export async function freezeVehicle(
  page: Page,
  route: Route,
  { distanceM, speedMps }: { distanceM: number; speedMps: number },
): Promise<void> {
  const pose = getPointAt(createRouteLine(route), distanceM);
  await page.evaluate(
    async ({ fix, initialFixCount, intervalMs }) => {
      const { fixes } = window.previewServices.location;
      let at = Date.now();
      window.simulator.configure({ hasSignal: false });
      clearInterval(window.frozenFixTimer);
      window.frozenFixTimer = window.setInterval(
        () => fixes.emit({ ...fix, at: ++at }),
        intervalMs,
      );
      for (let fixCount = 0; fixCount < initialFixCount; fixCount += 1) {
        fixes.emit({ ...fix, at: ++at });
        // Renders each fix, because the driven part of the route ends at the previous one.
        await Promise.resolve();
      }
    },
    {
      fix: { ...pose, speedMps, accuracyM: 8 },
      initialFixCount: CONVERGENCE_FIX_COUNT,
      intervalMs: FROZEN_FIX_INTERVAL_MS,
    },
  );
}

export async function stopFrozenFixes(page: Page): Promise<void> {
  await page.evaluate(() => clearInterval(window.frozenFixTimer));
}

declare global {
  interface Window {
    frozenFixTimer?: number;
  }
}
