import { Platform } from 'react-native';
import { request, requestLocationAccuracy, requestMultiple } from 'react-native-permissions';
import { MemoryStorage } from '../../../dev/standIns/storage';
import { createDevicePermissions } from '../permissions';

jest.mock('react-native-permissions', () =>
  jest.requireActual<object>('react-native-permissions/mock'),
);

function createPermissions(os: 'android' | 'ios') {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', os);
  return createDevicePermissions(new MemoryStorage());
}

test('approximate location alone counts as refused on Android', async () => {
  const permissions = createPermissions('android');
  (requestMultiple as jest.Mock).mockResolvedValueOnce({
    'android.permission.ACCESS_FINE_LOCATION': 'denied',
    'android.permission.ACCESS_COARSE_LOCATION': 'granted',
  });

  expect(await permissions.requestLocation()).toBe('refused');
});

test('a blocked permission counts as refused on iOS', async () => {
  const permissions = createPermissions('ios');
  jest.mocked(request).mockResolvedValueOnce('blocked');

  expect(await permissions.requestLocation()).toBe('refused');
});

test('location stays granted when iOS declines to prompt for full accuracy', async () => {
  const permissions = createPermissions('ios');
  jest.mocked(requestLocationAccuracy).mockRejectedValueOnce(new Error('promptDeclined'));

  expect(await permissions.requestLocation()).toBe('granted');
});

test('prompts for background location on the first trip only', async () => {
  const permissions = createPermissions('android');

  await permissions.requestBackgroundLocation();
  await permissions.requestBackgroundLocation();

  expect(jest.mocked(request).mock.calls).toEqual([
    ['android.permission.ACCESS_BACKGROUND_LOCATION'],
  ]);
});
