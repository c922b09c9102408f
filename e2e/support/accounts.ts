import axios from 'axios';
import { randomUUID } from 'node:crypto';
import { API_URL } from './environment';

interface OrganisationOptions {
  name?: string;
  seatLimit?: number;
  licenceExpired?: boolean;
}

const devApi = axios.create({ baseURL: `${API_URL}/dev`, proxy: false });

export function createEmailAddress(): string {
  return `crew-${randomUUID().slice(0, 8)}@example.com`;
}

export async function getEmailCode(email: string): Promise<string> {
  const { data } = await devApi.get<{ code: string }>('/mail/latest', { params: { email } });
  return data.code;
}

/** Returns the new organisation's email domain. Its administrator is `admin@` that domain. */
export async function createOrganisation(options: OrganisationOptions = {}): Promise<string> {
  const domain = `service-${randomUUID().slice(0, 8)}.example`;
  await updateOrganisation(domain, options);
  return domain;
}

export async function updateOrganisation(
  domain: string,
  options: OrganisationOptions,
): Promise<void> {
  await devApi.post('/accounts/organisations', { domain, ...options });
}

/** A subscription that expired less than 7 days ago is in its grace period. */
export async function expireEntitlement(email: string, daysAgo = 30): Promise<void> {
  await devApi.post('/accounts/expire-entitlement', { email, daysAgo });
}

export async function removeMember(email: string): Promise<void> {
  await devApi.post('/accounts/remove-member', { email });
}

export async function addMember(email: string): Promise<void> {
  await devApi.post('/accounts/add-member', { email });
}
