import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Entitlement } from '../../../shared/api/generated';
import { AppText } from '../../../shared/components/AppText';
import { BrandMark } from '../../../shared/components/BrandMark';
import { colors, radii, spacing } from '../../../shared/constants/theme';
import { useIsWindowShort } from '../../../shared/hooks/useIsWindowShort';
import { formatEndDate } from '../utils/formatEndDate';

type Situation = 'trialUnused' | 'grace' | 'trialEnded' | 'subscriptionEnded' | 'trialUsed';

export function OfferHeader({ entitlement }: { entitlement: Entitlement }): ReactElement {
  const { t } = useTranslation();
  const isWindowShort = useIsWindowShort();
  const situation = getSituation(entitlement);
  return (
    <View style={styles.header}>
      {!isWindowShort && <BrandMark size={56} />}
      <AppText role="heading" variant="headline" isCentred style={!isWindowShort && styles.title}>
        {t(`billing.offer.${situation}.title`)}
      </AppText>
      <AppText color="secondary" isCentred>
        {t(`billing.offer.${situation}.message`, { date: formatEndDate(entitlement) })}
      </AppText>
    </View>
  );
}

function getSituation({ trialAvailable, state, source }: Entitlement): Situation {
  if (source === null) {
    return trialAvailable ? 'trialUnused' : 'trialUsed';
  }
  if (state === 'grace') {
    return 'grace';
  }
  return source === 'trial' ? 'trialEnded' : 'subscriptionEnded';
}

const styles = StyleSheet.create({
  header: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentSurface,
  },
  title: { marginTop: spacing.sm },
});
