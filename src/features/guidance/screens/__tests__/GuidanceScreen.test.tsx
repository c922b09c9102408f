import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { createFix } from '../../../../../dev/testing/createFix';
import { getCameraProps, queryPuckProps } from '../../../../../dev/testing/FakeMapView';
import {
  createOneTurnRoute,
  emitFixes,
  repeatFix,
  startGuidanceTasks,
  startTestTrip,
} from '../../../../../dev/testing/guidance';
import { renderWithProviders } from '../../../../../dev/testing/renderWithProviders';
import type { RouteOptions } from '../../../../../dev/testing/routes';
import { installTestServices, type TestServices } from '../../../../../dev/testing/testServices';
import type { PositionFix } from '../../../../shared/services/positioning';
import type { Unsubscribe } from '../../../../shared/services/subscription';
import { getTrip } from '../../../../store/tripStore';
import { GuidanceScreen } from '../GuidanceScreen';

let services: TestServices;
let stopTasks: Unsubscribe;

beforeEach(async () => {
  jest.useFakeTimers();
  services = installTestServices();
  stopTasks = await startGuidanceTasks();
});

afterEach(() => {
  stopTasks();
  jest.restoreAllMocks();
});

async function deliverFixes(...fixes: PositionFix[]) {
  await act(() => emitFixes(services, fixes));
}

async function renderTrip(options: RouteOptions = {}, fix = createFix([0, 100])) {
  startTestTrip(createOneTurnRoute(options));
  renderWithProviders(<GuidanceScreen />);
  await deliverFixes(fix);
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

test('the card shows the distance to the next turn and its road', async () => {
  await renderTrip({}, createFix([0, 881]));

  expect(screen.getByLabelText('Next turn')).toHaveTextContent('130ydMill Lane');
});

test('the sheet shows the road, the heading, and the time and distance left', async () => {
  await renderTrip();

  const sheet = within(screen.getByLabelText('Trip'));
  for (const text of ['High Street', 'Northbound, 000°', '3 min', '1.2 mi']) {
    expect(sheet.getByText(text)).toBeOnTheScreen();
  }
});

test('speed and limit are shown in miles per hour', async () => {
  await renderTrip({ segments: [{ pathIndex: 2, speedLimitKph: 48 }] });

  expect(screen.getByLabelText('Speed 22 mph')).toBeOnTheScreen();
  expect(screen.getByLabelText('Speed limit 30 mph')).toBeOnTheScreen();
});

test.each([
  [900, false],
  [300, true],
])('%i m before the turn, lanes are shown: %s', async (distanceM, expected) => {
  const lanes = [false, true].map(isRecommended => ({
    directions: [],
    isRecommended,
    isBusLane: false,
  }));

  await renderTrip({ maneuvers: [{ pathIndex: 1, lanes }] }, createFix([0, 1000 - distanceM]));

  expect(screen.queryByLabelText(/Use lane 2 of 2/) !== null).toBe(expected);
});

test.each<[string, RouteOptions, PositionFix]>([
  ['Bus gate — exemption', { exemptionsUsed: [{ pathIndex: 1 }] }, createFix([0, 900])],
  ['Route includes speed humps', { patientMode: true, humpCount: 2 }, createFix([0, 100])],
  ['Offline route', { computedOffline: true }, createFix([0, 100])],
  ['Last 80 yd on foot', { walkDistanceM: 73 }, createFix([0, 100])],
  ['Low accuracy', {}, createFix([0, 100], { accuracyM: 51 })],
  ['Drive to the blue route', {}, createFix([50, 0], { speedMps: 0 })],
  ['Set off northbound', {}, createFix([0, 0], { speedMps: 0 })],
])('shows the chip "%s"', async (text, options, fix) => {
  await renderTrip(options, fix);

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('an estimated position is marked by a chip and by the puck', async () => {
  await renderTrip();

  await act(() => jest.advanceTimersByTimeAsync(4000));

  expect(screen.getByText(/position estimated/)).toBeOnTheScreen();
  expect(queryPuckProps()?.imageName).toBe('puck-estimated-arrow');
});

test('a failed reroute gives its reason', async () => {
  await renderTrip();
  services.network.setOnline(false);

  pressButton('Reroute');

  expect(
    await screen.findByText('Could not reroute. No connection. Trying again.'),
  ).toBeOnTheScreen();
});

test('the open sheet lists only the turns that remain', async () => {
  await renderTrip({}, createFix([300, 1000], { headingDeg: 90 }));

  pressButton('Route options and turns');

  expect(screen.getByRole('listitem')).toHaveTextContent(/5 Mill Lane/);
});

test('Avoid traffic is off by default', async () => {
  await renderTrip();

  pressButton('Route options and turns');

  expect(screen.getByRole('switch', { name: 'Avoid traffic' })).not.toBeChecked();
});

test('Recentre takes the camera back after a pan', async () => {
  await renderTrip();
  fireEvent(screen.getByTestId('map'), 'userPan');
  expect(getCameraProps().target).toBeNull();

  pressButton('Recentre');

  expect(getCameraProps().target).not.toBeNull();
});

test.each([
  ['End trip', false],
  ['Keep going', true],
])('after End and "%s", the trip is running: %s', async (answer, expected) => {
  await renderTrip();

  pressButton('End');
  pressButton(answer);

  expect(getTrip() !== null).toBe(expected);
});

test("Android's back button asks before ending the trip", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderTrip();

  act(() => addListener.mock.calls.forEach(([type, listener]) => listener({ type, timeStamp: 0 })));

  expect(screen.getByText('End this trip?')).toBeOnTheScreen();
});

test.each([
  [310, false],
  [290, true],
])('%i m from the destination, the street photo is shown: %s', async (distanceM, expected) => {
  await renderTrip({}, createFix([1000 - distanceM, 1000], { headingDeg: 90 }));

  expect(screen.queryByLabelText('Street photo') !== null).toBe(expected);
});

describe('on arrival', () => {
  beforeEach(() =>
    renderTrip({ arrival: { side: 'left' } }, createFix([1000, 1000], { headingDeg: 90 })),
  );

  test('the card gives the side of the street', () => {
    expect(screen.getByLabelText('Next turn')).toHaveTextContent(/ArrivedNumber 5On the left/);
  });

  test('Done ends the trip without a question', () => {
    pressButton('Done');

    expect(getTrip()).toBeNull();
  });
});

test('fixes move the puck without re-rendering the screen or its map view', async () => {
  const renderMapView = jest.spyOn(services, 'MapView');
  await renderTrip();
  const startPosition = queryPuckProps()?.position;
  renderMapView.mockClear();

  await deliverFixes(...repeatFix(10, index => createFix([0, 110 + 10 * index])));

  expect(queryPuckProps()?.position).not.toEqual(startPosition);
  expect(renderMapView).not.toHaveBeenCalled();
});
