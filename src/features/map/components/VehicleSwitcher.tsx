import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { ModalSheet } from '../../../shared/components/ModalSheet';
import { spacing } from '../../../shared/constants/theme';
import { activateVehicle, useActiveVehicle, useVehicleStore } from '../../../store/vehicleStore';
import { VehicleCard } from '../../vehicle/components/VehicleCard';
import { VEHICLE_CLASS_ICONS } from '../../vehicle/icons';
import { HudChip } from './HudChip';

/** Shows the active vehicle and opens a sheet to choose another. */
export function VehicleSwitcher({ isIconOnly }: { isIconOnly?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const vehicle = useActiveVehicle();
  const [isOpen, setIsOpen] = useState(false);
  if (!vehicle) {
    return null;
  }
  return (
    <>
      <HudChip
        text={vehicle.name}
        label={t('map.vehicle.label', { name: vehicle.name })}
        icon={VEHICLE_CLASS_ICONS[vehicle.vehicleClass]}
        iconColor="accent"
        trailingIcon="chevron-down"
        isIconOnly={isIconOnly}
        onPress={() => setIsOpen(true)}
        style={styles.chip}
      />
      {isOpen && <VehicleSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

function VehicleSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { vehicles, activeVehicleId } = useVehicleStore();

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  return (
    <ModalSheet title={t('map.vehicle.title')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('map.vehicle.title')} style={styles.list}>
        {vehicles.map(vehicle => (
          <VehicleCard
            key={vehicle.id}
            vehicle={vehicle}
            isActive={vehicle.id === activeVehicleId}
            onActivate={() => closeAndRun(() => activateVehicle(vehicle.id))}
            onEdit={() =>
              closeAndRun(() => navigation.navigate('VehicleEditor', { vehicleId: vehicle.id }))
            }
          />
        ))}
      </View>
      <Button
        variant="secondary"
        label={t('map.vehicle.manage')}
        onPress={() => closeAndRun(() => navigation.navigate('VehicleProfiles'))}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1 },
  list: { gap: spacing.sm, marginVertical: spacing.sm },
});
