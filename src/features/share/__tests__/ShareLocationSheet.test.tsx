import { screen } from '@testing-library/react-native';
import { createFix } from '../../../../dev/testing/createFix';
import { createPlaceResult } from '../../../../dev/testing/createPlace';
import { createOneTurnRoute, startTestTrip } from '../../../../dev/testing/guidance';
import { createErrorReply } from '../../../../dev/testing/InMemoryServer';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import { advanceTime, pressButton, runAndSettle } from '../../../../dev/testing/TestApp';
import { installTestServices, type TestServices } from '../../../../dev/testing/testServices';
import { usePositionStore, type PositionState } from '../../../store/positionStore';
import { useShareEventStore } from '../../../store/shareEventStore';
import { endTrip } from '../../../store/tripStore';
import { ShareLocationSheet } from '../components/ShareLocationSheet';
import { MIN_CARD_AGE_MS } from '../locationCard';

const WORDS_ENDPOINT = 'POST /three-words/reverse';
const WORDS = 'fox.ribbon.harvest';
const FIX = createFix([0, 0], { at: new Date(2027, 0, 8, 21, 42, 7).getTime() });
const COORDINATES = '51.46000, -2.58000';

const onClose = jest.fn();
let services: TestServices;

beforeEach(() => {
  services = installTestServices();
  services.server.setReply(WORDS_ENDPOINT, { body: { words: WORDS } });
  setNearestAddressDistance(9);
  onClose.mockClear();
  endTrip();
  useShareEventStore.setState({ queue: [] });
  usePositionStore.setState({
    fix: FIX,
    isStale: false,
    headingDeg: 12,
    road: { name: 'Stapleton Road', roadNumber: 'A432', speedLimitKph: null },
  });
});

function setNearestAddressDistance(distanceM: number) {
  const place = { ...createPlaceResult(), distanceM };
  services.server.setReply('POST /places/nearest-address', { body: { place } });
}

async function openSheet() {
  renderWithProviders(<ShareLocationSheet onClose={onClose} />);
  await advanceTime();
}

async function updatePosition(changes: Partial<PositionState>) {
  await runAndSettle(() => usePositionStore.setState(changes));
}

describe('the card', () => {
  test('shows what the phone knows before the server answers', async () => {
    services.server.setReplyDelay(WORDS_ENDPOINT, 2000);
    await openSheet();

    expect(screen.getByText('Stapleton Road')).toBeOnTheScreen();
    expect(screen.getByText('Northbound, N 012°')).toBeOnTheScreen();
    expect(screen.getByText(COORDINATES)).toBeOnTheScreen();
  });

  test('gives the distance to an address that is not adjacent', async () => {
    setNearestAddressDistance(180);
    await openSheet();

    expect(screen.getByText(/BS5 0NY \(180 m away\)/)).toBeOnTheScreen();
  });

  test('fills in its lookups when the connection returns', async () => {
    services.network.setOnline(false);
    await openSheet();
    expect(screen.getAllByText('Needs connection')).toHaveLength(2);

    services.network.setOnline(true);
    await updatePosition({ fix: { ...FIX, at: FIX.at + MIN_CARD_AGE_MS } });

    expect(screen.getByText(WORDS)).toBeOnTheScreen();
  });

  test('ignores the drift of a parked vehicle', async () => {
    await openSheet();
    await updatePosition({ fix: createFix([6, 6], { at: FIX.at + MIN_CARD_AGE_MS }) });

    expect(screen.getByText(COORDINATES)).toBeOnTheScreen();
  });

  test('changes coordinates and words together as the vehicle moves on', async () => {
    await openSheet();
    services.server.setReply(WORDS_ENDPOINT, { body: { words: 'oak.lantern.marble' } });
    services.server.setReplyDelay(WORDS_ENDPOINT, 1000);

    await updatePosition({ fix: createFix([0, 111], { at: FIX.at + MIN_CARD_AGE_MS }) });
    expect(screen.getByText(COORDINATES)).toBeOnTheScreen();
    await advanceTime(1000);

    expect(screen.getByText('51.46100, -2.58000')).toBeOnTheScreen();
    expect(screen.getByText('oak.lantern.marble')).toBeOnTheScreen();
  });

  test('warns when the GPS signal is lost', async () => {
    await openSheet();
    await updatePosition({ isStale: true });

    expect(screen.getByText('No GPS signal, last known position')).toBeOnTheScreen();
  });

  test('removes the warning when the signal returns to a parked vehicle', async () => {
    await openSheet();
    await updatePosition({ isStale: true });

    await updatePosition({ isStale: false, fix: { ...FIX, at: FIX.at + MIN_CARD_AGE_MS } });

    expect(screen.queryByText('No GPS signal, last known position')).toBeNull();
  });

  test('uses the trip token once the session is revoked', async () => {
    startTestTrip(createOneTurnRoute());
    services.server.setHandler(WORDS_ENDPOINT, ({ headers }) =>
      headers['X-Trip-Token']
        ? { body: { words: WORDS } }
        : createErrorReply(401, 'unauthenticated'),
    );
    await openSheet();

    expect(screen.getByText(WORDS)).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  beforeEach(openSheet);

  test('sends the coordinates first and marks the words', async () => {
    await pressButton('Share');

    expect(services.share.sharedTexts[0]?.split('\n')).toEqual([
      `Coordinates: ${COORDINATES}`,
      'Road: Stapleton Road (A432)',
      'Heading: Northbound, N 012°',
      'Nearest address: 204 Stapleton Road, Easton, BS5 0NY',
      expect.stringMatching(/^Grid reference: ST \d{5} \d{5}$/),
      `Clearway words (not what3words): ${WORDS}`,
      'Accuracy: ± 8 m',
      'Time: 21:42:07, 8 Jan 2027',
    ]);
  });

  test('closes the sheet', async () => {
    await pressButton('Share');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('by Copy puts the text on the clipboard and says so', async () => {
    await pressButton('Copy');

    expect(services.clipboard.text).toContain(COORDINATES);
    expect(screen.getByRole('button', { name: 'Copied' })).toBeOnTheScreen();
  });

  test.each(['Share', 'Copy'])('by %s queues one event', async buttonName => {
    await pressButton(buttonName);

    expect(useShareEventStore.getState().queue).toMatchObject([
      { lat: FIX.lat, lon: FIX.lon, roadName: 'Stapleton Road', heading: 12, threeWords: WORDS },
    ]);
  });

  test('queues no event when cancelled', async () => {
    services.share.outcome = 'cancelled';
    await pressButton('Share');

    expect(useShareEventStore.getState().queue).toEqual([]);
  });

  test('shows a failure of the system share sheet', async () => {
    jest.spyOn(services.share, 'shareText').mockRejectedValue(new Error('No activity'));
    await pressButton('Share');

    expect(screen.getByText('Could not open sharing. Try again.')).toBeOnTheScreen();
  });

  test.each([
    ['Share', 'shared', 'share.sent'],
    ['Share', 'cancelled', 'share.cancelled'],
    ['Copy', 'shared', 'share.copied'],
  ] as const)(
    'by %s with outcome %s adds the breadcrumb %s',
    async (buttonName, outcome, expected) => {
      services.share.outcome = outcome;
      await pressButton(buttonName);

      expect(services.crashReporter.breadcrumbs).toEqual(['share.opened', expected]);
    },
  );
});
