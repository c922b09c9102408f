import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { EXEMPTION_KIND_ICONS } from '../../../src/features/vehicle/icons';
import { navigationRef } from '../../../src/navigation/routes';
import { useAppPhase } from '../../../src/navigation/useAppPhase';
import { Icon, type IconName } from '../../../src/shared/components/Icon';
import { createPositionPlace } from '../../../src/shared/utils/places';
import { endTrip } from '../../../src/store/tripStore';
import { fetchSampleTrips, type SampleTrip } from '../../simulation/sampleTrips';
import { Section } from './controls';
import { findFirstPlace } from './findFirstPlace';

const SERVER_RETRY_DELAY_MS = 2000;

const TRIP_ICONS: Record<string, IconName> = {
  ...EXEMPTION_KIND_ICONS,
  widthLimit: 'arrow-collapse-horizontal',
  lowBridge: 'arrow-collapse-vertical',
  humps: 'bed',
  farm: 'barn',
  longStraight: 'speedometer',
  bypass: 'highway',
};

export function SampleTripSection(): ReactElement {
  const phase = useAppPhase();
  const isAppReady = phase === 'ready' || phase === 'trip';
  // The preview can open while the server is still importing its map.
  const { data } = useQuery({
    queryKey: ['sampleTrips'],
    queryFn: () => fetchSampleTrips(window.previewServices.config.apiUrl),
    retry: true,
    retryDelay: SERVER_RETRY_DELAY_MS,
    networkMode: 'always',
  });
  return (
    <Section title="Sample trips">
      <p className="hint">{getHint(data?.trips, isAppReady)}</p>
      <div className="trips">
        {data?.trips.map(trip => (
          <button key={trip.id} disabled={!isAppReady} onClick={() => void openSampleTrip(trip)}>
            <Icon
              name={TRIP_ICONS[trip.id] ?? 'map-marker'}
              size={20}
              color={trip.id in EXEMPTION_KIND_ICONS ? 'exemption' : 'accent'}
            />
            {trip.title}
          </button>
        ))}
      </div>
    </Section>
  );
}

function getHint(trips: SampleTrip[] | undefined, isAppReady: boolean): string {
  if (!trips) {
    return 'Waiting for the server.';
  }
  if (trips.length === 0) {
    return 'This is a real map. Search for an address, or press and hold on the map.';
  }
  return isAppReady
    ? 'Each places the vehicle and opens a destination.'
    : 'Sign in and save a vehicle to try these.';
}

async function openSampleTrip({ start, destination, searchText }: SampleTrip): Promise<void> {
  endTrip();
  window.simulator.setPosition(start);
  const place =
    (await findFirstPlace(searchText)) ??
    createPositionPlace(destination, { label: searchText, street: destination.street });
  navigationRef.navigate('DestinationPreview', { place });
}
