import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { LicencesScreen } from '../features/account/screens/LicencesScreen';
import { PaywallAccountScreen } from '../features/account/screens/PaywallAccountScreen';
import { EmailCodeScreen } from '../features/auth/screens/EmailCodeScreen';
import { EmailSignInScreen } from '../features/auth/screens/EmailSignInScreen';
import { SsoResultScreen } from '../features/auth/screens/SsoResultScreen';
import { WelcomeScreen } from '../features/auth/screens/WelcomeScreen';
import { WorkSignInScreen } from '../features/auth/screens/WorkSignInScreen';
import { PaywallScreen } from '../features/billing/screens/PaywallScreen';
import { DestinationPreviewScreen } from '../features/destination/screens/DestinationPreviewScreen';
import { GuidanceScreen } from '../features/guidance/screens/GuidanceScreen';
import { AddRegionScreen } from '../features/offline/screens/AddRegionScreen';
import { VehicleEditorScreen } from '../features/vehicle/screens/VehicleEditorScreen';
import { VehicleProfilesScreen } from '../features/vehicle/screens/VehicleProfilesScreen';
import { VehicleSetupScreen } from '../features/vehicle/screens/VehicleSetupScreen';
import { LoadingScreen } from '../shared/components/LoadingScreen';
import { colors } from '../shared/constants/theme';
import { navigationRef, type RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';
import { useAppPhase, type AppPhase } from './useAppPhase';

const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.background,
    border: colors.border,
  },
};

const Stack = createNativeStackNavigator<RootStackParamList>();

/** When the phase changes, React Navigation opens the first screen of the new phase. */
const PHASE_SCREENS: Record<AppPhase, ReactElement> = {
  signedOut: (
    <>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="EmailSignIn" component={EmailSignInScreen} />
      <Stack.Screen name="EmailCode" component={EmailCodeScreen} />
      <Stack.Screen name="WorkSignIn" component={WorkSignInScreen} />
    </>
  ),
  ssoResult: <Stack.Screen name="SsoResult" component={SsoResultScreen} />,
  loading: <Stack.Screen name="Loading" component={LoadingScreen} />,
  paywall: (
    <>
      <Stack.Screen name="Paywall" component={PaywallScreen} />
      <Stack.Screen name="PaywallAccount" component={PaywallAccountScreen} />
    </>
  ),
  vehicleSetup: <Stack.Screen name="VehicleSetup" component={VehicleSetupScreen} />,
  ready: (
    <>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="DestinationPreview" component={DestinationPreviewScreen} />
      <Stack.Screen name="AddRegion" component={AddRegionScreen} />
      <Stack.Screen name="VehicleProfiles" component={VehicleProfilesScreen} />
      <Stack.Screen name="VehicleEditor" component={VehicleEditorScreen} />
      <Stack.Screen name="Licences" component={LicencesScreen} />
    </>
  ),
  trip: <Stack.Screen name="Guidance" component={GuidanceScreen} />,
};

export function RootNavigator(): ReactElement {
  const phase = useAppPhase();
  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {PHASE_SCREENS[phase]}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
