import { createVehicle } from '../../../../dev/testing/createVehicle';
import { createErrorReply } from '../../../../dev/testing/InMemoryServer';
import { advanceTime, getScreenName, runAndSettle, TestApp } from '../../../../dev/testing/TestApp';
import {
  getActiveVehicle,
  removeVehicle,
  storeVehicle,
  useVehicleStore,
} from '../../../store/vehicleStore';

const MEDIC = createVehicle();
const PUMP = createVehicle({ id: 'pump-7', name: 'Pump 7' });
const REPLY_DELAY_MS = 1_000;

let app: TestApp;

beforeEach(() => {
  app = new TestApp();
});

function getServerVehicles() {
  return app.accountApi.getAccount().vehicles;
}

test("a new phone waits for the account's vehicles instead of showing Setup", async () => {
  app.server.setReplyDelay('GET /vehicles', REPLY_DELAY_MS);
  await app.launchSignedIn();
  expect(getScreenName()).toBe('Loading');

  await advanceTime(REPLY_DELAY_MS);

  expect(getScreenName()).toBe('Map');
});

test('a new phone shows Setup when the vehicles cannot be fetched', async () => {
  app.server.setTimeoutFailure('GET /vehicles');

  await app.launchSignedIn();

  expect(getScreenName()).toBe('VehicleSetup');
});

describe('with one synced vehicle', () => {
  beforeEach(() => app.launchSignedIn());

  test('a new vehicle is copied to the server as the active one', async () => {
    await runAndSettle(() => storeVehicle(PUMP));

    expect(getServerVehicles().get(PUMP.id)).toEqual({ ...PUMP, isActive: true });
  });

  test('an offline edit survives a restart and is uploaded on reconnection', async () => {
    await app.setOnline(false);
    await runAndSettle(() => storeVehicle({ ...MEDIC, widthM: 2.6 }));
    await app.restart();

    await app.setOnline(true);

    expect(getServerVehicles().get(MEDIC.id)?.widthM).toBe(2.6);
  });

  test('replacing the only vehicle offline deletes it on the server', async () => {
    await app.setOnline(false);
    await runAndSettle(() => {
      storeVehicle({ ...MEDIC, widthM: 2.6 });
      storeVehicle(PUMP);
      removeVehicle(MEDIC.id);
    });

    await app.setOnline(true);

    expect([...getServerVehicles().keys()]).toEqual([PUMP.id]);
  });

  test('an edit made during an upload is not overwritten', async () => {
    app.server.setReplyDelay('PUT /vehicles/*', REPLY_DELAY_MS);
    await runAndSettle(() => storeVehicle({ ...MEDIC, widthM: 2.5 }));

    await runAndSettle(() => storeVehicle({ ...MEDIC, widthM: 2.6 }));
    await advanceTime(5 * REPLY_DELAY_MS);

    expect(getActiveVehicle()?.widthM).toBe(2.6);
    expect(getServerVehicles().get(MEDIC.id)?.widthM).toBe(2.6);
  });

  test('a vehicle that the server refuses stays on the phone', async () => {
    app.server.setReply('PUT /vehicles/*', createErrorReply(409, 'too_many_vehicles'));

    await runAndSettle(() => storeVehicle(PUMP));

    expect(useVehicleStore.getState().vehicles).toEqual([MEDIC, PUMP]);
  });

  test("another phone's edit is downloaded", async () => {
    getServerVehicles().set(MEDIC.id, { ...MEDIC, heightM: 3 });

    await app.restart();

    expect(getActiveVehicle()?.heightM).toBe(3);
  });

  test("another phone's deletion removes an inactive vehicle", async () => {
    await runAndSettle(() => storeVehicle(PUMP));
    getServerVehicles().delete(MEDIC.id);

    await app.restart();

    expect(useVehicleStore.getState().vehicles).toEqual([PUMP]);
  });

  test("another phone's deletion does not change the active vehicle", async () => {
    getServerVehicles().set(PUMP.id, PUMP).delete(MEDIC.id);

    await app.restart();

    expect(getActiveVehicle()).toEqual(MEDIC);
  });
});
