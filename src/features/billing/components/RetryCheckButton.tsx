import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isConnectionError } from '../../../shared/api/errors';
import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { refreshEntitlement } from '../entitlementChecks';

/** Checks the entitlement again. If access is back, the navigator removes the Paywall. */
export function RetryCheckButton(): ReactElement {
  const { t } = useTranslation();
  const check = useMutation({ mutationFn: () => refreshEntitlement() });
  const hasSettled = check.isSuccess || check.isError;
  return (
    <>
      <Button
        icon="refresh"
        label={t('common.retry')}
        isLoading={check.isPending}
        onPress={() => check.mutate()}
      />
      {isConnectionError(check.error) ? (
        <Notice
          tone="caution"
          icon="cloud-off-outline"
          message={t('billing.failures.no_connection')}
        />
      ) : (
        hasSettled && <Notice message={t('billing.refused.unchanged')} />
      )}
    </>
  );
}
