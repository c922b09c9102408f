import { useState, type ReactElement } from 'react';
import { formatCompassPoint, formatDegrees } from '../../../src/features/map/utils/positionText';
import { Icon } from '../../../src/shared/components/Icon';
import { formatCoordinates } from '../../../src/shared/utils/geo';
import { useTripStore } from '../../../src/store/tripStore';
import type { SimulatorState } from '../../simulation/DriveSimulator';
import { Section, SegmentedControl, Slider } from './controls';
import { findFirstPlace } from './findFirstPlace';

const MPS_PER_MPH = 0.44704;
const MAX_SPEED_MPH = 100;
const TIME_SCALES = { '1×': 1, '2×': 2, '4×': 4 };

export function DrivingSection({ pose, speedMps, isDriving }: SimulatorState): ReactElement {
  const { simulator } = window;
  const route = useTripStore(state => state.trip?.route);
  const [positionText, setPositionText] = useState('');
  const [problem, setProblem] = useState('');
  const headingDeg = Math.round(pose?.headingDeg ?? 0);
  const speedMph = Math.round((speedMps ?? 0) / MPS_PER_MPH);

  async function moveVehicle(): Promise<void> {
    const place = await findFirstPlace(positionText);
    setProblem(place ? '' : 'Not found. Enter coordinates, or sign in to use addresses.');
    if (place) {
      simulator.setPosition({ ...place, headingDeg });
      setPositionText('');
    }
  }

  function toggleDriving(): void {
    if (isDriving) {
      simulator.park();
    } else if (route) {
      simulator.drive(route);
    } else {
      simulator.driveStraight();
    }
  }

  async function takeWrongTurn(): Promise<void> {
    const hasTurned = await simulator.takeWrongTurn();
    setProblem(hasTurned ? '' : 'No road nearby leads away from the route.');
  }

  return (
    <Section title="Driving">
      <form className="row" action={moveVehicle}>
        <input
          type="text"
          aria-label="Position"
          title="Coordinates, a grid reference or an address"
          placeholder={pose ? formatCoordinates(pose) : 'Coordinates or address'}
          required
          value={positionText}
          onChange={event => setPositionText(event.target.value)}
        />
        <button className="button">Move</button>
      </form>
      <Slider
        label="Heading"
        value={headingDeg}
        valueText={`${formatCompassPoint(headingDeg)} ${formatDegrees(headingDeg)}`}
        max={359}
        onChange={value => pose && simulator.setPosition({ ...pose, headingDeg: value })}
      />
      <Slider
        label="Speed"
        value={speedMph}
        valueText={speedMph === 0 ? 'Auto' : `${speedMph} mph`}
        max={MAX_SPEED_MPH}
        step={5}
        onChange={value =>
          simulator.configure({ speedMps: value === 0 ? null : value * MPS_PER_MPH })
        }
      />
      <SegmentedControl
        label="Playback"
        options={TIME_SCALES}
        onChange={timeScale => simulator.configure({ timeScale })}
      />
      <div className="button-row">
        <button className="button primary" onClick={toggleDriving}>
          <Icon name={isDriving ? 'pause' : 'play'} size={20} color="onAccent" />
          {isDriving ? 'Pause' : 'Drive'}
        </button>
        <button className="button" disabled={!route} onClick={() => void takeWrongTurn()}>
          <Icon name="directions-fork" size={18} />
          Wrong turn
        </button>
      </div>
      {problem && (
        <p className="hint problem" role="alert">
          {problem}
        </p>
      )}
    </Section>
  );
}
