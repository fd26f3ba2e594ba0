import { APP_STORE, GOOGLE_PLAY } from './billing.links';
import { standInIfAccepted } from './billing.standIn';
import type { BillingPlatform } from './billing.types';

export const billingPlatform: BillingPlatform = {
  open: standInIfAccepted,
  onPurchasesChanged: () => () => undefined,
  stores: [APP_STORE, GOOGLE_PLAY],
};
