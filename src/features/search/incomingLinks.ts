import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { create } from 'zustand';
import { t } from '../../i18n';
import { captureError, getServices } from '../../shared/services/services';
import type { Unsubscribe } from '../../shared/services/subscription';
import { showToast } from '../../store/toastStore';
import { getTrip } from '../../store/tripStore';
import { useOpenPlace } from './hooks/useOpenPlace';
import { findLinkTarget, type LinkTarget } from './parsing/links';
import { parseSearchInput } from './parsing/searchInput';
import { setSearchText } from './searchText';

const DESTINATION_SCHEME_PATTERN = /^(?:geo|clearway):/i;

/** Holds a link until the tabs are on screen: after start-up, sign-in or the running trip. */
const usePendingLinkStore = create<{ target: LinkTarget | null }>(() => ({ target: null }));

function handleUrl(url: string | null): void {
  if (url === null || !DESTINATION_SCHEME_PATTERN.test(url)) {
    return;
  }
  const target = findLinkTarget(url.replace(/ /g, '%20'));
  if (!target) {
    showToast(t('search.links.invalid'), 'caution');
    return;
  }
  usePendingLinkStore.setState({ target });
  if (getTrip()) {
    showToast(t('search.links.deferred'), 'info');
  }
}

export function startIncomingLinks(): Unsubscribe {
  const { links } = getServices();
  links.getInitialUrl().then(handleUrl).catch(captureError);
  return links.watchUrls(handleUrl);
}

/** Opens a link's position in Destination Preview, or its text in Search for the crew to pick. */
export function useIncomingLinks(): void {
  const navigation = useNavigation();
  const openPlace = useOpenPlace();
  const target = usePendingLinkStore(state => state.target);

  useEffect(() => {
    if (!target) {
      return;
    }
    usePendingLinkStore.setState({ target: null });
    if ('place' in target) {
      openPlace(target.place);
      return;
    }
    const input = parseSearchInput(target.query);
    if (input.kind === 'position') {
      openPlace(input.place);
    } else {
      setSearchText(target.query);
      navigation.navigate('Tabs', { screen: 'Search' }, { pop: true });
    }
  }, [navigation, openPlace, target]);
}
