import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { FieldError } from '../../../shared/components/FieldError';
import { inputStyles } from '../../../shared/components/inputStyles';
import { colors, spacing } from '../../../shared/constants/theme';
import type { VehicleForm } from '../hooks/useVehicleForm';
import type { Dimension } from '../utils/vehicleForm';

interface DimensionFieldProps {
  form: VehicleForm;
  dimension: Dimension;
}

export function DimensionField({ form, dimension }: DimensionFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: dimension });
  const [isFocused, setIsFocused] = useState(false);
  const error = fieldState.error?.message;
  return (
    <View style={styles.field}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => form.setFocus(dimension)}
        style={[
          inputStyles.frame,
          styles.frame,
          isFocused && inputStyles.focused,
          error !== undefined && inputStyles.invalid,
        ]}
      >
        <AppText aria-hidden color="secondary">
          {t(`vehicle.dimensions.${dimension}.name`)}
        </AppText>
        <TextInput
          ref={field.ref}
          aria-label={t(`vehicle.dimensions.${dimension}.label`)}
          inputMode="decimal"
          keyboardAppearance="dark"
          selectionColor={colors.accent}
          selectTextOnFocus
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            field.onBlur();
          }}
          style={[inputStyles.text, styles.input]}
        />
        <AppText aria-hidden color="secondary">
          {t(`vehicle.dimensions.${dimension}.unit`)}
        </AppText>
      </Pressable>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, gap: spacing.sm },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  input: { flex: 1, minWidth: 0, alignSelf: 'stretch', padding: 0, textAlign: 'right' },
});
