import type { Billing, BillingStatus, PurchaseOutcome } from '../src/shared/services/billing';

type FakeBillingOutcome = 'succeed' | 'fail' | 'cancel';

/** A store in memory. Only the development server accepts its receipts. */
export class FakeBilling implements Billing {
  outcome: FakeBillingOutcome = 'succeed';
  isAvailable = true;
  receipt: string | null = null;

  /** Gives the store account a subscription, as if it had been bought on another phone. */
  addSubscription(): string {
    this.receipt = `fake-receipt:${Date.now()}-${Math.random()}`;
    return this.receipt;
  }

  getStatus(): Promise<BillingStatus> {
    return Promise.resolve(
      this.isAvailable ? { isAvailable: true, monthlyPrice: '£4.99' } : { isAvailable: false },
    );
  }

  startTrial(): Promise<void> {
    return this.contactStore();
  }

  async purchase(): Promise<PurchaseOutcome> {
    await this.contactStore();
    return this.outcome === 'cancel'
      ? { status: 'cancelled' }
      : { status: 'purchased', receipt: this.addSubscription() };
  }

  async restore(): Promise<string | null> {
    await this.contactStore();
    return this.receipt;
  }

  private contactStore(): Promise<void> {
    return this.outcome === 'fail'
      ? Promise.reject(new Error('FakeBilling.outcome is "fail"'))
      : Promise.resolve();
  }
}
