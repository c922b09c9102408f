import { restoreSession } from './features/auth/session';
import { startSsoLinkHandling } from './features/auth/ssoSignIn';
import { startTokenRevocation } from './features/auth/tokenRevocation';
import { startIncomingLinks } from './features/search/incomingLinks';
import { configureApiClient, queryClient } from './shared/api/client';
import { setServices, type Services } from './shared/services/services';
import { combineUnsubscribes, type Unsubscribe } from './shared/services/subscription';
import { startTasks } from './shared/utils/tasks';
import { startNetworkMonitoring } from './store/networkStore';
import { attachDeviceStores } from './store/persistedStore';

let runtime: Promise<Unsubscribe> | undefined;

/**
 * Starts everything that runs outside React, once per process. Android can unmount and remount
 * the screens while a trip continues in the foreground service.
 */
export async function startRuntime(services: Services): Promise<void> {
  runtime ??= initialiseRuntime(services);
  await runtime;
}

export async function stopRuntime(): Promise<void> {
  const stopTasks = await runtime;
  runtime = undefined;
  stopTasks?.();
  queryClient.clear();
}

async function initialiseRuntime(services: Services): Promise<Unsubscribe> {
  setServices(services);
  configureApiClient(services);
  const detachDeviceStores = await attachDeviceStores();
  return combineUnsubscribes([
    startTasks([
      startNetworkMonitoring,
      startTokenRevocation,
      startIncomingLinks,
      startSsoLinkHandling,
    ]),
    await restoreSession(),
    detachDeviceStores,
  ]);
}
