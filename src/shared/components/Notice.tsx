import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, spacing, tones, type Tone } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** One sentence of status inside a screen. */
export function Notice({
  message,
  tone = 'info',
  icon = tones[tone].icon,
  style,
}: NoticeProps): ReactElement {
  return (
    <View role="alert" aria-live="polite" style={[styles.notice, style]}>
      <Icon name={icon} size={22} color={tones[tone].color} />
      <AppText style={styles.message}>{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  message: { flexShrink: 1 },
});
