import type { Locator, Page } from '@playwright/test';
import { zRegionArea } from '../src/shared/api/generated/zod.gen';
import type { BoundingBox } from '../src/shared/utils/geo';
import { listSeriousViolations } from './support/accessibility';
import { getButton, getTab, setOnline } from './support/app';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { stubInterruptedUpdate } from './support/mapUpdate';
import { driveToArrival, getManeuverCard, listUtterances, searchSampleTrip } from './support/trips';

const REGION_NAME = 'Our patch';
const OFFLINE_ROUTE_NOTE = 'Offline route, worked out on this phone';
const DOWNLOAD_TIMEOUT_MS = 180_000;

type Point = [x: number, y: number];

// Each download includes a pack build and several hundred tiles.
test.slow();

/** Runs `changeArea`, and resolves to the box that the app then estimates. */
async function estimateArea(page: Page, changeArea: () => Promise<void>): Promise<BoundingBox> {
  const request = page.waitForRequest(`${API_URL}/regions/estimate`);
  await changeArea();
  return zRegionArea.parse((await request).postDataJSON()).bbox;
}

async function openAddRegion(page: Page): Promise<BoundingBox> {
  await getTab(page, 'Offline').click();
  const bbox = await estimateArea(page, () => getButton(page, 'Add region').click());
  await expect(getButton(page, 'Download')).toBeEnabled();
  return bbox;
}

async function downloadSampleTown(page: Page): Promise<void> {
  await openAddRegion(page);
  await page.getByRole('textbox', { name: 'Name' }).fill(REGION_NAME);
  await getButton(page, 'Download').click();
  const card = page.getByRole('group', { name: REGION_NAME });
  await card.getByText('Ready', { exact: true }).waitFor({ timeout: DOWNLOAD_TIMEOUT_MS });
}

async function dragPointer(page: Page, start: Point, [deltaX, deltaY]: Point): Promise<void> {
  await page.mouse.move(...start);
  await page.mouse.down();
  await page.mouse.move(start[0] + deltaX, start[1] + deltaY, { steps: 8 });
  await page.mouse.up();
}

function getCentre(locator: Locator): Promise<Point> {
  return locator.evaluate((element): Point => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return [x + width / 2, y + height / 2];
  });
}

async function openPreview(page: Page, tripId: string): Promise<void> {
  const searchResult = await searchSampleTrip(page, tripId);
  await searchResult.click();
}

async function restartOffline(page: Page): Promise<void> {
  await page.route(`${API_URL}/**`, route => route.abort());
  await page.routeWebSocket(/\/live-updates$/, socket => socket.close());
  await page.reload();
  await getTab(page, 'Map').waitFor();
  await setOnline(page, false);
}

function readStoredTrip(page: Page): Promise<string | null> {
  return page.evaluate(() =>
    localStorage.getItem(Object.keys(localStorage).find(key => key.endsWith('/trip')) ?? ''),
  );
}

test(
  'check 8: in flight mode a route is computed on the phone, and imagery needs a connection',
  { tag: ['@acceptance', '@offline'] },
  async ({ signedInApp: app }) => {
    await downloadSampleTown(app);
    await setOnline(app, false);

    await openPreview(app, 'busGate');

    await expect(app.getByText(OFFLINE_ROUTE_NOTE)).toBeVisible();
    await expect(app.getByRole('group', { name: 'Street photo' })).toContainText(
      'Needs connection',
    );
    await getButton(app, 'Start').click();
    await expect.poll(() => readStoredTrip(app)).toContain('"computedOffline":true');
  },
);

test.describe('offline regions', { tag: '@offline' }, () => {
  test('a whole call is run after a restart with no server', async ({ signedInApp: app }) => {
    await downloadSampleTown(app);
    await restartOffline(app);

    await test.step('search an address and compare both routes', async () => {
      await openPreview(app, 'restrictedTurn');
      await expect(app.getByRole('radio', { name: /^With exemptions/ })).toBeVisible();
      await expect(app.getByRole('radio', { name: /^Without/ })).toBeVisible();
    });

    await test.step('drive, take a wrong turn and be rerouted', async () => {
      await getButton(app, 'Start').click();
      await getManeuverCard(app).waitFor();
      await app.evaluate(() => window.simulator.takeWrongTurn());
      await driveToArrival(app);
      expect(await listUtterances(app)).toContain('Rerouting');
    });

    await test.step('share the location', async () => {
      await getButton(app, 'Share location').click();
      const card = app.getByRole('dialog', { name: 'Share location' });
      await expect(card).toContainText(/Nearest address\d+ Riverside Drive/);
      await getButton(app, 'Share').click();
      await expect
        .poll(() => app.evaluate(() => window.previewServices.share.sharedTexts))
        .toEqual([expect.stringContaining('Riverside Drive')]);
    });
  });

  test('the phone routes when the server never answers', async ({ signedInApp: app }) => {
    await downloadSampleTown(app);
    await app.route(`${API_URL}/**`, () => undefined);
    const routeRequest = app.waitForRequest(`${API_URL}/routes`);

    await openPreview(app, 'busGate');
    await routeRequest;

    await expect(app.getByText(OFFLINE_ROUTE_NOTE)).toBeVisible();
  });

  test('the old pack routes after its update is cut halfway', async ({ signedInApp: app }) => {
    await downloadSampleTown(app);
    await stubInterruptedUpdate(app);
    await app.reload();
    await getTab(app, 'Offline').click();
    await getButton(app, `Update ${REGION_NAME}`).click();
    await getButton(app, `Resume ${REGION_NAME}`).waitFor();

    await restartOffline(app);
    await openPreview(app, 'busGate');

    await expect(app.getByText(OFFLINE_ROUTE_NOTE)).toBeVisible();
  });

  test('dragging a corner moves only its two edges', async ({ signedInApp: app }) => {
    const [west, south, east, north] = await openAddRegion(app);
    const corner = await getCentre(getButton(app, 'Top left corner'));

    const bbox = await estimateArea(app, () => dragPointer(app, corner, [60, 60]));

    expect(bbox[0]).toBeGreaterThan(west);
    expect(bbox[3]).toBeLessThan(north);
    expect(bbox.slice(1, 3)).toEqual([expect.closeTo(south, 5), expect.closeTo(east, 5)]);
  });

  test('a new box is drawn between the ends of a drag', async ({ signedInApp: app }) => {
    await openAddRegion(app);

    await getButton(app, 'Draw box').click();
    await estimateArea(app, () => dragPointer(app, [80, 200], [160, 240]));

    expect(await getCentre(getButton(app, 'Top left corner'))).toEqual([80, 200]);
    expect(await getCentre(getButton(app, 'Bottom right corner'))).toEqual([240, 440]);
  });

  test('Add Region has no serious accessibility fault', async ({ signedInApp: app }) => {
    await openAddRegion(app);

    expect(await listSeriousViolations(app)).toEqual([]);
  });
});
