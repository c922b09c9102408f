import type { Billing } from '../shared/services/billing';

/** Billing for a build with no store adapter. The trial still works, because the server grants it. */
export const unavailableBilling: Billing = {
  getStatus: () => Promise.resolve({ isAvailable: false }),
  startTrial: () => Promise.resolve(),
  purchase: () => Promise.reject(new Error('This build has no store-billing adapter')),
  restore: () => Promise.resolve(null),
};
