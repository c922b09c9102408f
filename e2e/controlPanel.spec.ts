import { expect, test, type FrameLocator, type Page } from '@playwright/test';
import { createEmailAddress } from './support/accounts';
import { COLD_BUNDLE_TIMEOUT_MS, getButton } from './support/app';
import { APP_URL, PREVIEW_URL } from './support/environment';

let phone: FrameLocator;

test.use({ viewport: { width: 1280, height: 720 } });
test.describe.configure({ timeout: COLD_BUNDLE_TIMEOUT_MS });

test.beforeEach(async ({ page }) => {
  const workbenchUrl = new URL(APP_URL);
  workbenchUrl.searchParams.delete('view');
  await page.routeWebSocket(
    url => url.host === new URL(PREVIEW_URL).host,
    () => undefined,
  );
  await expect(() => page.goto(workbenchUrl.href)).toPass();
  phone = page.frameLocator('iframe');
  await phone.getByText('Sign in with email').waitFor({ timeout: COLD_BUNDLE_TIMEOUT_MS });
});

async function pressPhoneButton(name: string): Promise<void> {
  await phone.getByRole('button', { name, exact: true }).click();
}

async function signInWithPanelCode(page: Page): Promise<void> {
  await pressPhoneButton('Sign in with email');
  await phone.getByLabel('Email address').fill(createEmailAddress());
  await pressPhoneButton('Send code');
  const code = await page
    .getByLabel('Latest code')
    .getByText(/^\d{6}$/)
    .innerText();
  await phone.getByLabel('Six-digit code').fill(code);
  await phone.getByRole('textbox', { name: 'Name' }).fill('Medic 1');
  await pressPhoneButton('Save vehicle');
}

test('the phone fits the window in both orientations', async ({ page }) => {
  for (const name of ['Landscape', 'Portrait']) {
    await page.getByRole('radio', { name }).check();
    await expect(page.locator('.phone')).toBeInViewport({ ratio: 0.99 });
  }
});

test('a sample trip is driven with its prompts listed, and can be paused', async ({ page }) => {
  await signInWithPanelCode(page);
  await getButton(page, 'Bus gate').click();
  await pressPhoneButton('Start');

  await expect(page.getByRole('region', { name: 'Spoken prompts' })).toContainText('Bus gate');
  await getButton(page, 'Pause').click();
  await expect(getButton(page, 'Drive')).toBeVisible();
});

test('an ended plan is bought again from the stand-in store', async ({ page }) => {
  await signInWithPanelCode(page);
  await getButton(page, /Paywall/).click();
  await phone.getByRole('button', { name: /^Subscribe/ }).click();

  await expect(phone.getByRole('tab', { name: 'Map' })).toBeVisible();
});

test('the position and the switches reach the app', async ({ page }) => {
  await signInWithPanelCode(page);

  await page.getByRole('textbox', { name: 'Position' }).fill('Tennyson Avenue');
  await getButton(page, 'Move').click();
  await expect(phone.getByRole('heading', { name: 'Tennyson Avenue' })).toBeVisible();

  await page.getByRole('switch', { name: 'Network' }).uncheck();
  await expect(phone.getByRole('status').filter({ hasText: 'Offline' })).toBeVisible();

  await page.getByRole('switch', { name: 'Location permission' }).uncheck();
  await expect(phone.getByText('Location is turned off')).toBeVisible();
});
