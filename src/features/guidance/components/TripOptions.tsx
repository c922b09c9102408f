import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { RowGroup } from '../../../shared/components/Card';
import { SectionTitle } from '../../../shared/components/SectionTitle';
import { ToggleRow } from '../../../shared/components/ToggleRow';
import { spacing } from '../../../shared/constants/theme';
import {
  setAvoidTraffic,
  setPatientMode,
  updateTrip,
  useTripStore,
  type Trip,
} from '../../../store/tripStore';
import { useMapLayout } from '../../map/hooks/useMapLayout';
import { EXEMPTIONS_ICON } from '../../vehicle/icons';
import { clearBlockedRoads, reportRoadBlocked } from '../runtime/rerouteTriggers';
import { TurnList } from './TurnList';

interface TripOptionsProps {
  trip: Trip;
  onClose: () => void;
}

export function TripOptions({ trip, onClose }: TripOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { patientMode, avoidTraffic } = useTripStore();
  const { isDocked } = useMapLayout();
  const areExemptionsAllowed = trip.profile.useExemptions;
  const blockedRoadCount = trip.blockedPositions.length;

  function handleRoadBlocked(): void {
    reportRoadBlocked();
    onClose();
  }

  return (
    <ScrollView contentContainerStyle={[styles.content, isDocked && styles.dockedContent]}>
      <Button
        variant="secondary"
        icon="sign-caution"
        label={t('guidance.options.roadBlocked')}
        onPress={handleRoadBlocked}
      />
      {blockedRoadCount > 0 && (
        <Button
          variant="text"
          label={t('guidance.options.clearBlocked', { count: blockedRoadCount })}
          onPress={clearBlockedRoads}
        />
      )}
      <RowGroup>
        <ToggleRow
          icon="car-multiple"
          iconColor="accent"
          label={t('guidance.options.avoidTraffic')}
          value={avoidTraffic}
          onChange={setAvoidTraffic}
        />
        <ToggleRow
          icon="bed"
          label={t('map.mode.patient')}
          value={patientMode}
          onChange={setPatientMode}
        />
        <ToggleRow
          icon={EXEMPTIONS_ICON}
          iconColor="exemption"
          label={t('guidance.options.useExemptions')}
          description={
            areExemptionsAllowed ? undefined : t('guidance.options.exemptionsUnavailable')
          }
          value={areExemptionsAllowed && trip.useExemptions}
          isDisabled={!areExemptionsAllowed}
          onChange={useExemptions => updateTrip({ useExemptions })}
        />
      </RowGroup>
      <SectionTitle>{t('guidance.turnList.title')}</SectionTitle>
      <TurnList route={trip.route} destination={trip.destination} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
  dockedContent: { paddingHorizontal: spacing.sm },
});
