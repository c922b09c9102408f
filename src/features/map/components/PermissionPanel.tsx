import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { IconTile } from '../../../shared/components/IconTile';
import { spacing } from '../../../shared/constants/theme';
import { openLocationSettings } from '../position/locationPermission';
import { HudPanel } from './HudPanel';

export function PermissionPanel(): ReactElement {
  const { t } = useTranslation();
  return (
    <HudPanel style={styles.panel}>
      <ScrollView contentContainerStyle={styles.explanation}>
        <View style={styles.header}>
          <IconTile icon="map-marker-off-outline" color="exemption" />
          <AppText role="heading" variant="heading" style={styles.title}>
            {t('map.permission.title')}
          </AppText>
        </View>
        <AppText color="secondary">{t('map.permission.message')}</AppText>
      </ScrollView>
      <Button
        icon="cog-outline"
        label={t('map.permission.openSettings')}
        onPress={openLocationSettings}
      />
    </HudPanel>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, gap: spacing.md, paddingBottom: spacing.lg },
  explanation: { gap: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
