import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { IconButton } from '../../../shared/components/IconButton';
import { Screen } from '../../../shared/components/Screen';
import { getServices } from '../../../shared/services/services';
import { storeVehicle } from '../../../store/vehicleStore';
import { SignOutDialog } from '../../account/components/SignOutDialog';
import { VehicleFormFields } from '../components/VehicleFormFields';
import { useVehicleForm } from '../hooks/useVehicleForm';

/** Shown while the user has no vehicle. Saving one makes the navigator open Map. */
export function VehicleSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useVehicleForm();
  const [vehicleId] = useState(() => getServices().crypto.createUuid());
  const [isSigningOut, setIsSigningOut] = useState(false);
  const submitForm = form.handleSubmit(fields => storeVehicle({ ...fields, id: vehicleId }));
  return (
    <Screen
      title={t('vehicle.setupTitle')}
      headerAction={
        <IconButton
          icon="logout"
          color="secondary"
          label={t('account.signOut.action')}
          onPress={() => setIsSigningOut(true)}
        />
      }
      footer={<Button label={t('vehicle.save')} onPress={() => void submitForm()} />}
    >
      <VehicleFormFields form={form} />
      {isSigningOut && <SignOutDialog onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
}
