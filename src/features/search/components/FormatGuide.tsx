import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { SectionTitle } from '../../../shared/components/SectionTitle';
import { spacing } from '../../../shared/constants/theme';
import { getKindIcon } from '../utils/placeKinds';

const FORMATS = ['house', 'junction', 'three_words', 'grid_reference', 'coordinates'] as const;

/** Tells a new user what the search field accepts. */
export function FormatGuide(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.guide}>
      <SectionTitle>{t('search.formats.title')}</SectionTitle>
      {FORMATS.map(format => (
        <View key={format} style={styles.row}>
          <Icon name={getKindIcon(format).icon} color="muted" />
          <View style={styles.text}>
            <AppText variant="bodyStrong">{t(`search.formats.${format}.name`)}</AppText>
            <AppText variant="caption" color="secondary">
              {t(`search.formats.${format}.example`)}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { gap: spacing.lg, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1 },
});
