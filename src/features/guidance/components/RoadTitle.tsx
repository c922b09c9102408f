import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { sizes, spacing } from '../../../shared/constants/theme';
import { RoadNumberBadge } from '../../map/components/RoadNumberBadge';

/** Longer text takes the smaller size, at which two lines are barely taller than one. */
const MAX_LARGE_CHARACTER_COUNTS = { smallPhone: 20, standard: 23 };

interface RoadTitleProps {
  title: string;
  /** Shown after a short title, or before the subtitle of a long one. */
  roadNumber?: string | null;
  subtitle?: ReactNode;
}

export function RoadTitle({ title, roadNumber, subtitle }: RoadTitleProps): ReactElement {
  const badgeText = roadNumber && roadNumber !== title ? roadNumber : '';
  const badge = badgeText !== '' && <RoadNumberBadge roadNumber={badgeText} />;
  const widthClass =
    useWindowDimensions().width < sizes.dockedPanelWidth ? 'smallPhone' : 'standard';
  const isLong = title.length + badgeText.length > MAX_LARGE_CHARACTER_COUNTS[widthClass];
  return (
    <>
      <View style={styles.row}>
        <AppText variant={isLong ? 'action' : 'heading'} numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        {!isLong && badge}
      </View>
      {subtitle ? (
        <View style={[styles.row, styles.subtitleRow]}>
          {isLong && badge}
          {subtitle}
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  subtitleRow: { flexWrap: 'wrap' },
  title: { flexShrink: 1, minWidth: 0 },
});
