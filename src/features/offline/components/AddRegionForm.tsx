import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { DiscardChangesGuard } from '../../../shared/components/DiscardChangesGuard';
import { spacing } from '../../../shared/constants/theme';
import { useIsWindowShort } from '../../../shared/hooks/useIsWindowShort';
import type { BoundingBox } from '../../../shared/utils/geo';
import { useRegionEstimate } from '../hooks/useRegionEstimate';
import { addRegion } from '../regionActions';
import { EstimateSummary } from './EstimateSummary';
import { RegionNameField } from './RegionNameField';

/** `bbox` is null while the box or the map is moving. */
export function AddRegionForm({ bbox }: { bbox: BoundingBox | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWindowShort = useIsWindowShort();
  const { state, suggestedName, retryEstimate } = useRegionEstimate(bbox);
  const [typedName, setTypedName] = useState<string | null>(null);
  const [isAdded, setIsAdded] = useState(false);
  const defaultName = suggestedName ?? t('offline.name.default');

  // Leaves after the render that disarms the guard.
  useEffect(() => {
    if (isAdded) {
      navigation.goBack();
    }
  }, [isAdded, navigation]);

  function startDownload(): void {
    if (state.status === 'accepted') {
      const { packBytes, tileBytes } = state.estimate;
      addRegion({ name: typedName?.trim() || defaultName, bbox: state.bbox, packBytes, tileBytes });
      setIsAdded(true);
    }
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {!isWindowShort && (
        <View>
          <AppText role="heading" variant="heading">
            {t('offline.addRegion')}
          </AppText>
          <AppText variant="caption" color="secondary">
            {t('offline.add.hint')}
          </AppText>
        </View>
      )}
      <RegionNameField
        value={typedName ?? suggestedName ?? ''}
        placeholder={defaultName}
        onChangeText={setTypedName}
      />
      <EstimateSummary state={state} />
      {state.status === 'refused' && state.problem === 'failed' ? (
        <Button
          variant="secondary"
          icon="refresh"
          label={t('common.retry')}
          onPress={retryEstimate}
        />
      ) : (
        <Button
          icon="download"
          label={t('offline.actions.download')}
          isDisabled={state.status !== 'accepted' || isAdded}
          onPress={startDownload}
        />
      )}
      <DiscardChangesGuard
        hasChanges={Boolean(typedName) && !isAdded}
        message={t('offline.add.discardMessage')}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.md },
});
