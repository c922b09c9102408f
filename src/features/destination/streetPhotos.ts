import type { UseQueryOptions } from '@tanstack/react-query';
import { HttpStatusCode } from 'axios';
import { Image } from 'expo-image';
import { formatDate } from '../../i18n/units';
import { queryClient } from '../../shared/api/client';
import { captureUnexpectedError, getErrorStatus } from '../../shared/api/errors';
import { findStreetImage, type Position, type StreetImage } from '../../shared/api/generated';

const HOUR_MS = 3_600_000;
/** The lifetime of a signed photo URL. A lookup made at Start must still be cached on arrival. */
const PHOTO_URL_LIFETIME_MS = 4 * HOUR_MS;

/** The query's data is null if the server has no photo of the position. */
export function createStreetPhotoQuery({
  lat,
  lon,
}: Position): UseQueryOptions<StreetImage | null> {
  return {
    queryKey: ['streetPhoto', lat, lon],
    // It takes no abort signal, so that a lookup continues when Start unmounts the preview.
    queryFn: () => fetchStreetPhoto({ lat, lon }),
    staleTime: HOUR_MS,
    gcTime: PHOTO_URL_LIFETIME_MS,
  };
}

/** Downloads the photo now, since the destination may have no signal. */
export async function prefetchStreetPhoto(destination: Position): Promise<void> {
  try {
    const photo = await queryClient.fetchQuery(createStreetPhotoQuery(destination));
    if (photo) {
      await Image.prefetch(photo.url);
    }
  } catch (error) {
    captureUnexpectedError(error);
  }
}

export function formatCaptureDate(capturedOn: string): string {
  // A date without a time is parsed as UTC, which is the previous day west of Greenwich.
  return formatDate(`${capturedOn}T00:00:00`);
}

async function fetchStreetPhoto(position: Position): Promise<StreetImage | null> {
  try {
    return (await findStreetImage({ body: position })).data;
  } catch (error) {
    if (getErrorStatus(error) === HttpStatusCode.NotFound) {
      return null;
    }
    throw error;
  }
}
