import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import type { IconName } from '../../../shared/components/Icon';
import { IconButton } from '../../../shared/components/IconButton';
import { ListRow } from '../../../shared/components/ListRow';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { Touchable } from '../../../shared/components/Touchable';
import { fonts, sizes, spacing, type ColorName } from '../../../shared/constants/theme';
import { useRegionStore, type Region } from '../../../store/regionStore';
import { queueTiles } from '../downloads/tileQueue';
import { queueDownload } from '../downloads/touchingRegions';
import {
  describeRegion,
  getPercentage,
  type RegionDescription,
  type RegionStatus,
} from '../utils/regionStatus';

interface Appearance {
  icon: IconName;
  color: ColorName;
}

const STATUS_APPEARANCES: Record<RegionStatus, Appearance> = {
  queued: { icon: 'timer-sand', color: 'secondary' },
  downloading: { icon: 'download', color: 'accent' },
  ready: { icon: 'check-circle-outline', color: 'success' },
  outdated: { icon: 'update', color: 'exemption' },
  failed: { icon: 'alert-circle-outline', color: 'danger' },
  remote: { icon: 'cloud-outline', color: 'accent' },
};
const MISSING_TILES_APPEARANCE: Appearance = { icon: 'alert-outline', color: 'exemption' };

interface RegionCardProps {
  region: Region;
  onOpenMenu: (region: Region) => void;
}

export function RegionCard({ region, onOpenMenu }: RegionCardProps): ReactElement {
  const { t } = useTranslation();
  const dataVersion = useRegionStore(state => state.dataVersion);
  const description = describeRegion(region, dataVersion);
  const { status, summary, note, fraction, action } = description;
  const { icon, color } =
    action === 'retryTiles' ? MISSING_TILES_APPEARANCE : STATUS_APPEARANCES[status];
  const { name } = region;
  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <ListRow
        icon={icon}
        iconColor={color}
        title={name}
        subtitle={summary}
        action={
          <>
            <StatusLabel region={region} description={description} color={color} />
            <IconButton
              icon="dots-vertical"
              color="secondary"
              label={t('offline.card.menuLabel', { name })}
              onPress={() => onOpenMenu(region)}
            />
          </>
        }
      />
      {fraction !== undefined && (
        <View style={styles.detail}>
          <ProgressBar
            label={t('offline.card.progressLabel', { name })}
            fraction={fraction}
            color={color}
          />
        </View>
      )}
      {note ? (
        <AppText variant="caption" color="secondary" style={styles.detail}>
          {note}
        </AppText>
      ) : null}
    </Card>
  );
}

interface StatusLabelProps {
  region: Region;
  description: RegionDescription;
  color: ColorName;
}

/** The action that the region needs, or else its status. */
function StatusLabel({ region, description, color }: StatusLabelProps): ReactElement {
  const { t } = useTranslation();
  const { status, action, fraction = 0 } = description;
  const text = action
    ? t(`offline.actions.${action}`)
    : t(`offline.statuses.${status}`, { percentage: getPercentage(fraction) });
  const label = (
    <AppText color={color} style={styles.label}>
      {text}
    </AppText>
  );
  return action ? (
    <Touchable
      aria-label={t('offline.card.actionLabel', { action: text, name: region.name })}
      onPress={() => (action === 'retryTiles' ? queueTiles(region) : queueDownload(region))}
      style={styles.action}
    >
      {label}
    </Touchable>
  ) : (
    label
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.md, paddingVertical: spacing.xs, paddingRight: 0 },
  detail: { marginRight: spacing.lg, marginBottom: spacing.md },
  label: { paddingLeft: spacing.sm, fontFamily: fonts.bold },
  action: {
    minWidth: sizes.drivingTouchTarget,
    minHeight: sizes.drivingTouchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
