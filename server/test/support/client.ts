import { randomUUID } from 'node:crypto';
import { identitySchema, quotaSchema } from '@algebra-photo-solver/api';
import type { FakeRequest } from '@algebra-photo-solver/api/fake';

export async function send(url: string, { method, path, token, body, signal }: FakeRequest) {
  const response = await fetch(url + path, {
    method,
    signal,
    headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
    body: body === undefined ? undefined : JSON.stringify(body),
  });
  const text = await response.text();
  return { status: response.status, headers: response.headers, body: text === '' ? null : JSON.parse(text) };
}

/** The calls of one identity, spread over the servers in turn. */
export function studentOf(token: string, ...urls: string[]) {
  let turn = 0;
  const call = (method: string, path: string, body?: unknown, signal?: AbortSignal) =>
    send(urls[turn++ % urls.length], { method, path, token, body, signal });
  return {
    token,
    call,
    quota: async () => quotaSchema.parse((await call('GET', '/quota')).body),
    solve(fields: object = {}, signal?: AbortSignal) {
      const problem = 'imageBase64' in fields ? {} : { problemText: '2x + 3 = 11' };
      return call('POST', '/solve', { requestId: randomUUID(), ...problem, ...fields }, signal);
    },
    verify: (receipt: object) => call('POST', '/subscription/verify', receipt),
    buyTestPlan: () =>
      call('POST', '/subscription/verify', {
        store: 'test',
        productId: 'premium_yearly',
        purchaseId: randomUUID(),
      }),
  };
}

export async function signUp(...urls: string[]) {
  const { token } = identitySchema.parse((await send(urls[0], { method: 'POST', path: '/identity' })).body);
  return studentOf(token, ...urls);
}
