import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatClockTime } from '../../../i18n/units';
import { AppText } from '../../../shared/components/AppText';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { colors, spacing, tones } from '../../../shared/constants/theme';
import { usePositionStore } from '../../../store/positionStore';
import { isLowAccuracy } from '../position/fixRules';
import { formatAccuracy } from '../utils/positionText';

/** The accuracy of a good fix. `FixWarning` covers the others. */
export function FixAccuracy(): ReactElement | null {
  const text = usePositionStore(({ fix, isStale }) =>
    fix && !isStale && !isLowAccuracy(fix) ? formatAccuracy(fix.accuracyM) : null,
  );
  return text ? (
    <AppText variant="captionStrong" color="success">
      {text}
    </AppText>
  ) : null;
}

/** Says why the position may be wrong, if it may be. */
export function FixWarning(): ReactElement | null {
  const { t } = useTranslation();
  const staleFix = usePositionStore(({ fix, isStale }) => (isStale ? fix : null));
  const inaccurateFix = usePositionStore(({ fix }) => (fix && isLowAccuracy(fix) ? fix : null));
  if (staleFix) {
    const detail = t('map.banner.staleSince', { time: formatClockTime(staleFix.at) });
    return <Warning icon="crosshairs-off" title={t('map.banner.stale')} detail={detail} />;
  }
  if (inaccurateFix) {
    const detail = formatAccuracy(inaccurateFix.accuracyM);
    return (
      <Warning icon={tones.caution.icon} title={t('map.banner.lowAccuracy')} detail={detail} />
    );
  }
  return null;
}

interface WarningProps {
  icon: IconName;
  title: string;
  detail: string;
}

function Warning({ icon, title, detail }: WarningProps): ReactElement {
  return (
    <View style={styles.warning}>
      <Icon name={icon} size={20} color="exemption" />
      <AppText aria-live="polite" variant="bodyStrong" color="exemption" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="captionStrong" color="secondary">
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  title: { flex: 1 },
});
