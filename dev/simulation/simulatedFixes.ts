import { createRouteLine, getPointAt, type Pose } from '../../src/features/routing/routeLine';
import type { Route } from '../../src/shared/api/generated';
import type { PositionFix } from '../../src/shared/services/positioning';
import { createRuler, normaliseHeadingDeg, toLonLat, toPosition } from '../../src/shared/utils/geo';
import { createRandomSource, sampleNormal, type RandomSource } from './random';

export const FIX_INTERVAL_MS = 1000;
export const DEFAULT_ACCURACY_M = 8;
const STOP_DURATION_S = 2;
const COURSE_NOISE_DEG_PER_M = 0.75;
const RELATIVE_SPEED_NOISE_PER_M = 0.005;

type ExactFix = PositionFix & Pose & { speedMps: number };

export interface DriveOptions {
  speedMps: number;
  noiseM?: number;
  startDistanceM?: number;
  seed?: number;
}

export interface DriveSample {
  fix: PositionFix;
  /** Where the vehicle really is, as a distance along the route. */
  trueDistanceM: number;
}

/** `noiseM` is the standard deviation on each axis. Course and speed errors grow with it. */
export function addNoise(fix: ExactFix, noiseM: number, getRandom: RandomSource): PositionFix {
  const sampleError = (scale = 1) => sampleNormal(getRandom, noiseM * scale);
  return {
    ...fix,
    ...toPosition(createRuler(fix.lat).offset(toLonLat(fix), sampleError(), sampleError())),
    headingDeg: normaliseHeadingDeg(fix.headingDeg + sampleError(COURSE_NOISE_DEG_PER_M)),
    speedMps: Math.max(0, fix.speedMps * (1 + sampleError(RELATIVE_SPEED_NOISE_PER_M))),
  };
}

/** Returns one fix a second, from time 0, for a drive along `route` and a short stop at its end. */
export function sampleDrive(
  route: Route,
  { speedMps, noiseM = 0, startDistanceM = 0, seed = 1 }: DriveOptions,
): DriveSample[] {
  const line = createRouteLine(route);
  const getRandom = createRandomSource(seed);
  const drivingTimeS = Math.ceil((line.lengthM - startDistanceM) / speedMps);
  return Array.from({ length: drivingTimeS + STOP_DURATION_S + 1 }, (_, elapsedS) => {
    const trueDistanceM = Math.min(line.lengthM, startDistanceM + elapsedS * speedMps);
    const exactFix = {
      ...getPointAt(line, trueDistanceM),
      accuracyM: DEFAULT_ACCURACY_M,
      speedMps: elapsedS <= drivingTimeS ? speedMps : 0,
      at: elapsedS * FIX_INTERVAL_MS,
    };
    return { fix: addNoise(exactFix, noiseM, getRandom), trueDistanceM };
  });
}
