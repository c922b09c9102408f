import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { LoadingScreen } from '../../../shared/components/LoadingScreen';
import { Notice } from '../../../shared/components/Notice';
import { Screen } from '../../../shared/components/Screen';
import { StateMessage } from '../../../shared/components/StateMessage';
import { AskAdministratorMessage } from '../../billing/components/AskAdministratorMessage';
import { resetSsoProgress, retrySsoSignIn, useSsoStore } from '../ssoSignIn';

/** Shown from the browser's return until the work sign-in succeeds or is abandoned. */
export function SsoResultScreen(): ReactElement {
  const { t } = useTranslation();
  const progress = useSsoStore();
  const retry = useMutation({ mutationFn: retrySsoSignIn });

  if (progress.status !== 'refused' && progress.status !== 'failed') {
    return <LoadingScreen />;
  }
  const retryButton = (
    <Button
      icon="refresh"
      label={t('common.retry')}
      isLoading={retry.isPending}
      onPress={() => retry.mutate(progress.ssoReturn)}
    />
  );
  return (
    <Screen
      footer={<Button variant="text" label={t('auth.work.abandon')} onPress={resetSsoProgress} />}
    >
      {progress.status === 'refused' ? (
        <AskAdministratorMessage refusal={progress.refusal}>
          {retryButton}
          {retry.isSuccess && <Notice message={t('billing.refused.unchanged')} />}
        </AskAdministratorMessage>
      ) : (
        <StateMessage
          icon={progress.failure === 'no_connection' ? 'cloud-off-outline' : 'shield-alert-outline'}
          iconColor="exemption"
          title={t('auth.work.failed')}
          message={t(`auth.failures.${progress.failure}`)}
        >
          {retryButton}
        </StateMessage>
      )}
    </Screen>
  );
}
