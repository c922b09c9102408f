import { randomUUID } from 'node:crypto';
import type { Entitlement, SignInResponse, VehicleProfile } from '../../src/shared/api/generated';
import { zEmailCodeVerification, zVehicleProfile } from '../../src/shared/api/generated/zod.gen';
import {
  createErrorReply,
  type InMemoryServer,
  type RecordedRequest,
  type Reply,
} from './InMemoryServer';

export const EMAIL = 'crew@example.com';
export const EMAIL_CODE = '123456';
export const WORK_EMAIL = 'crew@ambulance.example';

const NO_CONTENT: Reply = { status: 204 };

export const ENTITLEMENTS = {
  trialUnused: { state: 'expired', source: null, expiresAt: null, trialAvailable: true },
  trial: { state: 'trial', source: 'trial' },
  trialEnded: { state: 'expired', source: 'trial' },
  subscribed: { state: 'active', source: 'individual' },
  grace: { state: 'grace', source: 'individual', graceEndsAt: '2027-01-29T12:00:00Z' },
  licenceExpired: { state: 'expired', source: 'enterprise' },
  member: {
    state: 'active',
    source: 'enterprise',
    organisation: {
      id: randomUUID(),
      name: 'Westshire Ambulance',
      seatLimit: 50,
      seatsUsed: 12,
      licenceStatus: 'active',
    },
  },
} satisfies Record<string, EntitlementFields>;

export type EntitlementFields = Pick<Entitlement, 'state' | 'source'> & Partial<Entitlement>;

interface FakeAccount {
  id: string;
  email: string;
  entitlement: EntitlementFields;
  vehicles: Map<string, VehicleProfile>;
}

/** The sign-in, entitlement and vehicle endpoints of an InMemoryServer, with their state. */
export class FakeAccountApi {
  private readonly accounts = new Map<string, FakeAccount>();
  /** Keyed by the Authorization header. */
  readonly sessions = new Map<string, FakeAccount>();

  constructor(private readonly server: InMemoryServer) {
    this.serveSignIn();
    this.serveEntitlements();
    this.serveVehicles();
  }

  /** Creates the account if `email` has none. */
  getAccount(email = EMAIL): FakeAccount {
    const account = this.accounts.get(email) ?? {
      id: randomUUID(),
      email,
      entitlement: email === WORK_EMAIL ? ENTITLEMENTS.member : ENTITLEMENTS.trialUnused,
      vehicles: new Map<string, VehicleProfile>(),
    };
    this.accounts.set(email, account);
    return account;
  }

  private serveSignIn(): void {
    this.server.setReply('POST /auth/email/request', NO_CONTENT);
    this.server.setHandler('POST /auth/email/verify', ({ body }) => {
      const { email, code } = zEmailCodeVerification.parse(body);
      return code === EMAIL_CODE
        ? { body: this.createSession(email) }
        : createErrorReply(400, 'invalid_code');
    });
    this.server.setReply('POST /auth/sso/lookup', {
      body: { organisationName: ENTITLEMENTS.member.organisation.name },
    });
    this.server.setHandler('POST /auth/sso/exchange', () => ({
      body: this.createSession(WORK_EMAIL),
    }));
    this.serveWithSession('POST /auth/sign-out', (_, { headers }) => {
      this.sessions.delete(String(headers.Authorization));
      return NO_CONTENT;
    });
    this.serveWithSession('DELETE /account', ({ email }, { headers }) => {
      this.accounts.delete(email);
      this.sessions.delete(String(headers.Authorization));
      return NO_CONTENT;
    });
  }

  private serveEntitlements(): void {
    this.serveWithSession('GET /entitlement', account => ({ body: createEntitlement(account) }));
    this.serveWithSession('POST /trial', account => {
      account.entitlement = ENTITLEMENTS.trial;
      return { body: createEntitlement(account) };
    });
    this.serveWithSession('POST /receipts', account => {
      account.entitlement = ENTITLEMENTS.subscribed;
      return { body: createEntitlement(account) };
    });
  }

  private serveVehicles(): void {
    this.serveWithSession('GET /vehicles', ({ vehicles }) => ({ body: [...vehicles.values()] }));
    this.serveWithSession('PUT /vehicles/*', ({ vehicles }, { body }) => {
      const profile = zVehicleProfile.parse(body);
      vehicles.set(profile.id, profile);
      return { body: profile };
    });
    this.serveWithSession('DELETE /vehicles/*', ({ vehicles }, { endpoint }) => {
      if (vehicles.size === 1) {
        return createErrorReply(409, 'last_vehicle');
      }
      vehicles.delete(endpoint.replace('DELETE /vehicles/', ''));
      return NO_CONTENT;
    });
  }

  private serveWithSession(
    endpoint: string,
    handler: (account: FakeAccount, request: RecordedRequest) => Reply,
  ): void {
    this.server.setHandler(endpoint, request => {
      const account = this.sessions.get(String(request.headers.Authorization));
      return account ? handler(account, request) : createErrorReply(401, 'unauthenticated');
    });
  }

  private createSession(email: string): SignInResponse {
    const account = this.getAccount(email);
    const token = randomUUID();
    this.sessions.set(`Bearer ${token}`, account);
    const orgId = account.entitlement.organisation?.id ?? null;
    const createdAt = new Date().toISOString();
    return {
      token,
      user: { id: account.id, email, authMethod: orgId ? 'sso' : 'email', orgId, createdAt },
      entitlement: createEntitlement(account),
    };
  }
}

function createEntitlement({ id, entitlement }: FakeAccount): Entitlement {
  return {
    userId: id,
    expiresAt: '2027-01-22T12:00:00Z',
    graceEndsAt: null,
    lastCheckedAt: new Date().toISOString(),
    trialAvailable: false,
    purchaseAvailable: true,
    organisation: null,
    ...entitlement,
  };
}
