import { z } from 'zod';
import { zAccount } from '../shared/api/generated/zod.gen';
import { createPersistedStore } from './persistedStore';

const signInStateSchema = z.object({
  /** Kept for the life of the installation, so that signing in again reuses the same seat. */
  deviceId: z.string().nullable(),
  /** The user of the token in TokenStorage. Null means that any token there is to be revoked. */
  cachedUser: zAccount.nullable(),
  /** True from a 401 until the next sign-in. The sign-out waits for a running trip to end. */
  isRevoked: z.boolean(),
});

export const useSignInStore = createPersistedStore({
  name: 'signIn',
  scope: 'device',
  version: 1,
  schema: signInStateSchema,
  initialState: { deviceId: null, cachedUser: null, isRevoked: false },
});
