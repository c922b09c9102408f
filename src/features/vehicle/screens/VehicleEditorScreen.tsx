import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../../navigation/routes';
import { Button } from '../../../shared/components/Button';
import { DiscardChangesGuard } from '../../../shared/components/DiscardChangesGuard';
import { Screen } from '../../../shared/components/Screen';
import { getServices } from '../../../shared/services/services';
import { findVehicle, storeVehicle } from '../../../store/vehicleStore';
import { DeleteVehicleButton } from '../components/DeleteVehicleButton';
import { VehicleFormFields } from '../components/VehicleFormFields';
import { useVehicleForm } from '../hooks/useVehicleForm';

/** Edits the vehicle `vehicleId`, or adds one if the route has none. */
export function VehicleEditorScreen({
  navigation,
  route,
}: RootScreenProps<'VehicleEditor'>): ReactElement {
  const { t } = useTranslation();
  const [vehicleId] = useState(() => route.params.vehicleId ?? getServices().crypto.createUuid());
  const [vehicle] = useState(() => findVehicle(vehicleId));
  const [status, setStatus] = useState<'editing' | 'saved' | 'deleted'>('editing');
  const form = useVehicleForm(vehicle);

  const submitForm = form.handleSubmit(fields => {
    storeVehicle({ ...fields, id: vehicleId });
    setStatus('saved');
  });

  // Leaving waits for the render that releases DiscardChangesGuard.
  useEffect(() => {
    if (status === 'saved') {
      navigation.popTo('Tabs', { screen: 'Map' });
    } else if (status === 'deleted') {
      navigation.goBack();
    }
  }, [navigation, status]);

  return (
    <Screen
      title={t(vehicle ? 'vehicle.editTitle' : 'vehicle.addTitle')}
      onBack={() => navigation.goBack()}
      headerAction={
        vehicle && <DeleteVehicleButton vehicle={vehicle} onDeleted={() => setStatus('deleted')} />
      }
      footer={<Button label={t('vehicle.save')} onPress={() => void submitForm()} />}
    >
      <VehicleFormFields form={form} />
      <DiscardChangesGuard
        hasChanges={form.formState.isDirty && status === 'editing'}
        message={t('vehicle.discardMessage')}
      />
    </Screen>
  );
}
