import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, radii, sizes, spacing } from '../../../shared/constants/theme';

const MIN_SEGMENTS_WIDTH = 192;

interface ChoiceRowProps<Value> {
  label: string;
  options: readonly Value[];
  getOptionLabel: (option: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
}

/** A setting with a few values, shown as segments beside its label. */
export function ChoiceRow<Value extends string>({
  label,
  options,
  getOptionLabel,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="emphasis">{label}</AppText>
      <View role="radiogroup" aria-label={label} style={styles.segments}>
        {options.map(option => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={[styles.segment, option === value && styles.selectedSegment]}
          >
            <AppText variant="bodyStrong" color={option === value ? 'accent' : 'secondary'}>
              {getOptionLabel(option)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  segments: {
    minWidth: MIN_SEGMENTS_WIDTH,
    flexDirection: 'row',
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
  segment: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 1.5,
    borderColor: colors.transparent,
  },
  selectedSegment: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
});
