import { Platform } from 'react-native';
import { deviceCompass } from '../compass';

const mockSubscribe = jest.fn<void, [{ next: (reading: unknown) => void }]>();

jest.mock('react-native-sensors', () => ({
  setUpdateIntervalForType: jest.fn(),
  orientation: { subscribe: (observer: never) => mockSubscribe(observer) },
}));

/** Tilts a flat phone about its x axis, then turns it anticlockwise about the vertical. */
function readHeadingDeg(tiltDeg: number, turnDeg: number) {
  const halfTilt = (tiltDeg * Math.PI) / 360;
  const halfTurn = (turnDeg * Math.PI) / 360;
  const onHeading = jest.fn<void, [number]>();
  deviceCompass.watchHeading(onHeading);
  mockSubscribe.mock.lastCall?.[0].next({
    qw: Math.cos(halfTurn) * Math.cos(halfTilt),
    qx: Math.cos(halfTurn) * Math.sin(halfTilt),
    qy: Math.sin(halfTurn) * Math.sin(halfTilt),
    qz: Math.sin(halfTurn) * Math.cos(halfTilt),
  });
  return onHeading.mock.lastCall?.[0];
}

test.each([
  { os: 'android', tiltDeg: 0, turnDeg: -30, expected: 30 },
  { os: 'android', tiltDeg: 60, turnDeg: -30, expected: 30 },
  { os: 'android', tiltDeg: 90, turnDeg: 90, expected: 270 },
  { os: 'android', tiltDeg: 100, turnDeg: -135, expected: 135 },
  { os: 'ios', tiltDeg: 0, turnDeg: 0, expected: 270 },
  { os: 'ios', tiltDeg: 90, turnDeg: -120, expected: 30 },
] as const)(
  '$os phone tilted $tiltDeg and turned $turnDeg faces $expected',
  ({ os, tiltDeg, turnDeg, expected }) => {
    jest.replaceProperty(Platform, 'OS', os);

    expect(readHeadingDeg(tiltDeg, turnDeg)).toBeCloseTo(expected);
  },
);
