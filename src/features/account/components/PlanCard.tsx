import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Entitlement, OrganisationSummary } from '../../../shared/api/generated';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { RowGroup } from '../../../shared/components/Card';
import { ListRow } from '../../../shared/components/ListRow';
import { Notice } from '../../../shared/components/Notice';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { spacing } from '../../../shared/constants/theme';
import { SubscribeButton } from '../../billing/components/SubscribeButton';
import { useBillingAction } from '../../billing/hooks/useBillingAction';
import { formatEndDate } from '../../billing/utils/formatEndDate';
import { IdentityRow } from './IdentityRow';

const PLAN_ICONS = {
  trial: { icon: 'timer-sand', iconColor: 'accent' },
  active: { icon: 'check-decagram-outline', iconColor: 'success' },
  grace: { icon: 'alert-outline', iconColor: 'exemption' },
  expired: { icon: 'alert-circle-outline', iconColor: 'danger' },
} as const;

export function PlanCard({ entitlement }: { entitlement: Entitlement }): ReactElement {
  const { t } = useTranslation();
  const { state, organisation } = entitlement;
  const date = formatEndDate(entitlement);
  return organisation ? (
    <RowGroup>
      <IdentityRow />
      <ListRow
        icon="domain"
        title={organisation.name}
        subtitle={t('account.plans.enterprise', { date })}
      />
      <SeatUse organisation={organisation} />
    </RowGroup>
  ) : (
    <RowGroup>
      <IdentityRow />
      <ListRow
        {...PLAN_ICONS[state]}
        title={t(`account.plans.${state}.title`)}
        subtitle={t(`account.plans.${state}.detail`, { date })}
      />
      <PurchaseActions entitlement={entitlement} />
    </RowGroup>
  );
}

function SeatUse({ organisation }: { organisation: OrganisationSummary }): ReactElement {
  const { t } = useTranslation();
  const { seatsUsed, seatLimit } = organisation;
  const label = t('account.seatUse', { seatsUsed, count: seatLimit });
  return (
    <View style={styles.seatUse}>
      <AppText variant="bodyStrong">{label}</AppText>
      <ProgressBar label={label} fraction={seatsUsed / seatLimit} />
    </View>
  );
}

function PurchaseActions({ entitlement }: { entitlement: Entitlement }): ReactElement {
  const { t } = useTranslation();
  const billingAction = useBillingAction();
  return (
    <View style={styles.purchaseActions}>
      {billingAction.notice && <Notice {...billingAction.notice} />}
      {entitlement.state !== 'active' && (
        <SubscribeButton entitlement={entitlement} billingAction={billingAction} />
      )}
      <Button
        variant="text"
        label={t('billing.restore')}
        isLoading={billingAction.pendingAction === 'restore'}
        onPress={() => billingAction.runAction('restore')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  seatUse: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.lg },
  purchaseActions: { gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
