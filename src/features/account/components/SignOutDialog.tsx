import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { useNetworkStore } from '../../../store/networkStore';
import { signOut } from '../../auth/session';

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useNetworkStore(state => state.isOnline);
  return (
    <ConfirmDialog
      title={t('account.signOut.title')}
      message={t(isOnline ? 'account.signOut.message' : 'account.signOut.offlineMessage')}
      confirmLabel={t('account.signOut.action')}
      onConfirm={signOut}
      onCancel={onClose}
    />
  );
}
