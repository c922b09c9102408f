import { getButton, getTab } from '../support/app';
import { saveVehicle, signInByEmail } from '../support/signIn';
import { captureState, setMapTheme } from './support/capture';
import { MAIN_SCREEN_DISPLAYS } from './support/displays';
import { test } from './support/states';

const LONG_VEHICLE_NAME = 'Llanfairpwllgwyngyll Pump Ladder No. 2';

test('vehicle setup and profiles', async ({ app, email }) => {
  await signInByEmail(app, email);
  await getButton(app, 'Save vehicle').waitFor();
  await setMapTheme(app, 'night');
  await captureState(app, 'setup', MAIN_SCREEN_DISPLAYS);

  await app.getByLabel('Width in metres').fill('24');
  await getButton(app, 'Save vehicle').click();
  await captureState(app, 'setup-invalid');

  await saveVehicle(app, { width: '2.4' });
  await getButton(app, 'Vehicle: Medic 1').click();
  await getButton(app, 'Manage vehicles').click();
  await getButton(app, 'Add vehicle').click();
  await saveVehicle(app, { name: LONG_VEHICLE_NAME, vehicleClass: 'Fire appliance' });
  await getButton(app, 'Mode: Standard').click();
  await captureState(app, 'long-name-on-map', MAIN_SCREEN_DISPLAYS);

  await getButton(app, `Vehicle: ${LONG_VEHICLE_NAME}`).click();
  await captureState(app, 'switcher');
  await app.keyboard.press('Escape');

  await getTab(app, 'Account').click();
  await getButton(app, /^Vehicles/).click();
  await captureState(app, 'list', MAIN_SCREEN_DISPLAYS);

  await getButton(app, `Edit ${LONG_VEHICLE_NAME}`).click();
  await app.getByRole('switch', { name: 'Use exemptions' }).click();
  await getButton(app, 'Delete vehicle').scrollIntoViewIfNeeded();
  await captureState(app, 'editor');

  await getButton(app, 'Delete vehicle').click();
  await captureState(app, 'editor-delete');
  await getButton(app, 'Cancel').click();

  await getButton(app, 'Back').click();
  await captureState(app, 'editor-discard');
});
