import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../../i18n/units';
import { Notice } from '../../../shared/components/Notice';
import { getCacheExpiryTime, useEntitlementStore } from '../../../store/entitlementStore';
import { useNetworkStore } from '../../../store/networkStore';

export function OfflineAccessNotice(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useNetworkStore(state => state.isOnline);
  const date = formatDate(useEntitlementStore(getCacheExpiryTime));
  return isOnline ? null : (
    <Notice icon="cloud-off-outline" message={t('account.offline', { date })} />
  );
}
