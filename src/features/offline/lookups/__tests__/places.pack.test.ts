import { isCancel } from 'axios';
import { createFix } from '../../../../../dev/testing/createFix';
import { createVehicle } from '../../../../../dev/testing/createVehicle';
import { installPacks } from '../../../../../dev/testing/packFixtures';
import { installTestServices, type TestServices } from '../../../../../dev/testing/testServices';
import { savePlace, usePlacesStore } from '../../../../store/placesStore';
import { loadRoads } from '../../../map/roads/loadRoads';
import { RoadMatcher } from '../../../map/roads/RoadMatcher';
import { RoadNetwork } from '../../../map/roads/RoadNetwork';
import { getCell, getCellBox } from '../../../map/utils/gridCells';
import { findPlaces } from '../../../search/findPlaces';
import { loadHospitals } from '../../../search/loadHospitals';
import { lookUpNearestAddress } from '../../../share/positionLookups';

const { signal } = new AbortController();
const STATION_ROAD = { lat: 51.5204347, lon: -0.1957712 };

let services: TestServices;

beforeEach(async () => {
  services = installTestServices();
  services.network.setOnline(false);
  usePlacesStore.setState(usePlacesStore.getInitialState());
  await installPacks('town');
});

async function searchLabels(text: string): Promise<string[]> {
  const { places } = await findPlaces(text, signal);
  return places.map(place => place.label);
}

test.each([
  ['13 weir rd', '13 Weir Road'],
  ['tennyson avenue 33', '33 Tennyson Avenue'],
  ['33 tenyson ave', '33 Tennyson Avenue'],
  ['hollow oak f', 'Hollow Oak Farm'],
  ['9999 Weir Road', 'Weir Road'],
])('searching "%s" finds %s', async (text, expected) => {
  expect((await searchLabels(text))[0]).toBe(expected);
});

test.each(['zzzqqq', '!!!', 'constructor'])('searching "%s" finds nothing', async text => {
  expect(await searchLabels(text)).toEqual([]);
  expect(services.crashReporter.errors).toEqual([]);
});

test('a search that times out is answered from the pack', async () => {
  services.network.setOnline(true);
  services.server.setTimeoutFailure('POST /places/search');

  expect(await searchLabels('13 weir rd')).toContain('13 Weir Road');
});

test('a search under way is cancelled by the next keystroke', async () => {
  const controller = new AbortController();
  const search = findPlaces('13 weir rd', controller.signal);

  controller.abort();

  await expect(search.catch(isCancel)).resolves.toBe(true);
});

test('an address that is saved, and is in two packs, is listed once', async () => {
  await installPacks('town', 'town');
  const { places } = await findPlaces('13 weir road', signal);
  places.forEach(place => savePlace(place));

  const labels = await searchLabels('13 weir road');

  expect(labels.filter(label => label === '13 Weir Road')).toHaveLength(1);
});

test('the nearest address comes from the pack', async () => {
  const lookup = await lookUpNearestAddress(STATION_ROAD, signal);

  expect(lookup.value?.address).toContain('Station Road');
});

test('the nearest address needs a connection outside every region', async () => {
  expect(await lookUpNearestAddress({ lat: 48, lon: 3 }, signal)).toEqual({ status: 'offline' });
});

test('hospitals come from the pack, quickest first', async () => {
  const result = await loadHospitals({ origin: STATION_ROAD, profile: createVehicle() }, signal);

  expect(result).toMatchObject({
    isOffline: true,
    hospitals: [{ label: 'Ashenford General Hospital' }, { label: 'Thornby Royal Infirmary' }],
  });
});

test('the current road comes from the pack', async () => {
  const roads = await loadRoads(getCellBox(getCell(STATION_ROAD), 0), signal);
  const fix = createFix([0, 0], { ...STATION_ROAD, headingDeg: 3 });

  const road = new RoadMatcher().matchFix(fix, new RoadNetwork(roads, STATION_ROAD.lat));

  expect(road?.name).toBe('Station Road');
});
