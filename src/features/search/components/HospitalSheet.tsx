import { skipToken, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDistance, formatDuration } from '../../../i18n/units';
import type { HospitalResult } from '../../../shared/api/generated';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Divider } from '../../../shared/components/Divider';
import { ListRow } from '../../../shared/components/ListRow';
import { ModalSheet } from '../../../shared/components/ModalSheet';
import { Notice } from '../../../shared/components/Notice';
import { Spinner } from '../../../shared/components/Spinner';
import { StateMessage } from '../../../shared/components/StateMessage';
import { spacing } from '../../../shared/constants/theme';
import type { Place } from '../../../shared/types/place';
import { createResultPlace, getAddressDetail } from '../../../shared/utils/places';
import { usePositionStore } from '../../../store/positionStore';
import { useSettingsStore } from '../../../store/settingsStore';
import { getActiveVehicle } from '../../../store/vehicleStore';
import { getRouteFailureReason } from '../../routing/routeError';
import { loadHospitals } from '../loadHospitals';
import { getKindIcon } from '../utils/placeKinds';

const PROBLEM_ICONS = {
  noPosition: { icon: 'crosshairs-question', iconColor: 'exemption' },
  offline: { icon: 'cloud-off-outline', iconColor: 'exemption' },
  failed: { icon: 'alert-circle-outline', iconColor: 'danger' },
  none: { icon: 'hospital-box-outline', iconColor: 'accent' },
} as const;

interface HospitalListProps {
  onSelect: (place: Place) => void;
}

interface HospitalProblemProps {
  problem: keyof typeof PROBLEM_ICONS;
  onRetry?: () => void;
}

function HospitalProblem({ problem, onRetry }: HospitalProblemProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StateMessage
      {...PROBLEM_ICONS[problem]}
      title={t(`search.hospitals.${problem}.title`)}
      message={t(`search.hospitals.${problem}.message`)}
    >
      {onRetry && <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />}
    </StateMessage>
  );
}

function HospitalRow({
  hospital,
  onSelect,
}: HospitalListProps & { hospital: HospitalResult }): ReactElement {
  const units = useSettingsStore(settings => settings.units);
  const place = createResultPlace(hospital);
  return (
    <View>
      <ListRow
        {...getKindIcon('emergency_hospital')}
        title={place.label}
        subtitle={getAddressDetail(place)}
        detail={
          <View style={styles.drivingTime}>
            <AppText variant="action" color="accent">
              {formatDuration(Math.ceil(hospital.durationS / 60) * 60)}
            </AppText>
            <AppText variant="caption" color="secondary">
              {formatDistance(hospital.distanceM, units)}
            </AppText>
          </View>
        }
        onPress={() => onSelect(place)}
      />
      <Divider />
    </View>
  );
}

function HospitalList({ onSelect }: HospitalListProps): ReactElement {
  const { t } = useTranslation();
  const fix = usePositionStore(state => state.fix);
  const body = fix && { origin: { lat: fix.lat, lon: fix.lon }, profile: getActiveVehicle() };
  const { data, error, refetch } = useQuery({
    // The position is not in the key, so that the order stays still while the crew chooses.
    queryKey: ['nearestHospitals'],
    queryFn: body ? ({ signal }) => loadHospitals(body, signal) : skipToken,
    gcTime: 0,
  });

  if (!fix) {
    return <HospitalProblem problem="noPosition" />;
  }
  if (error) {
    const problem = getRouteFailureReason(error) === 'noConnection' ? 'offline' : 'failed';
    return <HospitalProblem problem={problem} onRetry={() => void refetch()} />;
  }
  if (!data) {
    return (
      <View style={styles.loading}>
        <Spinner size="large" />
      </View>
    );
  }
  if (data.hospitals.length === 0) {
    return <HospitalProblem problem="none" />;
  }
  return (
    <View>
      {data.isOffline && (
        <Notice
          tone="caution"
          icon="cloud-off-outline"
          message={t('search.hospitals.offlineResults')}
        />
      )}
      {data.hospitals.map(hospital => (
        <HospitalRow key={hospital.id} hospital={hospital} onSelect={onSelect} />
      ))}
      <AppText variant="caption" color="muted" style={styles.caveat}>
        {t('search.hospitals.caveat')}
      </AppText>
    </View>
  );
}

export function HospitalSheet({
  onSelect,
  onClose,
}: HospitalListProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ModalSheet title={t('search.hospitals.title')} onClose={onClose}>
      <HospitalList onSelect={onSelect} />
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  drivingTime: { alignItems: 'flex-end' },
  loading: { paddingVertical: 2 * spacing.xl },
  caveat: { marginVertical: spacing.md },
});
