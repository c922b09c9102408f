import type { Locator, Page } from '@playwright/test';
import { createRouteLine, projectOntoSegments } from '../src/features/routing/routeLine';
import type { Route } from '../src/shared/api/generated';
import { getButton, getTab } from './support/app';
import { expect, test } from './support/fixtures';
import { saveVehicle } from './support/signIn';
import { previewSampleTrip } from './support/trips';

/** The sample town's `maxwidth=2.1` section of Ferry Lane. */
const WIDTH_LIMIT_POSITION = { lat: 51.51784, lon: -0.2077 };
const WIDTH_LIMIT_RADIUS_M = 15;
const MAX_PATIENT_DURATION_RATIO = 1.2;

async function openVehicleEditor(page: Page): Promise<void> {
  await getButton(page, 'Vehicle: Medic 1').click();
  await getButton(page, 'Edit Medic 1').click();
}

async function returnToMap(page: Page): Promise<void> {
  await getButton(page, 'Back').click();
  await getTab(page, 'Map').click();
}

async function readDurationS(routeCard: Locator): Promise<number> {
  const text = await routeCard.getByText(/^\d+ (min|s)\b/).innerText();
  return 60 * Number(/(\d+) min/.exec(text)?.[1] ?? 0) + Number(/(\d+) s/.exec(text)?.[1] ?? 0);
}

function listExemptionKinds(route: Route): string[] {
  return route.exemptionsUsed.map(({ kind }) => kind);
}

function getOffsetFromWidthLimitM(route: Route): number {
  return projectOntoSegments(createRouteLine(route).segments, WIDTH_LIMIT_POSITION).offsetM;
}

test.describe('Destination Preview', { tag: '@acceptance' }, () => {
  test('check 2: a bus gate is listed and gives the shorter ETA', async ({ signedInApp: app }) => {
    await previewSampleTrip(app, 'busGate');

    await expect(app.getByText('Exemptions used: 1 bus gate', { exact: true })).toBeVisible();
    expect(await readDurationS(app.getByRole('radio', { name: /^With exemptions/ }))).toBeLessThan(
      await readDurationS(app.getByRole('radio', { name: /^Without/ })),
    );
  });

  test('check 3: with bus gates turned off, the route has none', async ({ signedInApp: app }) => {
    expect(listExemptionKinds(await previewSampleTrip(app, 'busGate'))).toContain('busGate');
    await returnToMap(app);
    await openVehicleEditor(app);
    await saveVehicle(app, { switches: { 'Bus gates': false } });

    expect(listExemptionKinds(await previewSampleTrip(app, 'busGate'))).not.toContain('busGate');
    await expect(getButton(app, 'Start')).toBeEnabled();
    await expect(app.getByRole('region', { name: 'Destination preview' })).not.toContainText(
      'bus gate',
    );
  });

  test('check 4: a 2.6 m vehicle avoids the 2.1 m width limit', async ({ signedInApp: app }) => {
    await openVehicleEditor(app);
    await saveVehicle(app, { width: '1.8' });
    const directRoute = await previewSampleTrip(app, 'widthLimit');
    await returnToMap(app);
    await openVehicleEditor(app);
    await saveVehicle(app, { width: '2.6' });

    const route = await previewSampleTrip(app, 'widthLimit');

    expect(getOffsetFromWidthLimitM(directRoute)).toBeLessThan(WIDTH_LIMIT_RADIUS_M);
    expect(getOffsetFromWidthLimitM(route)).toBeGreaterThan(WIDTH_LIMIT_RADIUS_M);
    expect(route.walkDistanceM).toBe(0);
  });

  test('check 5: with a patient on board, the route has no humps', async ({ signedInApp: app }) => {
    const fastestRoute = await previewSampleTrip(app, 'humps');
    expect(fastestRoute.humpCount).toBeGreaterThan(0);
    await returnToMap(app);
    await getButton(app, 'Mode: Standard').click();

    const route = await previewSampleTrip(app, 'humps');

    expect(route.humpCount).toBe(0);
    expect(route.durationS).toBeLessThanOrEqual(
      fastestRoute.durationS * MAX_PATIENT_DURATION_RATIO,
    );
    await expect(app.getByText('Patient on board: no speed humps')).toBeVisible();
  });
});

test('the street photo loads from the image store and enlarges', async ({ signedInApp: app }) => {
  await previewSampleTrip(app, 'busGate');
  await getButton(app, 'Enlarge street photo').click();

  const photo = app.getByRole('dialog').getByRole('img', { name: /^Street photo of/ });
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
});
