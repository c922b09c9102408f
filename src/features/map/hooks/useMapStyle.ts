import { useCallback, useEffect, useState } from 'react';
import type { MapTheme } from '../../../shared/constants/theme';
import type { MapViewProps } from '../../../shared/services/mapView';
import { getServices } from '../../../shared/services/services';
import { combineUnsubscribes, type Unsubscribe } from '../../../shared/services/subscription';
import { useNetworkStore, watchReconnection } from '../../../store/networkStore';
import { getMapStyleUrl } from '../utils/mapStyle';

export const STYLE_TIMEOUT_MS = 8_000;
export const STYLE_RETRY_INTERVAL_MS = 10_000;

type StyleStatus = 'loading' | 'loaded' | 'failed';

/**
 * A map draws nothing, not even the route, until it has a style. This falls back to the plain
 * style when ours cannot load, and returns to ours once the server answers.
 */
export function useMapStyle(
  theme: MapTheme,
): Pick<MapViewProps, 'styleUrl' | 'onStyleLoad' | 'onLoadError'> {
  const styleUrl = getMapStyleUrl(theme);
  const isOnline = useNetworkStore(state => state.isOnline);
  const [status, setStatus] = useState<StyleStatus>('loading');
  const [requestedTheme, setRequestedTheme] = useState(theme);
  if (theme !== requestedTheme) {
    setRequestedTheme(theme);
    setStatus('loading');
  }

  useEffect(() => {
    // Only a weak signal hangs. With none, the map loads its stored copy or fails at once.
    if (status === 'loading' && isOnline) {
      const timer = setTimeout(() => setStatus('failed'), STYLE_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [status, isOnline]);

  useEffect(() => {
    if (status === 'failed') {
      return watchStyleAvailability(styleUrl, () => setStatus('loading'));
    }
  }, [status, styleUrl]);

  // Events in any other status come from the plain style, or from single tiles of a loaded one.
  const finishLoading = useCallback(
    (result: StyleStatus) => setStatus(current => (current === 'loading' ? result : current)),
    [],
  );

  return {
    styleUrl: status === 'failed' ? null : styleUrl,
    onStyleLoad: useCallback(() => finishLoading('loaded'), [finishLoading]),
    onLoadError: useCallback(() => finishLoading('failed'), [finishLoading]),
  };
}

/** Requests the style outside the map, because each attempt by the map hides the route meanwhile. */
function watchStyleAvailability(styleUrl: string, onAvailable: () => void): Unsubscribe {
  const abortController = new AbortController();
  function requestStyle(): void {
    getServices()
      .httpClient.get(styleUrl, { signal: abortController.signal, timeout: STYLE_TIMEOUT_MS })
      .then(onAvailable, () => undefined);
  }
  const timer = setInterval(requestStyle, STYLE_RETRY_INTERVAL_MS);
  return combineUnsubscribes([
    watchReconnection(requestStyle),
    () => clearInterval(timer),
    () => abortController.abort(),
  ]);
}
