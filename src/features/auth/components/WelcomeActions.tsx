import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Account } from '../../../shared/api/generated';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { useNetworkStore } from '../../../store/networkStore';
import { useSignInStore } from '../../../store/signInStore';
import { openSession } from '../session';
import { SignInFailureNotice } from './SignInFailureNotice';

export function WelcomeActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useNetworkStore(state => state.isOnline);
  const { cachedUser, isRevoked } = useSignInStore();
  const reopening = useMutation({ mutationFn: (user: Account) => openSession(user) });

  return (
    <>
      {!isOnline && <SignInFailureNotice failure="no_connection" />}
      {isOnline && isRevoked && <Notice message={t('auth.welcome.sessionEnded')} />}
      {(isOnline || !cachedUser) && (
        <>
          <Button
            icon="email-outline"
            label={t('auth.welcome.personal')}
            onPress={() => navigation.navigate('EmailSignIn')}
          />
          <Button
            variant="secondary"
            icon="shield-account-outline"
            label={t('auth.welcome.work')}
            onPress={() => navigation.navigate('WorkSignIn')}
          />
        </>
      )}
      {cachedUser && (
        <Button
          variant={isOnline ? 'text' : 'primary'}
          label={t(isOnline ? 'auth.welcome.staySignedIn' : 'auth.welcome.continueOffline')}
          isLoading={reopening.isPending}
          onPress={() => reopening.mutate(cachedUser)}
        />
      )}
      <AppText variant="caption" color="muted" isCentred>
        {cachedUser
          ? t('account.signedInAs', { email: cachedUser.email })
          : t('auth.welcome.trialNote')}
      </AppText>
    </>
  );
}
