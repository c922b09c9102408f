import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, tones } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <View role="alert" style={styles.row}>
      <Icon name={tones.danger.icon} size={18} color="danger" />
      <AppText variant="caption" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  message: { flex: 1 },
});
