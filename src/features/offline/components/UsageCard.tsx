import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { fonts, spacing } from '../../../shared/constants/theme';
import type { Region } from '../../../store/regionStore';
import { formatSize, getSizeBytes, MAX_TOTAL_BYTES } from '../utils/sizes';

/** Keeps the bar from looking empty under a town-sized region. */
const MIN_VISIBLE_FRACTION = 0.02;

/** The limit applies to the account, so regions that are not on this phone count too. */
export function UsageCard({ regions }: { regions: Region[] }): ReactElement {
  const { t } = useTranslation();
  const usedBytes = regions.reduce((sum, region) => sum + getSizeBytes(region), 0);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <AppText variant="emphasis" color="secondary" style={styles.usage}>
          <AppText variant="emphasis">{formatSize(usedBytes)}</AppText>{' '}
          {t('offline.usage.limit', { limit: formatSize(MAX_TOTAL_BYTES) })}
        </AppText>
        <AppText variant="caption" color="secondary">
          {t('offline.usage.regionCount', { count: regions.length })}
        </AppText>
      </View>
      <ProgressBar
        label={t('offline.usage.label')}
        fraction={Math.max(usedBytes / MAX_TOTAL_BYTES, MIN_VISIBLE_FRACTION)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  usage: { flex: 1, fontFamily: fonts.medium },
});
