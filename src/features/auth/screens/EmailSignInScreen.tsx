import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../../navigation/routes';
import { requestEmailCode } from '../../../shared/api/generated';
import { EmailFormScreen } from '../components/EmailFormScreen';
import { SignInFailureNotice } from '../components/SignInFailureNotice';
import { getSignInFailure } from '../utils/signInFailure';

export function EmailSignInScreen({ navigation }: RootScreenProps<'EmailSignIn'>): ReactElement {
  const { t } = useTranslation();
  const request = useMutation({
    mutationFn: (email: string) => requestEmailCode({ body: { email } }),
  });
  const failure = request.error && getSignInFailure(request.error);
  const isWorkAddress = failure === 'sso_required';

  function submitEmail(email: string): void {
    if (isWorkAddress) {
      navigation.replace('WorkSignIn', { email });
    } else {
      request.mutate(email, { onSuccess: () => navigation.navigate('EmailCode', { email }) });
    }
  }

  return (
    <EmailFormScreen
      accountKind="personal"
      submitLabel={t(isWorkAddress ? 'auth.welcome.work' : 'auth.personal.submit')}
      isSubmitting={request.isPending}
      onSubmit={submitEmail}
      onEdit={request.reset}
    >
      {failure && <SignInFailureNotice failure={failure} />}
    </EmailFormScreen>
  );
}
