import { create } from 'zustand';
import { getServices } from '../shared/services/services';
import type { Unsubscribe } from '../shared/services/subscription';

export const useNetworkStore = create(() => ({ isOnline: true }));

export function startNetworkMonitoring(): Unsubscribe {
  return getServices().network.watchConnectivity(isOnline =>
    useNetworkStore.setState({ isOnline }),
  );
}

export function watchReconnection(onReconnect: () => void): Unsubscribe {
  return useNetworkStore.subscribe((state, previousState) => {
    if (state.isOnline && !previousState.isOnline) {
      onReconnect();
    }
  });
}
