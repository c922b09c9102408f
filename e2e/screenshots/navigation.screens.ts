import type { Page } from '@playwright/test';
import { getItemAt } from '../../src/features/routing/sortedArrays';
import { getButton, setOnline } from '../support/app';
import { configureSimulator, startSampleTrip } from '../support/trips';
import { captureState } from './support/capture';
import { MAIN_MAP_DISPLAYS, MAP_DISPLAYS } from './support/displays';
import {
  freezeVehicle,
  LONG_ROAD_NAME,
  openLink,
  overrideResponseFields,
  stopFrozenFixes,
  test,
  waitForText,
} from './support/states';

async function toggleTripSheet(page: Page): Promise<void> {
  await getButton(page, 'Route options and turns').click({ position: { x: 100, y: 10 } });
}

test.beforeEach(({ signedInApp }) => configureSimulator(signedInApp, { drivesTrips: false }));

test('a trip from Start to arrival', async ({ signedInApp: app }) => {
  const route = await startSampleTrip(app, 'restrictedTurn');
  await captureState(app, 'departure', MAP_DISPLAYS);

  const exemptionM = getItemAt(route.exemptionsUsed, 0).distanceFromStartM;
  await freezeVehicle(app, route, { distanceM: exemptionM - 110, speedMps: 17 });
  await captureState(app, 'exemption', MAIN_MAP_DISPLAYS);

  await toggleTripSheet(app);
  await captureState(app, 'options', MAP_DISPLAYS);
  await app.getByRole('listitem').last().scrollIntoViewIfNeeded();
  await captureState(app, 'turn-list');
  await toggleTripSheet(app);

  await getButton(app, 'Share location').click();
  await captureState(app, 'share', MAP_DISPLAYS);
  await app.keyboard.press('Escape');

  await getButton(app, 'End').click();
  await captureState(app, 'end', MAP_DISPLAYS);
  await getButton(app, 'Keep going').click();

  await freezeVehicle(app, route, { distanceM: route.distanceM - 50, speedMps: 5 });
  await captureState(app, 'approach', MAIN_MAP_DISPLAYS);

  await freezeVehicle(app, route, { distanceM: route.distanceM, speedMps: 0 });
  await waitForText(app, 'Arrived');
  await captureState(app, 'arrival', MAP_DISPLAYS);
});

test('a roundabout, a lost signal and a failed reroute', async ({ signedInApp: app }) => {
  const route = await startSampleTrip(app, 'bypass');
  const roundaboutM = getItemAt(
    route.maneuvers.filter(({ type }) => type === 'roundabout'),
    0,
  ).distanceFromStartM;
  await freezeVehicle(app, route, { distanceM: roundaboutM - 90, speedMps: 12 });
  await captureState(app, 'roundabout', MAP_DISPLAYS);

  await freezeVehicle(app, route, { distanceM: roundaboutM - 90, speedMps: 0 });
  await getButton(app, 'Mute voice').click();
  await app.mouse.move(200, 420);
  await app.mouse.wheel(0, 200);
  await getButton(app, 'Recentre').waitFor();
  await captureState(app, 'panned-and-muted');
  await getButton(app, 'Recentre').click();

  await setOnline(app, false);
  await getButton(app, 'Reroute').click();
  await stopFrozenFixes(app);
  await waitForText(app, 'No GPS signal');
  await captureState(app, 'no-signal-and-failed-reroute', MAP_DISPLAYS);
});

test('a new destination during a trip', async ({ signedInApp: app }) => {
  await startSampleTrip(app, 'humps');
  await openLink(app, 'geo:0,0?q=51.52,-0.195(Incident 4021)');
  await captureState(app, 'new-destination', MAP_DISPLAYS);

  await getButton(app, 'New destination: Incident 4021').click();
  await captureState(app, 'new-destination-confirm');
});

test('long names with every notice', async ({ signedInApp: app }) => {
  await overrideResponseFields(app, '/routes', {
    roadName: LONG_ROAD_NAME,
    roadNumber: 'A4080',
    signpostedDestination: 'Caernarfon, Porthmadog',
    humpCount: 2,
    walkDistanceM: 120,
    computedOffline: true,
  });
  await getButton(app, 'Mode: Standard').click();
  const route = await startSampleTrip(app, 'restrictedTurn');
  await freezeVehicle(app, route, { distanceM: 60, speedMps: 15 });
  await captureState(app, 'long-names', MAP_DISPLAYS);

  await freezeVehicle(app, route, { distanceM: route.distanceM - 100, speedMps: 8 });
  await captureState(app, 'long-names-on-approach', MAP_DISPLAYS);
});
