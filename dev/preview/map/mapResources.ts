import { addProtocol, type RequestParameters } from 'maplibre-gl';

const PROTOCOL = 'preview';
const URL_PREFIX = `${PROTOCOL}://`;

/** Loads every style, sprite and tile of the preview's map, through the switchable network. */
async function loadMapResource(url: string, signal: AbortSignal): Promise<Response> {
  if (!window.previewServices.network.isOnline) {
    throw new Error(`The network is off for url=${url}`);
  }
  return fetch(url, { signal });
}

addProtocol(PROTOCOL, async ({ url, type }, { signal }) => {
  const response = await loadMapResource(url.slice(URL_PREFIX.length), signal);
  if (!response.ok) {
    throw new Error(`Received status=${response.status} for url=${response.url}`);
  }
  const data: unknown = await (type === 'json' ? response.json() : response.arrayBuffer());
  return { data };
});

/** MapLibre's `transformRequest` option, which sends each request to `loadMapResource`. */
export function transformRequest(url: string): RequestParameters {
  return { url: URL_PREFIX + url };
}
