import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';
import type { MapTheme } from '../../../shared/constants/theme';

/** The app's light status bar is unreadable over the day map. */
export function MapStatusBar({ theme }: { theme: MapTheme }): ReactElement | null {
  const isFocused = useIsFocused();
  return isFocused && theme === 'day' ? <StatusBar barStyle="dark-content" /> : null;
}
