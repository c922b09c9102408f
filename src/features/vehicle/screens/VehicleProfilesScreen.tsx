import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RootScreenProps } from '../../../navigation/routes';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { Screen } from '../../../shared/components/Screen';
import { spacing } from '../../../shared/constants/theme';
import { activateVehicle, useVehicleStore } from '../../../store/vehicleStore';
import { VehicleCard } from '../components/VehicleCard';

/** The server's limit per account. */
const MAX_VEHICLE_COUNT = 50;

export function VehicleProfilesScreen({
  navigation,
}: RootScreenProps<'VehicleProfiles'>): ReactElement {
  const { t } = useTranslation();
  const { vehicles, activeVehicleId } = useVehicleStore();
  return (
    <Screen
      title={t('vehicle.listTitle')}
      onBack={() => navigation.goBack()}
      footer={
        vehicles.length < MAX_VEHICLE_COUNT ? (
          <Button
            icon="plus"
            label={t('vehicle.add')}
            onPress={() => navigation.navigate('VehicleEditor', {})}
          />
        ) : (
          <Notice message={t('vehicle.errors.tooMany', { maximum: MAX_VEHICLE_COUNT })} />
        )
      }
    >
      <AppText color="secondary">{t('vehicle.listHint')}</AppText>
      <View role="radiogroup" aria-label={t('vehicle.listTitle')} style={styles.list}>
        {vehicles.map(vehicle => (
          <VehicleCard
            key={vehicle.id}
            vehicle={vehicle}
            isActive={vehicle.id === activeVehicleId}
            onActivate={() => activateVehicle(vehicle.id)}
            onEdit={() => navigation.navigate('VehicleEditor', { vehicleId: vehicle.id })}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, marginTop: spacing.sm },
});
