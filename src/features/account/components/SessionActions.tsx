import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../shared/components/Card';
import { ListRow } from '../../../shared/components/ListRow';
import { useSessionStore } from '../../../store/sessionStore';
import { closeSession } from '../../auth/session';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { SignOutDialog } from './SignOutDialog';

export function SessionActions(): ReactElement {
  const { t } = useTranslation();
  const user = useSessionStore(state => state.user);
  const [dialog, setDialog] = useState<'signOut' | 'deletion' | null>(null);
  const closeDialog = (): void => setDialog(null);
  return (
    <>
      <RowGroup>
        <ListRow icon="account-switch-outline" title={t('account.switch')} onPress={closeSession} />
        <ListRow
          icon="logout"
          title={t('account.signOut.action')}
          onPress={() => setDialog('signOut')}
        />
        <ListRow
          icon="trash-can-outline"
          iconColor="danger"
          title={t('account.deletion.action')}
          titleColor="danger"
          onPress={() => setDialog('deletion')}
        />
      </RowGroup>
      {dialog === 'signOut' && <SignOutDialog onClose={closeDialog} />}
      {dialog === 'deletion' && user && (
        <DeleteAccountDialog userId={user.id} onClose={closeDialog} />
      )}
    </>
  );
}
