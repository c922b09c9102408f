import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatClockTime, formatDistance, formatDuration } from '../../../i18n/units';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Divider } from '../../../shared/components/Divider';
import { IconButton } from '../../../shared/components/IconButton';
import { spacing, type ColorName } from '../../../shared/constants/theme';
import type { Place } from '../../../shared/types/place';
import { preventPostcodeWrap } from '../../../shared/utils/places';
import { usePositionStore } from '../../../store/positionStore';
import { useSettingsStore } from '../../../store/settingsStore';
import { formatHeading, formatRoadName } from '../../map/utils/positionText';
import { getRemainingDurationS } from '../../routing/routeSegments';
import { getRemainingDistanceM } from '../core/selectors';
import { useCurrentRoad } from '../hooks/useCurrentRoad';
import { useGuidance } from '../hooks/useGuidance';
import { RoadTitle } from './RoadTitle';

interface TripSummaryProps {
  destination: Place;
  hasArrived: boolean;
  onShare: () => void;
  onEnd: () => void;
}

/** The part of the trip sheet that never hides. */
export function TripSummary({
  destination,
  hasArrived,
  onShare,
  onEnd,
}: TripSummaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <RoadAndHeading />
        <IconButton
          variant="tile"
          icon="share-variant"
          label={t('map.shareLocation')}
          onPress={onShare}
        />
      </View>
      <Divider />
      {hasArrived ? (
        <View style={styles.row}>
          <AppText variant="emphasis" numberOfLines={2} style={styles.text}>
            {preventPostcodeWrap(destination.address)}
          </AppText>
          <Button icon="check" label={t('guidance.sheet.done')} onPress={onEnd} />
        </View>
      ) : (
        <View style={styles.row}>
          <TripProgress />
          <Button variant="danger" label={t('guidance.end.action')} onPress={onEnd} />
        </View>
      )}
    </View>
  );
}

function RoadAndHeading(): ReactElement {
  const { t } = useTranslation();
  const road = useCurrentRoad();
  const roadDataStatus = usePositionStore(state => state.roadDataStatus);
  const headingDeg = usePositionStore(state => state.headingDeg);
  return (
    <View style={styles.text}>
      <RoadTitle
        title={road ? formatRoadName(road) : t(`map.banner.roadData.${roadDataStatus}`)}
        roadNumber={road?.roadNumber}
        subtitle={
          <AppText variant="emphasis" color="accent" numberOfLines={1}>
            {formatHeading(headingDeg)}
          </AppText>
        }
      />
    </View>
  );
}

function TripProgress(): ReactElement | null {
  const { t } = useTranslation();
  const units = useSettingsStore(state => state.units);
  const progress = useGuidance(guidance => {
    const remainingS = getRemainingDurationS(guidance.route, guidance.distanceM);
    return {
      arrivalTime: formatClockTime(Date.now() + remainingS * 1000),
      timeLeft: formatDuration(remainingS < 60 ? remainingS : Math.round(remainingS / 60) * 60),
      distance: formatDistance(getRemainingDistanceM(guidance), units),
    };
  });
  return (
    progress && (
      <View style={[styles.text, styles.figures]}>
        <Figure label={t('guidance.sheet.arrival')} value={progress.arrivalTime} color="success" />
        <Figure label={t('guidance.sheet.timeLeft')} value={progress.timeLeft} />
        <Figure label={t('guidance.sheet.distance')} value={progress.distance} />
      </View>
    )
  );
}

interface FigureProps {
  label: string;
  value: string;
  color?: ColorName;
}

function Figure({ label, value, color }: FigureProps): ReactElement {
  return (
    <View accessible style={styles.figure}>
      <AppText
        variant="heading"
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
        adjustsFontSizeToFit
      >
        {value}
      </AppText>
      <AppText variant="caption" color="secondary" numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

// Touches on text pass through to the sheet's own button, which lies behind the summary.
const styles = StyleSheet.create({
  summary: { gap: spacing.sm + 2, paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, pointerEvents: 'box-none' },
  text: { flex: 1, pointerEvents: 'none' },
  figures: { flexDirection: 'row', gap: spacing.sm },
  figure: { flexGrow: 1, flexShrink: 1, minWidth: 64 },
});
