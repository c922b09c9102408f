import { startTrial, submitReceipt } from '../../shared/api/generated';
import { getServices } from '../../shared/services/services';
import { storeEntitlement } from '../../store/entitlementStore';

export type BillingOutcome = 'unlocked' | 'cancelled' | 'nothingToRestore';

export async function startFreeTrial(): Promise<BillingOutcome> {
  await getServices().billing.startTrial();
  const { data: entitlement } = await startTrial();
  storeEntitlement(entitlement);
  return 'unlocked';
}

export async function purchaseSubscription(): Promise<BillingOutcome> {
  const purchase = await getServices().billing.purchase();
  return purchase.status === 'cancelled' ? 'cancelled' : redeemReceipt(purchase.receipt);
}

export async function restorePurchase(): Promise<BillingOutcome> {
  const receipt = await getServices().billing.restore();
  return receipt === null ? 'nothingToRestore' : redeemReceipt(receipt);
}

async function redeemReceipt(receipt: string): Promise<BillingOutcome> {
  const { data: entitlement } = await submitReceipt({ body: { receipt } });
  storeEntitlement(entitlement);
  const hasLapsed = entitlement.state === 'expired' || entitlement.state === 'grace';
  return hasLapsed ? 'nothingToRestore' : 'unlocked';
}
