import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Route } from '../../../shared/api/generated';
import { spacing, tones } from '../../../shared/constants/theme';
import { usePositionStore } from '../../../store/positionStore';
import { HudChip } from '../../map/components/HudChip';
import { useMeasuredHeight } from '../../map/hooks/useMeasuredHeight';
import { isLowAccuracy } from '../../map/position/fixRules';
import { openLocationSettings } from '../../map/position/locationPermission';
import { formatDirection } from '../../map/utils/positionText';
import { getPointAt } from '../../routing/routeLine';
import { isWaitingAtStart } from '../core/selectors';
import { useGuidance } from '../hooks/useGuidance';
import { useGuidanceStore } from '../runtime/guidanceStore';
import { ManeuverHints } from './ManeuverHints';
import { NewDestinationChip } from './NewDestinationChip';
import { RouteChips } from './RouteChips';

interface StatusChipsProps {
  route: Route;
  includesHints: boolean;
  /** A small area has room for the route's standing notices only while nothing is more urgent. */
  isCompact: boolean;
}

export const StatusChips = memo(function StatusChips({
  route,
  includesHints,
  isCompact,
}: StatusChipsProps) {
  const [urgentHeight, handleUrgentLayout] = useMeasuredHeight();
  const hasUrgentChips = urgentHeight > 0;
  return (
    <>
      <View onLayout={handleUrgentLayout} style={styles.chips}>
        {includesHints && <ManeuverHints variant="panel" />}
        <ExemptionChips />
        <NewDestinationChip />
        <RerouteChip />
        <PositionChip />
        <DepartureChip />
      </View>
      {!(isCompact && hasUrgentChips) && (
        <View style={[styles.chips, hasUrgentChips && styles.lowerChips]}>
          <RouteChips route={route} isCompact={isCompact} />
        </View>
      )}
    </>
  );
});

function ExemptionChips(): ReactElement {
  const { t } = useTranslation();
  const kinds = useGuidance(({ activeExemptions }) => [
    ...new Set(activeExemptions.map(exemption => exemption.kind)),
  ]);
  return (
    <>
      {kinds?.map(kind => (
        <HudChip
          key={kind}
          variant="exemption"
          icon="alarm-light"
          text={t('guidance.chips.exemption', { kind: t(`guidance.exemptionKinds.${kind}`) })}
        />
      ))}
    </>
  );
}

function RerouteChip(): ReactElement | null {
  const { t } = useTranslation();
  const reroute = useGuidanceStore(state => state.reroute);
  if (!reroute) {
    return null;
  }
  if (reroute.status === 'failed') {
    const reason = t(`guidance.routeFailures.${reroute.reason}`);
    const text = t('guidance.reroute.failed', { reason });
    return <HudChip icon={tones.danger.icon} iconColor="danger" text={text} />;
  }
  const text = t(`guidance.reroute.${reroute.status}.${reroute.cause}`);
  return reroute.status === 'requesting' ? (
    <HudChip icon="sync" iconColor="accent" text={text} />
  ) : (
    <HudChip icon={tones.success.icon} iconColor="success" text={text} />
  );
}

function PositionChip(): ReactElement | null {
  const { t } = useTranslation();
  const isRefused = usePositionStore(state => state.permission === 'refused');
  const isSignalLost = usePositionStore(({ fix, isStale }) => fix === null || isStale);
  const isInaccurate = usePositionStore(({ fix }) => fix !== null && isLowAccuracy(fix));
  const isEstimated = useGuidance(guidance => guidance.isEstimated);
  const isJoining = useGuidance(guidance => !guidance.hasJoinedRoute);
  if (isRefused) {
    const text = t('guidance.chips.locationOff');
    return (
      <HudChip
        icon="crosshairs-off"
        iconColor="danger"
        text={text}
        onPress={openLocationSettings}
      />
    );
  }
  if (isEstimated || isSignalLost) {
    const text = t(isEstimated ? 'guidance.chips.estimated' : 'map.banner.stale');
    return <HudChip icon="crosshairs-off" iconColor="exemption" text={text} />;
  }
  if (isInaccurate) {
    const text = t('map.banner.lowAccuracy');
    return <HudChip icon="crosshairs-question" iconColor="exemption" text={text} />;
  }
  return isJoining ? (
    <HudChip icon="map-marker-path" iconColor="accent" text={t('guidance.chips.joinRoute')} />
  ) : null;
}

function DepartureChip(): ReactElement | null {
  const { t } = useTranslation();
  const headingDeg = useGuidance(guidance =>
    isWaitingAtStart(guidance) ? getPointAt(guidance.line, guidance.distanceM).headingDeg : null,
  );
  if (headingDeg === null) {
    return null;
  }
  const text = t('guidance.chips.setOff', { direction: formatDirection(headingDeg).toLowerCase() });
  return <HudChip icon="compass-outline" iconColor="accent" text={text} />;
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    columnGap: spacing.xs,
    pointerEvents: 'box-none',
  },
  lowerChips: { marginTop: spacing.sm },
});
