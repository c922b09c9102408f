import { Platform } from 'react-native';
import { orientation, setUpdateIntervalForType, type OrientationData } from 'react-native-sensors';
import type { CompassService } from '../shared/services/positioning';
import { normaliseHeadingDeg } from '../shared/utils/geo';
import { toDegrees } from '../shared/utils/math';

const UPDATE_INTERVAL_MS = 250;
/** The cosine of the 35° tilt below which a phone counts as lying flat. */
const MIN_FLAT_COSINE = 0.82;

/**
 * Returns where the top edge of a flat phone points, or the back of one in a cradle, whose yaw is
 * undefined. Android's north is magnetic; the few degrees of declination in the UK are ignored.
 */
function getHeadingDeg({ qx: x, qy: y, qz: z, qw: w }: OrientationData): number {
  const isFlat = 1 - 2 * (x * x + y * y) > MIN_FLAT_COSINE;
  const angleRad = isFlat
    ? Math.atan2(2 * (x * y - w * z), 1 - 2 * (x * x + z * z))
    : Math.atan2(-(x * z + w * y), w * x - y * z);
  // The angle is measured from the world's y axis, which is north on Android and west on iOS.
  const yAxisHeadingDeg = Platform.OS === 'ios' ? 270 : 0;
  return normaliseHeadingDeg(toDegrees(angleRad) + yAxisHeadingDeg);
}

export const deviceCompass: CompassService = {
  watchHeading(onHeading) {
    setUpdateIntervalForType('orientation', UPDATE_INTERVAL_MS);
    const subscription = orientation.subscribe({
      next: reading => onHeading(getHeadingDeg(reading)),
      // The only error is that the phone has no such sensor.
      error: () => undefined,
    });
    return () => subscription.unsubscribe();
  },
};
