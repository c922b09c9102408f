import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import { placeSchema, type Place } from '../../../shared/types/place';
import { recordRecentPlace } from '../../../store/placesStore';

/** Returns a function that adds a place to Recent and opens Destination Preview on it. */
export function useOpenPlace(): (place: Place) => void {
  const navigation = useNavigation();
  return useCallback(
    place => {
      Keyboard.dismiss();
      recordRecentPlace(place);
      navigation.navigate('DestinationPreview', { place: placeSchema.parse(place) });
    },
    [navigation],
  );
}
