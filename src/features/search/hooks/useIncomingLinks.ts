import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { setPendingLink, usePendingLinkStore } from '../../../store/pendingLinkStore';
import { setSearchText } from '../searchText';
import { useOpenPlace } from './useOpenPlace';

/** Opens a link's position in Destination Preview, or its text in Search for the crew to pick. */
export function useIncomingLinks(): void {
  const navigation = useNavigation();
  const openPlace = useOpenPlace();
  const target = usePendingLinkStore(state => state.target);

  useEffect(() => {
    if (!target) {
      return;
    }
    setPendingLink(null);
    if ('place' in target) {
      openPlace(target.place);
    } else {
      setSearchText(target.query);
      navigation.navigate('Tabs', { screen: 'Search' }, { pop: true });
    }
  }, [navigation, openPlace, target]);
}
