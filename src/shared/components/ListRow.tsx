import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, type ColorName } from '../constants/theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: ReactNode;
  icon?: IconName;
  iconColor?: ColorName;
  /** Shown at the end of the pressable area, e.g. a distance or a chevron. */
  detail?: ReactNode;
  /** A separate control beside the pressable area, e.g. a menu button. */
  action?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  iconColor,
  detail,
  action,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <IconTile icon={icon} color={iconColor} />}
      <View style={styles.text}>
        <AppText variant="emphasis" color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="secondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {detail}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: sizes.drivingTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
