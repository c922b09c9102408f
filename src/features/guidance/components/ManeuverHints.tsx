import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Maneuver } from '../../../shared/api/generated';
import { AppText } from '../../../shared/components/AppText';
import { colors, spacing } from '../../../shared/constants/theme';
import { HudPanel } from '../../map/components/HudPanel';
import { getFraction } from '../../routing/routeLine';
import { getFollowingManeuvers } from '../core/prompts';
import { getCurrentManeuver, getDistanceToManeuverM } from '../core/selectors';
import { useGuidance } from '../hooks/useGuidance';
import { formatAction } from '../text/instructions';
import { LaneStrip } from './LaneStrip';
import { ManeuverIcon } from './ManeuverIcon';

const HINT_DISTANCE_M = 500;
const FOLLOWING_ICON_SIZE = 28;
const BAR_HEIGHT = 4;

/** The lanes and the "Then" manoeuvre, as the card's last row or as a panel of their own. */
export function ManeuverHints({ variant }: { variant: 'row' | 'panel' }): ReactElement | null {
  const hints = useGuidance(guidance => {
    const { lanes, distanceFromStartM } = getCurrentManeuver(guidance);
    const hasLanes = lanes.length > 0 && guidance.distanceM < distanceFromStartM;
    const [followingManeuver] = getFollowingManeuvers(guidance);
    const isNear = getDistanceToManeuverM(guidance) <= HINT_DISTANCE_M;
    return isNear && (hasLanes || followingManeuver)
      ? { lanes: hasLanes ? lanes : null, followingManeuver }
      : null;
  });
  if (!hints) {
    return null;
  }
  const content = (
    <>
      {hints.lanes && <LaneStrip lanes={hints.lanes} />}
      {hints.followingManeuver && <FollowingManeuver maneuver={hints.followingManeuver} />}
    </>
  );
  return variant === 'panel' ? (
    <HudPanel style={[styles.row, styles.panel]}>{content}</HudPanel>
  ) : (
    <>
      <CountdownBar />
      <View style={styles.row}>{content}</View>
    </>
  );
}

/** A bar that empties as the manoeuvre comes closer. */
function CountdownBar(): ReactElement {
  const percentage = useGuidance(guidance =>
    Math.round(100 * getFraction(getDistanceToManeuverM(guidance), 0, HINT_DISTANCE_M)),
  );
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${percentage ?? 0}%` }]} />
    </View>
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
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  panel: { alignSelf: 'flex-start', maxWidth: '100%', paddingHorizontal: spacing.md },
  track: { height: BAR_HEIGHT, backgroundColor: colors.raised },
  fill: { height: BAR_HEIGHT, backgroundColor: colors.accent },
  following: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginLeft: 'auto' },
});
