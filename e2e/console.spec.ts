import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { createOrganisation } from './support/accounts';
import { getButton } from './support/app';
import { openConsoleLink, signInToConsole } from './support/console';
import { API_URL } from './support/environment';

const SECTION_NAMES = [
  'Overview',
  'Members',
  'Closures',
  'Street photos',
  'Shared locations',
  'Audit log',
];

async function removeMemberInConsole(page: Page, email: string): Promise<void> {
  await openConsoleLink(page, 'Members');
  await openConsoleLink(page, email);
  await getButton(page, 'Remove member').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove member' }).click();
}

test.describe('console', { tag: '@accounts' }, () => {
  let domain: string;

  test.use({ viewport: { width: 1280, height: 800 } });

  test.beforeEach(async ({ page }) => {
    domain = await createOrganisation({ seatLimit: 12 });
    await signInToConsole(page, `admin@${domain}`);
  });

  test('the overview shows seat use', async ({ page }) => {
    await expect(page.getByText('0 of 12 in use')).toBeVisible();
  });

  test('adding and removing a member is recorded in the audit log', async ({ page }) => {
    const email = `crew@${domain}`;
    await openConsoleLink(page, 'Add member');
    await page.getByLabel('Work email').fill(email);
    await getButton(page, 'Add member').click();
    await removeMemberInConsole(page, email);

    await openConsoleLink(page, 'Audit log');

    await expect(page.getByRole('row', { name: email })).toHaveText([
      /Removed a member/,
      /Added a member/,
    ]);
  });

  test('the last administrator cannot be removed', async ({ page }) => {
    await removeMemberInConsole(page, `admin@${domain}`);

    await expect(page.getByRole('alert')).toContainText('This is the only administrator');
  });

  test('an import reports bad rows and adds the others', async ({ page }) => {
    const csv = `\uFEFFStaff list;\r\nNAME;E-mail\r\nPump;pump@${domain}\r\n;\r\nLadder;ladder\r\n`;
    await openConsoleLink(page, 'Members');
    await openConsoleLink(page, 'Import CSV');
    await page
      .getByLabel('CSV file')
      .setInputFiles({ name: 'staff.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) });
    await getButton(page, 'Preview import').click();
    await expect(page.getByRole('listitem')).toHaveText(/not a valid email address.*Line 5/);

    await getButton(page, 'Import 1 member').click();

    await expect(page.getByRole('link', { name: `pump@${domain}` })).toBeVisible();
  });

  test('signing out closes the console', async ({ page }) => {
    await getButton(page, 'Sign out').click();
    await expect(page.getByRole('status')).toContainText('You have signed out');

    await page.goto(`${API_URL}/console/members`);

    await expect(page).toHaveURL(`${API_URL}/console/sign-in`);
  });

  test('no section has an accessibility violation', async ({ page }) => {
    for (const name of SECTION_NAMES) {
      await openConsoleLink(page, name);

      const { violations } = await new AxeBuilder({ page }).analyze();

      expect(
        violations.map(violation => violation.id),
        name,
      ).toEqual([]);
    }
  });
});
