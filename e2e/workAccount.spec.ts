import {
  addMember,
  createOrganisation,
  removeMember,
  updateOrganisation,
} from './support/accounts';
import { expectMapToBeOpen, getButton, getTab, openApp, setOnline } from './support/app';
import { signInToConsole } from './support/console';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { saveVehicle, signInWithWorkAccount } from './support/signIn';
import { configureSimulator, driveToArrival, startSampleTrip } from './support/trips';

const ASK_ADMINISTRATOR = 'Ask your administrator';

test.describe('a work account', { tag: '@accounts' }, () => {
  let domain: string;
  let memberEmail: string;

  test.beforeEach(async ({ app }) => {
    domain = await createOrganisation({ name: 'Westshire Ambulance', seatLimit: 1 });
    memberEmail = `crew@${domain}`;
    await signInWithWorkAccount(app, memberEmail);
    await saveVehicle(app);
  });

  test('signs in by SSO and takes a seat', async ({ app }) => {
    await getTab(app, 'Account').click();

    await expect(app.getByText('Westshire Ambulance')).toBeVisible();
    await expect(app.getByText('1 of 1 seat in use')).toBeVisible();
  });

  test(
    'check 11: a removed member sees "Ask your administrator"',
    { tag: '@acceptance' },
    async ({ app }) => {
      await removeMember(memberEmail);

      await expect(app.getByText(ASK_ADMINISTRATOR)).toBeVisible();
      await expect(getButton(app, 'Retry')).toBeVisible();
    },
  );

  test('a member removed mid-trip is rerouted to arrival and only then blocked', async ({
    app,
  }) => {
    test.slow();
    // The simulator plans its wrong turn with the member's access, so it waits at speed 0.
    await configureSimulator(app, { speedMps: 0 });
    await startSampleTrip(app, 'restrictedTurn');
    expect(await app.evaluate(() => window.simulator.takeWrongTurn())).toBe(true);
    const refusal = app.waitForResponse(response => response.status() === 403);
    await removeMember(memberEmail);
    await refusal;

    const [reroute] = await Promise.all([
      app.waitForResponse(`${API_URL}/routes`, { timeout: 0 }),
      driveToArrival(app),
    ]);

    expect(reroute.status()).toBe(200);
    await expect(app.getByText(ASK_ADMINISTRATOR)).toBeHidden();
    await getButton(app, 'Done').click();
    await expect(app.getByText(ASK_ADMINISTRATOR)).toBeVisible();
  });

  test('a restored member returns to Map', async ({ app }) => {
    await removeMember(memberEmail);
    await expect(app.getByText(ASK_ADMINISTRATOR)).toBeVisible();

    await addMember(memberEmail);

    await expectMapToBeOpen(app);
  });

  test('freeing the seat in the console signs the phone out', async ({ app, browser }) => {
    await using consolePage = await browser.newPage();
    await signInToConsole(consolePage, `admin@${domain}`);
    await consolePage.getByRole('link', { name: 'Members', exact: true }).click();
    await consolePage.getByRole('link', { name: memberEmail }).click();
    await consolePage.waitForLoadState();

    await getButton(consolePage, 'Free seat').click();
    await consolePage.getByRole('dialog').getByRole('button', { name: 'Free seat' }).click();

    await expect(app.getByText('You have been signed out.')).toBeVisible();
  });

  test('an expired licence shows "Ask your administrator"', async ({ app }) => {
    await updateOrganisation(domain, { licenceExpired: true });

    await expect(app.getByText(ASK_ADMINISTRATOR)).toBeVisible();
    await expect(app.getByText('licence has expired')).toBeVisible();
  });

  test('an offline sign-out frees the last seat for a refused colleague', async ({
    app,
    browser,
  }) => {
    await using secondPhone = await browser.newPage();
    await openApp(secondPhone);
    await signInWithWorkAccount(secondPhone, `colleague@${domain}`);
    await expect(secondPhone.getByText(ASK_ADMINISTRATOR)).toBeVisible();

    await setOnline(app, false);
    await getTab(app, 'Account').click();
    await getButton(app, 'Sign out').click();
    await app.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    const revocation = app.waitForResponse('**/auth/sign-out');
    await setOnline(app, true);
    await revocation;
    await getButton(secondPhone, 'Retry').click();

    await expect(getButton(secondPhone, 'Save vehicle')).toBeVisible();
  });
});
