import Share from 'react-native-share';
import { deviceShare } from '../share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

test.each([
  [true, 'shared'],
  [false, 'cancelled'],
])('success=%s from the share sheet is "%s"', async (success, expected) => {
  jest.mocked(Share.open).mockResolvedValue({ success, message: '' });

  expect(await deviceShare.shareText('card')).toBe(expected);
});
