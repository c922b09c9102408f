import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createFix } from '../../../../../dev/testing/createFix';
import { createOverlayFeature } from '../../../../../dev/testing/createOverlayFeature';
import { createNorthwardPath, createRoad } from '../../../../../dev/testing/createRoad';
import { createVehicle } from '../../../../../dev/testing/createVehicle';
import {
  getCameraProps,
  getMapProps,
  queryPuckProps,
} from '../../../../../dev/testing/FakeMapView';
import { renderWithProviders } from '../../../../../dev/testing/renderWithProviders';
import { encodeTestPath, getTestPosition, type Offset } from '../../../../../dev/testing/routes';
import { installTestServices, type TestServices } from '../../../../../dev/testing/testServices';
import type { RootScreenProps, RootStackParamList } from '../../../../navigation/routes';
import type { PositionFix } from '../../../../shared/services/positioning';
import { combineUnsubscribes, type Unsubscribe } from '../../../../shared/services/subscription';
import { startNetworkMonitoring } from '../../../../store/networkStore';
import { useTrafficStore } from '../../../../store/trafficStore';
import { useTripStore } from '../../../../store/tripStore';
import { getActiveVehicle, storeVehicle, useVehicleStore } from '../../../../store/vehicleStore';
import { RESUME_FOLLOWING_DELAY_MS } from '../../hooks/useCameraFollowing';
import { useOverlayViewport } from '../../hooks/useOverlayViewport';
import { updateLastArea } from '../../position/lastAreaStore';
import { STALE_FIX_TIMEOUT_MS, startPositionTracking } from '../../position/positionTracking';
import { MapScreen } from '../MapScreen';

const OVERLAYS_ENDPOINT = 'POST /map-features/overlays';
const ROAD_PATH = createNorthwardPath(0, [-100, 100]);
const Stack = createNativeStackNavigator<RootStackParamList>();

let services: TestServices;
let stopTasks: Unsubscribe;

beforeEach(() => {
  jest.useFakeTimers();
  services = installTestServices();
  useVehicleStore.setState(useVehicleStore.getInitialState());
  useTripStore.setState(useTripStore.getInitialState());
  useTrafficStore.setState(useTrafficStore.getInitialState());
  useOverlayViewport.setState(null, true);
  storeVehicle(createVehicle());
  serveRoad('Stapleton Road', 'A432');
  services.server.setReply(OVERLAYS_ENDPOINT, { body: { features: [] } });
});

afterEach(() => act(stopTasks));

function serveRoad(name: string | null, roadNumber: string | null) {
  const roads = [createRoad(name, ROAD_PATH, { roadNumber })];
  services.server.setReply('POST /map-features/roads', { body: { roads } });
}

function PreviewStub({ route }: RootScreenProps<'DestinationPreview'>) {
  return <Text>Preview of {route.params.place.address}</Text>;
}

async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function openMap() {
  stopTasks = combineUnsubscribes([startNetworkMonitoring(), startPositionTracking()]);
  renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="Tabs" component={MapScreen} />
      <Stack.Screen name="DestinationPreview" component={PreviewStub} />
    </Stack.Navigator>,
  );
  await advanceTime(0);
}

/** Emits a fix and lets one second pass. */
async function emitFix(offset: Offset = [0, 0], overrides: Partial<PositionFix> = {}) {
  act(() => services.location.fixes.emit(createFix(offset, { at: Date.now(), ...overrides })));
  await advanceTime(1000);
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

describe('banner', () => {
  test('says that it is locating before the first fix', async () => {
    await openMap();
    expect(screen.getByText('Finding your position')).toBeOnTheScreen();
  });

  test('shows the road, its number, the heading and the accuracy', async () => {
    await openMap();
    await emitFix([0, 0], { headingDeg: 12 });
    expect(screen.getByLabelText('Current road')).toHaveTextContent(
      /Stapleton Road.*A432.*Northbound, 012°.*± 8 m/,
    );
  });

  test.each([
    ['M32', 'M32'],
    [null, 'Unnamed road'],
  ])('calls a road with no name and roadNumber=%p "%s"', async (roadNumber, expected) => {
    serveRoad(null, roadNumber);
    await openMap();
    await emitFix();
    expect(screen.getAllByText(expected)).toHaveLength(1);
  });

  test('says so away from any road', async () => {
    await openMap();
    await emitFix([200, 0]);
    expect(screen.getByText('Not on a mapped road')).toBeOnTheScreen();
  });

  test('says "Low accuracy" only above 50 m', async () => {
    await openMap();
    await emitFix([0, 0], { accuracyM: 50 });
    expect(screen.queryByText('Low accuracy')).toBeNull();
    await emitFix([0, 10], { accuracyM: 51 });
    expect(screen.getByText('Low accuracy')).toBeOnTheScreen();
  });

  test('says that the signal is lost, with an estimated puck, when fixes stop', async () => {
    await openMap();
    await emitFix();
    await advanceTime(STALE_FIX_TIMEOUT_MS);
    expect(screen.getByText('No GPS signal')).toBeOnTheScreen();
    expect(queryPuckProps()?.imageName).toBe('puck-estimated-arrow');
  });

  test('explains a missing road name while offline', async () => {
    services.network.setOnline(false);
    await openMap();
    await emitFix();
    expect(screen.getByText('Road name unavailable')).toBeOnTheScreen();
    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });
});

test('a refused permission offers the Settings button', async () => {
  services.permissions.locationStatus = 'refused';
  await openMap();
  pressButton('Open Settings');
  expect(services.permissions.settingsOpenCount).toBe(1);
});

test('the map shows the last known area until it has a fix', async () => {
  const centre = getTestPosition([5000, 0]);
  updateLastArea(centre);
  await openMap();
  expect(getCameraProps().target).toMatchObject({ centre });
});

test('a fix moves the puck without re-rendering the screen or its map', async () => {
  await openMap();
  await emitFix([0, 0]);
  const mapPropsBefore = getMapProps();

  await emitFix([0, 10], { headingDeg: 3, accuracyM: 12 });

  expect(queryPuckProps()?.position).toMatchObject(getTestPosition([0, 10]));
  // Any render of the screen or of AppMap would create a new props object.
  expect(getMapProps()).toBe(mapPropsBefore);
});

describe('camera', () => {
  beforeEach(async () => {
    await openMap();
    await emitFix();
    fireEvent(screen.getByTestId('map'), 'userPan');
  });

  test('stops following after a pan', async () => {
    await emitFix([0, 10]);
    expect(getCameraProps().target).toBeNull();
  });

  test('follows again after Recentre', () => {
    pressButton('Recentre');
    expect(getCameraProps().target).toMatchObject({ centre: getTestPosition([0, 0]) });
  });

  test('follows again by itself in a moving vehicle', async () => {
    await advanceTime(RESUME_FOLLOWING_DELAY_MS);
    await emitFix([0, 90]);
    expect(getCameraProps().target).toMatchObject({ centre: getTestPosition([0, 90]) });
  });

  test('stays where a parked crew left it', async () => {
    await advanceTime(RESUME_FOLLOWING_DELAY_MS);
    await emitFix([0, 0], { speedMps: 0 });
    expect(getCameraProps().target).toBeNull();
  });
});

describe('controls', () => {
  test('a long press opens Destination Preview at that point', async () => {
    await openMap();
    fireEvent(screen.getByTestId('map'), 'longPress', { lat: 51.4605, lon: -2.58573 });
    expect(screen.getByText('Preview of 51.46050, -2.58573')).toBeOnTheScreen();
  });

  test('the share button opens the card with the current coordinates', async () => {
    await openMap();
    await emitFix();
    pressButton('Share location');
    await advanceTime(0);
    expect(screen.getByText('51.46000, -2.58000')).toBeOnTheScreen();
  });

  test('the camera keeps the vehicle above the share card', async () => {
    await openMap();
    await emitFix();
    pressButton('Share location');
    await advanceTime(0);
    const layout = { height: 480 };
    fireEvent(screen.getByText('Share location'), 'layout', { nativeEvent: { layout } });
    expect(getCameraProps().target?.padding.bottom).toBe(480);
  });

  test('the mode chip turns patient mode on', async () => {
    await openMap();
    pressButton('Mode: Standard');
    expect(screen.getByText('Patient on board')).toBeOnTheScreen();
    expect(useTripStore.getState().patientMode).toBe(true);
  });

  test('the vehicle chip switches to another vehicle', async () => {
    storeVehicle(createVehicle({ id: 'pump-2', name: 'Pump 2' }));
    await openMap();
    pressButton('Vehicle: Pump 2');
    fireEvent.press(screen.getByRole('radio', { name: /Medic 1/ }));
    expect(getActiveVehicle()?.name).toBe('Medic 1');
  });
});

describe('overlays', () => {
  /** Shows the area from about 10 m to 100 m north of the test origin. */
  async function zoomTo(zoom: number) {
    const bounds = [-2.5805, 51.4601, -2.5795, 51.4609];
    fireEvent(screen.getByTestId('map'), 'viewportChange', { bounds, zoom });
    await advanceTime(100);
  }

  test('a width limit that the vehicle exceeds is signed at street level', async () => {
    const limit = createOverlayFeature('dimensionLimit', {
      ...getTestPosition([0, 50]),
      maxWidthM: 2.1,
    });
    services.server.setReply(OVERLAYS_ENDPOINT, { body: { features: [limit] } });
    await openMap();
    await zoomTo(17);
    expect(screen.getByLabelText('Width limit 2.1 m')).toBeOnTheScreen();
  });

  test('nothing is requested above street level', async () => {
    await openMap();
    await zoomTo(13);
    expect(services.server.getRequests(OVERLAYS_ENDPOINT)).toEqual([]);
  });

  test('a closure is signed until it ends', async () => {
    const endsAt = new Date(Date.now() + 90_000).toISOString();
    const stretches = [
      {
        edgeIndex: 0,
        startDm: 0,
        endDm: 1000,
        polyline: encodeTestPath(createNorthwardPath(0, [0, 100])),
        delayDs: -1,
      },
    ];
    useTrafficStore.setState({
      conditions: [
        { id: 'closure-1', kind: 'closure', roadName: null, note: null, endsAt, stretches },
      ],
    });
    await openMap();
    await zoomTo(17);
    expect(screen.getByLabelText('Road closed')).toBeOnTheScreen();

    await advanceTime(120_000);

    expect(screen.queryByLabelText('Road closed')).toBeNull();
  });
});
