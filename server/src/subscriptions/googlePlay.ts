import type { KeyObject } from 'node:crypto';
import { productIdSchema } from '@algebra-photo-solver/api';
import { SignJWT } from 'jose';
import * as z from 'zod';
import type { Log } from '../support/log';
import { refused, StoreError, type Standing, type Store } from './store';

export interface GooglePlaySettings {
  readonly packageName: string;
  readonly clientEmail: string;
  readonly privateKey: KeyObject;
  readonly tokenUrl: string;
  readonly apiUrl: string;
}

/** A cancelled subscription is still paid for until its expiry. */
const PAID_STATES = ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'].map((state) => `SUBSCRIPTION_STATE_${state}`);
/** A malformed token, another app's, or one that expired over 60 days ago. */
const DISOWNED = [400, 404, 410];

const FIRST_RETRY_MS = 1000;
const LONGEST_PAUSE_MS = 3_600_000;
const RETRY_TIMEOUT_MS = 30_000;
const REFUNDED_AFTER_MS = 3 * 86_400_000;

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.iso.datetime({ offset: true }).transform(Date.parse).optional(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
    }),
  ),
});
const grantSchema = z.object({ access_token: z.string(), expires_in: z.number() });

export class GooglePlay implements Store {
  private access = { token: '', until: 0 };
  /** Of acknowledgements that failed, by path. */
  private readonly retries = new Map<string, NodeJS.Timeout>();

  constructor(
    private readonly settings: GooglePlaySettings,
    private readonly now: () => number,
    private readonly log: Log,
  ) {}

  async verify(receipt: string, signal: AbortSignal): Promise<Standing> {
    // Encoding leaves dots alone, and a URL would take them for a step up the path.
    if (!/^[\w-][!-~]*$/.test(receipt)) throw refused('it is not a purchase token');
    return this.recheck({ reference: receipt }, signal);
  }

  async recheck({ reference }: Pick<Standing, 'reference'>, signal: AbortSignal): Promise<Standing> {
    const asOf = this.now();
    const token = encodeURIComponent(reference);
    const { status, body } = await this.call('GET', `subscriptionsv2/tokens/${token}`, signal);
    if (DISOWNED.includes(status)) throw refused('Google Play does not know it');
    if (status !== 200) throw new StoreError(status);
    const purchase = purchaseSchema.parse(JSON.parse(body));
    const [item] = purchase.lineItems
      .filter(({ productId }) => productIdSchema.safeParse(productId).success)
      .sort((a, b) => (b.expiryTime ?? 0) - (a.expiryTime ?? 0));
    if (item === undefined) throw refused("it is not for this app's subscription");

    const isPaid = PAID_STATES.includes(purchase.subscriptionState);
    if (isPaid && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING')
      await this.acknowledge(`subscriptions/${item.productId}/tokens/${token}:acknowledge`, signal);
    const end = item.expiryTime ?? asOf;
    // A change of plan that was never paid for leaves the old subscription standing.
    const hasBegun = !purchase.subscriptionState.includes('PENDING');
    return {
      reference,
      sandbox: purchase.testPurchase !== undefined,
      paidUntil: new Date(isPaid ? end : Math.min(end, asOf)),
      renews: isPaid && item.autoRenewingPlan?.autoRenewEnabled === true,
      asOf: new Date(asOf),
      replaces: hasBegun ? purchase.linkedPurchaseToken : undefined,
    };
  }

  /** Never rejects: the student has paid, and has premium meanwhile. A check of the subscription also comes here. */
  private async acknowledge(path: string, signal: AbortSignal, waitedMs = 0): Promise<void> {
    try {
      const { status } = await this.call('POST', path, signal);
      if (status >= 300) throw new StoreError(status);
      clearTimeout(this.retries.get(path));
      this.retries.delete(path);
    } catch (err) {
      this.log.error(
        { store: 'google', err },
        'a purchase was not acknowledged, and Google refunds it after 3 days',
      );
      if (waitedMs === 0 && this.retries.has(path)) return;
      this.retries.delete(path);
      if (waitedMs >= REFUNDED_AFTER_MS) return;
      const pause = Math.min(waitedMs + FIRST_RETRY_MS, LONGEST_PAUSE_MS);
      const again = (): void =>
        void this.acknowledge(path, AbortSignal.timeout(RETRY_TIMEOUT_MS), waitedMs + pause);
      this.retries.set(path, setTimeout(again, pause).unref());
    }
  }

  private async call(
    method: 'GET' | 'POST',
    path: string,
    signal: AbortSignal,
  ): Promise<{ status: number; body: string }> {
    const { apiUrl, packageName } = this.settings;
    const response = await fetch(
      new URL(`/androidpublisher/v3/applications/${packageName}/purchases/${path}`, apiUrl),
      {
        method,
        headers: {
          authorization: `Bearer ${await this.accessToken(signal)}`,
          'content-type': 'application/json',
        },
        body: method === 'POST' ? '{}' : undefined,
        signal,
      },
    );
    if (response.status === 401) this.access.until = 0;
    return { status: response.status, body: await response.text() };
  }

  private async accessToken(signal: AbortSignal): Promise<string> {
    const now = this.now();
    if (now < this.access.until) return this.access.token;
    const { clientEmail, privateKey, tokenUrl } = this.settings;
    const iat = Math.floor(now / 1000);
    const scope = 'https://www.googleapis.com/auth/androidpublisher';
    const assertion = await new SignJWT({ iss: clientEmail, scope, aud: tokenUrl, iat, exp: iat + 3600 })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .sign(privateKey);
    const body = new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    });
    const response = await fetch(tokenUrl, { method: 'POST', body, signal });
    const grant: unknown = await response.json().catch(() => null);
    if (!response.ok) throw new StoreError(response.status);
    const { access_token: token, expires_in: seconds } = grantSchema.parse(grant);
    this.access = { token, until: now + (seconds - 60) * 1000 };
    return token;
  }
}
