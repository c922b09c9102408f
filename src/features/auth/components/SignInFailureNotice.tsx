import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components/Notice';
import type { SignInFailure } from '../utils/signInFailure';

export function SignInFailureNotice({ failure }: { failure: SignInFailure }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone="caution"
      icon={failure === 'no_connection' ? 'cloud-off-outline' : undefined}
      message={t(`auth.failures.${failure}`)}
    />
  );
}
