import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../shared/components/IconButton';
import { ShareLocationSheet } from '../../share/components/ShareLocationSheet';

export function ShareButton(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        variant="accent"
        icon="share-variant"
        label={t('map.shareLocation')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ShareLocationSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
