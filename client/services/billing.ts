import { PRODUCT_IDS, type Receipt } from '@algebra-photo-solver/api';
import { Platform } from 'react-native';
import { billingModule, type BillingModule } from '../modules/billing';
import { APP_STORE, GOOGLE_PLAY } from './billing.links';
import type { Billing, BillingPlatform } from './billing.types';

const isApple = Platform.OS === 'ios';

function receiptOf(proof: string): Receipt {
  return isApple ? { store: 'apple', signedTransaction: proof } : { store: 'google', purchaseToken: proof };
}

const receiptIfAny = (proof: string | null): Receipt | null => (proof ? receiptOf(proof) : null);

function phoneStore(native: BillingModule): Billing {
  return {
    isTest: false,
    async getProducts() {
      const ids = Object.values(PRODUCT_IDS);
      const prices = await native.getPrices(ids);
      return ids.flatMap((id) => (prices[id] ? [{ id, price: prices[id] }] : []));
    },
    async purchase(id) {
      const outcome = await native.purchase(id);
      return outcome.status === 'purchased'
        ? { status: 'purchased', receipt: receiptOf(outcome.proof) }
        : outcome;
    },
    restore: () => native.restore().then(receiptIfAny),
    currentReceipt: () => native.currentProof().then(receiptIfAny),
    finish: async () => native.finishPurchases?.(),
  };
}

export const billingPlatform: BillingPlatform = {
  async open() {
    if (__DEV__) {
      // eslint-disable-next-line @typescript-eslint/no-require-imports -- unlike an import, a release build drops it
      const { standInIfAccepted } = require('./billing.standIn') as typeof import('./billing.standIn');
      const standIn = await standInIfAccepted();
      if (standIn) return standIn;
    }
    return billingModule && phoneStore(billingModule);
  },
  onPurchasesChanged(listener) {
    const subscription = billingModule?.addListener('onPurchasesChanged', listener);
    return () => subscription?.remove();
  },
  stores: [isApple ? APP_STORE : GOOGLE_PLAY],
};
