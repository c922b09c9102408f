import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { roundDistance } from '../../../i18n/units';
import { AppText } from '../../../shared/components/AppText';
import { colors, typography } from '../../../shared/constants/theme';
import { useSettingsStore } from '../../../store/settingsStore';
import { getFraction } from '../../routing/routeLine';
import { getDistanceToManeuverM } from '../core/selectors';
import { useGuidance } from '../hooks/useGuidance';

/** Within this distance of a manoeuvre the card adds the countdown bar, the lanes and "Then". */
export const NEAR_MANEUVER_DISTANCE_M = 500;
const BAR_HEIGHT = 4;

export function ManeuverDistance(): ReactElement | null {
  const { t } = useTranslation();
  const units = useSettingsStore(state => state.units);
  const distance = useGuidance(guidance => roundDistance(getDistanceToManeuverM(guidance), units));
  if (!distance) {
    return null;
  }
  return (
    <AppText variant="display" color="accent" numberOfLines={1}>
      {distance.value === 0 ? t('guidance.card.now') : `${distance.value} `}
      {distance.value > 0 && (
        <AppText variant="display" color="accent" style={styles.unit}>
          {t(`units.symbols.${distance.unit}`)}
        </AppText>
      )}
    </AppText>
  );
}

/** A bar that empties as the manoeuvre comes closer. */
export function CountdownBar(): ReactElement {
  const percentage = useGuidance(guidance =>
    Math.round(100 * getFraction(getDistanceToManeuverM(guidance), 0, NEAR_MANEUVER_DISTANCE_M)),
  );
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${percentage ?? 0}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  unit: { fontSize: typography.heading.fontSize },
  track: { height: BAR_HEIGHT, backgroundColor: colors.raised },
  fill: { height: BAR_HEIGHT, backgroundColor: colors.accent },
});
