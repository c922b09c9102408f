import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createDeviceNetwork } from '../network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test.each([
  ['flight mode', false, { isConnected: false, isInternetReachable: false }],
  ['an unknown state', true, { isConnected: null, isInternetReachable: null }],
  ['a private network with no internet', true, { isConnected: true, isInternetReachable: false }],
])('%s gives isOnline=%s', (_description, expected, state) => {
  const onChange = jest.fn();
  createDeviceNetwork().watchConnectivity(onChange);

  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0](state as NetInfoState);

  expect(onChange).toHaveBeenCalledWith(expected);
});
