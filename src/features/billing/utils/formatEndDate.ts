import { formatDate } from '../../../i18n/units';
import type { Entitlement } from '../../../shared/api/generated';

/** Returns the date on which access ends or ended, or "" for an account that never had access. */
export function formatEndDate({ graceEndsAt, expiresAt }: Entitlement): string {
  const endsAt = graceEndsAt ?? expiresAt;
  return endsAt === null ? '' : formatDate(endsAt);
}
