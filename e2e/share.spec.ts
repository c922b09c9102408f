import type { Locator, Page } from '@playwright/test';
import { createOrganisation, removeMember } from './support/accounts';
import { getButton, setOnline } from './support/app';
import { signInToConsole } from './support/console';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { saveVehicle, signInWithWorkAccount } from './support/signIn';
import { configureSimulator, getSampleTrip, startSampleTrip } from './support/trips';

const COORDINATES_PATTERN = /51\.\d{5}, -0\.\d{5}(?!\d)/;
const WORDS_PATTERN = /^[a-z]+\.[a-z]+\.[a-z]+$/;

async function openShareCard(page: Page): Promise<Locator> {
  await getButton(page, 'Share location').click();
  return page.getByRole('dialog', { name: 'Share location' });
}

/** Signs in as `crew@` a new organisation's domain, and returns that domain. */
async function signInAsMember(page: Page): Promise<string> {
  const domain = await createOrganisation();
  await signInWithWorkAccount(page, `crew@${domain}`);
  await saveVehicle(page);
  return domain;
}

test(
  'check 9: moving north on a named road, the card has the road, "N" and 5 decimals',
  { tag: '@acceptance' },
  async ({ signedInApp: app }) => {
    const { start: northboundStart } = await getSampleTrip('farm');
    await configureSimulator(app, { speedMps: 3 });
    await app.evaluate(start => {
      window.simulator.setPosition(start);
      window.simulator.driveStraight();
      window.simulator.step();
    }, northboundStart);

    const card = await openShareCard(app);

    await expect(card.getByText(String(northboundStart.roadName), { exact: true })).toBeVisible();
    await expect(card).toContainText(/Northbound, N \d{3}°/);
    await expect(card).toContainText(COORDINATES_PATTERN);
  },
);

test("Copy reaches the browser's clipboard", async ({ signedInApp: app, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openShareCard(app);
  await getButton(app, 'Copy').click();

  await expect
    .poll(() => app.evaluate(() => navigator.clipboard.readText()))
    .toMatch(COORDINATES_PATTERN);
});

test('a share made offline appears once in the console', async ({ app, context }) => {
  const domain = await signInAsMember(app);
  await setOnline(app, false);
  await openShareCard(app);
  await getButton(app, 'Share').click();
  const response = app.waitForResponse(`${API_URL}/share-events`);
  await setOnline(app, true);
  await response;

  const consolePage = await context.newPage();
  await signInToConsole(consolePage, `admin@${domain}`);
  await consolePage.getByRole('link', { name: 'Shared locations', exact: true }).click();

  await expect(consolePage.getByRole('row', { name: `crew@${domain}` })).toHaveCount(1);
});

test('the card is complete during a trip after the member is removed', async ({ app }) => {
  const domain = await signInAsMember(app);
  await configureSimulator(app, { drivesTrips: false });
  await startSampleTrip(app, 'humps');
  await removeMember(`crew@${domain}`);

  const card = await openShareCard(app);

  await expect(card.getByText(WORDS_PATTERN)).toBeVisible();
  await expect(card).toContainText(/Nearest address\d+/);
});
