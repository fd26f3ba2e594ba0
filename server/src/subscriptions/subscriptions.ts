import { Refusal, testPurchaseExpiry, type Premium, type Receipt } from '@algebra-photo-solver/api';
import type { Student } from '../accounts/identities';
import type { Database } from '../database/tables';
import type { StoreSettings } from '../settings/stores';
import type { Log } from '../support/log';
import { AppStore } from './appStore';
import { GooglePlay } from './googlePlay';
import { addHolder, saveStanding, subscriptionsOf, type Subscription } from './records';
import { refused, type Standing, type Store } from './store';

/** A renewal that falls due in an outage was most likely paid, so it is taken on trust for this long. */
const OUTAGE_GRACE_MS = 24 * 3_600_000;
const FREE: Premium = { isPremium: false, premiumExpiresAt: null };

export class Subscriptions {
  private readonly stores: Readonly<Record<'apple' | 'google', Store | null>>;

  constructor(
    private readonly settings: StoreSettings,
    private readonly database: Database,
    private readonly now: () => number,
    private readonly log: Log,
  ) {
    const { apple, google } = settings;
    this.stores = {
      apple: apple && new AppStore(apple, now),
      google: google && new GooglePlay(google, now, log),
    };
  }

  async verify(student: Student, receipt: Receipt): Promise<Premium> {
    const since = this.now();
    const standing = await this.standingOf(receipt);
    const { store } = receipt;
    await saveStanding(this.database, store, standing);
    const holder = {
      store,
      reference: standing.reference,
      user_id: student.id,
      verified_at: new Date(this.now()),
    };
    await addHolder(this.database, holder);
    return this.premiumOf({ ...student, hasSubscription: true }, this.now() - since + 1000);
  }

  /** Asks the stores again about whatever they last spoke of `maxAgeMs` ago or more. */
  async premiumOf(student: Student, maxAgeMs: number): Promise<Premium> {
    if (!student.hasSubscription) return FREE;
    const held = await subscriptionsOf(this.database, student.id);
    const end = Math.max(
      ...(await Promise.all(held.map((subscription) => this.paidUntil(subscription, maxAgeMs)))),
    );
    return end > this.now() ? { isPremium: true, premiumExpiresAt: new Date(end).toISOString() } : FREE;
  }

  private async standingOf(receipt: Receipt): Promise<Standing> {
    if (receipt.store === 'test') {
      if (!this.settings.testStore) throw refused('this server does not accept test purchases');
      const now = this.now();
      const paidUntil = testPurchaseExpiry(receipt.productId, now);
      return { reference: receipt.purchaseId, sandbox: true, paidUntil, renews: false, asOf: new Date(now) };
    }
    const store = this.stores[receipt.store];
    if (store === null) throw refused('this server is not set up for that store');
    const proof = receipt.store === 'apple' ? receipt.signedTransaction : receipt.purchaseToken;
    try {
      return await store.verify(proof, AbortSignal.timeout(this.settings.timeoutMs));
    } catch (err) {
      if (err instanceof Refusal) throw err;
      this.log.warn({ store: receipt.store, err }, 'store failed');
      throw new Refusal(
        'store_unavailable',
        'The store cannot be reached. Your purchase is safe: try again soon.',
      );
    }
  }

  private async paidUntil(subscription: Subscription, maxAgeMs: number): Promise<number> {
    const { store: name, reference, sandbox, renews } = subscription;
    const known = subscription.paid_until.getTime();
    if (name === 'test') return this.settings.testStore ? known : 0;
    const store = this.stores[name];
    const now = this.now();
    const isFresh = maxAgeMs > 0 && now - subscription.as_of.getTime() < maxAgeMs && known > now;
    if (store === null || isFresh) return known;

    let standing: Standing;
    try {
      standing = await store.recheck(subscription, AbortSignal.timeout(this.settings.timeoutMs));
    } catch (err) {
      if (!(err instanceof Refusal)) {
        this.log.warn({ store: name, err }, 'store failed');
        return renews && known <= now ? known + OUTAGE_GRACE_MS : known;
      }
      standing = {
        reference,
        sandbox,
        paidUntil: new Date(Math.min(known, now)),
        renews: false,
        asOf: new Date(now),
      };
    }
    await saveStanding(this.database, name, standing);
    return standing.paidUntil.getTime();
  }
}
