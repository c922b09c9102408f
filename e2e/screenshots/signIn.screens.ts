import { createOrganisation } from '../support/accounts';
import { getButton, setOnline } from '../support/app';
import { captureState } from './support/capture';
import { MAIN_SCREEN_DISPLAYS } from './support/displays';
import { test, waitForText } from './support/states';

test('email sign-in', async ({ app, email }) => {
  await getButton(app, 'Sign in with email').waitFor();
  await captureState(app, 'welcome', MAIN_SCREEN_DISPLAYS);

  await setOnline(app, false);
  await captureState(app, 'welcome-offline');
  await setOnline(app, true);

  await getButton(app, 'Sign in with email').click();
  await captureState(app, 'email');

  await app.getByLabel('Email address').fill('crew@');
  await getButton(app, 'Send code').click();
  await captureState(app, 'email-invalid');

  await app.getByLabel('Email address').fill('crew@ambulance.example');
  await getButton(app, 'Send code').click();
  await waitForText(app, 'signs in as a work account');
  await captureState(app, 'email-of-work-account');

  await app.getByLabel('Email address').fill(email);
  await getButton(app, 'Send code').click();
  await app.getByLabel('Six-digit code').fill('481');
  await captureState(app, 'code', MAIN_SCREEN_DISPLAYS);

  await app.getByLabel('Six-digit code').fill('481000');
  await waitForText(app, 'That code is not right');
  await captureState(app, 'code-wrong');
});

test('work sign-in', async ({ app }) => {
  const domain = await createOrganisation({ name: 'Westshire Fire', licenceExpired: true });
  await getButton(app, 'Sign in with work account').click();
  await captureState(app, 'work');

  await app.getByLabel('Work email address').fill('crew@unknown.example');
  await getButton(app, 'Continue').click();
  await waitForText(app, 'No service uses Clearway');
  await captureState(app, 'work-unknown');

  await app.getByLabel('Work email address').fill(`crew@${domain}`);
  const providerPage = app.waitForEvent('popup');
  await getButton(app, 'Continue').click();
  await waitForText(app, 'Finish signing in');
  await captureState(app, 'work-waiting');

  await getButton(await providerPage, 'Sign in').click({ noWaitAfter: true });
  await waitForText(app, 'Ask your administrator');
  await captureState(app, 'work-refused');
});
