import { AppState } from 'react-native';
import type { Unsubscribe } from '../services/subscription';

/** Calls `onForeground` each time the app returns to the foreground. */
export function watchForeground(onForeground: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', status => {
    if (status === 'active') {
      onForeground();
    }
  });
  return () => subscription.remove();
}
