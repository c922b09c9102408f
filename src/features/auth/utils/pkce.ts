import { getServices } from '../../../shared/services/services';

const SECRET_BYTE_COUNT = 32;

/** Returns 43 URL-safe characters, as RFC 7636 recommends for a code verifier. */
export function createRandomSecret(): string {
  const bytes = getServices().crypto.getRandomBytes(SECRET_BYTE_COUNT);
  return convertToBase64Url(btoa(String.fromCharCode(...bytes)));
}

/** Returns the S256 challenge of `codeVerifier`. */
export async function computeCodeChallenge(codeVerifier: string): Promise<string> {
  return convertToBase64Url(await getServices().crypto.computeSha256Base64(codeVerifier));
}

function convertToBase64Url(base64: string): string {
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}
