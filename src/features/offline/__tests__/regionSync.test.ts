import { REGION_SIZE } from '../../../../dev/testing/FakeRegionApi';
import {
  downloadRegion,
  getRegion,
  getRegionStatus,
  REGION_BOXES,
  RegionTestPhone,
  waitForPacks,
} from '../../../../dev/testing/RegionTestPhone';
import { getRegions } from '../../../store/regionStore';
import { removeRegion, renameRegion } from '../regionActions';

let phone: RegionTestPhone;

beforeEach(async () => {
  phone = new RegionTestPhone();
  await phone.launch();
  await downloadRegion('Bristol');
});

function listServerNames(): string[] {
  return [...phone.api.regions.values()].map(({ name }) => name);
}

async function editOfflineAndReconnect(editRegion: (regionId: string) => void): Promise<void> {
  phone.services.network.setOnline(false);
  editRegion(getRegion('Bristol').id);
  await phone.launch();
  phone.services.network.setOnline(true);
  await waitForPacks(0);
}

test('a rename made offline reaches the server', async () => {
  await editOfflineAndReconnect(regionId => renameRegion(regionId, 'North patch'));

  expect(listServerNames()).toEqual(['North patch']);
});

test('a deletion made offline reaches the server', async () => {
  await editOfflineAndReconnect(removeRegion);

  expect(listServerNames()).toEqual([]);
  expect(getRegions()).toEqual([]);
});

test("another phone's region is listed but not downloaded", async () => {
  const york = { id: 'york', name: 'York', bbox: REGION_BOXES.York, ...REGION_SIZE };
  phone.api.regions.set(york.id, york);

  await phone.launch();
  await waitForPacks(1);

  expect(getRegionStatus('York')).toBe('remote');
});

test("another phone's deletion leaves this phone's copy", async () => {
  phone.api.regions.clear();

  await phone.launch();

  expect(getRegionStatus('Bristol')).toBe('ready');
});
