import { StyleSheet } from 'react-native';
import { colors, fonts, radii, sizes, typography } from '../constants/theme';

/** The look that every text input shares. The frame's border shows focus, so text has no outline. */
export const inputStyles = StyleSheet.create({
  frame: {
    minHeight: sizes.drivingTouchTarget,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  text: {
    color: colors.text,
    fontFamily: fonts.semiBold,
    fontSize: typography.emphasis.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
