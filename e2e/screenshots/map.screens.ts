import { getButton, getTab, setOnline } from '../support/app';
import { saveVehicle, signInByEmail } from '../support/signIn';
import { configureSimulator, getSampleTrip } from '../support/trips';
import { captureState, setMapTheme } from './support/capture';
import { MAIN_MAP_DISPLAYS, MAP_DISPLAYS } from './support/displays';
import {
  LONG_ROAD_NAME,
  openLink,
  overrideResponseFields,
  test,
  waitForText,
} from './support/states';

test('Map and Share Location', async ({ signedInApp: app }) => {
  await waitForText(app, 'Station Road');
  await captureState(app, 'map', MAIN_MAP_DISPLAYS);

  await getButton(app, 'Share location').click();
  await waitForText(app, /^\w+\.\w+\.\w+$/);
  await captureState(app, 'share', MAIN_MAP_DISPLAYS);
});

test('a long road name and a poor signal', async ({ signedInApp: app }) => {
  const road = { name: LONG_ROAD_NAME, roadNumber: 'A4080' };
  await overrideResponseFields(app, '/map-features/roads', road);
  const { start } = await getSampleTrip('longStraight');
  await app.evaluate(position => window.simulator.setPosition(position), start);
  await waitForText(app, LONG_ROAD_NAME);
  await captureState(app, 'map-long-name', MAP_DISPLAYS);

  await setOnline(app, false);
  await configureSimulator(app, { accuracyM: 80 });
  await waitForText(app, 'Low accuracy');
  await captureState(app, 'map-offline-low-accuracy', MAP_DISPLAYS);

  await configureSimulator(app, { hasSignal: false });
  await waitForText(app, 'No GPS signal');
  await captureState(app, 'map-no-signal', MAP_DISPLAYS);

  await getButton(app, 'Share location').click();
  await captureState(app, 'share-offline-no-signal', MAP_DISPLAYS);
});

test('no position yet, then location refused', async ({ app, email }) => {
  await configureSimulator(app, { hasSignal: false });
  await signInByEmail(app, email);
  await saveVehicle(app);
  await setMapTheme(app, 'night');
  await captureState(app, 'locating', MAP_DISPLAYS);

  await app.evaluate(() => {
    window.previewServices.permissions.locationStatus = 'refused';
    // The app checks the permission each time that it returns to the foreground.
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await waitForText(app, 'Location is turned off');
  await captureState(app, 'location-refused', MAP_DISPLAYS);

  await getTab(app, 'Search').click();
  await getButton(app, /^Nearest A&E/).click();
  await captureState(app, 'location-refused-hospitals');
  await app.keyboard.press('Escape');

  await openLink(app, 'geo:51.5235,-0.1995');
  await waitForText(app, 'Turn it on to get a route');
  await captureState(app, 'location-refused-preview');
});
