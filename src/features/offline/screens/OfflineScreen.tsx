import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { Screen } from '../../../shared/components/Screen';
import { SectionTitle } from '../../../shared/components/SectionTitle';
import { StateMessage } from '../../../shared/components/StateMessage';
import { spacing } from '../../../shared/constants/theme';
import { useNetworkStore } from '../../../store/networkStore';
import { useRegionStore, type Region } from '../../../store/regionStore';
import { RegionCard } from '../components/RegionCard';
import { RegionMenu } from '../components/RegionMenu';
import { UsageCard } from '../components/UsageCard';

export function OfflineScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const regions = useRegionStore(state => state.regions);
  const isOnline = useNetworkStore(state => state.isOnline);
  const [menuRegion, setMenuRegion] = useState<Region | null>(null);
  const isEmpty = regions.length === 0;

  const header = (
    <View style={styles.header}>
      {!isOnline && (
        <Notice tone="caution" icon="cloud-off-outline" message={t('offline.noConnection')} />
      )}
      <UsageCard regions={regions} />
      <SectionTitle>{t('offline.regions')}</SectionTitle>
    </View>
  );

  return (
    <Screen
      title={t('offline.title')}
      isTab
      isScrollable={isEmpty}
      footer={
        <Button
          icon="selection-drag"
          label={t('offline.addRegion')}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('AddRegion')}
        />
      }
    >
      {isEmpty ? (
        <StateMessage
          icon={isOnline ? 'cloud-download-outline' : 'cloud-off-outline'}
          iconColor={isOnline ? 'accent' : 'exemption'}
          title={t('offline.empty.title')}
          message={t(isOnline ? 'offline.empty.message' : 'offline.empty.noConnection')}
        />
      ) : (
        <FlashList
          data={regions}
          keyExtractor={region => region.id}
          renderItem={({ item }) => <RegionCard region={item} onOpenMenu={setMenuRegion} />}
          ListHeaderComponent={header}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
        />
      )}
      {menuRegion && <RegionMenu region={menuRegion} onClose={() => setMenuRegion(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
