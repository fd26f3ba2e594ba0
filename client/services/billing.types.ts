import type { ProductId, Receipt } from '@algebra-photo-solver/api';

export interface Product {
  id: ProductId;
  /** As the store words it, in the student's currency. */
  price: string;
}

/** `pending` waits for a parent's approval or a slow payment, and grants nothing yet. */
export type Purchase = { status: 'purchased'; receipt: Receipt } | { status: 'cancelled' | 'pending' };

/** A store that sells the subscription. Any call rejects when the store fails. */
export interface Billing {
  /** Whether this is the stand-in, which takes no money. */
  isTest: boolean;
  getProducts(): Promise<Product[]>;
  purchase(id: ProductId): Promise<Purchase>;
  /** Like `currentReceipt`, but may ask the student to sign in, so it is called only on a tap. */
  restore(): Promise<Receipt | null>;
  currentReceipt(): Promise<Receipt | null>;
  /** Tells the store that the server has seen the purchase, where the store needs telling. */
  finish?(): Promise<void>;
}

export interface BillingPlatform {
  /** Null where nothing can be bought. */
  open(): Promise<Billing | null>;
  /** Renewals, refunds and approvals. Returns the way to stop listening. */
  onPurchasesChanged(listener: () => void): () => void;
  /** A phone has one store; a subscription seen in a browser may be from either. */
  stores: readonly [StoreLinks, ...StoreLinks[]];
}

export interface StoreLinks {
  name: string;
  manageUrl: string;
  termsUrl: string;
}
