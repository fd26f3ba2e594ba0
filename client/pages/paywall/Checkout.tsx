import type { ProductId } from '@algebra-photo-solver/api';
import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, Text } from 'react-native';
import { PillButton } from '../../components/PillButton';
import type { Billing, Product } from '../../services/billing.types';
import { hasConsent } from '../../stores/consent';
import { restorePurchases, subscribe, type BillingOutcome } from '../../stores/subscription';
import { colors, type } from '../../theme';
import { Note, NoPrices } from './Note';
import { Plans } from './Plans';

type Setback = Exclude<BillingOutcome, 'premium'>;

const WHY: Record<Setback, string> = {
  cancelled: 'Purchase cancelled. You were not charged.',
  pending: 'Your purchase is waiting for approval. Premium starts by itself once it goes through.',
  failed: "The store couldn't complete that. Please try again.",
  offline: 'No connection. Try again when you are online.',
  unreachable: "Couldn't check your subscription just now, so nothing was bought. Try again in a moment.",
  unconfirmed:
    "We couldn't confirm your purchase yet. It is safe with the store: tap Restore purchases in a moment.",
  refused: "The store's receipt was not accepted. If you were charged, ask the store for a refund.",
  ended: 'That subscription has ended.',
  none: 'No subscription was found for this store account.',
};

type Stage = 'choosing' | 'subscribing' | 'restoring' | Setback;

interface Props {
  billing: Billing;
  products: readonly Product[];
  onReload: () => void;
  onPremium: () => void;
}

export function Checkout({ billing, products, onReload, onPremium }: Props): ReactElement {
  const [chosen, setChosen] = useState<ProductId | undefined>(products[0]?.id);
  const [stage, setStage] = useState<Stage>('choosing');
  const why = stage in WHY ? WHY[stage as Setback] : null;
  useEffect(() => void (why && AccessibilityInfo.announceForAccessibility(why)), [why]);

  async function run(doing: Stage, ask: () => Promise<BillingOutcome>): Promise<void> {
    setStage(doing);
    const outcome = (await hasConsent()) ? await ask() : 'choosing';
    if (outcome === 'premium') onPremium();
    else setStage(outcome);
  }

  return (
    <>
      {chosen ? (
        <Plans products={products} chosen={chosen} onChoose={setChosen} />
      ) : (
        <NoPrices onReload={onReload} />
      )}
      {why && <Note>{why}</Note>}
      {chosen && (
        <PillButton
          label="Subscribe"
          busy={stage === 'subscribing'}
          disabled={stage === 'restoring'}
          onPress={() => void run('subscribing', () => subscribe(billing, chosen))}
        />
      )}
      {billing.isTest && <Text style={styles.test}>Test purchase: no money is charged.</Text>}
      <PillButton
        label="Restore purchases"
        tone="outline"
        busy={stage === 'restoring'}
        disabled={stage === 'subscribing'}
        onPress={() => void run('restoring', () => restorePurchases(billing))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  test: { ...type.caption, fontWeight: '700', textAlign: 'center', color: colors.deep },
});
