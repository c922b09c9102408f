import type { Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { createOrganisation } from '../support/accounts';
import { getButton } from '../support/app';
import { openConsoleLink, signInToConsole } from '../support/console';
import { API_URL } from '../support/environment';
import { saveVehicle, signInWithWorkAccount } from '../support/signIn';
import { captureState } from './support/capture';
import { CONSOLE_DISPLAYS } from './support/displays';
import { test } from './support/states';

const ORGANISATION = { name: 'West Country Ambulance Service', seatLimit: 12 };

async function capturePage(page: Page, stateName: string): Promise<void> {
  await page.waitForLoadState();
  await captureState(page, stateName, CONSOLE_DISPLAYS);
}

async function chooseFile(page: Page, name: string, content: string | Buffer): Promise<void> {
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  await page.locator('input[type="file"]').setInputFiles(file);
}

test('sign-in, closures and street photos', async ({ page }) => {
  await page.goto(`${API_URL}/console`);
  await capturePage(page, 'sign-in');

  await signInToConsole(page, `admin@${await createOrganisation(ORGANISATION)}`);
  await openConsoleLink(page, 'Shared locations');
  await capturePage(page, 'shared-locations-empty');

  await openConsoleLink(page, 'Closures');
  await capturePage(page, 'closures-empty');

  await page.goto(`${API_URL}/console/traffic/search`);
  await page.getByRole('searchbox').fill('High Street');
  await getButton(page, 'Search').click();
  await capturePage(page, 'closure-search');

  await getButton(page, /^High Street/)
    .first()
    .click();
  await page.getByRole('checkbox').first().check();
  await page.getByLabel('Reason').fill('Burst water main');
  await capturePage(page, 'closure-editor');

  await getButton(page, 'Send to crews').click();
  await capturePage(page, 'closures');

  await openConsoleLink(page, 'Street photos');
  await chooseFile(page, 'entrance.jpg', 'Not a photo');
  await getButton(page, 'Upload').click();
  await capturePage(page, 'street-photos-rejected');

  const photo = execFileSync('uv', ['run', 'python', '-m', 'dev.street_scenes'], { cwd: 'server' });
  await chooseFile(page, 'entrance.jpg', photo);
  await getButton(page, 'Upload').click();
  await capturePage(page, 'street-photos');

  await getButton(page, /^Delete/)
    .first()
    .click();
  await capturePage(page, 'street-photo-delete');

  await page.goto(`${API_URL}/console/members/00000000-0000-0000-0000-000000000000`);
  await capturePage(page, 'not-found');
});

test('members and their activity', async ({ app, browser }) => {
  const domain = await createOrganisation(ORGANISATION);
  const memberEmail = `rapid-response-unit@${domain}`;
  await signInWithWorkAccount(app, memberEmail);
  await saveVehicle(app);
  await getButton(app, 'Share location').click();
  await getButton(app, 'Share').click();

  await using consoleContext = await browser.newContext();
  const page = await consoleContext.newPage();
  await signInToConsole(page, `admin@${domain}`);
  await capturePage(page, 'overview');

  await openConsoleLink(page, 'Add member');
  await capturePage(page, 'member-new');

  await page.goto(`${API_URL}/console/members`);
  await openConsoleLink(page, 'Import CSV');
  await capturePage(page, 'member-import');

  await chooseFile(page, 'staff.csv', `Name,Email\nPump,pump@${domain}\nLadder,ladder\n`);
  await getButton(page, 'Preview import').click();
  await capturePage(page, 'member-import-preview');

  await getButton(page, 'Import 1 member').click();
  await capturePage(page, 'members');

  await openConsoleLink(page, memberEmail);
  await capturePage(page, 'member');

  await getButton(page, 'Remove member').click();
  await capturePage(page, 'member-remove');
  await page.keyboard.press('Escape');

  await openConsoleLink(page, 'Shared locations');
  await capturePage(page, 'shared-locations');

  await openConsoleLink(page, 'Audit log');
  await capturePage(page, 'audit-log');
});
