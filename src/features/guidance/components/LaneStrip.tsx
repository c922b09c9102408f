import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Lane } from '../../../shared/api/generated';
import { Icon } from '../../../shared/components/Icon';
import { colors, radii, spacing } from '../../../shared/constants/theme';
import { getLaneShapes } from '../utils/arrowShapes';
import { Arrows } from './Arrows';

const CELL_SIZE = 46;
const ARROW_SIZE = 30;
const ARROW_STROKE_WIDTH = 8;
const BUS_ICON_SIZE = 14;

export const LaneStrip = memo(function LaneStrip({ lanes }: { lanes: Lane[] }) {
  const { t } = useTranslation();
  const laneNumbers = lanes
    .flatMap((lane, index) => (lane.isRecommended ? [index + 1] : []))
    .join(t('guidance.card.laneSeparator'));
  return (
    <View
      accessible
      role="img"
      aria-label={t('guidance.card.lanesLabel', { laneNumbers, laneCount: lanes.length })}
      style={styles.strip}
    >
      {lanes.map((lane, index) => (
        <View key={index} style={[styles.cell, lane.isRecommended && styles.recommendedCell]}>
          <Arrows
            shapes={getLaneShapes(lane)}
            size={ARROW_SIZE}
            strokeWidth={ARROW_STROKE_WIDTH}
            color={lane.isRecommended ? 'text' : 'muted'}
          />
          {lane.isBusLane && (
            <View style={styles.busIcon}>
              <Icon name="bus" size={BUS_ICON_SIZE} color="exemption" />
            </View>
          )}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { flexShrink: 1, flexDirection: 'row', gap: spacing.xs },
  cell: {
    flexShrink: 1,
    width: CELL_SIZE,
    height: CELL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  recommendedCell: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  busIcon: { position: 'absolute', right: 1, bottom: 1 },
});
