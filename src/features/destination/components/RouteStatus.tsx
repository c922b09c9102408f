import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import type { IconName } from '../../../shared/components/Icon';
import { IconTile } from '../../../shared/components/IconTile';
import { Spinner } from '../../../shared/components/Spinner';
import { spacing } from '../../../shared/constants/theme';
import { openLocationSettings } from '../../map/position/locationPermission';
import type { RouteProblem } from '../hooks/useRoutePlan';

/** Close to the height of the route cards and one note, which replace the spinner. */
const PENDING_HEIGHT = 116;

const PROBLEM_ICONS: Record<RouteProblem, IconName> = {
  permissionRefused: 'map-marker-off-outline',
  offline: 'cloud-off-outline',
  noConnection: 'server-network-off',
  noRoute: 'sign-direction-remove',
  outsideCoverage: 'map-marker-question-outline',
  accessRefused: 'lock-outline',
  unexpected: 'alert-circle-outline',
};

export function PendingRoutes({ status }: { status: 'locating' | 'loading' }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card role="status" style={styles.pending}>
      <Spinner size="large" />
      <AppText variant="bodyStrong" color="secondary">
        {t(`destination.routes.${status}`)}
      </AppText>
    </Card>
  );
}

export function RouteProblemMessage({ problem }: { problem: RouteProblem }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card role="alert" style={styles.problem}>
      <IconTile icon={PROBLEM_ICONS[problem]} color="exemption" />
      <View style={styles.text}>
        <AppText variant="action">{t(`destination.problems.${problem}.title`)}</AppText>
        <AppText color="secondary">{t(`destination.problems.${problem}.message`)}</AppText>
      </View>
    </Card>
  );
}

interface RouteProblemButtonProps {
  problem: RouteProblem;
  onRetry: () => void;
}

/** The action that helps with `problem`. It takes the place of Start. */
export function RouteProblemButton({ problem, onRetry }: RouteProblemButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions: Partial<Record<RouteProblem, ComponentProps<typeof Button>>> = {
    permissionRefused: {
      icon: 'cog-outline',
      label: t('map.permission.openSettings'),
      onPress: openLocationSettings,
    },
    offline: {
      icon: 'cloud-download-outline',
      label: t('destination.actions.offlineMaps'),
      onPress: () => navigation.navigate('Tabs', { screen: 'Offline' }, { pop: true }),
    },
    noRoute: {
      icon: 'swap-horizontal',
      label: t('destination.actions.changeVehicle'),
      onPress: () => navigation.navigate('VehicleProfiles'),
    },
    outsideCoverage: {
      icon: 'magnify',
      label: t('destination.actions.search'),
      onPress: () => navigation.navigate('Tabs', { screen: 'Search' }, { pop: true }),
    },
  };
  const action = actions[problem] ?? {
    icon: 'refresh',
    label: t('common.retry'),
    onPress: onRetry,
  };
  return <Button {...action} />;
}

const styles = StyleSheet.create({
  pending: {
    minHeight: PENDING_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  problem: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  text: { flex: 1 },
});
