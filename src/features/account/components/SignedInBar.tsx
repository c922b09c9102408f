import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { spacing } from '../../../shared/constants/theme';
import { useSessionStore } from '../../../store/sessionStore';

/** Leads to sign-out and deletion from the Paywall, where the Account tab is not available. */
export function SignedInBar(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const email = useSessionStore(state => state.user?.email);
  return (
    <View style={styles.bar}>
      <AppText color="secondary" numberOfLines={1} style={styles.email}>
        {email}
      </AppText>
      <Button
        variant="text"
        icon="account-circle-outline"
        label={t('account.title')}
        onPress={() => navigation.navigate('PaywallAccount')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.lg },
  email: { flex: 1 },
});
