import Config from 'react-native-config';
import { readBuildSettings } from '../buildSettings';

jest.mock('react-native-config', () => ({}));

beforeEach(() => {
  Object.assign(Config, { API_URL: 'https://clearway.example/', MAPBOX_ACCESS_TOKEN: 'pk.test' });
});

test('removes the trailing slash of API_URL', () => {
  expect(readBuildSettings().API_URL).toBe('https://clearway.example');
});

test('rejects a secret Mapbox token by the name of its setting', () => {
  Config.MAPBOX_ACCESS_TOKEN = 'sk.test';

  expect(readBuildSettings).toThrow('MAPBOX_ACCESS_TOKEN');
});
