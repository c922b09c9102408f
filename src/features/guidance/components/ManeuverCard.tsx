import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { roundDistance } from '../../../i18n/units';
import type { Maneuver } from '../../../shared/api/generated';
import { AppText } from '../../../shared/components/AppText';
import { spacing } from '../../../shared/constants/theme';
import type { Place } from '../../../shared/types/place';
import { useSettingsStore } from '../../../store/settingsStore';
import { HudPanel } from '../../map/components/HudPanel';
import { RoadNumberBadge } from '../../map/components/RoadNumberBadge';
import { getCurrentManeuver, getDistanceToManeuverM } from '../core/selectors';
import { useGuidance } from '../hooks/useGuidance';
import {
  capitaliseSentence,
  formatAction,
  formatDestinationName,
  formatExit,
  formatSignpost,
} from '../text/instructions';
import { ManeuverHints } from './ManeuverHints';
import { ManeuverIcon } from './ManeuverIcon';
import { RoadTitle } from './RoadTitle';

const ICON_SIZE = 80;

interface ManeuverCardProps {
  destination: Place;
  includesHints: boolean;
}

export const ManeuverCard = memo(function ManeuverCard({
  destination,
  includesHints,
}: ManeuverCardProps) {
  const { t } = useTranslation();
  const maneuver = useGuidance(getCurrentManeuver);
  if (!maneuver) {
    return null;
  }
  const isDestination = maneuver.type === 'arrive';
  return (
    <HudPanel role="region" aria-label={t('guidance.card.label')} style={styles.card}>
      <View style={styles.mainRow}>
        <View accessible role="img" aria-label={capitaliseSentence(formatAction(maneuver))}>
          <ManeuverIcon maneuver={maneuver} size={ICON_SIZE} />
        </View>
        <View style={styles.text}>
          <View style={styles.distanceRow}>
            <ManeuverDistance />
            {!isDestination && maneuver.roadNumber !== '' && (
              <RoadNumberBadge roadNumber={maneuver.roadNumber} />
            )}
          </View>
          {isDestination ? (
            <View style={styles.destination}>
              <RoadTitle title={formatDestinationName(destination)} />
              <AppText variant="emphasis" color="secondary">
                {t(`guidance.card.sides.${maneuver.side ?? 'ahead'}`)}
              </AppText>
            </View>
          ) : (
            <NextRoad maneuver={maneuver} />
          )}
        </View>
      </View>
      {includesHints && <ManeuverHints variant="row" />}
    </HudPanel>
  );
});

/** It ignores the font scale, as it is already the largest text that fits beside a road number. */
function ManeuverDistance(): ReactElement {
  const { t } = useTranslation();
  const units = useSettingsStore(state => state.units);
  const distance = useGuidance(guidance => roundDistance(getDistanceToManeuverM(guidance), units));
  const hasArrived = useGuidance(guidance => guidance.hasArrived);
  if (!distance?.value) {
    return (
      <AppText variant="display" allowFontScaling={false} color={hasArrived ? 'success' : 'accent'}>
        {t(hasArrived ? 'guidance.card.arrived' : 'guidance.card.now')}
      </AppText>
    );
  }
  return (
    <View accessible style={styles.distance}>
      <AppText variant="display" color="accent" allowFontScaling={false}>
        {distance.value}
      </AppText>
      <AppText variant="heading" color="accent" allowFontScaling={false}>
        {t(`units.symbols.${distance.unit}`)}
      </AppText>
    </View>
  );
}

function NextRoad({ maneuver }: { maneuver: Maneuver }): ReactElement {
  const { t } = useTranslation();
  const { roadName, exitNumber } = maneuver;
  const exit = exitNumber === null ? '' : capitaliseSentence(formatExit(exitNumber));
  const places = formatSignpost(maneuver);
  const signpost = places && t('guidance.card.towards', { places });
  const title = roadName || exit || capitaliseSentence(formatAction(maneuver));
  const details = [exit, signpost].filter(detail => detail !== '' && detail !== title);
  return (
    <>
      <RoadTitle title={title} />
      {details.length > 0 && (
        <AppText variant="bodyStrong" color="secondary" numberOfLines={1}>
          {details.join(' · ')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: 0 },
  mainRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  text: { flex: 1 },
  destination: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  distanceRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  distance: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
});
