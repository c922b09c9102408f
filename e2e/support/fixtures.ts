import { test as base, expect, type Page } from '@playwright/test';
import { createEmailAddress } from './accounts';
import { COLD_BUNDLE_TIMEOUT_MS, openApp } from './app';
import { saveVehicle, signInByEmail } from './signIn';

interface Fixtures {
  /** The app on Welcome. The test fails if the page throws or the app reports a crash. */
  app: Page;
  /** A personal address that no other test uses. */
  email: string;
  /** The app on Map, signed in as `email`, with the ambulance "Medic 1" active. */
  signedInApp: Page;
}

export const test = base.extend<Fixtures>({
  app: [
    async ({ page }, provide) => {
      const pageErrors: string[] = [];
      page.on('pageerror', error => pageErrors.push(error.stack ?? error.message));
      await openApp(page);
      await provide(page);
      const reportedErrors = await page.evaluate(() =>
        window.previewServices.crashReporter.errors.map(String),
      );
      expect([...pageErrors, ...reportedErrors]).toEqual([]);
    },
    { timeout: COLD_BUNDLE_TIMEOUT_MS },
  ],
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  email: ({}, provide) => provide(createEmailAddress()),
  signedInApp: async ({ app, email }, provide) => {
    await signInByEmail(app, email);
    await saveVehicle(app);
    await provide(app);
  },
});

export { expect };
