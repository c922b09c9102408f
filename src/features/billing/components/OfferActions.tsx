import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Entitlement } from '../../../shared/api/generated';
import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { dismissGrace } from '../entitlementChecks';
import { useBillingAction } from '../hooks/useBillingAction';
import { SubscribeButton } from './SubscribeButton';

export function OfferActions({ entitlement }: { entitlement: Entitlement }): ReactElement {
  const { t } = useTranslation();
  const billingAction = useBillingAction();
  const { runAction, pendingAction, notice } = billingAction;
  return (
    <>
      {notice && <Notice {...notice} />}
      {entitlement.trialAvailable && (
        <Button
          label={t('billing.startTrial')}
          isLoading={pendingAction === 'trial'}
          onPress={() => runAction('trial')}
        />
      )}
      {entitlement.state === 'grace' && (
        <Button label={t('billing.continue')} onPress={dismissGrace} />
      )}
      <SubscribeButton entitlement={entitlement} billingAction={billingAction} />
      <Button
        variant="text"
        label={t('billing.restore')}
        isLoading={pendingAction === 'restore'}
        onPress={() => runAction('restore')}
      />
    </>
  );
}
