import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { ModalSheet } from '../../../shared/components/ModalSheet';
import { Notice } from '../../../shared/components/Notice';
import { spacing } from '../../../shared/constants/theme';
import { getServices } from '../../../shared/services/services';
import { RoadNumberBadge } from '../../map/components/RoadNumberBadge';
import { formatAccuracy, formatRoadName } from '../../map/utils/positionText';
import { useCrewLocation } from '../hooks/useCrewLocation';
import { useLocationCard } from '../hooks/useLocationCard';
import { formatCardHeading, formatFixTime, type CrewLocation } from '../locationCard';
import { createLocationMessage } from '../shareMessages';
import { LocationFields } from './LocationFields';
import { ShareButtons } from './ShareButtons';

const MAX_LARGE_NAME_LENGTH = 20;

interface ShareLocationSheetProps {
  onLayout?: (event: LayoutChangeEvent) => void;
  onClose: () => void;
}

/** The crew's position, to read out, share or copy. Visible while mounted. */
export function ShareLocationSheet(sheetProps: ShareLocationSheetProps): ReactElement {
  const { t } = useTranslation();
  const location = useCrewLocation();

  useEffect(() => getServices().crashReporter.addBreadcrumb('share.opened'), []);

  return location ? (
    <LocationCardSheet location={location} {...sheetProps} />
  ) : (
    <ModalSheet title={t('map.shareLocation')} revealsMap {...sheetProps}>
      <Notice tone="caution" icon="crosshairs-question" message={t('share.noPosition')} />
    </ModalSheet>
  );
}

interface LocationCardSheetProps extends ShareLocationSheetProps {
  location: CrewLocation;
}

function LocationCardSheet({ location, onLayout, onClose }: LocationCardSheetProps): ReactElement {
  const { t } = useTranslation();
  const card = useLocationCard(location);
  return (
    <ModalSheet
      title={t('map.shareLocation')}
      header={<CardHeader {...card} />}
      footer={<ShareButtons message={createLocationMessage(card)} onShared={onClose} />}
      revealsMap
      onLayout={onLayout}
      onClose={onClose}
    >
      {card.caution && <Notice tone="caution" message={t(`share.cautions.${card.caution}`)} />}
      <LocationFields card={card} />
    </ModalSheet>
  );
}

function CardHeader({ fix, road, headingDeg }: CrewLocation): ReactElement {
  const { t } = useTranslation();
  const roadName = road ? formatRoadName(road) : t('share.roadUnknown');
  return (
    <View>
      <View style={styles.overline}>
        <AppText role="heading" variant="overline" color="muted">
          {t('map.shareLocation')}
        </AppText>
        <AppText variant="caption" color="secondary">
          {`${formatFixTime(fix)} · ${formatAccuracy(fix.accuracyM)}`}
        </AppText>
      </View>
      <View style={styles.roadAndHeading}>
        <View style={styles.road}>
          <AppText
            variant={roadName.length > MAX_LARGE_NAME_LENGTH ? 'heading' : 'title'}
            numberOfLines={3}
            style={styles.roadName}
          >
            {roadName}
          </AppText>
          {road?.name && road.roadNumber ? <RoadNumberBadge roadNumber={road.roadNumber} /> : null}
        </View>
        <AppText variant="heading" color="accent">
          {headingDeg === null ? t('map.headingUnknown') : formatCardHeading(headingDeg)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginBottom: spacing.xs,
  },
  roadAndHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xl,
  },
  road: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  roadName: { flexShrink: 1 },
});
