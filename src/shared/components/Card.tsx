import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[styles.card, style]} />;
}

/** A card of rows with a divider between each pair. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={styles.rowGroup}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.dividedRow}>{row}</View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.surface },
  rowGroup: { paddingVertical: 0 },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.raised },
});
