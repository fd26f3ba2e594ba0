import { useEffect, useState } from 'react';
import { billingPlatform } from '../../services/billing';
import type { Billing, Product } from '../../services/billing.types';

export type Shop =
  | { status: 'loading' }
  /** There is no store here. */
  | { status: 'absent' }
  | { status: 'unreachable' }
  /** With no products, a subscription can still be restored. */
  | { status: 'open'; billing: Billing; products: Product[] };

async function openShop(): Promise<Shop> {
  try {
    const billing = await billingPlatform.open();
    if (!billing) return { status: 'absent' };
    return { status: 'open', billing, products: await billing.getProducts().catch(() => []) };
  } catch {
    return { status: 'unreachable' };
  }
}

/** The store and its prices, and a way to ask for them again. */
export function useShop(): [Shop, () => void] {
  const [shop, setShop] = useState<Shop>({ status: 'loading' });
  useEffect(() => {
    if (shop.status === 'loading') void openShop().then(setShop);
  }, [shop.status]);
  return [shop, () => setShop({ status: 'loading' })];
}
