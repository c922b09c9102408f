import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { VehicleClass } from '../../../shared/api/generated';
import { AppText } from '../../../shared/components/AppText';
import { SectionTitle } from '../../../shared/components/SectionTitle';
import { TextField } from '../../../shared/components/TextField';
import { spacing } from '../../../shared/constants/theme';
import type { VehicleForm } from '../hooks/useVehicleForm';
import { CLASS_PRESETS, DIMENSIONS } from '../utils/vehicleForm';
import { ClassPicker } from './ClassPicker';
import { DimensionField } from './DimensionField';
import { ExemptionToggles } from './ExemptionToggles';

export function VehicleFormFields({ form }: { form: VehicleForm }): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const { field: nameField, fieldState: nameState } = useController({ control, name: 'name' });
  const { field: classField } = useController({ control, name: 'vehicleClass' });

  /** Applies the class's preset to each dimension that the user has not changed. */
  function selectClass(vehicleClass: VehicleClass): void {
    for (const dimension of DIMENSIONS) {
      if (form.getValues(dimension) === String(CLASS_PRESETS[classField.value][dimension])) {
        form.setValue(dimension, String(CLASS_PRESETS[vehicleClass][dimension]));
      }
    }
    classField.onChange(vehicleClass);
  }

  return (
    <>
      <TextField
        ref={nameField.ref}
        label={t('vehicle.name')}
        placeholder={t('vehicle.namePlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        value={nameField.value}
        error={nameState.error?.message}
        onChangeText={nameField.onChange}
        onBlur={nameField.onBlur}
      />
      <ClassPicker value={classField.value} onChange={selectClass} />
      <View style={styles.row}>
        <DimensionField form={form} dimension="widthM" />
        <DimensionField form={form} dimension="heightM" />
      </View>
      <View style={styles.row}>
        <DimensionField form={form} dimension="lengthM" />
        <DimensionField form={form} dimension="weightT" />
      </View>
      <SectionTitle>{t('vehicle.exemptions')}</SectionTitle>
      <ExemptionToggles form={form} />
      <AppText variant="caption" color="muted">
        {t('vehicle.responsibility')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});
