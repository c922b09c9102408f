import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { createPlace, createPlaceResult } from '../../../../dev/testing/createPlace';
import {
  openPreview,
  PreviewTestApp,
  STREET_PHOTO,
} from '../../../../dev/testing/destinationPreview';
import { createErrorReply } from '../../../../dev/testing/InMemoryServer';
import { createRoute } from '../../../../dev/testing/routes';
import { pressButton } from '../../../../dev/testing/TestApp';
import { createPositionPlace } from '../../../shared/utils/places';
import { listRecentPlaces, listSavedPlaces, usePlacesStore } from '../../../store/placesStore';

const DROPPED_PIN = createPositionPlace(
  { lat: 51.4644, lon: -2.5705 },
  { source: 'mapPress', label: 'Dropped pin' },
);

let app: PreviewTestApp;

beforeEach(async () => {
  jest.spyOn(Image, 'prefetch').mockClear().mockResolvedValue(true);
  app = new PreviewTestApp();
  await app.launchParked();
});

test('the preview shows the address, Clearway words and coordinates', async () => {
  await openPreview();

  expect(screen.getByLabelText('Destination preview')).toHaveTextContent(
    /204 Stapleton Road.*Easton.*51\.46444, -2\.57043.*oak\.lantern\.marble/,
  );
});

test('an approximate place is marked', async () => {
  await openPreview(createPlace({ matchType: 'street' }));

  expect(screen.getByText('Street only')).toBeOnTheScreen();
});

test('a dropped pin is described by its nearest address', async () => {
  const place = { ...createPlaceResult(), distanceM: 9 };
  app.server.setReply('POST /places/nearest-address', { body: { place } });
  await openPreview(DROPPED_PIN);

  expect(screen.getByText(/^Near 204 Stapleton Road/)).toBeOnTheScreen();
});

test('Start adds a dropped pin to Recent', async () => {
  await openPreview(DROPPED_PIN);
  await pressButton('Start');

  expect(listRecentPlaces(usePlacesStore.getState().places)).toMatchObject([
    { label: 'Dropped pin' },
  ]);
});

test('Save adds the place to Saved', async () => {
  await openPreview();
  await pressButton('Save');

  expect(listSavedPlaces(usePlacesStore.getState().places)).toMatchObject([
    { label: '204 Stapleton Road' },
  ]);
});

test('a saved place can be removed again', async () => {
  await openPreview();
  await pressButton('Save');
  await pressButton('Remove from Saved');

  expect(listSavedPlaces(usePlacesStore.getState().places)).toEqual([]);
});

test('Share sends the destination, coordinates first', async () => {
  await openPreview();
  await pressButton('Share destination');

  expect(app.share.sharedTexts).toEqual([
    expect.stringMatching(/^Coordinates: 51\.46444, -2\.57043\nDestination: 204 Stapleton Road/),
  ]);
});

describe('the street photo', () => {
  test('enlarges with its date', async () => {
    await openPreview();
    await pressButton('Enlarge street photo');

    expect(screen.getByText('Taken 14 Jun 2026')).toBeOnTheScreen();
  });

  test('is a placeholder after a 404', async () => {
    app.server.setReply('POST /imagery/lookup', createErrorReply(404, 'not_found'));
    await openPreview();

    expect(screen.getByLabelText('Street photo')).toHaveTextContent(/No street photo/);
  });

  test('says "Needs connection" offline', async () => {
    await app.setOnline(false);
    await openPreview();

    expect(screen.getByLabelText('Street photo')).toHaveTextContent(/Needs connection/);
  });

  test('is prefetched at Start', async () => {
    await openPreview();
    await pressButton('Start');

    expect(Image.prefetch).toHaveBeenCalledWith(STREET_PHOTO.url);
  });

  test('shows on approach after the connection is lost', async () => {
    app.setRoutes(
      createRoute({
        path: [
          [0, 0],
          [0, 250],
        ],
      }),
    );
    await openPreview();
    await pressButton('Start');
    await app.setOnline(false);

    expect(screen.getByRole('button', { name: 'Enlarge street photo' })).toBeOnTheScreen();
  });
});
