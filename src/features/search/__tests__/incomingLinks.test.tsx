import { screen } from '@testing-library/react-native';
import { sampleDrive } from '../../../../dev/simulation/simulatedFixes';
import { createOneTurnRoute, emitFixes, startTestTrip } from '../../../../dev/testing/guidance';
import { createRoute } from '../../../../dev/testing/routes';
import { getScreenName, pressButton, runAndSettle, TestApp } from '../../../../dev/testing/TestApp';
import { endTrip } from '../../../store/tripStore';
import { signOut } from '../../auth/session';

const POSITION_URL = 'geo:0,0?q=51.46444,-2.57043(Incident 4021)';
const NEW_DESTINATION_CHIP = 'New destination: Incident 4021';

let app: TestApp;

beforeEach(async () => {
  app = new TestApp();
  await app.launchSignedIn();
});

async function receiveLink(url: string): Promise<void> {
  await runAndSettle(() => app.links.incomingUrls.emit(url));
}

test('a position opens Destination Preview', async () => {
  await receiveLink(POSITION_URL);

  expect(getScreenName()).toBe('DestinationPreview');
});

test('a grid reference opens Destination Preview', async () => {
  await receiveLink('geo:0,0?q=TQ 30047 79951');

  expect(getScreenName()).toBe('DestinationPreview');
});

test('an address goes into the search field', async () => {
  await receiveLink('geo:0,0?q=204 Stapleton Road');

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('204 Stapleton Road');
});

test('a link with no location is reported', async () => {
  await receiveLink('clearway://destination');

  expect(screen.getByText('That link has no location in it.')).toBeOnTheScreen();
});

test('a link that starts the process opens', async () => {
  app.links.initialUrl = POSITION_URL;

  await app.restart();

  expect(getScreenName()).toBe('DestinationPreview');
});

test('a link that creates a new Android activity in a running process opens', async () => {
  await screen.unmountAsync();
  app.links.initialUrl = POSITION_URL;

  await app.launch();

  expect(getScreenName()).toBe('DestinationPreview');
});

test('a link received before sign-in opens afterwards', async () => {
  await runAndSettle(signOut);
  await receiveLink(POSITION_URL);

  await app.signIn();

  expect(getScreenName()).toBe('DestinationPreview');
});

test('a link received after arrival opens at once', async () => {
  const route = createRoute({
    path: [
      [0, 0],
      [0, 100],
    ],
  });
  await runAndSettle(() => startTestTrip(route));
  const fixes = sampleDrive(route, { speedMps: 20 }).map(({ fix }) => fix);
  await runAndSettle(() => emitFixes(app, fixes));

  await receiveLink(POSITION_URL);

  expect(getScreenName()).toBe('DestinationPreview');
});

describe('a link received during a trip', () => {
  beforeEach(async () => {
    await runAndSettle(() => startTestTrip(createOneTurnRoute()));
    await receiveLink(POSITION_URL);
  });

  test('does not interrupt guidance', () => {
    expect(getScreenName()).toBe('Guidance');
  });

  test('is announced', () => {
    expect(app.speech.utterances).toContain('New destination received');
  });

  test('opens once the crew confirms it', async () => {
    await pressButton(NEW_DESTINATION_CHIP);
    await pressButton('End trip and open');

    expect(getScreenName()).toBe('DestinationPreview');
  });

  test('stays on screen if the crew keeps driving', async () => {
    await pressButton(NEW_DESTINATION_CHIP);
    await pressButton('Finish this trip first');

    expect(screen.getByRole('button', { name: NEW_DESTINATION_CHIP })).toBeOnTheScreen();
  });

  test('is discarded by a sign-out', async () => {
    await runAndSettle(() => {
      endTrip();
      signOut();
    });

    await app.signIn();

    expect(getScreenName()).toBe('Map');
  });
});
