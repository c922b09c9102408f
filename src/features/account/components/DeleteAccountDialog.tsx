import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { useEntitlementStore } from '../../../store/entitlementStore';
import { showToast } from '../../../store/toastStore';
import { deleteAccountAndData } from '../../auth/session';

interface DeleteAccountDialogProps {
  userId: string;
  onClose: () => void;
}

export function DeleteAccountDialog({ userId, onClose }: DeleteAccountDialogProps): ReactElement {
  const { t } = useTranslation();
  const isSubscriber = useEntitlementStore(state => state.entitlement?.source === 'individual');
  const deletion = useMutation({
    mutationFn: deleteAccountAndData,
    onSuccess: () => showToast(t('account.deletion.done')),
  });
  return (
    <ConfirmDialog
      title={t('account.deletion.title')}
      message={t(isSubscriber ? 'account.deletion.subscriberMessage' : 'account.deletion.message')}
      confirmLabel={t('account.deletion.confirm')}
      error={deletion.isError ? t('account.deletion.failed') : undefined}
      isLoading={deletion.isPending}
      onConfirm={() => deletion.mutate(userId)}
      onCancel={onClose}
    />
  );
}
