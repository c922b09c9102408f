import { LOCALE } from '../../src/i18n';
import type { KeyValueStorage } from '../../src/shared/services/storage';
import type { CryptoService } from '../../src/shared/services/system';
import { RecordingCrashReporter, RecordingSpeech } from '../standIns/recorders';

export const browserStorage: KeyValueStorage = {
  getItem: key => Promise.resolve(localStorage.getItem(key)),
  setItem: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
  removeItem: key => Promise.resolve(localStorage.removeItem(key)),
};

export const browserCrypto: CryptoService = {
  createUuid: () => crypto.randomUUID(),
  getRandomBytes: byteCount => crypto.getRandomValues(new Uint8Array(byteCount)),
  computeSha256Base64: async text => {
    const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
    return btoa(String.fromCharCode(...new Uint8Array(digest)));
  },
};

export class BrowserSpeech extends RecordingSpeech {
  override speak(text: string): void {
    super.speak(text);
    const utterance = new SpeechSynthesisUtterance(text);
    utterance.lang = LOCALE;
    speechSynthesis.speak(utterance);
  }

  override stop(): void {
    super.stop();
    speechSynthesis.cancel();
  }
}

export class ConsoleCrashReporter extends RecordingCrashReporter {
  override captureError(error: unknown): void {
    super.captureError(error);
    console.error(error);
  }
}
