import { create } from 'zustand';
import type { Unsubscribe } from '../shared/services/subscription';
import type { Place } from '../shared/types/place';

/** A link holds either a position or text to search for. */
export type LinkTarget = { place: Place } | { query: string };

/** Holds a link until the tabs are on screen: after start-up, sign-in or the running trip. */
export const usePendingLinkStore = create<{ target: LinkTarget | null }>(() => ({ target: null }));

export function setPendingLink(target: LinkTarget | null): void {
  usePendingLinkStore.setState({ target });
}

export function watchPendingLinks(onLink: () => void): Unsubscribe {
  return usePendingLinkStore.subscribe(({ target }) => {
    if (target) {
      onLink();
    }
  });
}
