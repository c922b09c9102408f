export type BillingStatus = { isAvailable: false } | { isAvailable: true; monthlyPrice: string };

export type PurchaseOutcome = { status: 'purchased'; receipt: string } | { status: 'cancelled' };

/** The store's side of a subscription. The server decides entitlement. Failures reject. */
export interface Billing {
  getStatus(): Promise<BillingStatus>;
  startTrial(): Promise<void>;
  purchase(): Promise<PurchaseOutcome>;
  /** Returns the receipt of the store account's subscription, or null if it has none. */
  restore(): Promise<string | null>;
}
