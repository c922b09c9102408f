import type { Billing, BillingStatus, PurchaseOutcome } from '../src/shared/services/billing';

export class FakeBilling implements Billing {
  getStatus(): Promise<BillingStatus> {
    return Promise.resolve({ isAvailable: false });
  }

  startTrial(): Promise<void> {
    return Promise.resolve();
  }

  purchase(): Promise<PurchaseOutcome> {
    return Promise.resolve({ status: 'cancelled' });
  }

  restore(): Promise<string | null> {
    return Promise.resolve(null);
  }
}
