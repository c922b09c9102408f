import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, shadows, sizes, type ColorName } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** `hud` and `accent` are discs over the map, `tile` sits in a sheet, `plain` in a header or row. */
  variant?: 'plain' | 'tile' | 'hud' | 'accent';
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'accent' ? 'onAccent' : 'text',
  isDisabled,
  style,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[variant], style]}
    >
      <Icon name={icon} size={26} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.drivingTouchTarget,
    height: sizes.drivingTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  plain: { width: sizes.touchTarget, height: sizes.touchTarget },
  tile: { borderRadius: radii.card, backgroundColor: colors.raised },
  hud: {
    backgroundColor: colors.hud,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadows.overMap,
  },
  accent: { backgroundColor: colors.accent, boxShadow: shadows.overMap },
});
