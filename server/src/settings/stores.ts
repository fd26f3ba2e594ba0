import { createPrivateKey, X509Certificate, type KeyObject } from 'node:crypto';
import { readFileSync } from 'node:fs';
import * as z from 'zod';
import type { AppStoreSettings } from '../subscriptions/appStore';
import type { GooglePlaySettings } from '../subscriptions/googlePlay';
import { readEnvironment, webUrl, wholeNumber, type Environment } from './environment';

export interface StoreSettings {
  readonly apple: AppStoreSettings | null;
  readonly google: GooglePlaySettings | null;
  readonly testStore: boolean;
  readonly timeoutMs: number;
}

const required = z.string("must be set, as the store's other settings are");

function file<T>(what: string, read: (bytes: Buffer) => T): z.ZodType<T, string> {
  return required.transform((path, context) => {
    try {
      return read(readFileSync(path));
    } catch {
      context.addIssue(`must be the path of ${what}`);
      return z.NEVER;
    }
  });
}

function keyOfType(type: 'ec' | 'rsa', pem: string | Buffer): KeyObject {
  const key = createPrivateKey(pem);
  if (key.asymmetricKeyType !== type) throw new TypeError(`Not an ${type} key.`);
  return key;
}

const appleSchema = z
  .object({
    APPLE_BUNDLE_ID: required,
    APPLE_ISSUER_ID: required,
    APPLE_KEY_ID: required,
    APPLE_KEY_FILE: file('an In-App Purchase key (.p8)', (bytes) => keyOfType('ec', bytes)),
    APPLE_API_URL: webUrl.default('https://api.storekit.apple.com'),
    APPLE_SANDBOX_API_URL: webUrl.default('https://api.storekit-sandbox.apple.com'),
    APPLE_ROOT_FILE: file('a certificate', (bytes) => new X509Certificate(bytes)).optional(),
  })
  .transform((set) => ({
    bundleId: set.APPLE_BUNDLE_ID,
    issuerId: set.APPLE_ISSUER_ID,
    keyId: set.APPLE_KEY_ID,
    privateKey: set.APPLE_KEY_FILE,
    productionUrl: set.APPLE_API_URL,
    sandboxUrl: set.APPLE_SANDBOX_API_URL,
    root: set.APPLE_ROOT_FILE ?? null,
  }));

const serviceAccountSchema = z
  .object({
    client_email: z.string(),
    private_key: z.string(),
    token_uri: webUrl.default('https://oauth2.googleapis.com/token'),
  })
  .transform((account) => ({
    clientEmail: account.client_email,
    privateKey: keyOfType('rsa', account.private_key),
    tokenUrl: account.token_uri,
  }));

const googleSchema = z
  .object({
    GOOGLE_PACKAGE_NAME: required,
    GOOGLE_KEY_FILE: file("a service account's key (.json)", (bytes) =>
      serviceAccountSchema.parse(JSON.parse(bytes.toString())),
    ),
    GOOGLE_PLAY_API_URL: webUrl.default('https://androidpublisher.googleapis.com'),
  })
  .transform((set) => ({
    packageName: set.GOOGLE_PACKAGE_NAME,
    apiUrl: set.GOOGLE_PLAY_API_URL,
    ...set.GOOGLE_KEY_FILE,
  }));

const commonSchema = z.object({
  TEST_STORE: z.stringbool('must be 1 or 0').default(false),
  STORE_TIMEOUT_MS: wholeNumber(100, 30_000).default(4000),
});

export function readStoreSettings(environment: Environment): StoreSettings {
  const { APPLE_BUNDLE_ID, APPLE_KEY_FILE, GOOGLE_PACKAGE_NAME, GOOGLE_KEY_FILE } = environment;
  const set = readEnvironment(commonSchema, environment);
  return {
    apple: APPLE_BUNDLE_ID || APPLE_KEY_FILE ? readEnvironment(appleSchema, environment) : null,
    google: GOOGLE_PACKAGE_NAME || GOOGLE_KEY_FILE ? readEnvironment(googleSchema, environment) : null,
    testStore: set.TEST_STORE,
    timeoutMs: set.STORE_TIMEOUT_MS,
  };
}
