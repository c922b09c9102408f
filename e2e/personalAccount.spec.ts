import { createEmailAddress, expireEntitlement } from './support/accounts';
import { expectMapToBeOpen, getButton, getTab, openApp } from './support/app';
import { expect, test } from './support/fixtures';
import { saveVehicle, signInByEmail } from './support/signIn';

test(
  'check 1: a first sign-in leads through Vehicle Setup to Map',
  { tag: '@acceptance' },
  async ({ app, email }) => {
    await signInByEmail(app, email);
    await expect(app.getByRole('heading', { name: 'Your vehicle' })).toBeVisible();

    await saveVehicle(app, { name: 'Medic 1', vehicleClass: 'Ambulance', width: '2.4' });

    await getTab(app, 'Account').click();
    await getButton(app, /^Vehicles/).click();
    await expect(app.getByRole('radio', { name: /Medic 1 2\.4\sm wide/ })).toBeChecked();
  },
);

test(
  'check 10: an expired trial shows the Paywall until a purchase is restored',
  { tag: ['@acceptance', '@accounts'] },
  async ({ signedInApp: app, email }) => {
    await expireEntitlement(email);
    await app.reload();
    await expect(app.getByRole('heading', { name: 'Your trial has ended' })).toBeVisible();

    await app.evaluate(() => window.previewServices.billing.addSubscription());
    await getButton(app, 'Restore purchase').click();

    await expectMapToBeOpen(app);
  },
);

test.describe('a personal account', { tag: '@accounts' }, () => {
  test('a purchase on the Paywall starts an individual plan', async ({
    signedInApp: app,
    email,
  }) => {
    await expireEntitlement(email);

    await getButton(app, 'Subscribe for £4.99 a month').click();

    await getTab(app, 'Account').click();
    await expect(app.getByText('Individual plan')).toBeVisible();
  });

  test('a receipt does not unlock a second account', async ({ signedInApp: app }) => {
    await getTab(app, 'Account').click();
    await getButton(app, 'Subscribe for £4.99 a month').click();
    await expect(app.getByText('Individual plan')).toBeVisible();
    await getButton(app, 'Switch account').click();
    await signInByEmail(app, createEmailAddress());
    await saveVehicle(app);

    await getTab(app, 'Account').click();
    await getButton(app, 'Restore purchase').click();

    await expect(app.getByText('belongs to another Clearway account')).toBeVisible();
  });

  test('a new phone gets the vehicles of the account', async ({ app, email, browser }) => {
    await signInByEmail(app, email);
    const upload = app.waitForResponse(response => response.request().method() === 'PUT');
    await saveVehicle(app, { name: 'Pump 7', vehicleClass: 'Fire appliance' });
    await upload;

    await using newPhone = await browser.newPage();
    await openApp(newPhone);
    await signInByEmail(newPhone, email);

    await getTab(newPhone, 'Account').click();
    await expect(newPhone.getByText('Pump 7 is active')).toBeVisible();
  });

  test('deleting the account does not renew its trial', async ({ signedInApp: app, email }) => {
    await getTab(app, 'Account').click();
    await getButton(app, 'Delete account').click();
    await getButton(app, 'Delete everything').click();
    await expect(app.getByText('Your account has been deleted.')).toBeVisible();

    await signInByEmail(app, email);

    await expect(app.getByText('This address has already had its free trial.')).toBeVisible();
  });
});
