import { generateKeyPairSync } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { jwtVerify } from 'jose';
import { newFolder } from './files';
import { listenOnLoopback, sendJson } from './loopback';

const PURCHASES = '/androidpublisher/v3/applications/org.example.algebra/purchases/';
const CLIENT_EMAIL = 'verifier@example.test';

export interface GooglePurchase {
  subscriptionState: string;
  acknowledgementState: string;
  linkedPurchaseToken?: string;
  lineItems: { productId: string; expiryTime?: string; autoRenewingPlan: object }[];
}

/** Google's token endpoint and the Play Developer API. A number in place of a purchase is an HTTP status. */
export async function startGooglePlay(now: () => number) {
  const key = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const state = {
    purchases: new Map<string, GooglePurchase | number>(),
    isDown: false,
    grants: 0,
    acknowledgementsToFail: 0,
  };
  const error = (code: number) => ({ error: { code, message: 'Refused.' } });

  const server = await listenOnLoopback(async ({ method, path, headers, body }, response) => {
    if (state.isDown) return sendJson(response, 503, error(503));
    if (path === '/token') {
      const form = new URLSearchParams(body);
      const expected = {
        issuer: CLIENT_EMAIL,
        audience: `${server.url}/token`,
        currentDate: new Date(now()),
      };
      const claims = await jwtVerify(form.get('assertion') ?? '', key.publicKey, expected).catch(() => null);
      const isGranted =
        form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
        claims?.payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
      if (!isGranted) return sendJson(response, 400, { error: 'invalid_grant' });
      return sendJson(response, 200, { access_token: `access-${++state.grants}`, expires_in: 3599 });
    }
    if (headers.authorization !== `Bearer access-${state.grants}`) return sendJson(response, 401, error(401));
    const [, resource, token = '', action] =
      /^(.+)\/tokens\/([^/:]+)(:acknowledge)?$/.exec(path.replace(PURCHASES, '')) ?? [];
    const purchase = state.purchases.get(decodeURIComponent(token)) ?? 400;
    if (typeof purchase === 'number') return sendJson(response, purchase, error(purchase));
    if (method === 'GET' && resource === 'subscriptionsv2') return sendJson(response, 200, purchase);
    if (method !== 'POST' || !action || resource !== `subscriptions/${purchase.lineItems[0].productId}`) {
      return sendJson(response, 404, error(404));
    }
    if (state.acknowledgementsToFail-- > 0) return sendJson(response, 500, error(500));
    purchase.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
    response.writeHead(204).end();
  });

  const file = join(newFolder(), 'service-account.json');
  const privateKey = key.privateKey.export({ type: 'pkcs8', format: 'pem' });
  writeFileSync(
    file,
    JSON.stringify({ client_email: CLIENT_EMAIL, private_key: privateKey, token_uri: `${server.url}/token` }),
  );
  return Object.assign(state, server, {
    settings: {
      GOOGLE_PACKAGE_NAME: 'org.example.algebra',
      GOOGLE_KEY_FILE: file,
      GOOGLE_PLAY_API_URL: server.url,
    },
  });
}
