import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { VehicleClass } from '../../../shared/api/generated';
import { zVehicleClass } from '../../../shared/api/generated/zod.gen';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, radii, spacing } from '../../../shared/constants/theme';
import { VEHICLE_CLASS_ICONS } from '../icons';

interface ClassPickerProps {
  value: VehicleClass;
  onChange: (vehicleClass: VehicleClass) => void;
}

export function ClassPicker({ value, onChange }: ClassPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('vehicle.class')} style={styles.row}>
      {zVehicleClass.options.map(vehicleClass => {
        const isSelected = vehicleClass === value;
        const color = isSelected ? 'accent' : 'secondary';
        return (
          <Touchable
            key={vehicleClass}
            role="radio"
            aria-label={t(`vehicle.classes.${vehicleClass}`)}
            aria-checked={isSelected}
            onPress={() => onChange(vehicleClass)}
            style={[styles.tile, isSelected && styles.selectedTile]}
          >
            <Icon name={VEHICLE_CLASS_ICONS[vehicleClass]} size={30} color={color} />
            <AppText variant="captionStrong" color={color} isCentred style={styles.label}>
              {t(`vehicle.shortClasses.${vehicleClass}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.transparent,
    backgroundColor: colors.surface,
  },
  // Keeps the tiles close to equal, while the longest label can grow with the font scale.
  label: { minWidth: 64 },
  selectedTile: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
});
