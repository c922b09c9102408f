import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, type ColorName } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const EMBLEM_SIZE = 72;
const MAX_TEXT_WIDTH = 320;

interface StateMessageProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  message?: string;
  /** The buttons that help. */
  children?: ReactNode;
}

/** An empty, error or offline state: an icon, one sentence and the action that helps. */
export function StateMessage({
  icon,
  iconColor = 'accent',
  title,
  message,
  children,
}: StateMessageProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.emblem}>
        <Icon name={icon} size={34} color={iconColor} />
      </View>
      <AppText role="heading" variant="heading" isCentred style={styles.text}>
        {title}
      </AppText>
      {message ? (
        <AppText color="secondary" isCentred style={styles.text}>
          {message}
        </AppText>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  emblem: {
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  text: { width: '100%', maxWidth: MAX_TEXT_WIDTH },
  actions: { width: '100%', maxWidth: MAX_TEXT_WIDTH, gap: spacing.sm, marginTop: spacing.md },
});
