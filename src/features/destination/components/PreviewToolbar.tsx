import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { RowGroup } from '../../../shared/components/Card';
import { IconButton } from '../../../shared/components/IconButton';
import { ModalSheet } from '../../../shared/components/ModalSheet';
import { ToggleRow } from '../../../shared/components/ToggleRow';
import { colors, spacing } from '../../../shared/constants/theme';
import { setAvoidTraffic, setPatientMode, useTripStore } from '../../../store/tripStore';
import { VehicleSwitcher } from '../../map/components/VehicleSwitcher';

const MIN_WIDTH_WITH_VEHICLE_NAME = 300;

/** Back, and the vehicle and modes for which the routes are computed. */
export function PreviewToolbar({ width }: { width: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const patientMode = useTripStore(state => state.patientMode);
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  return (
    <View style={styles.toolbar}>
      <IconButton
        variant="hud"
        icon="arrow-left"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
        style={styles.backButton}
      />
      <VehicleSwitcher isIconOnly={width < MIN_WIDTH_WITH_VEHICLE_NAME} />
      <IconButton
        variant="hud"
        icon={patientMode ? 'bed' : 'tune-variant'}
        label={t('destination.options.title')}
        onPress={() => setAreOptionsOpen(true)}
        style={patientMode && styles.patientButton}
      />
      {areOptionsOpen && <RouteOptionsSheet onClose={() => setAreOptionsOpen(false)} />}
    </View>
  );
}

function RouteOptionsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { patientMode, avoidTraffic } = useTripStore();
  return (
    <ModalSheet title={t('destination.options.title')} revealsMap onClose={onClose}>
      <RowGroup>
        <ToggleRow
          icon="bed"
          label={t('map.mode.patient')}
          description={t('destination.options.patientHint')}
          value={patientMode}
          onChange={setPatientMode}
        />
        <ToggleRow
          icon="car-multiple"
          iconColor="accent"
          label={t('guidance.options.avoidTraffic')}
          description={t('destination.options.trafficHint')}
          value={avoidTraffic}
          onChange={setAvoidTraffic}
        />
      </RowGroup>
      <Button variant="secondary" label={t('destination.done')} onPress={onClose} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: spacing.sm, pointerEvents: 'box-none' },
  backButton: { marginRight: 'auto' },
  patientButton: { borderColor: colors.patient, backgroundColor: colors.patient },
});
