import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { IconButton } from '../../../shared/components/IconButton';
import { showToast } from '../../../store/toastStore';
import { removeVehicle, useVehicleStore, type Vehicle } from '../../../store/vehicleStore';

interface DeleteVehicleButtonProps {
  vehicle: Vehicle;
  onDeleted: () => void;
}

export function DeleteVehicleButton({
  vehicle,
  onDeleted,
}: DeleteVehicleButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { vehicles, activeVehicleId } = useVehicleStore();
  const successor = vehicles.find(({ id }) => id !== vehicle.id);

  function deleteVehicle(): void {
    setIsConfirming(false);
    removeVehicle(vehicle.id);
    onDeleted();
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        color={successor ? 'danger' : 'muted'}
        label={t('vehicle.deletion.action')}
        onPress={() =>
          successor ? setIsConfirming(true) : showToast(t('vehicle.deletion.onlyVehicle'), 'info')
        }
      />
      {isConfirming && successor && (
        <ConfirmDialog
          title={t('vehicle.deletion.title', { name: vehicle.name })}
          message={
            vehicle.id === activeVehicleId
              ? t('vehicle.deletion.activeMessage', { name: successor.name })
              : t('vehicle.deletion.message')
          }
          confirmLabel={t('common.delete')}
          onConfirm={deleteVehicle}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
