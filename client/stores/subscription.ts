import type { ProductId, Receipt } from '@algebra-photo-solver/api';
import { failedWith } from '../services/backend';
import { billingPlatform } from '../services/billing';
import type { Billing } from '../services/billing.types';
import { isOffline } from '../services/connection';
import { useAccount } from './account';

/** What the server made of a receipt. `unconfirmed`: it, or the store behind it, could not be reached. */
type Verdict = 'premium' | 'ended' | 'refused' | 'unconfirmed';

export type BillingOutcome =
  Verdict | 'cancelled' | 'pending' | 'none' | 'offline' | 'unreachable' | 'failed';

async function verify(billing: Billing, receipt: Receipt): Promise<Verdict> {
  try {
    const { isPremium } = await useAccount.getState().verifyReceipt(receipt);
    // What stays unfinished is handed over again at the next launch.
    await billing.finish?.().catch(() => undefined);
    return isPremium ? 'premium' : 'ended';
  } catch (error) {
    return failedWith(error, 'receipt_refused') ? 'refused' : 'unconfirmed';
  }
}

async function askStore(ask: () => Promise<BillingOutcome>): Promise<BillingOutcome> {
  return (await isOffline()) ? 'offline' : ask().catch(() => 'failed');
}

export function subscribe(billing: Billing, id: ProductId): Promise<BillingOutcome> {
  return askStore(async () => {
    // Google Play would sell the second plan beside the first, so a subscription already held is tried first.
    const held = await billing.currentReceipt();
    const verdict = held ? await verify(billing, held) : 'ended';
    if (verdict === 'unconfirmed') return 'unreachable';
    if (verdict !== 'ended') return verdict;
    const purchase = await billing.purchase(id);
    return purchase.status === 'purchased' ? verify(billing, purchase.receipt) : purchase.status;
  });
}

export function restorePurchases(billing: Billing): Promise<BillingOutcome> {
  return askStore(async () => {
    const receipt = await billing.restore();
    const verdict = receipt ? await verify(billing, receipt) : 'none';
    return verdict === 'unconfirmed' ? 'unreachable' : verdict;
  });
}

/** Shows the server whatever subscription the store holds, so that an interrupted purchase or a new identity gets it. */
export async function syncSubscription(): Promise<void> {
  try {
    const billing = await billingPlatform.open();
    const receipt = await billing?.currentReceipt();
    if (billing && receipt) await verify(billing, receipt);
  } catch {
    // The plan stands as it is until the next check.
  }
}
