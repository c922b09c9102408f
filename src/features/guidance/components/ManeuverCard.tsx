import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Maneuver } from '../../../shared/api/generated';
import { AppText } from '../../../shared/components/AppText';
import { spacing } from '../../../shared/constants/theme';
import type { Place } from '../../../shared/types/place';
import { HudPanel } from '../../map/components/HudPanel';
import { getFollowingManeuvers } from '../core/prompts';
import { getCurrentManeuver, getDistanceToManeuverM } from '../core/selectors';
import { useGuidance } from '../hooks/useGuidance';
import {
  capitaliseSentence,
  formatAction,
  formatDestinationSide,
  formatSignpost,
} from '../text/instructions';
import { LaneStrip } from './LaneStrip';
import { CountdownBar, ManeuverDistance, NEAR_MANEUVER_DISTANCE_M } from './ManeuverCountdown';
import { ManeuverIcon } from './ManeuverIcon';
import { RoadTitle } from './RoadTitle';

const ICON_SIZE = 76;
const FOLLOWING_ICON_SIZE = 28;

export const ManeuverCard = memo(function ManeuverCard({ destination }: { destination: Place }) {
  const { t } = useTranslation();
  const view = useGuidance(guidance => ({
    maneuver: getCurrentManeuver(guidance),
    followingManeuver: getFollowingManeuvers(guidance)[0],
    isNear: getDistanceToManeuverM(guidance) <= NEAR_MANEUVER_DISTANCE_M,
    hasArrived: guidance.hasArrived,
  }));
  if (!view) {
    return null;
  }
  const { maneuver, followingManeuver, isNear, hasArrived } = view;
  const hasLanes = maneuver.lanes.length > 0;
  return (
    <HudPanel role="region" aria-label={t('guidance.card.label')} style={styles.card}>
      <View style={styles.mainRow}>
        <View accessible role="img" aria-label={capitaliseSentence(formatAction(maneuver))}>
          <ManeuverIcon maneuver={maneuver} size={ICON_SIZE} />
        </View>
        <View style={styles.text}>
          {hasArrived ? (
            <AppText variant="display" color="success">
              {t('guidance.card.arrived')}
            </AppText>
          ) : (
            <ManeuverDistance />
          )}
          {maneuver.type === 'arrive' ? (
            <RoadTitle title={formatDestinationSide(destination, maneuver.side)} />
          ) : (
            <NextRoad maneuver={maneuver} />
          )}
        </View>
      </View>
      {isNear && (hasLanes || followingManeuver) && (
        <>
          <CountdownBar />
          <View style={styles.hintRow}>
            {hasLanes && <LaneStrip lanes={maneuver.lanes} />}
            {followingManeuver && <FollowingManeuver maneuver={followingManeuver} />}
          </View>
        </>
      )}
    </HudPanel>
  );
});

function NextRoad({ maneuver }: { maneuver: Maneuver }): ReactElement {
  const { t } = useTranslation();
  const { roadName, roadNumber, exitNumber } = maneuver;
  const action =
    exitNumber === null
      ? capitaliseSentence(formatAction(maneuver))
      : t('guidance.card.exit', { exitNumber });
  const places = formatSignpost(maneuver);
  return (
    <>
      <RoadTitle title={roadName || action} roadNumber={roadNumber} />
      {places !== '' && (
        <AppText variant="bodyStrong" color="secondary" numberOfLines={1}>
          {t('guidance.card.towards', { places })}
        </AppText>
      )}
    </>
  );
}

function FollowingManeuver({ maneuver }: { maneuver: Maneuver }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('guidance.card.thenLabel', { action: formatAction(maneuver) })}
      style={styles.following}
    >
      <AppText variant="emphasis" color="secondary">
        {t('guidance.card.then')}
      </AppText>
      <ManeuverIcon maneuver={maneuver} size={FOLLOWING_ICON_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: 0 },
  mainRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  text: { flex: 1 },
  hintRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  following: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginLeft: 'auto' },
});
