import {
  downloadRegion,
  getRegion,
  REGION_BOXES,
  RegionTestPhone,
  waitForPacks,
} from '../../../../../dev/testing/RegionTestPhone';
import { TilePackLimitError } from '../../../../shared/services/tilePacks';
import { getMapStyleUrl } from '../../../map/utils/mapStyle';
import { listInstalledPacks } from '../../installedPacks';
import { removeRegion } from '../../regionActions';
import { queueDownload } from '../touchingRegions';

let phone: RegionTestPhone;

beforeEach(async () => {
  phone = new RegionTestPhone();
  await phone.launch();
});

function countStoredItems() {
  const { files, tilePacks } = phone.services;
  return { fileCount: files.contents.size, tilePackCount: tilePacks.packs.size };
}

test("both of the map's styles are saved to zoom 16", async () => {
  await downloadRegion('Bristol');

  expect([...phone.services.tilePacks.packs.values()]).toMatchObject([
    { styleUrl: getMapStyleUrl('day'), bounds: REGION_BOXES.Bristol, maxZoom: 16 },
    { styleUrl: getMapStyleUrl('night'), bounds: REGION_BOXES.Bristol, maxZoom: 16 },
  ]);
});

test.each([
  ['failed', new Error('HTTP 429')],
  ['overLimit', new TilePackLimitError('750 tile packs')],
])('the pack is in use although its tiles are %s', async (tileStatus, error) => {
  phone.services.tilePacks.error = error;

  await downloadRegion('Bristol');

  expect(getRegion('Bristol').tileStatus).toBe(tileStatus);
  expect(listInstalledPacks()).toHaveLength(1);
});

test('failed tiles are retried on reconnection', async () => {
  phone.services.tilePacks.error = new Error('No connection');
  await downloadRegion('Bristol');
  phone.services.network.setOnline(false);
  phone.services.tilePacks.error = null;

  phone.services.network.setOnline(true);
  await waitForPacks(0);

  expect(getRegion('Bristol').tileStatus).toBe('ready');
});

test.each([
  ['complete', null, 'v2'],
  ['fail', new Error('No connection'), 'v1'],
])('when the tiles of an update %s, one version of them is kept', async (_, error, version) => {
  await downloadRegion('Bristol');
  phone.api.importMap('v2');
  phone.services.tilePacks.error = error;

  queueDownload(getRegion('Bristol'));
  await waitForPacks(1);

  expect(await phone.services.tilePacks.listPackNames()).toEqual([
    expect.stringContaining(`/${version}/day`),
    expect.stringContaining(`/${version}/night`),
  ]);
});

test('deleting a region removes its file and tile packs', async () => {
  await downloadRegion('Bristol');

  removeRegion(getRegion('Bristol').id);
  await waitForPacks(0);

  expect(countStoredItems()).toEqual({ fileCount: 0, tilePackCount: 0 });
});

test("another user's session leaves them alone", async () => {
  await downloadRegion('Bristol');

  await phone.launch('user-2');

  expect(countStoredItems()).toEqual({ fileCount: 1, tilePackCount: 2 });
});
