import { useIsWindowShort } from '../../../shared/hooks/useIsWindowShort';

export const SMALL_PHOTO_SIZE = { width: 112, height: 76 };
const LARGE_PHOTO_SIZE = { width: 136, height: 104 };

/** Returns the size of the street photo over the map, in dp. */
export function useHudPhotoSize(): { width: number; height: number } {
  return useIsWindowShort() ? SMALL_PHOTO_SIZE : LARGE_PHOTO_SIZE;
}
