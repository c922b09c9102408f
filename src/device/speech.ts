import Tts from 'react-native-tts';
import { LOCALE } from '../i18n';
import type { SpeechService } from '../shared/services/audio';
import type { CrashReporter } from '../shared/services/system';

async function configureEngine(): Promise<void> {
  await Tts.getInitStatus();
  // On iOS ducking also selects the playback category, which ignores the silent switch and plays
  // while locked. `setIgnoreSilentSwitch` would overwrite it on every utterance.
  await Tts.setDucking(true);
  await Tts.setDefaultLanguage(LOCALE);
}

export function createDeviceSpeech(crashReporter: CrashReporter): SpeechService {
  const reportError = (error: unknown): void => crashReporter.captureError(error);
  // A phone with no British voice still speaks, in its default voice.
  const configuration = configureEngine().catch(reportError);

  return {
    speak: text => void configuration.then(() => Tts.speak(text)).catch(reportError),
    stop: () => void configuration.then(() => Tts.stop(false)).catch(reportError),
  };
}
