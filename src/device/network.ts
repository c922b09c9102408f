import NetInfo from '@react-native-community/netinfo';
import type { NetworkService } from '../shared/services/network';

/**
 * Reports the link, not internet reachability: a service's private mobile network reaches our
 * server without reaching the internet. Requests detect a dead link by their own timeouts.
 */
export function createDeviceNetwork(): NetworkService {
  // By default the library polls a Google host on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    watchConnectivity: onChange =>
      NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false)),
  };
}
