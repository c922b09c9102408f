import { getGenericPassword } from 'react-native-keychain';
import { deviceTokenStorage } from '../tokenStorage';

jest.mock('react-native-keychain', () => ({ getGenericPassword: jest.fn() }));

test.each([
  [{ username: 'session', password: 'token' }, 'token'],
  [false, null],
])('the keychain result %j gives the token %j', async (credentials, expected) => {
  (getGenericPassword as jest.Mock).mockResolvedValue(credentials);

  expect(await deviceTokenStorage.getToken()).toBe(expected);
});
