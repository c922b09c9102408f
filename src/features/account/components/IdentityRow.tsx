import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../shared/components/ListRow';
import { useSessionStore } from '../../../store/sessionStore';

export function IdentityRow(): ReactElement | null {
  const { t } = useTranslation();
  const user = useSessionStore(state => state.user);
  const isWorkAccount = user?.authMethod === 'sso';
  return (
    user && (
      <ListRow
        icon={isWorkAccount ? 'shield-account-outline' : 'account-outline'}
        iconColor="accent"
        title={t(isWorkAccount ? 'auth.work.title' : 'auth.personal.title')}
        subtitle={user.email}
      />
    )
  );
}
