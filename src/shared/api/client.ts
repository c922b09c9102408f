import { QueryClient } from '@tanstack/react-query';
import type { Services } from '../services/services';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 8_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    // Queries also run offline, where they answer from the phone or fail at once.
    queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
    mutations: { networkMode: 'always' },
  },
});

/** Points the generated API functions at the server through the injected HTTP client. */
export function configureApiClient({ config, httpClient }: Services): void {
  client.setConfig({ axios: httpClient, baseURL: config.apiUrl, timeout: REQUEST_TIMEOUT_MS });
}
