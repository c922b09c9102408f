import { findPlaces } from '../../../src/features/search/findPlaces';
import { captureUnexpectedError } from '../../../src/shared/api/errors';
import type { Place } from '../../../src/shared/types/place';

/** Returns the first result that the app's Search gives for `text`, if it gives any. */
export async function findFirstPlace(text: string): Promise<Place | undefined> {
  const outcome = await findPlaces(text, new AbortController().signal).catch(
    captureUnexpectedError,
  );
  return outcome?.places[0];
}
