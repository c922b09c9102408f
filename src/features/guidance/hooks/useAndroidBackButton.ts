import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Replaces the button's default action, which would leave the app. */
export function useAndroidBackButton(onPress: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [onPress]);
}
