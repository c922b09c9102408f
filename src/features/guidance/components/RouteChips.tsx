import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDistance } from '../../../i18n/units';
import type { Route } from '../../../shared/api/generated';
import { tones } from '../../../shared/constants/theme';
import { useSettingsStore } from '../../../store/settingsStore';
import { useTripStore } from '../../../store/tripStore';
import { HudChip } from '../../map/components/HudChip';
import { useGuidance } from '../hooks/useGuidance';

const MAX_FULL_CHIP_COUNT = 2;

interface RouteChipsProps {
  route: Route;
  /** Reduces every chip after the first to its icon, as three or more chips also do. */
  isCompact: boolean;
}

/** The notices that hold for the whole route, the most important first. */
export function RouteChips({ route, isCompact }: RouteChipsProps): ReactElement {
  const { t } = useTranslation();
  const units = useSettingsStore(state => state.units);
  const patientMode = useTripStore(state => state.patientMode);
  const isDriving = useGuidance(guidance => !guidance.hasArrived);

  const chips: ComponentProps<typeof HudChip>[] = [];
  if (route.walkDistanceM > 0) {
    const distance = formatDistance(route.walkDistanceM, units);
    const text = t('guidance.chips.finalWalk', { distance });
    chips.push({ icon: 'walk', iconColor: 'exemption', text });
  }
  if (isDriving && route.patientMode && route.humpCount > 0) {
    const text = t('guidance.chips.humps');
    chips.push({ icon: tones.caution.icon, iconColor: 'exemption', text });
  }
  if (patientMode) {
    chips.push({ variant: 'patient', icon: 'bed', text: t('map.mode.patient') });
  }
  if (isDriving && route.computedOffline) {
    chips.push({ icon: 'cloud-off-outline', text: t('guidance.chips.offlineRoute') });
  }
  return (
    <>
      {chips.map((chip, index) => (
        <HudChip
          key={chip.icon}
          {...chip}
          isIconOnly={index > 0 && (isCompact || chips.length > MAX_FULL_CHIP_COUNT)}
        />
      ))}
    </>
  );
}
