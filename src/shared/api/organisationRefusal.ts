import { z } from 'zod';
import { getErrorCode } from './errors';

export const organisationRefusalSchema = z.enum([
  'member_removed',
  'member_not_listed',
  'seat_limit_reached',
  'licence_expired',
]);

/** The error code of a 403 that only the organisation's administrator can resolve. */
export type OrganisationRefusal = z.infer<typeof organisationRefusalSchema>;

export function getOrganisationRefusal(error: unknown): OrganisationRefusal | undefined {
  return organisationRefusalSchema.safeParse(getErrorCode(error)).data;
}
