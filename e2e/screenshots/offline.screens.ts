import type { Page } from '@playwright/test';
import type { Download, Region } from '../../src/store/regionStore';
import { getButton, getTab, setOnline } from '../support/app';
import { captureState, captureTransientState } from './support/capture';
import { MAIN_SCREEN_DISPLAYS, MAP_DISPLAYS } from './support/displays';
import { failRequests, stallRequests, test, waitForText } from './support/states';

const MEGABYTE = 1_000_000;
const PACK = { path: 'pack', sha256: '', sizeBytes: 120 * MEGABYTE, dataVersion: 'current' };
const DOWNLOAD: Download = {
  phase: 'downloading',
  failure: null,
  buildFraction: 1,
  downloadedBytes: 75 * MEGABYTE,
  pack: PACK,
};

function createRegion(name: string, fields: Partial<Region> = {}): Region {
  return {
    id: name,
    name,
    hasUnsentName: false,
    bbox: [-2.7, 51.4, -2.5, 51.5],
    packBytes: PACK.sizeBytes,
    tileBytes: 90 * MEGABYTE,
    installedPack: PACK,
    download: null,
    tileStatus: fields.installedPack === null ? 'none' : 'ready',
    tileFraction: 0,
    updatedAt: Date.now(),
    ...fields,
  };
}

async function showRegions(page: Page, regions: Region[]): Promise<void> {
  const state = { regions, dataVersion: PACK.dataVersion };
  await page.evaluate(changes => window.previewStores.regions.setState(changes), state);
}

/** The box is sized for the display on which the screen opens. */
async function reopenAddRegion(page: Page, expectedText = 'roads, addresses, map'): Promise<void> {
  await getButton(page, 'Back').click();
  await getButton(page, 'Add region').click();
  await waitForText(page, expectedText);
}

test('adding and listing regions', async ({ signedInApp: app }) => {
  await getTab(app, 'Offline').click();
  await captureState(app, 'empty');

  await getButton(app, 'Add region').click();
  await captureTransientState(app, 'add', () => reopenAddRegion(app), MAP_DISPLAYS);

  await captureTransientState(app, 'add-drawing', async () => {
    await reopenAddRegion(app);
    await getButton(app, 'Draw box').click();
  });

  await failRequests(app, '/regions/estimate', { status: 422, code: 'region_too_large' });
  await captureTransientState(app, 'add-too-large', () => reopenAddRegion(app, 'too large'));
  await getButton(app, 'Back').click();

  await stallRequests(app, '/regions/**');
  await showRegions(app, [
    createRegion('Bristol'),
    createRegion('North Somerset', { installedPack: null, download: DOWNLOAD }),
    createRegion('Bath', { installedPack: { ...PACK, dataVersion: 'previous' } }),
    createRegion('Mendip Hills', {
      installedPack: null,
      download: { ...DOWNLOAD, failure: 'storageFull' },
    }),
  ]);
  await captureState(app, 'list', MAIN_SCREEN_DISPLAYS);

  await getButton(app, 'Options for Bristol').click();
  await captureState(app, 'region-menu');

  await getButton(app, 'Rename').click();
  await captureState(app, 'region-rename');
  await getButton(app, 'Cancel').click();

  await getButton(app, 'Options for Bristol').click();
  await getButton(app, 'Delete region').click();
  await captureState(app, 'region-delete');
  await getButton(app, 'Cancel').click();

  await setOnline(app, false);
  await showRegions(app, [
    createRegion('Ynys Môn a Llanfairpwllgwyngyll', { tileStatus: 'overLimit' }),
    createRegion('Gwynedd', { installedPack: null }),
  ]);
  await captureState(app, 'list-offline');
});
