import { createNavigationContainerRef, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Place } from '../shared/types/place';

export type TabParamList = {
  Map: undefined;
  Search: undefined;
  Offline: undefined;
  Account: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  EmailSignIn: undefined;
  EmailCode: { email: string };
  WorkSignIn: { email: string } | undefined;
  SsoResult: undefined;
  Loading: undefined;
  Paywall: undefined;
  PaywallAccount: undefined;
  VehicleSetup: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  VehicleProfiles: undefined;
  VehicleEditor: { vehicleId?: string };
  DestinationPreview: { place: Place };
  Guidance: undefined;
  AddRegion: undefined;
  Licences: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's documented way to type useNavigation.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}

export const navigationRef = createNavigationContainerRef<RootStackParamList>();
