import type { Page } from '@playwright/test';
import { getButton, getTab, openApp, setOnline } from './support/app';
import { APP_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { signInByEmail } from './support/signIn';

const GRID_REFERENCE = 'TQ 25290 81760';

async function searchFor(page: Page, text: string): Promise<void> {
  await getTab(page, 'Search').click();
  await page.getByRole('searchbox').fill(text);
}

async function expectPreviewToShow(page: Page, text: string): Promise<void> {
  await expect(page.getByRole('searchbox')).toBeHidden();
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

test(
  'check 7: three words open Destination Preview with their coordinates',
  { tag: '@acceptance' },
  async ({ signedInApp: app }) => {
    await searchFor(app, 'filled.count.soap');

    await app.getByRole('searchbox').press('Enter');

    await expectPreviewToShow(app, '51.52085, -0.19552');
  },
);

test.describe('search', { tag: '@search' }, () => {
  test('an unmapped house number gives the street', async ({ signedInApp: app }) => {
    await searchFor(app, '9999 high st');

    await expect(getButton(app, /^High Street.*Street only/)).toBeVisible();
  });

  test('Nearest A&E lists a hospital with its driving time', async ({ signedInApp: app }) => {
    await getTab(app, 'Search').click();

    await getButton(app, /^Nearest A&E/).click();

    await expect(getButton(app, /Hospital.*\d\s(min|s)/)).toBeVisible();
  });

  test('a geo: link opens Destination Preview from a cold start', async ({ signedInApp: app }) => {
    await app.goto(`${APP_URL}&link=${encodeURIComponent('geo:51.52,-0.195')}`);

    await expectPreviewToShow(app, '51.52000, -0.19500');
  });

  test('a place used offline reaches another phone', async ({
    signedInApp: app,
    email,
    browser,
  }) => {
    await setOnline(app, false);
    await searchFor(app, GRID_REFERENCE);
    await app.getByRole('searchbox').press('Enter');
    const upload = app.waitForResponse(response =>
      Boolean(
        response.url().endsWith('/sync') && response.request().postData()?.includes(GRID_REFERENCE),
      ),
    );
    await setOnline(app, true);
    await upload;

    await using otherPhone = await browser.newPage();
    await openApp(otherPhone);
    await signInByEmail(otherPhone, email);
    await getTab(otherPhone, 'Search').click();

    await expect(getButton(otherPhone, `Options for ${GRID_REFERENCE}`)).toBeVisible();
  });
});
