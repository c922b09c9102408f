import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '../../../shared/components/AppText';
import { BrandMark } from '../../../shared/components/BrandMark';
import { colors, sizes, spacing } from '../../../shared/constants/theme';
import { WelcomeActions } from '../components/WelcomeActions';
import { EdgeFade, WelcomeIllustration } from '../components/WelcomeIllustration';

const MIN_ILLUSTRATION_HEIGHT = 160;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  return (
    <SafeAreaView
      edges={isLandscape ? ['top', 'left', 'bottom'] : ['bottom']}
      style={styles.screen}
    >
      <ScrollView
        bounces={false}
        contentContainerStyle={[styles.content, isLandscape && styles.landscapeContent]}
      >
        <View style={styles.illustration}>
          <WelcomeIllustration />
          <EdgeFade />
        </View>
        <View style={[styles.panel, isLandscape && styles.dockedPanel]}>
          <View style={styles.brand}>
            <BrandMark size={52} />
            <AppText role="heading" variant="display">
              {t('common.appName')}
            </AppText>
          </View>
          <AppText variant="heading">{t('auth.welcome.headline')}</AppText>
          {!isLandscape && (
            <AppText color="secondary" style={styles.summary}>
              {t('auth.welcome.summary')}
            </AppText>
          )}
          <WelcomeActions />
        </View>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  landscapeContent: { flexDirection: 'row-reverse' },
  illustration: { flexGrow: 1, minHeight: MIN_ILLUSTRATION_HEIGHT, overflow: 'hidden' },
  panel: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  dockedPanel: { width: sizes.dockedPanelWidth },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.sm },
  summary: { marginBottom: spacing.md },
});
