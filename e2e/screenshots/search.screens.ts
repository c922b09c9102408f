import type { Page } from '@playwright/test';
import { getButton, getTab, setOnline } from '../support/app';
import { captureState, captureTransientState } from './support/capture';
import { MAIN_SCREEN_DISPLAYS } from './support/displays';
import {
  failRequests,
  LONG_PLACE_NAME,
  LONG_ROAD_NAME,
  openLink,
  overrideResponseFields,
  stallRequests,
  test,
  waitForText,
} from './support/states';

async function searchUntilShown(page: Page, query: string, expectedText: string): Promise<void> {
  await page.getByRole('searchbox').fill(query);
  await waitForText(page, expectedText);
}

async function addRecentPlace(page: Page, label: string): Promise<void> {
  await page.getByRole('searchbox').fill(label);
  await page.getByRole('button', { name: label }).first().click();
  await getButton(page, 'Back').click();
  await page.getByRole('searchbox').clear();
}

test.beforeEach(({ signedInApp }) => getTab(signedInApp, 'Search').click());

test('results, Saved and Recent', async ({ signedInApp: app }) => {
  await captureState(app, 'empty', MAIN_SCREEN_DISPLAYS);

  await getButton(app, /^Nearest A&E/).click();
  await waitForText(app, 'Confirm with control');
  await captureState(app, 'hospitals');
  await app.keyboard.press('Escape');

  await addRecentPlace(app, 'Hollow Oak Farm');
  await addRecentPlace(app, 'TQ 25290 81760');
  await getButton(app, 'Options for Hollow Oak Farm').click();
  await getButton(app, 'Add to Saved').click();
  await captureState(app, 'saved-and-recent', MAIN_SCREEN_DISPLAYS);

  await getButton(app, 'Options for Hollow Oak Farm').click();
  await captureState(app, 'place-menu');

  await getButton(app, 'Rename').click();
  await captureState(app, 'place-rename');
  await app.keyboard.press('Escape');

  await searchUntilShown(app, '12 high', '12 High Street');
  await captureState(app, 'results', MAIN_SCREEN_DISPLAYS);

  await setOnline(app, false);
  await searchUntilShown(app, 'hollow', 'Showing places on this phone');
  await captureState(app, 'results-offline');
});

test('problems and long names', async ({ signedInApp: app }) => {
  await searchUntilShown(app, 'qqqqzz', 'No match');
  await captureState(app, 'no-match');

  await searchUntilShown(app, 'index.home.raft', 'Those words were not found');
  await captureState(app, 'words-not-found');

  const farResult = { needsConfirmation: true, distanceM: 164_000 };
  await overrideResponseFields(app, '/three-words/lookup', farResult);
  await searchUntilShown(app, 'filled.count.soap', 'Three-word address');
  await app.getByRole('searchbox').press('Enter');
  await captureState(app, 'words-far-away');
  await getButton(app, 'Check the words').click();

  const longPlace = { label: LONG_PLACE_NAME, address: `${LONG_ROAD_NAME}, LL61 5TX` };
  await overrideResponseFields(app, '/places/search', longPlace);
  await searchUntilShown(app, 'park', LONG_PLACE_NAME);
  await captureState(app, 'results-long-names');

  await stallRequests(app, '/places/search');
  await captureTransientState(app, 'loading', async () => {
    await app.getByRole('searchbox').clear();
    await app.getByRole('searchbox').fill('mill');
  });

  await failRequests(app, '/places/search');
  await searchUntilShown(app, 'mill lane', 'Coordinates and grid references still work');
  await captureState(app, 'failed');

  await setOnline(app, false);
  await searchUntilShown(app, 'weir road', 'No match on this phone');
  await captureState(app, 'no-match-offline');

  await searchUntilShown(app, 'oak.lantern.marble', 'Needs connection');
  await captureState(app, 'words-offline');

  await app.getByRole('searchbox').clear();
  await captureTransientState(app, 'invalid-link', () => openLink(app, 'geo:'));

  await getButton(app, /^Nearest A&E/).click();
  await waitForText(app, 'Needs connection');
  await captureState(app, 'hospitals-offline');
});
