// The library's own JavaScript runs here, over the native modules of its Jest set-up.
import '@rnmapbox/maps/setup-jest';
import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import type { MapViewProps, ShapeProps } from '../../../shared/services/mapView';
import { MapboxPuck } from '../MapboxPuck';
import { MapboxShape } from '../MapboxShape';
import { createMapboxView } from '../MapboxView';

const MAP_PROPS: MapViewProps = {
  styleUrl: 'https://api.clearway.test/map-styles/day',
  backgroundColor: '#EEF1F5',
  attributionPosition: { left: 12, bottom: 80 },
  isRotationEnabled: false,
  onStyleLoad: jest.fn(),
  onLoadError: jest.fn(),
};

// Both native modules define these events, but the library's set-up omits them.
const { EventTypes } = NativeModules.RNMBXModule;
Object.assign(EventTypes, { MapLoadingError: 'MapLoadingError', CameraChanged: 'CameraChanged' });

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(setAccessToken).mockResolvedValue('pk.test');
});

function getNativeView(name: string) {
  return screen.UNSAFE_root.find(node => node.type === name);
}

/** Returns the native map, which the library creates after its first layout. */
async function renderMap(props: Partial<MapViewProps> = {}) {
  const MapView = createMapboxView('pk.test');
  render(<MapView {...MAP_PROPS} {...props} />);
  await act(() => Promise.resolve());
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } });
  return getNativeView('RNMBXMapView');
}

function createNativeEvent(payload: object) {
  return { nativeEvent: { payload: JSON.stringify(payload) } };
}

test('no map is created before the token is set', () => {
  jest.mocked(setAccessToken).mockReturnValue(new Promise(() => undefined));
  const MapView = createMapboxView('pk.test');
  render(<MapView {...MAP_PROPS} />);
  expect(screen.toJSON()).toBeNull();
  expect(setTelemetryEnabled).not.toHaveBeenCalled();
});

test('telemetry is turned off', async () => {
  await renderMap();
  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test('the native map receives our style URL unchanged', async () => {
  expect(await renderMap()).toHaveProp('styleURL', MAP_PROPS.styleUrl);
});

test('with no style URL the native map receives the plain style', async () => {
  const map = await renderMap({ styleUrl: null });
  expect(map).toHaveProp('styleURL', expect.stringContaining('"background-color":"#EEF1F5"'));
});

test('a long press reports its position', async () => {
  const onLongPress = jest.fn();
  const map = await renderMap({ onLongPress });
  fireEvent(map, 'longPress', createNativeEvent({ geometry: { coordinates: [-2.58, 51.46] } }));
  expect(onLongPress).toHaveBeenCalledWith({ lat: 51.46, lon: -2.58 });
});

test.each([
  [true, 1],
  [false, 0],
])('a camera change with isGestureActive=%p reports %i pans', async (isGestureActive, expected) => {
  const onUserPan = jest.fn();
  const map = await renderMap({ onUserPan });
  fireEvent(
    map,
    'cameraChanged',
    createNativeEvent({ gestures: { isGestureActive }, properties: { zoom: 15 } }),
  );
  expect(onUserPan).toHaveBeenCalledTimes(expected);
});

test('the puck receives our position and heading through the custom provider', () => {
  // The library's set-up has outdated method names for this module.
  Object.assign(NativeModules.RNMBXMovePointShapeAnimatorModule, {
    generate: jest.fn(),
    moveTo: jest.fn(),
  });
  render(
    <MapboxPuck
      position={{ lat: 51.46, lon: -2.58 }}
      headingDeg={171}
      imageName="puck-arrow"
      accuracyM={8}
      accuracyColor="#13BDFF"
    />,
  );
  expect(getNativeView('RNMBXCustomLocationProvider').props).toMatchObject({
    coordinate: [-2.58, 51.46],
    heading: 171,
  });
});

test('trimming a line does not serialise its geometry again', () => {
  const toJSON = jest.fn(() => ({}));
  const data: ShapeProps['data'] = Object.assign(
    { type: 'LineString' as const, coordinates: [] },
    { toJSON },
  );
  const createShape = (trimFraction: number) => (
    <MapboxShape
      id="route"
      data={data}
      layers={[{ type: 'line', color: '#13BDFF', widths: [5, 17], trimFraction }]}
      belowLayerId="labels"
    />
  );
  render(createShape(0));

  screen.rerender(createShape(0.25));

  expect(JSON.stringify(getNativeView('RNMBXLineLayer').props.reactStyle)).toContain('0.25');
  expect(toJSON).toHaveBeenCalledTimes(1);
});
