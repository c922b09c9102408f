import Sound from 'react-native-sound';
import type { ToneService } from '../shared/services/audio';

/** In Android's res/raw and in the iOS bundle. */
const TONE_FILE_NAME = 'alert_tone.wav';

export function createDeviceTone(): ToneService {
  // Loaded at launch, because `play` does nothing until loading has finished.
  const sound = new Sound(TONE_FILE_NAME, Sound.MAIN_BUNDLE);
  return { play: () => void sound.play() };
}
