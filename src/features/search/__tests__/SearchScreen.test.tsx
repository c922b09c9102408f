import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { createPlace, createPlaceResult } from '../../../../dev/testing/createPlace';
import { createErrorReply, type Reply } from '../../../../dev/testing/InMemoryServer';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import { installTestServices, type TestServices } from '../../../../dev/testing/testServices';
import type { RootScreenProps, RootStackParamList } from '../../../navigation/routes';
import type { PlaceResult } from '../../../shared/api/generated';
import { combineUnsubscribes, type Unsubscribe } from '../../../shared/services/subscription';
import { formatCoordinates } from '../../../shared/utils/geo';
import { startNetworkMonitoring } from '../../../store/networkStore';
import { attachUserStores } from '../../../store/persistedStore';
import { recordRecentPlace, renameSavedPlace, savePlace } from '../../../store/placesStore';
import { usePositionStore } from '../../../store/positionStore';
import { SearchScreen } from '../screens/SearchScreen';

const SEARCH = 'POST /places/search';
const LOOKUP = 'POST /three-words/lookup';
const HOUSE_PREVIEW = 'Preview of 51.46444, -2.57043';
const WORDS_PREVIEW = 'Preview of 51.52085, -0.19552';
const WORDS_RESULT = { words: 'filled.count.soap', lat: 51.520847, lon: -0.195521 };
const FIX = { lat: 51.45, lon: -2.57043, accuracyM: 5, speedMps: 0, headingDeg: null, at: 0 };

const Stack = createNativeStackNavigator<RootStackParamList>();
let services: TestServices;
let stopTasks: Unsubscribe;

function Preview({ route }: RootScreenProps<'DestinationPreview'>): ReactElement {
  return <Text>Preview of {formatCoordinates(route.params.place)}</Text>;
}

async function renderSearch(): Promise<void> {
  renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="Tabs" component={SearchScreen} />
      <Stack.Screen name="DestinationPreview" component={Preview} />
    </Stack.Navigator>,
  );
  await act(() => jest.runOnlyPendingTimersAsync());
}

async function searchFor(text: string): Promise<void> {
  await renderSearch();
  fireEvent.changeText(screen.getByRole('searchbox'), text);
}

function submitSearch(): void {
  fireEvent(screen.getByRole('searchbox'), 'submitEditing');
}

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

function createSearchReply(...places: Partial<PlaceResult>[]): Reply {
  return { body: { places: places.map(createPlaceResult) } };
}

beforeEach(async () => {
  jest.useFakeTimers();
  services = installTestServices();
  usePositionStore.setState({ fix: FIX });
  stopTasks = combineUnsubscribes([startNetworkMonitoring(), await attachUserStores('user')]);
});

afterEach(() => stopTasks());

describe('text search', () => {
  test('a result shows its locality and distance', async () => {
    services.server.setReply(SEARCH, createSearchReply({}));
    await searchFor('204 stapleton');

    const result = await screen.findByRole('button', { name: /204 Stapleton Road/ });
    expect(result).toHaveTextContent(/Easton, BS5 0NY1\smi/);
  });

  test('a result opens Destination Preview', async () => {
    services.server.setReply(SEARCH, createSearchReply({}));
    await searchFor('204 stapleton');

    await pressButton(/204 Stapleton Road/);

    expect(await screen.findByText(HOUSE_PREVIEW)).toBeOnTheScreen();
  });

  test.each([
    ['street', 'Street only'],
    ['postcode', 'Postcode centre'],
  ] as const)('a %s result is marked "%s"', async (matchType, expectedText) => {
    services.server.setReply(SEARCH, createSearchReply({ matchType }));
    await searchFor('99 mill lane');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('works without a position', async () => {
    usePositionStore.setState({ fix: null });
    services.server.setReply(SEARCH, createSearchReply({}));
    await searchFor('204 stapleton');

    expect(await screen.findByText('204 Stapleton Road')).toBeOnTheScreen();
  });

  test('a stale reply does not replace a newer one', async () => {
    let sendStaleReply: ((reply: Reply) => void) | undefined;
    services.server.setHandler(SEARCH, () => new Promise(resolve => (sendStaleReply = resolve)));
    await searchFor('mil');
    await waitFor(() => expect(sendStaleReply).toBeDefined());
    services.server.setReply(SEARCH, createSearchReply({ label: 'Milton Road' }));
    fireEvent.changeText(screen.getByRole('searchbox'), 'milton');
    await screen.findByText('Milton Road');

    sendStaleReply?.(createSearchReply({ label: 'Mill Lane' }));
    await act(() => jest.advanceTimersByTimeAsync(1_000));

    expect(screen.getByText('Milton Road')).toBeOnTheScreen();
  });

  test('a saved place is found by the name that the user gave it', async () => {
    savePlace(createPlace());
    renameSavedPlace(createPlace(), 'Base');
    services.server.setReply(SEARCH, createSearchReply({ label: 'Basement Bar', lat: 51 }));
    await searchFor('base');

    await screen.findByText('Basement Bar');
    expect(screen.getAllByText(/^Base/)[0]).toHaveTextContent('Base');
  });

  test('says so when nothing matches', async () => {
    services.server.setReply(SEARCH, createSearchReply());
    await searchFor('nowhere');

    expect(await screen.findByText('No match')).toBeOnTheScreen();
  });

  test('Retry repeats a refused search', async () => {
    services.server.setReply(SEARCH, createErrorReply(429, 'rate_limited'));
    await searchFor('204 stapleton');
    await screen.findByText('Search did not work');
    services.server.setReply(SEARCH, createSearchReply({}));

    await pressButton('Retry');

    expect(await screen.findByText('204 Stapleton Road')).toBeOnTheScreen();
  });

  test('falls back to Recent when the server times out', async () => {
    recordRecentPlace(createPlace());
    services.server.setTimeoutFailure(SEARCH);
    await searchFor('204 stapleton rd');

    expect(await screen.findByText(/Showing places on this phone/)).toBeOnTheScreen();
  });

  test('a grid reference opens offline', async () => {
    services.network.setOnline(false);
    await searchFor('TQ 30047 79951');

    submitSearch();

    expect(await screen.findByText(/Preview of 51.5035/)).toBeOnTheScreen();
  });
});

describe('three words', () => {
  test('submitting opens Destination Preview', async () => {
    services.server.setReply(LOOKUP, { body: WORDS_RESULT });
    await searchFor('///Filled.Count.Soap ');

    submitSearch();

    expect(await screen.findByText(WORDS_PREVIEW)).toBeOnTheScreen();
  });

  test('a far result opens only after confirmation', async () => {
    const body = { ...WORDS_RESULT, needsConfirmation: true, distanceM: 160_934 };
    services.server.setReply(LOOKUP, { body });
    await searchFor('filled.count.soap');

    await pressButton(/filled.count.soap/);
    expect(screen.getByText(/That is 100\smi away/)).toBeOnTheScreen();
    await pressButton('Show it anyway');

    expect(await screen.findByText(WORDS_PREVIEW)).toBeOnTheScreen();
  });

  test('unknown words ask for the postcode', async () => {
    services.server.setReply(LOOKUP, createErrorReply(404, 'three_words_not_found'));
    await searchFor('index.home.raft');

    expect(await screen.findByText('Ask for the postcode or coordinates.')).toBeOnTheScreen();
  });

  test('a lookup needs a connection', async () => {
    services.network.setOnline(false);
    await searchFor('filled.count.soap');

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  });
});

describe('Saved and Recent', () => {
  test('a saved place can be renamed', async () => {
    savePlace(createPlace());
    await renderSearch();

    await pressButton('Options for 204 Stapleton Road');
    await pressButton('Rename');
    fireEvent.changeText(screen.getByLabelText('Name'), ' Base ');
    await pressButton('Save');

    expect(await screen.findByText('Base')).toBeOnTheScreen();
  });

  test.each([
    ['Saved', savePlace],
    ['Recent', recordRecentPlace],
  ])('a place can be removed from %s', async (listName, addPlace) => {
    addPlace(createPlace());
    await renderSearch();

    await pressButton('Options for 204 Stapleton Road');
    await pressButton(`Remove from ${listName}`);

    expect(screen.queryByText('204 Stapleton Road')).not.toBeOnTheScreen();
  });
});

describe('nearest A&E', () => {
  test('one tap lists hospitals with their driving times', async () => {
    const hospital = {
      ...createPlaceResult({ label: 'Infirmary' }),
      durationS: 240,
      distanceM: 900,
    };
    services.server.setReply('POST /places/nearest-hospitals', { body: { hospitals: [hospital] } });
    await renderSearch();

    await pressButton(/Nearest A&E/);

    expect(await screen.findByRole('button', { name: /Infirmary/ })).toHaveTextContent(/4\smin/);
  });

  test('explains that it needs a position', async () => {
    usePositionStore.setState({ fix: null });
    await renderSearch();

    await pressButton(/Nearest A&E/);

    expect(await screen.findByText('No position yet')).toBeOnTheScreen();
  });
});
