import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, type ColorName } from '../constants/theme';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. A larger value fills the bar. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({ label, fraction, color = 'accent' }: ProgressBarProps): ReactElement {
  const percentage = Math.round(Math.min(fraction, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { height: 6, borderRadius: radii.pill },
});
