import { randomUUID } from 'node:crypto';
import type { Problem } from '../solving/problem';

/**
 * Stands for the photo in a request, and is swapped for it on the wire. Given the base64 itself, a provider's package
 * and fetch keep four copies until the reply comes, which for a few hundred students is a gigabyte.
 */
export const PHOTO_BASE64 = randomUUID();
export const PHOTO_URL = `data:image/jpeg;base64,${PHOTO_BASE64}`;

/** A multiple of three, so that the pieces' base64 joins up. V8 maps fresh memory for each string of 128 KB or more. */
const PIECE_BYTES = 3 * 24 * 1024;

async function* spliced(before: Buffer, photo: Buffer, after: Buffer): AsyncGenerator<Buffer> {
  yield before;
  for (let start = 0; start < photo.length; start += PIECE_BYTES) {
    yield Buffer.from(photo.toString('base64', start, start + PIECE_BYTES), 'latin1');
  }
  yield after;
}

function fetchWithPhoto(photo: Buffer): typeof fetch {
  return (url, init) => {
    const [before, after] =
      typeof init?.body === 'string' ? init.body.split(PHOTO_BASE64).map((text) => Buffer.from(text)) : [];
    if (before === undefined || after === undefined) return fetch(url, init);
    const headers = new Headers(init?.headers);
    headers.set('content-length', String(before.length + 4 * Math.ceil(photo.length / 3) + after.length));
    // Able to follow a redirect, fetch would keep a copy of the body.
    return fetch(url, {
      ...init,
      headers,
      body: spliced(before, photo, after),
      duplex: 'half',
      redirect: 'error',
      window: null,
    });
  };
}

/** Options for either package. Failover takes the place of their retries, and their debug logs would hold the note. */
export function transportFor(problem: Problem): { maxRetries: 0; logLevel: 'off'; fetch: typeof fetch } {
  return {
    maxRetries: 0,
    logLevel: 'off',
    fetch: 'photo' in problem ? fetchWithPhoto(problem.photo) : fetch,
  };
}
