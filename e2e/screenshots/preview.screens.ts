import { getButton, setOnline } from '../support/app';
import { previewSampleTrip } from '../support/trips';
import { captureState, captureTransientState } from './support/capture';
import { MAIN_MAP_DISPLAYS } from './support/displays';
import {
  failRequests,
  LONG_PLACE_NAME,
  openLink,
  stallRequests,
  test,
  waitForText,
} from './support/states';

test('two routes', async ({ signedInApp: app }) => {
  await previewSampleTrip(app, 'busGate');
  await getButton(app, 'Enlarge street photo').waitFor();
  await captureState(app, 'routes', MAIN_MAP_DISPLAYS);

  await getButton(app, 'Enlarge street photo').click();
  await captureState(app, 'street-photo');
  await getButton(app, 'Done').click();

  await app.getByRole('radio', { name: /^Without/ }).click();
  await getButton(app, 'Save').click();
  await getButton(app, 'Route details').click();
  await captureState(app, 'collapsed');

  await getButton(app, 'Route options').click();
  await app.getByRole('switch', { name: 'Patient on board' }).click();
  await captureState(app, 'options');

  await getButton(app, 'Done').click();
  await getButton(app, 'Route details').click();
  await captureState(app, 'patient-on-board');
});

test('a long name and problems', async ({ signedInApp: app }) => {
  await openLink(app, `geo:0,0?q=51.5330,-0.2150(${LONG_PLACE_NAME})`);
  await app.getByRole('radio').first().waitFor();
  await captureState(app, 'long-name');

  await openLink(app, 'geo:53.1,-2.2');
  await waitForText(app, 'Outside the map');
  await captureState(app, 'outside-coverage');

  await failRequests(app, '/routes', { status: 422, code: 'no_route' });
  await openLink(app, 'geo:51.5235,-0.1995');
  await waitForText(app, 'No route for this vehicle');
  await captureState(app, 'no-route');

  await stallRequests(app, '/routes');
  await captureTransientState(app, 'loading', async () => {
    await getButton(app, 'Back').click();
    await openLink(app, 'geo:51.5236,-0.1995');
    await waitForText(app, 'Finding routes');
  });

  await waitForText(app, 'Cannot reach the server');
  await captureState(app, 'no-server');

  await setOnline(app, false);
  await openLink(app, 'geo:51.5230,-0.1990');
  await waitForText(app, 'no offline map covers this trip');
  await captureState(app, 'offline');
});
