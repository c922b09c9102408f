import { t } from '../../i18n';
import { combineUnsubscribes, type Unsubscribe } from '../../shared/services/subscription';
import { watchIncomingUrls } from '../../shared/utils/incomingUrls';
import { setPendingLink, type LinkTarget } from '../../store/pendingLinkStore';
import { useSessionStore } from '../../store/sessionStore';
import { showToast } from '../../store/toastStore';
import { findLinkTarget } from './parsing/links';
import { parseSearchInput } from './parsing/searchInput';

const DESTINATION_SCHEME_PATTERN = /^(?:geo|clearway):/i;

/** Keeps the latest destination link pending until it is opened or its user signs out. */
export function startIncomingLinks(): Unsubscribe {
  return combineUnsubscribes([
    watchIncomingUrls(handleUrl),
    useSessionStore.subscribe(({ user }, previousState) => {
      if (previousState.user && !user) {
        setPendingLink(null);
      }
    }),
    () => setPendingLink(null),
  ]);
}

function handleUrl(url: string): void {
  if (!DESTINATION_SCHEME_PATTERN.test(url)) {
    return;
  }
  const target = findLinkTarget(url.replace(/ /g, '%20'));
  if (target) {
    setPendingLink('query' in target ? parseQuery(target.query) : target);
  } else {
    showToast(t('search.links.invalid'), 'caution');
  }
}

/** A link's text can itself be a position, such as a grid reference. */
function parseQuery(query: string): LinkTarget {
  const input = parseSearchInput(query);
  return input.kind === 'position' ? { place: input.place } : { query };
}
