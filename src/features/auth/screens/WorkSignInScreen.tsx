import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../../navigation/routes';
import { Notice } from '../../../shared/components/Notice';
import { EmailFormScreen } from '../components/EmailFormScreen';
import { SignInFailureNotice } from '../components/SignInFailureNotice';
import { openSsoProvider } from '../ssoSignIn';
import { getSignInFailure } from '../utils/signInFailure';

export function WorkSignInScreen({ route }: RootScreenProps<'WorkSignIn'>): ReactElement {
  const { t } = useTranslation();
  const opening = useMutation({ mutationFn: openSsoProvider });
  return (
    <EmailFormScreen
      accountKind="work"
      initialEmail={route.params?.email}
      submitLabel={t(opening.isSuccess ? 'auth.work.reopen' : 'auth.work.submit')}
      isSubmitting={opening.isPending}
      onSubmit={opening.mutate}
      onEdit={opening.reset}
    >
      {opening.error && <SignInFailureNotice failure={getSignInFailure(opening.error)} />}
      {opening.isSuccess && (
        <Notice
          icon="open-in-new"
          message={t('auth.work.waiting', { organisation: opening.data })}
        />
      )}
    </EmailFormScreen>
  );
}
