import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Entitlement } from '../../../shared/api/generated';
import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { getServices } from '../../../shared/services/services';
import { useNetworkStore } from '../../../store/networkStore';
import type { BillingActionState } from '../hooks/useBillingAction';

interface SubscribeButtonProps {
  entitlement: Entitlement;
  billingAction: BillingActionState;
}

/** Shows the store's price, or says why nothing can be bought. */
export function SubscribeButton({
  entitlement,
  billingAction,
}: SubscribeButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useNetworkStore(state => state.isOnline);
  const { data: status, isPending } = useQuery({
    queryKey: ['billingStatus'],
    queryFn: () => getServices().billing.getStatus(),
    enabled: isOnline,
  });

  if (!isOnline) {
    return <Notice tone="caution" icon="cloud-off-outline" message={t('billing.offline')} />;
  }
  if (!entitlement.purchaseAvailable || !(isPending || status?.isAvailable)) {
    return <Notice icon="cart-off" message={t('billing.failures.purchase_unavailable')} />;
  }
  const isMainAction = entitlement.state === 'expired' && !entitlement.trialAvailable;
  return (
    <Button
      variant={isMainAction ? 'primary' : 'secondary'}
      label={
        status?.isAvailable
          ? t('billing.subscribeAtPrice', { price: status.monthlyPrice })
          : t('billing.subscribe')
      }
      isLoading={isPending || billingAction.pendingAction === 'purchase'}
      onPress={() => billingAction.runAction('purchase')}
    />
  );
}
