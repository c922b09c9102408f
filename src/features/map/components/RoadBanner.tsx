import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { Spinner } from '../../../shared/components/Spinner';
import { colors, radii, spacing, type TextVariant } from '../../../shared/constants/theme';
import { usePositionStore } from '../../../store/positionStore';
import { formatCompassPoint, formatCurrentRoad, formatHeading } from '../utils/positionText';
import { FixAccuracy, FixWarning } from './FixQuality';
import { HudPanel } from './HudPanel';
import { RoadNumberBadge } from './RoadNumberBadge';

const DISC_SIZE = 56;
const MAX_SHORT_NAME_LENGTH = 16;
const MAX_MEDIUM_NAME_LENGTH = 34;

/** The road and the direction of travel, as a crew would report them over the radio. */
export function RoadBanner(): ReactElement {
  const { t } = useTranslation();
  const hasFix = usePositionStore(state => state.fix !== null);
  return (
    <HudPanel role="region" aria-label={t('map.banner.label')} style={styles.panel}>
      {hasFix ? <RoadAndHeading /> : <Locating />}
      <FixWarning />
    </HudPanel>
  );
}

function Locating(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.disc}>
        <Spinner />
      </View>
      <View style={styles.text}>
        <AppText variant="heading">{t('map.banner.locating')}</AppText>
        <AppText color="secondary">{t('map.banner.locatingHint')}</AppText>
      </View>
    </View>
  );
}

function RoadAndHeading(): ReactElement {
  const headingDeg = usePositionStore(state => state.headingDeg);
  const road = usePositionStore(state => state.road);
  const roadText = usePositionStore(formatCurrentRoad);
  const badge =
    road?.name && road.roadNumber ? <RoadNumberBadge roadNumber={road.roadNumber} /> : null;
  const isNameShort = roadText.length <= MAX_SHORT_NAME_LENGTH;
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.disc}>
        {headingDeg === null ? (
          <Icon name="compass-outline" size={28} color="accent" />
        ) : (
          <AppText variant="action" color="accent">
            {formatCompassPoint(headingDeg)}
          </AppText>
        )}
      </View>
      <View style={styles.text}>
        <View style={styles.line}>
          <AppText
            role="heading"
            variant={road ? getNameVariant(roadText) : 'action'}
            numberOfLines={4}
            style={styles.name}
          >
            {roadText}
          </AppText>
          {isNameShort && badge}
        </View>
        <View style={styles.line}>
          {!isNameShort && badge}
          <AppText variant="emphasis" color="secondary" style={styles.heading}>
            {formatHeading(headingDeg)}
          </AppText>
          <FixAccuracy />
        </View>
      </View>
    </View>
  );
}

/** A long or bilingual name is set smaller, because a truncated name cannot be read out. */
function getNameVariant(name: string): TextVariant {
  if (name.length <= MAX_SHORT_NAME_LENGTH) {
    return 'headline';
  }
  return name.length <= MAX_MEDIUM_NAME_LENGTH ? 'heading' : 'action';
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, paddingHorizontal: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accentSurface,
  },
  text: { flex: 1, gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  heading: { flexGrow: 1 },
  name: { flexShrink: 1 },
});
