import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RootScreenProps } from '../../../navigation/routes';
import { captureUnexpectedError } from '../../../shared/api/errors';
import { requestEmailCode, verifyEmailCode } from '../../../shared/api/generated';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { FieldError } from '../../../shared/components/FieldError';
import { Notice } from '../../../shared/components/Notice';
import { Screen } from '../../../shared/components/Screen';
import { spacing } from '../../../shared/constants/theme';
import { CODE_LENGTH, CodeInput } from '../components/CodeInput';
import { SignInFailureNotice } from '../components/SignInFailureNotice';
import { useCountdown } from '../hooks/useCountdown';
import { signIn } from '../session';
import { getSignInFailure, type SignInFailure } from '../utils/signInFailure';

export const RESEND_DELAY_S = 30;

export function EmailCodeScreen({ navigation, route }: RootScreenProps<'EmailCode'>): ReactElement {
  const { t } = useTranslation();
  const { email } = route.params;
  const [code, setCode] = useState('');
  const resendCountdown = useCountdown(RESEND_DELAY_S);

  const verification = useMutation({
    mutationFn: (enteredCode: string) =>
      signIn(device => verifyEmailCode({ body: { email, code: enteredCode, device } })),
    onError: error => {
      captureUnexpectedError(error);
      if (isCodeRejected(getSignInFailure(error))) {
        setCode('');
      }
    },
  });
  const resending = useMutation({
    mutationFn: () => requestEmailCode({ body: { email } }),
    onMutate: verification.reset,
    onSuccess: resendCountdown.restart,
  });

  function changeCode(newCode: string): void {
    if (verification.isPending) {
      return;
    }
    setCode(newCode);
    verification.reset();
    resending.reset();
    if (newCode.length === CODE_LENGTH) {
      verification.mutate(newCode);
    }
  }

  const error = verification.error ?? resending.error;
  const failure = error && getSignInFailure(error);
  const resendDelayS = failure === 'code_expired' ? 0 : resendCountdown.remainingS;

  return (
    <Screen
      title={t('auth.code.title')}
      onBack={() => navigation.goBack()}
      footer={
        <Button
          label={t('auth.code.submit')}
          isDisabled={code.length < CODE_LENGTH}
          isLoading={verification.isPending}
          onPress={() => verification.mutate(code)}
        />
      }
    >
      <View style={styles.introduction}>
        <AppText color="secondary">{t('auth.code.introduction')}</AppText>
        <AppText variant="emphasis">{email}</AppText>
      </View>
      <CodeInput value={code} isInvalid={isCodeRejected(failure)} onChange={changeCode} />
      <CodeStatus failure={failure} wasResent={resending.isSuccess} />
      {resendDelayS > 0 ? (
        <AppText color="muted" isCentred style={styles.countdown}>
          {t('auth.code.resendLater', { seconds: resendDelayS })}
        </AppText>
      ) : (
        <Button
          variant="text"
          label={t('auth.code.resend')}
          isLoading={resending.isPending}
          onPress={() => resending.mutate()}
        />
      )}
    </Screen>
  );
}

interface CodeStatusProps {
  failure: SignInFailure | null;
  wasResent: boolean;
}

function CodeStatus({ failure, wasResent }: CodeStatusProps): ReactElement {
  const { t } = useTranslation();
  if (failure) {
    return isCodeRejected(failure) ? (
      <FieldError message={t(`auth.failures.${failure}`)} />
    ) : (
      <SignInFailureNotice failure={failure} />
    );
  }
  return wasResent ? (
    <Notice tone="success" message={t('auth.code.resent')} />
  ) : (
    <AppText variant="caption" color="muted">
      {t('auth.code.hint')}
    </AppText>
  );
}

function isCodeRejected(failure: SignInFailure | null): boolean {
  return failure === 'invalid_code' || failure === 'code_expired';
}

const styles = StyleSheet.create({
  introduction: { marginBottom: spacing.lg },
  countdown: { paddingVertical: spacing.md },
});
