import { navigationRef } from '../../src/navigation/routes';
import type { Route, StreetImage } from '../../src/shared/api/generated';
import type { PositionFix } from '../../src/shared/services/positioning';
import type { Place } from '../../src/shared/types/place';
import { usePositionStore } from '../../src/store/positionStore';
import { createFix } from './createFix';
import { createPlace } from './createPlace';
import { createRoute, createRouteResponse } from './routes';
import { advanceTime, runAndSettle, TestApp } from './TestApp';

export const PARKED_FIX = createFix([0, 0], { speedMps: 0 });
const EXEMPT_ROUTE = createRoute({
  id: 'exempt',
  durationS: 137,
  exemptionsUsed: [{ pathIndex: 0, kind: 'busGate' }],
});
const NON_EXEMPT_ROUTE = createRoute({ id: 'non-exempt', durationS: 201 });
export const STREET_PHOTO: StreetImage = {
  id: 'photo-1',
  url: 'https://api.clearway.test/photo-1.jpg',
  urlExpiresAt: '2099-01-01T00:00:00Z',
  widthPx: 1200,
  heightPx: 900,
  capturedOn: '2026-06-14',
  distanceM: 12,
};

/** The whole app, signed in and parked, with a server that answers what the preview asks. */
export class PreviewTestApp extends TestApp {
  async launchParked(): Promise<void> {
    this.setRoutes(EXEMPT_ROUTE, NON_EXEMPT_ROUTE);
    this.server.setReply('POST /three-words/reverse', { body: { words: 'oak.lantern.marble' } });
    this.server.setReply('POST /imagery/lookup', { body: STREET_PHOTO });
    await this.launchSignedIn();
    await setFix(PARKED_FIX);
  }

  setRoutes(exempt: Route, nonExempt?: Route): void {
    this.server.setReply('POST /routes', { body: createRouteResponse(exempt, nonExempt) });
  }
}

export async function setFix(fix: PositionFix | null): Promise<void> {
  await runAndSettle(() => usePositionStore.setState({ fix }));
}

export async function openPreview(place: Place = createPlace()): Promise<void> {
  await runAndSettle(() => navigationRef.navigate('DestinationPreview', { place }));
  await advanceTime();
}
