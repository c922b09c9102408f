import type { ReactElement } from 'react';
import { checkLocationPermission } from '../../../src/features/map/position/locationPermission';
import { Section, SegmentedControl, Switch } from './controls';

const BILLING_OUTCOMES = { Succeed: 'succeed', Fail: 'fail', Cancel: 'cancel' } as const;
const SHARE_OUTCOMES = { Send: 'shared', Cancel: 'cancelled' } as const;

export function PhoneSection(): ReactElement {
  const { simulator, previewServices } = window;
  const { network, permissions, billing, share } = previewServices;

  function setLocationPermission(isGranted: boolean): void {
    permissions.locationStatus = isGranted ? 'granted' : 'refused';
    void checkLocationPermission();
  }

  return (
    <Section title="Phone">
      <Switch
        label="Network"
        icon="signal"
        isInitiallyOn={network.isOnline}
        onChange={isOn => network.setOnline(isOn)}
      />
      <Switch
        label="GPS signal"
        icon="satellite-variant"
        isInitiallyOn={simulator.getState().hasSignal}
        onChange={hasSignal => simulator.configure({ hasSignal })}
      />
      <Switch
        label="Location permission"
        icon="map-marker-check-outline"
        isInitiallyOn={permissions.locationStatus === 'granted'}
        onChange={setLocationPermission}
      />
      <SegmentedControl
        label="Purchases"
        options={BILLING_OUTCOMES}
        onChange={outcome => (billing.outcome = outcome)}
      />
      <SegmentedControl
        label="Share sheet"
        options={SHARE_OUTCOMES}
        onChange={outcome => (share.outcome = outcome)}
      />
    </Section>
  );
}
