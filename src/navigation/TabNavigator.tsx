import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AccountScreen } from '../features/account/screens/AccountScreen';
import { MapScreen } from '../features/map/screens/MapScreen';
import { OfflineScreen } from '../features/offline/screens/OfflineScreen';
import { SearchScreen } from '../features/search/screens/SearchScreen';
import { useIncomingLinks } from '../features/search/hooks/useIncomingLinks';
import { Icon, type IconName } from '../shared/components/Icon';
import { colors, fonts, typography } from '../shared/constants/theme';
import type { TabParamList } from './routes';

const TAB_BAR_HEIGHT = 60;

const TAB_ICONS: Record<keyof TabParamList, { focused: IconName; unfocused: IconName }> = {
  Map: { focused: 'map', unfocused: 'map-outline' },
  Search: { focused: 'magnify', unfocused: 'magnify' },
  Offline: { focused: 'cloud-download', unfocused: 'cloud-download-outline' },
  Account: { focused: 'account-circle', unfocused: 'account-circle-outline' },
};

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useIncomingLinks();
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`common.tabs.${route.name}`),
        tabBarAccessibilityLabel: t(`common.tabs.${route.name}`),
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT + insets.bottom }],
        tabBarIcon: ({ focused }) =>
          focused ? (
            <Icon name={TAB_ICONS[route.name].focused} size={26} color="accent" />
          ) : (
            <Icon name={TAB_ICONS[route.name].unfocused} size={26} color="muted" />
          ),
      })}
    >
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Offline" component={OfflineScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: { paddingTop: 2, backgroundColor: colors.background, borderTopColor: colors.border },
  label: {
    fontFamily: fonts.semiBold,
    fontWeight: 'normal',
    fontSize: typography.overline.fontSize,
  },
});
