import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Maneuver } from '../../../shared/api/generated';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { getManeuverShape } from '../utils/arrowShapes';
import { Arrows } from './Arrows';

const TURN_STROKE_WIDTH = 9;
const ROUNDABOUT_STROKE_WIDTH = 6;
const MIN_SIZE_WITH_EXIT_NUMBER = 64;

interface ManeuverIconProps {
  maneuver: Maneuver;
  size: number;
}

export const ManeuverIcon = memo(function ManeuverIcon({ maneuver, size }: ManeuverIconProps) {
  const { type, exitNumber } = maneuver;
  const strokeWidth = type === 'roundabout' ? ROUNDABOUT_STROKE_WIDTH : TURN_STROKE_WIDTH;
  return (
    <View aria-hidden style={[styles.icon, { width: size, height: size }]}>
      {type === 'arrive' ? (
        <Icon name="map-marker" size={size * 0.85} />
      ) : (
        <Arrows shapes={[getManeuverShape(maneuver)]} size={size} strokeWidth={strokeWidth} />
      )}
      {exitNumber !== null && size >= MIN_SIZE_WITH_EXIT_NUMBER && (
        <AppText variant="action" color="accent" allowFontScaling={false} style={styles.exitNumber}>
          {exitNumber}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  icon: { alignItems: 'center', justifyContent: 'center' },
  exitNumber: { position: 'absolute', paddingBottom: 1 },
});
