import { useMutation } from '@tanstack/react-query';
import { z } from 'zod';
import { t } from '../../../i18n';
import { getErrorCode, isConnectionError } from '../../../shared/api/errors';
import type { Tone } from '../../../shared/constants/theme';
import {
  purchaseSubscription,
  restorePurchase,
  startFreeTrial,
  type BillingOutcome,
} from '../purchases';

const BILLING_ACTIONS = {
  trial: startFreeTrial,
  purchase: purchaseSubscription,
  restore: restorePurchase,
};

const explainedCodeSchema = z.enum([
  'trial_unavailable',
  'purchase_unavailable',
  'invalid_receipt',
  'receipt_already_used',
]);

type BillingActionName = keyof typeof BILLING_ACTIONS;

interface BillingNotice {
  message: string;
  tone: Tone;
}

export interface BillingActionState {
  runAction: (name: BillingActionName) => void;
  pendingAction: BillingActionName | undefined;
  /** How the last action ended. */
  notice: BillingNotice | undefined;
}

/** Runs one billing action at a time. */
export function useBillingAction(): BillingActionState {
  const { mutate, isPending, variables, data, error } = useMutation({
    mutationFn: (name: BillingActionName) => BILLING_ACTIONS[name](),
  });
  return {
    runAction: name => {
      if (!isPending) {
        mutate(name);
      }
    },
    pendingAction: isPending ? variables : undefined,
    notice: error ? describeFailure(error, variables) : data && describeOutcome(data),
  };
}

function describeOutcome(outcome: BillingOutcome): BillingNotice {
  return {
    message: t(`billing.outcomes.${outcome}`),
    tone: outcome === 'unlocked' ? 'success' : 'info',
  };
}

function describeFailure(error: unknown, action: BillingActionName): BillingNotice {
  if (isConnectionError(error)) {
    // The server is contacted last, so a purchase that fails here has already been paid for.
    const failure = action === 'purchase' ? 'purchase_unconfirmed' : 'no_connection';
    return { message: t(`billing.failures.${failure}`), tone: 'caution' };
  }
  const failure = explainedCodeSchema.safeParse(getErrorCode(error)).data ?? 'store_failed';
  return { message: t(`billing.failures.${failure}`), tone: 'danger' };
}
