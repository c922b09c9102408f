import {
  downloadRegion,
  getRegion,
  getRegionStatus,
  RegionTestPhone,
  waitForPacks,
} from '../../../../../dev/testing/RegionTestPhone';
import { SYNC_RETRY_DELAY_MS } from '../../../../shared/api/syncLoop';
import { useRegionStore } from '../../../../store/regionStore';
import { listInstalledPacks } from '../../installedPacks';
import { removeRegion } from '../../regionActions';
import { queueDownload } from '../touchingRegions';

let phone: RegionTestPhone;

beforeEach(async () => {
  phone = new RegionTestPhone();
  await phone.launch();
  await downloadRegion('Bristol');
});

function listInstalledVersions(): string[] {
  return listInstalledPacks().map(({ dataVersion }) => dataVersion);
}

async function importMap(dataVersion: string): Promise<void> {
  phone.api.importMap(dataVersion);
  await waitForPacks(0);
}

/** Imports version v2, presses Update on Bristol and waits for `packCount` packs. */
async function updateBristol(packCount: number): Promise<void> {
  await importMap('v2');
  queueDownload(getRegion('Bristol'));
  await waitForPacks(packCount);
}

test('a new data version marks the region outdated but leaves it in use', async () => {
  await importMap('v2');

  expect(getRegionStatus('Bristol')).toBe('outdated');
  expect(listInstalledVersions()).toEqual(['v1']);
});

test('an update replaces the old file', async () => {
  await updateBristol(1);

  expect(getRegionStatus('Bristol')).toBe('ready');
  expect([...phone.services.files.contents.values()]).toEqual([phone.api.content]);
});

test('the old pack is in use after a kill at 50% of an update and an offline start', async () => {
  const oldContent = phone.api.content;
  await updateBristol(0.5);

  phone.services.network.setOnline(false);
  await phone.launch();

  const contents = listInstalledPacks().map(({ path }) => phone.services.files.contents.get(path));
  expect(contents).toEqual([oldContent]);
});

test('the old file stays until the swap is saved', async () => {
  await updateBristol(0.9);
  jest
    .spyOn(phone.services.keyValueStorage, 'setItem')
    .mockImplementation(() => new Promise(resolve => setTimeout(resolve, 5_000)));

  await waitForPacks(0.2);
  expect(phone.services.files.contents.size).toBe(2);

  await jest.advanceTimersByTimeAsync(5_000);
  expect(phone.services.files.contents.size).toBe(1);
});

test('a distant region is not updated with it', async () => {
  await downloadRegion('York');

  await updateBristol(2);

  expect(listInstalledVersions()).toEqual(['v2', 'v1']);
});

test('adding a region updates the outdated one that it touches', async () => {
  await importMap('v2');

  await downloadRegion('Bath');
  await waitForPacks(1);

  expect(listInstalledVersions()).toEqual(['v2', 'v2']);
});

describe('two touching regions', () => {
  let versionPairs: Set<string>;
  let stopRecording: () => void;

  beforeEach(async () => {
    await downloadRegion('Bath');
    versionPairs = new Set();
    stopRecording = useRegionStore.subscribe(() =>
      versionPairs.add(listInstalledVersions().join()),
    );
  });

  afterEach(() => stopRecording());

  test('are updated and swapped together', async () => {
    await updateBristol(2);

    expect([...versionPairs]).toEqual(['v1,v1', 'v2,v2']);
  });

  test('keep their old packs after an offline start with only one downloaded', async () => {
    await updateBristol(1.5);

    phone.services.network.setOnline(false);
    await phone.launch();

    expect(listInstalledVersions()).toEqual(['v1', 'v1']);
  });

  test('reach one version when the map changes between their downloads', async () => {
    await updateBristol(1.25);

    await importMap('v3');
    await jest.advanceTimersByTimeAsync(SYNC_RETRY_DELAY_MS);
    await waitForPacks(2);

    expect([...versionPairs]).toEqual(['v1,v1', 'v3,v3']);
  });

  test('deleting the unfinished one releases the other', async () => {
    await updateBristol(1.5);

    removeRegion(getRegion('Bath').id);

    expect(listInstalledVersions()).toEqual(['v2']);
  });
});
