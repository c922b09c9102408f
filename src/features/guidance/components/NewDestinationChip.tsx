import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { usePendingLinkStore } from '../../../store/pendingLinkStore';
import { endTrip } from '../../../store/tripStore';
import { HudChip } from '../../map/components/HudChip';

/** Shows a destination link that arrived during the trip. Ending the trip opens it. */
export function NewDestinationChip(): ReactElement | null {
  const { t } = useTranslation();
  const target = usePendingLinkStore(state => state.target);
  const [isConfirming, setIsConfirming] = useState(false);
  if (!target) {
    return null;
  }

  const destination = 'place' in target ? target.place.label : target.query;
  return (
    <>
      <HudChip
        icon="map-marker-alert"
        iconColor="accent"
        trailingIcon="chevron-right"
        text={t('guidance.newDestination.title')}
        label={t('guidance.newDestination.label', { destination })}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('guidance.newDestination.title')}
          message={t('guidance.newDestination.message', { destination })}
          confirmLabel={t('guidance.newDestination.confirm')}
          confirmVariant="primary"
          cancelLabel={t('guidance.newDestination.cancel')}
          revealsMap
          onConfirm={endTrip}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
