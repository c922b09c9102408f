import { addProtocol, type RequestParameters } from 'maplibre-gl';

const PROTOCOL = 'preview';
const URL_PREFIX = `${PROTOCOL}://`;

/** Fetches through the switchable network, and rejects unless the response is successful. */
export async function fetchMapResource(url: string, signal: AbortSignal): Promise<Response> {
  if (!window.previewServices.network.isOnline) {
    throw new Error(`The network is off for url=${url}`);
  }
  const response = await fetch(url, { signal });
  if (!response.ok) {
    throw new Error(`Received status=${response.status} for url=${url}`);
  }
  return response;
}

/** Loads every style, sprite and tile of the preview's map: from the server, or else a tile pack. */
async function loadMapResource(url: string, signal: AbortSignal): Promise<Response> {
  try {
    return await fetchMapResource(url, signal);
  } catch (error) {
    const storedResponse = await caches.match(url);
    if (!storedResponse) {
      throw error;
    }
    return storedResponse;
  }
}

addProtocol(PROTOCOL, async ({ url, type }, { signal }) => {
  const response = await loadMapResource(url.slice(URL_PREFIX.length), signal);
  const data: unknown = await (type === 'json' ? response.json() : response.arrayBuffer());
  return { data };
});

/** MapLibre's `transformRequest` option, which sends each request to `loadMapResource`. */
export function transformRequest(url: string): RequestParameters {
  return { url: URL_PREFIX + url };
}
