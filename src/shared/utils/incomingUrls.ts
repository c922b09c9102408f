import { getServices } from '../services/services';
import { combineUnsubscribes, type Unsubscribe } from '../services/subscription';
import { Emitter } from './Emitter';

const launchUrls = new Emitter<string>();

/** Calls `onUrl` with each URL that opens the app, whether or not the app was running. */
export function watchIncomingUrls(onUrl: (url: string) => void): Unsubscribe {
  return combineUnsubscribes([launchUrls.subscribe(onUrl), getServices().links.watchUrls(onUrl)]);
}

/** Call at each mount: Android sends no event for a link that creates a new activity. */
export async function emitLaunchUrl(): Promise<void> {
  const url = await getServices().links.getInitialUrl();
  if (url) {
    launchUrls.emit(url);
  }
}
