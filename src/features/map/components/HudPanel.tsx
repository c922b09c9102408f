import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, shadows, spacing } from '../../../shared/constants/theme';

/** A dark panel that floats over the map, by day too. */
export function HudPanel({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[styles.panel, style]} />;
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.hud,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.hud,
    boxShadow: shadows.overMap,
  },
});
