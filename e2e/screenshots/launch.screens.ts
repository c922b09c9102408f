import { getButton, openApp } from '../support/app';
import { API_URL } from '../support/environment';
import { signInByEmail } from '../support/signIn';
import { captureState } from './support/capture';
import { test, waitForText } from './support/states';

test('loading', async ({ app, email }) => {
  const vehiclesRequest = app.waitForRequest(`${API_URL}/vehicles`);
  await app.route(`${API_URL}/vehicles`, () => undefined);
  await signInByEmail(app, email);
  await vehiclesRequest;
  await captureState(app, 'loading');
});

// Not the `app` fixture, which fails a test that reports a crash.
test('crash', async ({ page, email }) => {
  await openApp(page);
  await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none !important; }' });
  await page.evaluate(() => Reflect.deleteProperty(window.previewServices, 'MapView'));
  await signInByEmail(page, email);
  await page.getByLabel('Name').fill('Medic 1');
  await getButton(page, 'Save vehicle').click();
  await waitForText(page, 'This screen stopped working');
  await captureState(page, 'crash');
});
