import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { setPatientMode, useTripStore } from '../../../store/tripStore';
import { HudChip } from './HudChip';

/** Switches between Standard and Patient on board. */
export function ModeChip(): ReactElement {
  const { t } = useTranslation();
  const patientMode = useTripStore(state => state.patientMode);
  const mode = t(patientMode ? 'map.mode.patient' : 'map.mode.standard');
  return (
    <HudChip
      text={mode}
      label={t('map.mode.label', { mode })}
      icon={patientMode ? 'bed' : 'speedometer'}
      variant={patientMode ? 'patient' : 'hud'}
      onPress={() => setPatientMode(!patientMode)}
    />
  );
}
