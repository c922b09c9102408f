import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDistance } from '../../../i18n/units';
import { AppText } from '../../../shared/components/AppText';
import type { IconName } from '../../../shared/components/Icon';
import { IconTile } from '../../../shared/components/IconTile';
import { Spinner } from '../../../shared/components/Spinner';
import { sizes, spacing } from '../../../shared/constants/theme';
import { createRuler, type BoundingBox } from '../../../shared/utils/geo';
import { useSettingsStore } from '../../../store/settingsStore';
import type { EstimateProblem, EstimateState } from '../hooks/useRegionEstimate';
import { formatSize, getSizeBytes } from '../utils/sizes';

const PROBLEM_ICONS: Record<EstimateProblem, IconName> = {
  region_too_large: 'arrow-collapse-all',
  total_too_large: 'database-alert-outline',
  too_many_regions: 'database-alert-outline',
  no_map_data: 'map-marker-off-outline',
  storageFull: 'cellphone-remove',
  noConnection: 'cloud-off-outline',
  failed: 'alert-outline',
};

/** The size of the drawn area, or the reason why it cannot be downloaded. */
export function EstimateSummary({ state }: { state: EstimateState }): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="status" aria-live="polite" style={styles.row}>
      {state.status === 'loading' && (
        <>
          <IconTile icon="map-outline" color="muted" />
          <AppText variant="emphasis" color="secondary" style={styles.text}>
            {t('offline.add.estimating')}
          </AppText>
          <Spinner />
        </>
      )}
      {state.status === 'refused' && (
        <>
          <IconTile icon={PROBLEM_ICONS[state.problem]} color="exemption" />
          <AppText style={styles.text}>{t(`offline.add.problems.${state.problem}`)}</AppText>
        </>
      )}
      {state.status === 'accepted' && (
        <>
          <IconTile icon="map-outline" color="accent" />
          <View style={styles.text}>
            <AppText variant="emphasis">
              {t('offline.add.estimate', { size: formatSize(getSizeBytes(state.estimate)) })}
            </AppText>
            <Extent bbox={state.bbox} />
          </View>
        </>
      )}
    </View>
  );
}

function Extent({ bbox: [west, south, east, north] }: { bbox: BoundingBox }): ReactElement {
  const { t } = useTranslation();
  const units = useSettingsStore(state => state.units);
  const ruler = createRuler((south + north) / 2);
  return (
    <AppText variant="caption" color="secondary">
      {t('offline.add.extent', {
        width: formatDistance(ruler.distance([west, south], [east, south]), units),
        height: formatDistance(ruler.distance([west, south], [west, north]), units),
      })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
});
