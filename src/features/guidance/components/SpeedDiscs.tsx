import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { roundSpeed } from '../../../i18n/units';
import { AppText } from '../../../shared/components/AppText';
import { colors, radii, shadows, signColors, spacing } from '../../../shared/constants/theme';
import { usePositionStore } from '../../../store/positionStore';
import { useSettingsStore, type Units } from '../../../store/settingsStore';
import { useCurrentRoad } from '../hooks/useCurrentRoad';
import { useGuidance } from '../hooks/useGuidance';

const SPEED_DISC_SIZE = 72;
const LIMIT_DISC_SIZE = 50;
const KPH_PER_MPS = 3.6;

export function SpeedDiscs({ isStacked }: { isStacked: boolean }): ReactElement {
  const units = useSettingsStore(state => state.units);
  return (
    <View style={[styles.discs, isStacked && styles.stackedDiscs]}>
      <CurrentSpeed units={units} />
      <SpeedLimit units={units} />
    </View>
  );
}

function CurrentSpeed({ units }: { units: Units }): ReactElement {
  const { t } = useTranslation();
  const speed = usePositionStore(useShallow(({ fix }) => roundSpeed(fix?.speedMps ?? 0, units)));
  const isReported = usePositionStore(({ fix, isStale }) => !isStale && fix?.speedMps != null);
  const isEstimated = useGuidance(guidance => guidance.isEstimated);
  const isKnown = isReported && !isEstimated;
  const unit = t(`units.symbols.${speed.unit}`);
  const label = isKnown
    ? t('guidance.speed.label', { value: speed.value, unit })
    : t('guidance.speed.unknownLabel');
  return (
    <View accessible role="img" aria-label={label} style={[styles.disc, styles.speedDisc]}>
      <AppText variant="headline" allowFontScaling={false}>
        {isKnown ? speed.value : t('guidance.speed.unknown')}
      </AppText>
      <AppText variant="caption" color="secondary" allowFontScaling={false} style={styles.unit}>
        {unit}
      </AppText>
    </View>
  );
}

function SpeedLimit({ units }: { units: Units }): ReactElement | null {
  const { t } = useTranslation();
  const speedLimitKph = useCurrentRoad()?.speedLimitKph;
  if (!speedLimitKph) {
    return null;
  }
  const { value, unit } = roundSpeed(speedLimitKph / KPH_PER_MPS, units);
  const label = t('guidance.speed.limitLabel', { value, unit: t(`units.symbols.${unit}`) });
  return (
    <View accessible role="img" aria-label={label} style={[styles.disc, styles.limitDisc]}>
      <AppText variant="action" allowFontScaling={false} style={styles.limit}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  discs: { flexDirection: 'row', alignItems: 'center', gap: 6, pointerEvents: 'none' },
  stackedDiscs: { flexDirection: 'column-reverse' },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    boxShadow: shadows.overMap,
  },
  speedDisc: {
    width: SPEED_DISC_SIZE,
    height: SPEED_DISC_SIZE,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.hud,
  },
  unit: { marginTop: -spacing.xs },
  limitDisc: {
    width: LIMIT_DISC_SIZE,
    height: LIMIT_DISC_SIZE,
    borderWidth: 5,
    borderColor: signColors.red,
    backgroundColor: signColors.white,
  },
  limit: { color: signColors.black, fontSize: 21 },
});
