import axios from 'axios';
import type { ReactElement } from 'react';
import { checkLocationPermission } from '../../../src/features/map/position/locationPermission';
import { useSessionStore } from '../../../src/store/sessionStore';
import { Section, SegmentedControl, Switch } from './controls';

const BILLING_OUTCOMES = { Succeed: 'succeed', Fail: 'fail', Cancel: 'cancel' } as const;
const SHARE_OUTCOMES = { Send: 'shared', Cancel: 'cancelled' } as const;

export function PhoneSection(): ReactElement {
  const { simulator, previewServices } = window;
  const { network, permissions, billing, share } = previewServices;
  const user = useSessionStore(state => state.user);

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
        label="Share sheet"
        options={SHARE_OUTCOMES}
        onChange={outcome => (share.outcome = outcome)}
      />
      <SegmentedControl
        label="Purchases"
        options={BILLING_OUTCOMES}
        onChange={outcome => (billing.outcome = outcome)}
      />
      {user?.authMethod === 'email' && (
        <button className="link-button" onClick={() => void expireEntitlement(user.email)}>
          End this account's plan to see the Paywall
        </button>
      )}
    </Section>
  );
}

async function expireEntitlement(email: string): Promise<void> {
  const { apiUrl } = window.previewServices.config;
  await axios.post(`${apiUrl}/dev/accounts/expire-entitlement`, { email });
}
