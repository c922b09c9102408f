import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../shared/components/IconButton';

export function ShareButton(): ReactElement {
  const { t } = useTranslation();
  const [, setIsOpen] = useState(false);
  return (
    <IconButton
      variant="accent"
      icon="share-variant"
      label={t('map.shareLocation')}
      onPress={() => setIsOpen(true)}
    />
  );
}
