import { createOrganisation, expireEntitlement, removeMember } from '../support/accounts';
import { expectMapToBeOpen, getButton, getTab, setOnline } from '../support/app';
import { API_URL } from '../support/environment';
import { saveVehicle, signInByEmail, signInWithWorkAccount } from '../support/signIn';
import { captureState } from './support/capture';
import { MAIN_SCREEN_DISPLAYS } from './support/displays';
import { test, waitForText } from './support/states';

const EIGHT_DAYS_MS = 8 * 24 * 60 * 60 * 1000;

test('a personal account, from its trial to a lapsed plan', async ({ signedInApp: app, email }) => {
  await getTab(app, 'Account').click();
  await captureState(app, 'personal', MAIN_SCREEN_DISPLAYS);

  await getButton(app, /^Licences/).click();
  await captureState(app, 'licences');
  await getButton(app, 'Back').click();

  await getButton(app, 'Sign out').click();
  await captureState(app, 'sign-out');
  await getButton(app, 'Cancel').click();

  await getButton(app, 'Delete account').click();
  await captureState(app, 'delete');
  await getButton(app, 'Cancel').click();

  await expireEntitlement(email);
  await waitForText(app, 'Your trial has ended');
  await captureState(app, 'paywall', MAIN_SCREEN_DISPLAYS);

  await getButton(app, 'Restore purchase').click();
  await waitForText(app, 'no current subscription');
  await captureState(app, 'paywall-nothing-to-restore');

  await getButton(app, /^Subscribe/).click();
  await expectMapToBeOpen(app);
  await expireEntitlement(email, 1);
  await app.reload();
  await waitForText(app, 'Your plan did not renew');
  await captureState(app, 'paywall-grace');

  await setOnline(app, false);
  await captureState(app, 'paywall-offline');

  await getButton(app, 'Account').click();
  await captureState(app, 'paywall-account');

  await getButton(app, 'Switch account').click();
  await captureState(app, 'continue-offline');
});

test('an unused trial, then a week offline', async ({ app, email }) => {
  await app.evaluate(() => (window.previewServices.billing.outcome = 'fail'));
  await signInByEmail(app, email);
  await waitForText(app, 'Try Clearway free');
  await captureState(app, 'paywall-trial');

  await app.evaluate(() => (window.previewServices.billing.outcome = 'succeed'));
  await getButton(app, 'Start free trial').click();
  await getButton(app, 'Save vehicle').waitFor();
  await app.route(`${API_URL}/**`, route => route.abort());
  await app.clock.setSystemTime(Date.now() + EIGHT_DAYS_MS);
  await app.reload();
  await waitForText(app, 'Connect to continue');
  await captureState(app, 'paywall-unverified');
});

test('a work account', async ({ app }) => {
  const domain = await createOrganisation({
    name: 'Ymddiriedolaeth Brifysgol GIG Gwasanaethau Ambiwlans',
    seatLimit: 3,
  });
  const email = `rapid-response-unit@${domain}`;
  await signInWithWorkAccount(app, email);
  await saveVehicle(app);
  await getTab(app, 'Account').click();
  await captureState(app, 'work');

  await setOnline(app, false);
  await captureState(app, 'work-offline');
  await setOnline(app, true);

  await removeMember(email);
  await waitForText(app, 'Ask your administrator');
  await captureState(app, 'work-removed');
});
