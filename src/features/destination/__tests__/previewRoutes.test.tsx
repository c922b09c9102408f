import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { createFix } from '../../../../dev/testing/createFix';
import { createVehicle } from '../../../../dev/testing/createVehicle';
import {
  openPreview,
  PARKED_FIX,
  PreviewTestApp,
  setFix,
} from '../../../../dev/testing/destinationPreview';
import { queryShapeProps } from '../../../../dev/testing/FakeMapView';
import { createErrorReply } from '../../../../dev/testing/InMemoryServer';
import { createRoute, getTestPosition } from '../../../../dev/testing/routes';
import {
  advanceTime,
  getScreenName,
  pressButton,
  runAndSettle,
} from '../../../../dev/testing/TestApp';
import { useTrafficStore } from '../../../store/trafficStore';
import { getTrip } from '../../../store/tripStore';
import { storeVehicle } from '../../../store/vehicleStore';
import { checkLocationPermission } from '../../map/position/locationPermission';
import { START_REFRESH_TIMEOUT_MS } from '../hooks/useRoutePlan';

const ROUTES_ENDPOINT = 'POST /routes';
const NEWER_ROUTE = createRoute({ id: 'newer', durationS: 45 });

let app: PreviewTestApp;

beforeEach(async () => {
  jest.spyOn(Image, 'prefetch').mockResolvedValue(true);
  app = new PreviewTestApp();
  await app.launchParked();
});

function getLastRouteRequest() {
  return app.server.getRequests(ROUTES_ENDPOINT).at(-1)?.body;
}

async function pressControl(role: 'radio' | 'switch', name: string | RegExp) {
  await runAndSettle(() => fireEvent.press(screen.getByRole(role, { name })));
}

describe('the comparison', () => {
  test('selects the route with exemptions and states the time saved', async () => {
    await openPreview();

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(
      /^With exemptions2 min 17 s.*Saves 1 min 4 s$/,
    );
  });

  test('draws both routes', async () => {
    await openPreview();

    expect(queryShapeProps('route')).toBeDefined();
    expect(queryShapeProps('alternative-route')).toBeDefined();
  });

  test('counts the exemptions by kind', async () => {
    app.setRoutes(
      createRoute({
        exemptionsUsed: [
          { pathIndex: 0, kind: 'busGate' },
          { pathIndex: 0, kind: 'restrictedTurn' },
          { pathIndex: 1, kind: 'restrictedTurn' },
        ],
      }),
    );
    await openPreview();

    expect(screen.getByText('Exemptions used: 2 restricted turns, 1 bus gate')).toBeOnTheScreen();
  });

  test('is one route when no exemption helps', async () => {
    app.setRoutes(createRoute());
    await openPreview();

    expect(screen.getAllByRole('radio')).toHaveLength(1);
    expect(screen.getByText('No exemption makes this trip quicker')).toBeOnTheScreen();
  });

  test('says when the vehicle has exemptions off', async () => {
    app.setRoutes(createRoute());
    await runAndSettle(() => storeVehicle(createVehicle({ useExemptions: false })));
    await openPreview();

    expect(screen.getByText('Exemptions are off for this vehicle')).toBeOnTheScreen();
  });

  test.each([
    ['Route includes speed humps', { patientMode: true, humpCount: 2 }],
    ['Route starts 110 yd from you', { originLat: getTestPosition([0, -100]).lat }],
    ['Last 110 yd on foot', { walkDistanceM: 100 }],
    ['Offline route, worked out on this phone', { computedOffline: true }],
  ])('notes "%s"', async (expectedText, routeFields) => {
    app.setRoutes(createRoute(routeFields));
    await openPreview();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('does not mention humps without a patient', async () => {
    app.setRoutes(createRoute({ humpCount: 2 }));
    await openPreview();

    expect(screen.queryByText(/humps/)).toBeNull();
  });
});

describe('the routes follow', () => {
  beforeEach(async () => {
    await openPreview();
    app.setRoutes(NEWER_ROUTE);
  });

  test('a change of vehicle', async () => {
    await runAndSettle(() => storeVehicle(createVehicle({ id: 'wide', widthM: 2.9 })));

    expect(getLastRouteRequest()).toMatchObject({ profile: { widthM: 2.9 } });
  });

  test.each([
    ['Patient on board', { patientMode: true }],
    ['Avoid traffic', { avoidTraffic: true }],
  ])('the option "%s"', async (label, expectedFields) => {
    await pressButton('Route options');
    await pressControl('switch', label);

    expect(getLastRouteRequest()).toMatchObject(expectedFields);
  });

  test('a traffic update', async () => {
    await runAndSettle(() => useTrafficStore.setState({ conditions: [] }));

    expect(screen.getByText('45 s')).toBeOnTheScreen();
  });

  test('a vehicle that drives on', async () => {
    await setFix(createFix([0, 200]));

    expect(screen.getByText('45 s')).toBeOnTheScreen();
  });
});

describe('Start', () => {
  beforeEach(() => openPreview());

  test('opens Navigation with no further request in a parked vehicle', async () => {
    await pressButton('Start');

    expect(getScreenName()).toBe('Guidance');
    expect(app.server.getRequests(ROUTES_ENDPOINT)).toHaveLength(1);
  });

  test('takes the route without exemptions when that is chosen', async () => {
    await pressControl('radio', /^Without/);
    await pressButton('Start');

    expect(getTrip()).toMatchObject({ route: { id: 'non-exempt' }, useExemptions: false });
  });

  test.each([
    ['moved on', createFix([0, 60], { speedMps: 0 })],
    ['set off', createFix([0, 5])],
  ])('takes a new route when the vehicle has %s', async (_description, fix) => {
    app.setRoutes(NEWER_ROUTE);
    await setFix(fix);
    await pressButton('Start');

    expect(getTrip()?.route.id).toBe('newer');
  });

  test('takes the route on screen when the connection is lost on the move', async () => {
    await app.setOnline(false);
    await setFix(createFix([0, 200]));
    await pressButton('Start');

    expect(getTrip()?.route.id).toBe('exempt');
  });

  describe('with a slow server', () => {
    beforeEach(async () => {
      app.server.setReplyDelay(ROUTES_ENDPOINT, 3 * START_REFRESH_TIMEOUT_MS);
      await setFix(createFix([0, 60]));
    });

    test('waits no longer than its timeout', async () => {
      await pressButton('Start');
      await advanceTime(START_REFRESH_TIMEOUT_MS);

      expect(getTrip()?.route.id).toBe('exempt');
    });

    test('is cancelled by Back', async () => {
      await pressButton('Start');
      await pressButton('Back');
      await advanceTime(START_REFRESH_TIMEOUT_MS);

      expect(getTrip()).toBeNull();
    });

    test("never takes the previous vehicle's route", async () => {
      await pressButton('Start');
      await runAndSettle(() => storeVehicle(createVehicle({ id: 'wide', widthM: 2.9 })));
      await advanceTime(START_REFRESH_TIMEOUT_MS);

      expect(getTrip()).toBeNull();
    });
  });
});

describe('with no route', () => {
  test('the first fix brings the routes', async () => {
    await setFix(null);
    await openPreview();
    expect(screen.getByText('Waiting for your position')).toBeOnTheScreen();

    await setFix(PARKED_FIX);

    expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
  });

  test('a refused permission offers Settings beside the address', async () => {
    app.permissions.locationStatus = 'refused';
    await runAndSettle(checkLocationPermission);
    await openPreview();
    await pressButton('Open Settings');

    expect(screen.getByText('204 Stapleton Road')).toBeOnTheScreen();
    expect(app.permissions.settingsOpenCount).toBe(1);
  });

  test.each([
    [422, 'no_route', 'No route for this vehicle'],
    [422, 'outside_coverage', 'Outside the map'],
    [503, 'database_unavailable', 'Cannot reach the server'],
  ])('a %i %s shows "%s"', async (status, code, expectedTitle) => {
    app.server.setReply(ROUTES_ENDPOINT, createErrorReply(status, code));
    await openPreview();

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('a closure that leaves no route withdraws the routes on screen', async () => {
    await openPreview();
    app.server.setReply(ROUTES_ENDPOINT, createErrorReply(422, 'no_route'));
    await runAndSettle(() => useTrafficStore.setState({ conditions: [] }));

    expect(screen.getByText('No route for this vehicle')).toBeOnTheScreen();
  });

  test('Retry requests the routes again', async () => {
    app.server.setNextReply(ROUTES_ENDPOINT, createErrorReply(503, 'database_unavailable'));
    await openPreview();
    await pressButton('Retry');

    expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
  });

  test('offline asks for a download', async () => {
    await app.setOnline(false);
    await openPreview();

    expect(screen.getByText('Download this area to route offline')).toBeOnTheScreen();
  });

  test('reconnecting brings the routes', async () => {
    await app.setOnline(false);
    await openPreview();
    await app.setOnline(true);

    expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
  });
});
