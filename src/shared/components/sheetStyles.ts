import { StyleSheet } from 'react-native';
import { colors, radii } from '../constants/theme';

/** The look that every sheet shares. */
export const sheetStyles = StyleSheet.create({
  surface: { borderColor: colors.accentBorder, backgroundColor: colors.background },
  topEdge: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
  },
});
