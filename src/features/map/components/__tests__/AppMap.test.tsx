import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFix } from '../../../../../dev/testing/createFix';
import { FakeMapView, getMapProps } from '../../../../../dev/testing/FakeMapView';
import { renderWithProviders } from '../../../../../dev/testing/renderWithProviders';
import { installTestServices, type TestServices } from '../../../../../dev/testing/testServices';
import { setServices } from '../../../../shared/services/services';
import { startNetworkMonitoring } from '../../../../store/networkStore';
import { usePositionStore } from '../../../../store/positionStore';
import { updateSettings } from '../../../../store/settingsStore';
import { STYLE_RETRY_INTERVAL_MS, STYLE_TIMEOUT_MS } from '../../hooks/useMapStyle';
import { getMapStyleUrl } from '../../utils/mapStyle';
import { AppMap } from '../AppMap';

let services: TestServices;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-08T12:00:00Z') });
  services = installTestServices();
  services.server.setReply('GET /map-styles/*', { body: {} });
  startNetworkMonitoring();
  updateSettings({ mapTheme: 'auto' });
  usePositionStore.setState({ fix: createFix() });
});

function renderMap() {
  renderWithProviders(<AppMap attributionPosition={{ left: 0, bottom: 0 }} />);
}

async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

describe('theme', () => {
  test('changes from day to night at sunset, 16:20 in Bristol on 8 January', async () => {
    jest.setSystemTime(new Date('2027-01-08T16:15:00Z'));
    renderMap();
    expect(getMapProps().styleUrl).toBe(getMapStyleUrl('day'));

    await advanceTime(10 * 60_000);

    expect(getMapProps().styleUrl).toBe(getMapStyleUrl('night'));
  });

  test('the setting overrides the sun', () => {
    updateSettings({ mapTheme: 'night' });
    renderMap();
    expect(getMapProps().styleUrl).toBe(getMapStyleUrl('night'));
  });
});

describe('style fallback', () => {
  function installHangingMap() {
    setServices({
      ...services,
      MapView: props => <FakeMapView {...props} onStyleLoad={jest.fn()} />,
    });
  }

  test('a style that fails to load gives way to the plain background', () => {
    services.network.setOnline(false);
    renderMap();
    expect(getMapProps().styleUrl).toBeNull();
  });

  test('the style returns on reconnection', async () => {
    services.network.setOnline(false);
    renderMap();

    act(() => services.network.setOnline(true));
    await advanceTime(0);

    expect(getMapProps().styleUrl).toBe(getMapStyleUrl('day'));
  });

  test('a style that hangs gives way to the plain background', async () => {
    installHangingMap();
    renderMap();
    await advanceTime(STYLE_TIMEOUT_MS);
    expect(getMapProps().styleUrl).toBeNull();
  });

  test('the plain background stays while the server does not answer', async () => {
    installHangingMap();
    services.server.setTimeoutFailure('GET /map-styles/*');
    renderMap();
    await advanceTime(STYLE_TIMEOUT_MS);
    await advanceTime(STYLE_RETRY_INTERVAL_MS);
    expect(getMapProps().styleUrl).toBeNull();
  });

  test('a failed tile does not discard a loaded style', () => {
    renderMap();
    fireEvent(screen.getByTestId('map'), 'loadError');
    expect(getMapProps().styleUrl).toBe(getMapStyleUrl('day'));
  });
});
