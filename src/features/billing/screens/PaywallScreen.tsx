import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../shared/components/AppText';
import { Screen } from '../../../shared/components/Screen';
import { StateMessage } from '../../../shared/components/StateMessage';
import { SignedInBar } from '../../account/components/SignedInBar';
import { AskAdministratorMessage } from '../components/AskAdministratorMessage';
import { BenefitList } from '../components/BenefitList';
import { OfferActions } from '../components/OfferActions';
import { OfferHeader } from '../components/OfferHeader';
import { RetryCheckButton } from '../components/RetryCheckButton';
import { usePaywallReason } from '../hooks/usePaywallReason';

export function PaywallScreen(): ReactElement {
  const { t } = useTranslation();
  const reason = usePaywallReason();
  return (
    <Screen footer={reason?.kind === 'unpaid' && <OfferActions entitlement={reason.entitlement} />}>
      <SignedInBar />
      {reason?.kind === 'unpaid' && (
        <>
          <OfferHeader entitlement={reason.entitlement} />
          <BenefitList />
          <AppText variant="caption" color="muted" isCentred>
            {t('billing.terms')}
          </AppText>
        </>
      )}
      {reason?.kind === 'refused' && (
        <AskAdministratorMessage refusal={reason.refusal}>
          <RetryCheckButton />
        </AskAdministratorMessage>
      )}
      {reason?.kind === 'unverified' && (
        <StateMessage
          icon={reason.cause === 'clockSetBack' ? 'clock-alert-outline' : 'cloud-off-outline'}
          iconColor="exemption"
          title={t('billing.unverified.title')}
          message={t(`billing.unverified.${reason.cause}`)}
        >
          <RetryCheckButton />
        </StateMessage>
      )}
    </Screen>
  );
}
