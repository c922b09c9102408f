import { waitFor } from '@testing-library/react-native';
import { createPlace } from '../../../../dev/testing/createPlace';
import {
  createErrorReply,
  type RecordedRequest,
  type Reply,
} from '../../../../dev/testing/InMemoryServer';
import { installTestServices, type TestServices } from '../../../../dev/testing/testServices';
import type { UserPlace } from '../../../shared/api/generated';
import { zPlaceSyncRequest } from '../../../shared/api/generated/zod.gen';
import { combineUnsubscribes, type Unsubscribe } from '../../../shared/services/subscription';
import { startNetworkMonitoring } from '../../../store/networkStore';
import { attachUserStores } from '../../../store/persistedStore';
import {
  MAX_SAVED_COUNT,
  recordRecentPlace,
  removeSavedPlace,
  renameSavedPlace,
  savePlace,
  usePlacesStore,
} from '../../../store/placesStore';
import { useToastStore } from '../../../store/toastStore';
import { startPlaceSync } from '../placeSync';

const ENDPOINT = 'POST /saved-places/sync';
const place = createPlace();

let services: TestServices;
let stopSession: Unsubscribe;

function echoChanges({ body }: RecordedRequest): Reply {
  return { body: { places: zPlaceSyncRequest.parse(body).changes } };
}

async function startSession(userId: string): Promise<void> {
  const detachStores = await attachUserStores(userId);
  stopSession = combineUnsubscribes([startNetworkMonitoring(), startPlaceSync(), detachStores]);
}

async function waitUntilSynced(): Promise<void> {
  await waitFor(() => expect(usePlacesStore.getState().unsyncedIds).toEqual([]));
}

function listSentChanges(): UserPlace[] {
  const requests = services.server.getRequests(ENDPOINT);
  return requests.flatMap(({ body }) => zPlaceSyncRequest.parse(body).changes);
}

beforeEach(async () => {
  services = installTestServices();
  services.server.setHandler(ENDPOINT, echoChanges);
  services.network.setOnline(false);
  await startSession('first-user');
});

afterEach(() => stopSession());

test('sends an offline edit after a restart and reconnection', async () => {
  savePlace(place);
  stopSession();
  await startSession('first-user');

  services.network.setOnline(true);
  await waitUntilSynced();

  expect(listSentChanges()).toMatchObject([{ label: place.label }]);
});

test('sends a removal', async () => {
  savePlace(place);
  removeSavedPlace(place);

  services.network.setOnline(true);
  await waitUntilSynced();

  expect(listSentChanges().at(-1)).toMatchObject({ savedAt: null });
});

test('keeps an edit that is made while a request is in flight', async () => {
  savePlace(place);
  services.server.setHandler(ENDPOINT, request => {
    services.server.setHandler(ENDPOINT, echoChanges);
    renameSavedPlace(place, 'Base');
    return echoChanges(request);
  });

  services.network.setOnline(true);
  await waitUntilSynced();

  expect(usePlacesStore.getState().places).toMatchObject([{ customName: 'Base' }]);
});

test("adopts the places of the user's other phones", async () => {
  const remotePlace = { ...place, savedAt: '2027-01-01T00:00:00.123456Z' };
  services.server.setReply(ENDPOINT, { body: { places: [remotePlace] } });

  services.network.setOnline(true);

  await waitFor(() => expect(usePlacesStore.getState().places).toEqual([remotePlace]));
});

test("does not send one user's edits for another user", async () => {
  savePlace(place);
  stopSession();
  await startSession('second-user');

  services.network.setOnline(true);
  await waitFor(() => expect(services.server.getRequests(ENDPOINT)).not.toEqual([]));

  expect(listSentChanges()).toEqual([]);
});

test('a saved place keeps its label when its position is opened as coordinates', () => {
  savePlace(place);

  recordRecentPlace(createPlace({ label: '51.46444, -2.57043' }));

  expect(usePlacesStore.getState().places).toMatchObject([{ label: place.label }]);
});

describe('saving a place beyond the limit', () => {
  beforeEach(() => {
    const places = Array.from({ length: MAX_SAVED_COUNT }, (_, index) => ({
      ...createPlace({ id: String(index) }),
      savedAt: '2027-01-01T00:00:00Z',
    }));
    usePlacesStore.setState({ places });
    savePlace(place);
  });

  test('is refused', () => {
    expect(usePlacesStore.getState().places).toHaveLength(MAX_SAVED_COUNT);
  });

  test('states the limit', () => {
    expect(useToastStore.getState().toast?.message).toContain('up to 1000 places');
  });
});

test('tells the user when the server refuses more saved places', async () => {
  services.server.setReply(ENDPOINT, createErrorReply(422, 'too_many_saved_places'));
  savePlace(place);

  services.network.setOnline(true);

  await waitFor(() => expect(useToastStore.getState().toast?.message).toContain('too many'));
});
