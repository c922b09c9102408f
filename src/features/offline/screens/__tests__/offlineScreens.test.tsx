import { fireEvent, screen } from '@testing-library/react-native';
import { getCameraProps } from '../../../../../dev/testing/FakeMapView';
import { FakeRegionApi } from '../../../../../dev/testing/FakeRegionApi';
import { createErrorReply } from '../../../../../dev/testing/InMemoryServer';
import {
  advanceTime,
  enterText,
  pressButton,
  runAndSettle,
  TestApp,
} from '../../../../../dev/testing/TestApp';
import { navigationRef } from '../../../../navigation/routes';
import { getRegions } from '../../../../store/regionStore';
import { SETTLE_DELAY_MS } from '../../hooks/useAreaSelection';

const DOWNLOAD_DURATION_MS = 5_000;

let app: TestApp;
let api: FakeRegionApi;

beforeEach(async () => {
  app = new TestApp();
  api = new FakeRegionApi(app.server);
  await app.launchSignedIn();
  await openTab('Offline');
});

function openTab(tabName: 'Offline' | 'Account'): Promise<void> {
  return runAndSettle(() => navigationRef.navigate('Tabs', { screen: tabName }));
}

async function waitForEstimate(): Promise<void> {
  await advanceTime(SETTLE_DELAY_MS);
  await advanceTime();
}

async function openAddRegion(): Promise<void> {
  await pressButton('Add region');
  await waitForEstimate();
}

async function downloadBristol(): Promise<void> {
  await openAddRegion();
  await pressButton('Download');
  await advanceTime(DOWNLOAD_DURATION_MS);
}

describe('Add Region', () => {
  test('shows the suggested name and the size of pack and tiles together', async () => {
    await openAddRegion();

    expect(screen.getByDisplayValue('Bristol')).toBeOnTheScreen();
    expect(screen.getByText('About 40 MB')).toBeOnTheScreen();
  });

  test('a typed name replaces the suggestion', async () => {
    await openAddRegion();

    await enterText('Name', ' North patch ');
    await pressButton('Download');

    expect(getRegions()).toMatchObject([{ name: 'North patch' }]);
  });

  test.each([
    ['region_too_large', /limit is 2 GB/],
    ['total_too_large', /over 10 GB/],
    ['no_map_data', /no map data here/],
  ])('explains the refusal %s', async (code, expectedText) => {
    app.server.setReply('POST /regions/estimate', createErrorReply(422, code));

    await openAddRegion();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Download' })).toBeDisabled();
  });

  test('refuses an area whose tiles do not fit the free space', async () => {
    app.files.capacityBytes = 120e6;

    await openAddRegion();

    expect(screen.getByText(/short of space/)).toBeOnTheScreen();
  });

  test('Retry repeats a failed estimate', async () => {
    app.server.setNextReply('POST /regions/estimate', createErrorReply(503, 'unavailable'));
    await openAddRegion();

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: 'Download' })).toBeEnabled();
  });

  test('Download waits for a new estimate after the map moves', async () => {
    await openAddRegion();

    fireEvent(screen.getByTestId('map'), 'viewportChange', { bounds: [-3, 51, -2, 52], zoom: 9 });

    expect(screen.getByRole('button', { name: 'Download' })).toBeDisabled();
  });

  test('a button zooms the map', async () => {
    await openAddRegion();

    await pressButton('Zoom in');

    expect(getCameraProps().target).toMatchObject({ zoom: 6 });
  });
});

describe('Offline tab', () => {
  test('a downloaded region is ready and counted', async () => {
    await downloadBristol();

    expect(screen.getByText('Ready')).toBeOnTheScreen();
    expect(screen.getByText('25 MB of 10 GB used')).toBeOnTheScreen();
  });

  test('an update says that the old map still works', async () => {
    await downloadBristol();
    await runAndSettle(() => api.importMap('v2'));

    await pressButton('Update Bristol');

    expect(screen.getByText('The old map still works offline.')).toBeOnTheScreen();
  });

  test('a failed download gives its reason', async () => {
    api.buildStatus = 'failed';

    await downloadBristol();

    expect(screen.getByText('The server could not prepare this region.')).toBeOnTheScreen();
  });

  test('Retry saves a map view that failed', async () => {
    app.tilePacks.error = new Error('HTTP 429');
    await downloadBristol();
    app.tilePacks.error = null;

    await pressButton('Retry Bristol');

    expect(screen.getByText('Ready')).toBeOnTheScreen();
  });

  test.each([
    ['Delete', 0],
    ['Cancel', 1],
  ])('%s in the confirmation leaves %d regions', async (buttonName, regionCount) => {
    await downloadBristol();
    await pressButton('Options for Bristol');
    await pressButton(/Delete region/);

    await pressButton(buttonName);

    expect(getRegions()).toHaveLength(regionCount);
  });
});

test('deleting the account removes its pack files and tile packs', async () => {
  await downloadBristol();
  await openTab('Account');

  await pressButton(/Delete account/);
  await pressButton(/^Delete/);

  expect(app.files.contents.size).toBe(0);
  expect(app.tilePacks.packs.size).toBe(0);
});
