import type { CentredCameraTarget } from '../../../shared/services/mapView';
import { toAccuracyStyle, toCameraStop, toLineStyle, toViewport } from '../conversions';

const TRANSITION = {
  padding: { top: 1, right: 2, bottom: 3, left: 4 },
  durationMs: 1000,
  easing: 'linear',
} as const;
const TARGET: CentredCameraTarget = {
  ...TRANSITION,
  centre: { lat: 51.46, lon: -2.58 },
  zoom: 16,
  bearingDeg: 90,
  pitchDeg: 50,
};

test('a centred target becomes a stop with the longitude first', () => {
  expect(toCameraStop(TARGET)).toEqual({
    centerCoordinate: [-2.58, 51.46],
    zoomLevel: 16,
    heading: 90,
    pitch: 50,
    padding: { paddingTop: 1, paddingRight: 2, paddingBottom: 3, paddingLeft: 4 },
    animationDuration: 1000,
    animationMode: 'linearTo',
  });
});

test('a bounds target becomes two corners seen from above', () => {
  expect(toCameraStop({ ...TRANSITION, bounds: [-3, 51, -2, 52] })).toMatchObject({
    bounds: { sw: [-3, 51], ne: [-2, 52] },
    heading: 0,
    pitch: 0,
  });
});

test('a zero duration turns the animation off', () => {
  expect(toCameraStop({ ...TARGET, durationMs: 0 }).animationMode).toBe('none');
});

test('a viewport has its bounds in the order west, south, east, north', () => {
  expect(toViewport({ bounds: { sw: [-3, 51], ne: [-2, 52] }, zoom: 9 })).toEqual({
    bounds: [-3, 51, -2, 52],
    zoom: 9,
  });
});

test('a camera event without bounds gives no viewport', () => {
  expect(toViewport({ zoom: 9 })).toBeNull();
});

test('a trimmed line hides its start', () => {
  const style = toLineStyle({
    type: 'line',
    color: '#13BDFF',
    widths: [5, 17],
    trimFraction: 0.25,
  });
  expect(style.lineTrimOffset).toEqual([0, 0.25]);
});

test('an accuracy of 10 m at 60 degrees north is 268 dp at zoom 20', () => {
  const { circleRadius } = toAccuracyStyle({
    position: { lat: 60, lon: -1 },
    accuracyM: 10,
    accuracyColor: '#13BDFF',
  });
  expect(circleRadius).toEqual([
    'interpolate',
    ['exponential', 2],
    ['zoom'],
    0,
    expect.closeTo(0),
    20,
    expect.closeTo(268, 0),
  ]);
});
