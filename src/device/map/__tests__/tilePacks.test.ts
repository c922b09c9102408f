import { TilePackLimitError } from '../../../shared/services/tilePacks';
import { mapboxTilePacks, STATUS_POLL_INTERVAL_MS } from '../tilePacks';

type Listener = (pack: unknown, event: unknown) => void;

const mockManager = {
  getPack: jest.fn(),
  createPack: jest.fn<void, [unknown, Listener, Listener]>(),
  subscribe: jest.fn(),
  unsubscribe: jest.fn(),
};

jest.mock('@rnmapbox/maps', () => ({
  get offlineManager() {
    return mockManager;
  },
}));

const onSettle = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  jest.resetAllMocks();
});

function createStatus(completedResourceCount: number, requiredResourceCount: number) {
  return { completedResourceCount, requiredResourceCount, completedResourceSize: 5_000 };
}

async function startDownload(): Promise<void> {
  mapboxTilePacks
    .downloadPack({
      name: 'bristol',
      styleUrl: 'https://api.clearway.test/map-styles/day',
      bounds: [-2.7, 51.4, -2.5, 51.5],
      maxZoom: 16,
      onProgress: jest.fn(),
      signal: new AbortController().signal,
    })
    .then(onSettle, onSettle);
  await jest.advanceTimersByTimeAsync(0);
}

test('a pack is created with its north-east corner first and both zoom levels', async () => {
  await startDownload();

  expect(mockManager.createPack.mock.lastCall?.[0]).toMatchObject({
    bounds: [
      [-2.5, 51.5],
      [-2.7, 51.4],
    ],
    minZoom: 0,
    maxZoom: 16,
  });
});

test('zero of zero resources is not complete', async () => {
  mockManager.createPack.mockImplementation((_, onStatus) => onStatus(null, createStatus(0, 0)));

  await startDownload();

  expect(onSettle).not.toHaveBeenCalled();
});

test('a resumed pack that completes without an event resolves with its size', async () => {
  mockManager.getPack.mockResolvedValue({ resume: jest.fn(), status: () => createStatus(9, 9) });

  await startDownload();
  await jest.advanceTimersByTimeAsync(STATUS_POLL_INTERVAL_MS);

  expect(onSettle).toHaveBeenCalledWith(5_000);
});

test("the provider's limit has its own error", async () => {
  const error = { message: 'Tile count exceeded' };
  mockManager.createPack.mockImplementation((_, _onStatus, onError) => onError(null, error));

  await startDownload();

  expect(onSettle).toHaveBeenCalledWith(expect.any(TilePackLimitError));
});
