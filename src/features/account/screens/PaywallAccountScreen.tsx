import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../../navigation/routes';
import { RowGroup } from '../../../shared/components/Card';
import { Screen } from '../../../shared/components/Screen';
import { IdentityRow } from '../components/IdentityRow';
import { SessionActions } from '../components/SessionActions';

/** The part of Account that needs no entitlement. */
export function PaywallAccountScreen({
  navigation,
}: RootScreenProps<'PaywallAccount'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.title')} onBack={() => navigation.goBack()}>
      <RowGroup>
        <IdentityRow />
      </RowGroup>
      <SessionActions />
    </Screen>
  );
}
