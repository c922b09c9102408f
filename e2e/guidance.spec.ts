import type { Page } from '@playwright/test';
import {
  createRouteLine,
  getPointAt,
  projectOntoSegments,
} from '../src/features/routing/routeLine';
import { getItemAt } from '../src/features/routing/sortedArrays';
import type { Position } from '../src/shared/api/generated';
import { formatCoordinates, getDistanceM } from '../src/shared/utils/geo';
import { listSeriousViolations } from './support/accessibility';
import { createOrganisation } from './support/accounts';
import { getButton } from './support/app';
import { signInToConsole } from './support/console';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { saveVehicle, signInWithWorkAccount } from './support/signIn';
import {
  configureSimulator,
  driveToArrival,
  getManeuverCard,
  listUtterances,
  startSampleTrip,
  waitForRoute,
} from './support/trips';

/** Resolves to the position of the fix for which the app next plays its tone. */
function waitForTonePosition(page: Page): Promise<Position> {
  return page.evaluate(() => {
    const { location, tone } = window.previewServices;
    return new Promise<Position>(resolve => {
      location.watchPosition(fix => tone.playCount > 0 && resolve(fix));
    });
  });
}

/** Opens the console's editor and ticks both directions of the road at `position`. */
async function draftClosure(consolePage: Page, position: Position): Promise<void> {
  await consolePage.goto(`${API_URL}/console/traffic/search`);
  await consolePage.getByRole('searchbox').fill(formatCoordinates(position));
  await consolePage.keyboard.press('Enter');
  await consolePage.getByRole('button', { name: position.lat.toFixed(5) }).click();
  await consolePage.getByRole('checkbox').first().waitFor();
  for (const checkbox of await consolePage.getByRole('checkbox').all()) {
    await checkbox.check();
  }
}

test(
  'check 6: at 30 m/s the first turn alert plays 360 m before the turn',
  { tag: '@acceptance' },
  async ({ signedInApp: app }) => {
    await configureSimulator(app, { speedMps: 30, timeScale: 4 });
    const tonePosition = waitForTonePosition(app);

    const route = await startSampleTrip(app, 'longStraight');

    const distanceM = getDistanceM(await tonePosition, getItemAt(route.maneuvers, 0));
    expect(Math.abs(distanceM - 360)).toBeLessThanOrEqual(20);
    expect(await listUtterances(app)).toContainEqual(
      expect.stringMatching(/^In (38|39|40|41)0 yards, turn/),
    );
  },
);

test.describe('guidance', { tag: '@guidance' }, () => {
  test('a drive through a bus gate is warned of it and arrives', async ({ signedInApp: app }) => {
    await startSampleTrip(app, 'busGate');

    await expect(app.getByText('Bus gate — exemption')).toBeVisible();
    await driveToArrival(app);
  });

  test('a wrong turn is rerouted to arrival', async ({ signedInApp: app }) => {
    await startSampleTrip(app, 'restrictedTurn');

    await app.evaluate(() => window.simulator.takeWrongTurn());
    await driveToArrival(app);

    expect(await listUtterances(app)).toContain('Rerouting');
  });

  test('a trip continues after the app is killed', async ({ signedInApp: app }) => {
    await startSampleTrip(app, 'restrictedTurn');

    await app.reload();

    await expect(getManeuverCard(app)).toBeVisible();
    await driveToArrival(app);
  });

  test('a closure entered in the console reroutes the trip around it', async ({ app, browser }) => {
    const domain = await createOrganisation();
    await signInWithWorkAccount(app, `crew@${domain}`);
    await saveVehicle(app);
    await configureSimulator(app, { drivesTrips: false });
    const route = await startSampleTrip(app, 'restrictedTurn');
    const closedPosition = getPointAt(createRouteLine(route), route.distanceM / 2);
    const consolePage = await browser.newPage();
    await signInToConsole(consolePage, `admin@${domain}`);
    await draftClosure(consolePage, closedPosition);

    const newRoute = waitForRoute(app);
    await getButton(consolePage, 'Send to crews').click();

    const { segments } = createRouteLine(await newRoute);
    expect(projectOntoSegments(segments, closedPosition).offsetM).toBeGreaterThan(20);
    expect(await listUtterances(app)).toContain('Road closed ahead. Rerouting');
    await consolePage.close();
  });

  test('the screen with its sheet dragged open has no serious accessibility fault', async ({
    signedInApp: app,
  }) => {
    await startSampleTrip(app, 'bypass');

    await getButton(app, 'Route options and turns').hover({ position: { x: 100, y: 10 } });
    await app.mouse.down();
    await app.mouse.move(100, 300, { steps: 10 });
    await app.mouse.up();

    await expect(app.getByRole('switch', { name: 'Avoid traffic' })).toBeInViewport();
    expect(await listSeriousViolations(app)).toEqual([]);
  });
});
