import {
  CryptoDigestAlgorithm,
  CryptoEncoding,
  digestStringAsync,
  getRandomValues,
  randomUUID,
} from 'expo-crypto';
import type { CryptoService } from '../shared/services/system';

export const deviceCrypto: CryptoService = {
  createUuid: randomUUID,
  getRandomBytes: byteCount => getRandomValues(new Uint8Array(byteCount)),
  computeSha256Base64: text =>
    digestStringAsync(CryptoDigestAlgorithm.SHA256, text, { encoding: CryptoEncoding.BASE64 }),
};
