import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { DestinationPreviewScreen } from '../features/destination/screens/DestinationPreviewScreen';
import { GuidanceScreen } from '../features/guidance/screens/GuidanceScreen';
import { AddRegionScreen } from '../features/offline/screens/AddRegionScreen';
import { colors } from '../shared/constants/theme';
import { navigationRef, type RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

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

export function RootNavigator(): ReactElement {
  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="DestinationPreview" component={DestinationPreviewScreen} />
        <Stack.Screen name="Guidance" component={GuidanceScreen} />
        <Stack.Screen name="AddRegion" component={AddRegionScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
