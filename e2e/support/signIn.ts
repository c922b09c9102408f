import type { Page } from '@playwright/test';
import { getEmailCode } from './accounts';
import { expectMapToBeOpen, getButton } from './app';

interface VehicleOptions {
  name?: string;
  vehicleClass?: 'Car' | 'Van' | 'Ambulance' | 'Fire appliance';
  width?: string;
  height?: string;
  /** The state of each switch to change, by its label, e.g. `{ 'Bus gates': false }`. */
  switches?: Record<string, boolean>;
}

export async function signInByEmail(page: Page, email: string): Promise<void> {
  await getButton(page, 'Sign in with email').click();
  await page.getByLabel('Email address').fill(email);
  await getButton(page, 'Send code').click();
  const codeInput = page.getByLabel('Six-digit code');
  await codeInput.waitFor();
  await codeInput.fill(await getEmailCode(email));
}

/** Goes through the local OIDC provider in a second tab, which stands in for the system browser. */
export async function signInWithWorkAccount(page: Page, email: string): Promise<void> {
  await getButton(page, 'Sign in with work account').click();
  await page.getByLabel('Work email address').fill(email);
  const providerPage = page.waitForEvent('popup');
  await getButton(page, 'Continue').click();
  await getButton(await providerPage, 'Sign in').click({ noWaitAfter: true });
}

/** Fills in the open vehicle form, saves it and waits for Map. */
export async function saveVehicle(
  page: Page,
  { name = 'Medic 1', vehicleClass, width, height, switches = {} }: VehicleOptions = {},
): Promise<void> {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  if (vehicleClass) {
    await page.getByRole('radio', { name: vehicleClass, exact: true }).click();
  }
  if (width) {
    await page.getByLabel('Width in metres').fill(width);
  }
  if (height) {
    await page.getByLabel('Height in metres').fill(height);
  }
  for (const [label, isChecked] of Object.entries(switches)) {
    await page.getByRole('switch', { name: label }).setChecked(isChecked);
  }
  await getButton(page, 'Save vehicle').click();
  await expectMapToBeOpen(page);
}
