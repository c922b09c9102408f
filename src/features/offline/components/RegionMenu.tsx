import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../../i18n/units';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { ListRow } from '../../../shared/components/ListRow';
import { ModalSheet } from '../../../shared/components/ModalSheet';
import { spacing } from '../../../shared/constants/theme';
import type { Region } from '../../../store/regionStore';
import { removeRegion, renameRegion } from '../regionActions';
import { formatSize, getSizeBytes } from '../utils/sizes';
import { RegionNameField } from './RegionNameField';

interface RegionMenuProps {
  region: Region;
  onClose: () => void;
}

/** Its steps share one sheet, because iOS cannot present a modal while it dismisses another. */
export function RegionMenu({ region, onClose }: RegionMenuProps): ReactElement {
  const { t } = useTranslation();
  const [step, setStep] = useState<'choose' | 'rename' | 'delete'>('choose');
  const { name, installedPack, updatedAt } = region;
  return (
    <ModalSheet
      title={step === 'delete' ? t('offline.menu.deleteTitle', { name }) : name}
      onClose={onClose}
    >
      {step === 'choose' && (
        <View>
          {installedPack && (
            <AppText color="secondary" style={styles.message}>
              {t('offline.menu.downloadedOn', {
                size: formatSize(getSizeBytes(region)),
                date: formatDate(updatedAt),
              })}
            </AppText>
          )}
          <ListRow
            icon="pencil-outline"
            title={t('offline.menu.rename')}
            onPress={() => setStep('rename')}
          />
          <ListRow
            icon="trash-can-outline"
            iconColor="danger"
            titleColor="danger"
            title={t('offline.menu.delete')}
            onPress={() => setStep('delete')}
          />
        </View>
      )}
      {step === 'rename' && <RenameForm region={region} onClose={onClose} />}
      {step === 'delete' && <DeleteConfirmation region={region} onClose={onClose} />}
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </ModalSheet>
  );
}

function RenameForm({ region, onClose }: RegionMenuProps): ReactElement {
  const { t } = useTranslation();
  const [name, setName] = useState(region.name);

  function saveName(): void {
    renameRegion(region.id, name.trim() || region.name);
    onClose();
  }

  return (
    <>
      <RegionNameField
        value={name}
        placeholder={region.name}
        autoFocus
        onChangeText={setName}
        onSubmitEditing={saveName}
      />
      <Button label={t('common.save')} onPress={saveName} />
    </>
  );
}

function DeleteConfirmation({ region, onClose }: RegionMenuProps): ReactElement {
  const { t } = useTranslation();

  function confirmDeletion(): void {
    removeRegion(region.id);
    onClose();
  }

  return (
    <>
      <AppText color="secondary" style={styles.message}>
        {t('offline.menu.deleteMessage')}
      </AppText>
      <Button variant="danger" label={t('common.delete')} onPress={confirmDeletion} />
    </>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: spacing.sm },
});
