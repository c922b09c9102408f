import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import {
  colors,
  radii,
  shadows,
  sizes,
  spacing,
  type ColorName,
} from '../../../shared/constants/theme';

const CONTENT_COLORS = { hud: 'text', exemption: 'onExemption', patient: 'text' } as const;
const ICON_SIZE = 22;

interface HudChipProps {
  text: string;
  icon: IconName;
  variant?: keyof typeof CONTENT_COLORS;
  iconColor?: ColorName;
  trailingIcon?: IconName;
  /** Leaves `text` as the accessible name alone. */
  isIconOnly?: boolean;
  /** Makes the chip a button with a driving-size touch target. */
  onPress?: () => void;
  /** The button's accessible name, if `text` alone does not say what it changes. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

/** A pill over the map: a status, or a button if it has `onPress`. */
export function HudChip({
  text,
  icon,
  variant = 'hud',
  iconColor = CONTENT_COLORS[variant],
  trailingIcon,
  isIconOnly = false,
  onPress,
  label = text,
  style,
}: HudChipProps): ReactElement {
  const content = (
    <>
      <Icon name={icon} size={ICON_SIZE} color={iconColor} />
      {!isIconOnly && (
        <AppText
          variant={variant === 'exemption' ? 'action' : 'bodyStrong'}
          color={CONTENT_COLORS[variant]}
          numberOfLines={onPress ? 1 : 2}
          style={styles.text}
        >
          {text}
        </AppText>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={ICON_SIZE} color="secondary" />}
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.chip, styles.button, styles[variant], style]}
    >
      {content}
    </Touchable>
  ) : (
    <View
      role="status"
      aria-live="polite"
      aria-label={label}
      accessible
      style={[styles.chip, isIconOnly && styles.disc, styles[variant], style]}
    >
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    boxShadow: shadows.overMap,
  },
  button: { minHeight: sizes.drivingTouchTarget },
  disc: { paddingHorizontal: spacing.sm },
  text: { flexShrink: 1 },
  hud: { backgroundColor: colors.hud, borderColor: colors.border },
  exemption: { backgroundColor: colors.exemption, borderColor: colors.exemption },
  patient: { backgroundColor: colors.patient, borderColor: colors.patient },
});
