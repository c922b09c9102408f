import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { UserPlace } from '../../../shared/api/generated';
import { Button } from '../../../shared/components/Button';
import { ListRow } from '../../../shared/components/ListRow';
import { ModalSheet } from '../../../shared/components/ModalSheet';
import { TextField } from '../../../shared/components/TextField';
import {
  removeRecentPlace,
  removeSavedPlace,
  renameSavedPlace,
  savePlace,
} from '../../../store/placesStore';

/** The server's limit. */
const MAX_NAME_LENGTH = 60;

interface PlaceMenuProps {
  place: UserPlace;
  onClose: () => void;
}

function RenameForm({ place, onClose }: PlaceMenuProps): ReactElement {
  const { t } = useTranslation();
  const [name, setName] = useState(place.customName ?? '');

  function saveName(): void {
    renameSavedPlace(place, name);
    onClose();
  }

  return (
    <>
      <TextField
        label={t('search.menu.name')}
        placeholder={place.label}
        value={name}
        maxLength={MAX_NAME_LENGTH}
        autoFocus
        enterKeyHint="done"
        onChangeText={setName}
        onSubmitEditing={saveName}
      />
      <Button label={t('common.save')} onPress={saveName} />
    </>
  );
}

export function PlaceMenu({ place, onClose }: PlaceMenuProps): ReactElement {
  const { t } = useTranslation();
  const [isRenaming, setIsRenaming] = useState(false);
  const isSaved = Boolean(place.savedAt);

  function applyEdit(editPlace: (place: UserPlace) => void): void {
    editPlace(place);
    onClose();
  }

  return (
    <ModalSheet title={place.customName ?? place.label} onClose={onClose}>
      {isRenaming ? (
        <RenameForm place={place} onClose={onClose} />
      ) : (
        <View>
          {isSaved ? (
            <ListRow
              icon="pencil-outline"
              title={t('search.menu.rename')}
              onPress={() => setIsRenaming(true)}
            />
          ) : (
            <ListRow
              icon="bookmark-outline"
              title={t('search.menu.save')}
              onPress={() => applyEdit(savePlace)}
            />
          )}
          <ListRow
            icon="trash-can-outline"
            iconColor="danger"
            titleColor="danger"
            title={t(isSaved ? 'search.menu.removeSaved' : 'search.menu.removeRecent')}
            onPress={() => applyEdit(isSaved ? removeSavedPlace : removeRecentPlace)}
          />
        </View>
      )}
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </ModalSheet>
  );
}
