import { useWindowDimensions } from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 700;

/** True on small phones and in landscape, where panels are set more tightly. */
export function useIsWindowShort(): boolean {
  return useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
}
