import { createPlace } from '../../../../../dev/testing/createPlace';
import { createManeuver } from '../../../../../dev/testing/routes';
import type { Maneuver } from '../../../../shared/api/generated';
import type { ManeuverAlert } from '../../core/types';
import { formatPromptSpeech } from '../promptSpeech';
import { spellOutRoadNumbers } from '../roadNumberSpeech';

const DESTINATION = createPlace({ label: '12A Mill Lane', street: 'Mill Lane' });

function createAlert(fields: Partial<ManeuverAlert>): ManeuverAlert {
  return {
    type: 'maneuverAlert',
    stage: 'early',
    maneuver: createManeuver({ roadName: 'Mill Lane' }),
    distanceM: 183,
    followingManeuvers: [],
    ...fields,
  };
}

test.each([
  ['M25', 'M25'],
  ['A38', 'A38'],
  ['A307', 'A3 oh 7'],
  ['A361', 'A3 6 1'],
  ['A420', 'A4 20'],
  ['A400', 'A4 hundred'],
  ['A4000', 'A4 thousand'],
  ['A4032', 'A4 oh 3 2'],
  ['B3152', 'B3 1 5 2'],
  ['A1(M)', 'A1 M'],
  ['12A Mill Lane, BS5 0NY', '12A Mill Lane, BS5 0NY'],
])('"%s" is spoken as "%s"', (text, expected) => {
  expect(spellOutRoadNumbers(text)).toBe(expected);
});

test.each<[Partial<Maneuver>, string]>([
  [{ roadName: 'Mill Lane' }, 'turn right onto Mill Lane'],
  [{ type: 'turnLeft', sharpness: 'sharp' }, 'turn sharp left'],
  [{ roadName: 'Kew Road', roadNumber: 'A307' }, 'turn right onto the A3 oh 7, Kew Road'],
  [
    { type: 'keep', side: 'left', roadNumber: 'M32', signpostedDestination: 'London, Bath, Wales' },
    'keep left onto the M32, towards London, Bath',
  ],
  [{ type: 'roundabout', exitNumber: 2 }, 'take the second exit at the roundabout'],
  [{ type: 'roundabout', exitNumber: 9 }, 'take the 9th exit at the roundabout'],
  [{ type: 'uTurn' }, 'make a U-turn'],
  [{ type: 'arrive', side: 'left', roadName: 'Mill Lane' }, 'your destination is on the left'],
])('the early alert for %j says "%s"', (fields, expected) => {
  const alert = createAlert({ maneuver: createManeuver(fields) });

  expect(formatPromptSpeech(alert, DESTINATION, 'mi')).toBe(`In 200 yards, ${expected}`);
});

test('the final alert gives the distance, which tells our turn from one 40 m before it', () => {
  const alert = createAlert({ stage: 'final', distanceM: 60 });

  expect(formatPromptSpeech(alert, DESTINATION, 'km')).toBe('In 60 metres, turn right');
});

test('a close following turn is added with "then"', () => {
  const alert = createAlert({ followingManeuvers: [createManeuver({ type: 'turnLeft' })] });

  expect(formatPromptSpeech(alert, DESTINATION, 'mi')).toBe(
    'In 200 yards, turn right onto Mill Lane, then turn left',
  );
});

test.each([
  [0, 'You have arrived. Number 12A, on the left'],
  [73, 'This is as close as you can drive. Continue on foot for 80 yards'],
])('arrival with a walk of %i m says "%s"', (walkDistanceM, expected) => {
  const maneuver = createManeuver({ type: 'arrive', side: 'left' });

  expect(formatPromptSpeech({ type: 'arrival', maneuver, walkDistanceM }, DESTINATION, 'mi')).toBe(
    expected,
  );
});
