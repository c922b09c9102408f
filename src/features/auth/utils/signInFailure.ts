import { z } from 'zod';
import { getErrorCode, isConnectionError } from '../../../shared/api/errors';

const explainedCodeSchema = z.enum([
  'invalid_code',
  'code_expired',
  'invalid_request',
  'rate_limited',
  'mail_unavailable',
  'sso_required',
  'organisation_not_found',
  'sso_failed',
  'sso_unavailable',
  'sso_address_refused',
]);

/** A key of `auth.failures` in the translations. */
export type SignInFailure = z.infer<typeof explainedCodeSchema> | 'no_connection' | 'unexpected';

export function getSignInFailure(error: unknown): SignInFailure {
  const fallback = isConnectionError(error) ? 'no_connection' : 'unexpected';
  return explainedCodeSchema.safeParse(getErrorCode(error)).data ?? fallback;
}

/** Interprets the `error` parameter of the SSO redirect. */
export function parseSsoError(errorCode: string | null): SignInFailure {
  return explainedCodeSchema.catch('sso_failed').parse(errorCode);
}
