import type { Page } from '@playwright/test';
import { getButton } from './app';
import { API_URL } from './environment';

export async function signInToConsole(page: Page, email: string): Promise<void> {
  await page.goto(`${API_URL}/console`);
  await page.getByLabel('Work email').fill(email);
  await getButton(page, 'Continue').click();
  await getButton(page, 'Sign in').click();
  await page.getByRole('link', { name: 'Overview', exact: true }).waitFor();
}

export async function openConsoleLink(page: Page, name: string): Promise<void> {
  await page.getByRole('link', { name, exact: true }).click();
  await page.waitForLoadState();
}
