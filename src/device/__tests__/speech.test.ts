import { waitFor } from '@testing-library/react-native';
import Tts from 'react-native-tts';
import { RecordingCrashReporter } from '../../../dev/standIns/recorders';
import { createDeviceSpeech } from '../speech';

jest.mock('react-native-tts', () => ({
  getInitStatus: jest.fn(),
  setDucking: jest.fn(),
  setDefaultLanguage: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));

test('speaks on a phone that has no British voice', async () => {
  jest.mocked(Tts.setDefaultLanguage).mockRejectedValueOnce(new Error('Language not found'));

  createDeviceSpeech(new RecordingCrashReporter()).speak('Turn left');

  await waitFor(() => expect(Tts.speak).toHaveBeenCalledWith('Turn left'));
});

test('stops with an explicit boolean, which the iOS module requires', async () => {
  createDeviceSpeech(new RecordingCrashReporter()).stop();

  await waitFor(() => expect(Tts.stop).toHaveBeenCalledWith(false));
});
