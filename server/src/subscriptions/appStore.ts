import type { KeyObject, X509Certificate } from 'node:crypto';
import { productIdSchema, Refusal } from '@algebra-photo-solver/api';
import { SignJWT } from 'jose';
import * as z from 'zod';
import { APPLE_ROOT, readSigned } from './appleSignature';
import { refused, StoreError, type Standing, type Store } from './store';

export interface AppStoreSettings {
  readonly bundleId: string;
  readonly issuerId: string;
  readonly keyId: string;
  readonly privateKey: KeyObject;
  readonly productionUrl: string;
  readonly sandboxUrl: string;
  /** Null is Apple's own. */
  readonly root: X509Certificate | null;
}

const ACTIVE = 1;
const IN_GRACE = 4;
/** A malformed or unknown transaction id. Every other error is Apple's to mend, or the operator's. */
const DISOWNED = [4000006, 4040005, 4040010];

const transactionSchema = z.object({
  originalTransactionId: z.string(),
  bundleId: z.string(),
  productId: productIdSchema,
  environment: z.enum(['Production', 'Sandbox']),
  expiresDate: z.number(),
  revocationDate: z.number().optional(),
  signedDate: z.number(),
});
const renewalSchema = z.object({
  autoRenewStatus: z.number(),
  gracePeriodExpiresDate: z.number().optional(),
});
const lastTransactionSchema = z.object({
  originalTransactionId: z.string(),
  status: z.number(),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});
const statusesSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(lastTransactionSchema) })),
});

export class AppStore implements Store {
  private readonly root: X509Certificate;

  constructor(
    private readonly settings: AppStoreSettings,
    private readonly now: () => number,
  ) {
    this.root = settings.root ?? APPLE_ROOT;
  }

  /** A receipt is a snapshot that still verifies after a refund, so it counts only while Apple cannot be asked. */
  async verify(receipt: string, signal: AbortSignal): Promise<Standing> {
    const signed = await readSigned(receipt, this.root);
    if (signed === null) throw refused('the App Store did not sign it');
    const { data: transaction } = transactionSchema.safeParse(signed);
    if (transaction?.bundleId !== this.settings.bundleId)
      throw refused("it is not for this app's subscription");
    const snapshot = {
      reference: transaction.originalTransactionId,
      sandbox: transaction.environment === 'Sandbox',
      paidUntil: new Date(transaction.revocationDate ?? transaction.expiresDate),
      renews: false,
      asOf: new Date(transaction.signedDate),
    };
    return this.recheck(snapshot, signal).catch((error: unknown) => {
      if (error instanceof Refusal) throw error;
      return snapshot;
    });
  }

  async recheck(
    { reference, sandbox }: Pick<Standing, 'reference' | 'sandbox'>,
    signal: AbortSignal,
  ): Promise<Standing> {
    const asOf = this.now();
    const { status, signedTransactionInfo, signedRenewalInfo } = await this.lastTransaction(
      reference,
      sandbox,
      signal,
    );
    const transaction = transactionSchema.parse(await readSigned(signedTransactionInfo, this.root));
    const renewal = renewalSchema.parse(await readSigned(signedRenewalInfo, this.root));
    const isPaid = (status === ACTIVE || status === IN_GRACE) && transaction.revocationDate === undefined;
    const end = (status === IN_GRACE && renewal.gracePeriodExpiresDate) || transaction.expiresDate;
    return {
      reference,
      sandbox,
      paidUntil: new Date(isPaid ? end : Math.min(end, transaction.revocationDate ?? asOf, asOf)),
      renews: isPaid && renewal.autoRenewStatus === 1,
      asOf: new Date(asOf),
    };
  }

  /** App Review buys in the sandbox against the production server, so the receipt chooses the host. */
  private async lastTransaction(
    reference: string,
    sandbox: boolean,
    signal: AbortSignal,
  ): Promise<z.infer<typeof lastTransactionSchema>> {
    const { productionUrl, sandboxUrl } = this.settings;
    const url = new URL(
      `/inApps/v1/subscriptions/${encodeURIComponent(reference)}`,
      sandbox ? sandboxUrl : productionUrl,
    );
    const response = await fetch(url, {
      headers: { authorization: `Bearer ${await this.bearer()}` },
      signal,
    });
    const body: unknown = await response.json().catch(() => null);
    if (z.object({ errorCode: z.literal(DISOWNED) }).safeParse(body).success) {
      throw refused('the App Store does not know it');
    }
    if (!response.ok) throw new StoreError(response.status);
    const last = statusesSchema
      .parse(body)
      .data.flatMap((group) => group.lastTransactions)
      .find((transaction) => transaction.originalTransactionId === reference);
    if (last === undefined) throw refused('the App Store does not know it');
    return last;
  }

  private bearer(): Promise<string> {
    const { bundleId, issuerId, keyId, privateKey } = this.settings;
    const iat = Math.floor(this.now() / 1000);
    return new SignJWT({ iss: issuerId, iat, exp: iat + 300, aud: 'appstoreconnect-v1', bid: bundleId })
      .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
      .sign(privateKey);
  }
}
