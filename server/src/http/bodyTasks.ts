import { createHmac } from 'node:crypto';
import { MAX_IMAGE_BYTES, parseSolveRequest, Refusal, type SolveRequest } from '@algebra-photo-solver/api';
import { claimedBy, type Claim } from '@algebra-photo-solver/api/ledger';
import { notJson } from './errors';

export interface SolveBody {
  readonly claim: Omit<Claim, 'isPremium' | 'limit'>;
  readonly note: string;
  /** The typed problem, or the picture's bytes. */
  readonly content: string | Uint8Array;
}

/** The hash is keyed by the token, which is never stored, so nobody can test a guess at a problem against it. */
function claimFor(request: SolveRequest, token: string): SolveBody['claim'] {
  const isTyped = 'problemText' in request;
  const hash = createHmac('sha256', token)
    .update(JSON.stringify([isTyped, request.note]))
    .update(isTyped ? request.problemText : request.imageBase64)
    .digest('base64url');
  return { ...claimedBy(request), hash };
}

function imageOf(base64: string): Buffer {
  const bytes = Buffer.from(base64, 'base64');
  // Buffer.from skips what is not base64, which leaves it short. Only line breaks are allowed to.
  if (bytes.length !== Buffer.byteLength(base64, 'base64') && /[^A-Za-z0-9+/=\r\n]/.test(base64)) {
    throw new Refusal('bad_image', 'imageBase64 is not base64. Send it with no "data:" prefix.');
  }
  if (bytes.length > MAX_IMAGE_BYTES) throw new Refusal('too_large', 'The image is over 1 MB.');
  return bytes;
}

/** A Refusal would lose its code between threads, so it is returned as data. */
export function readSolveBody(
  json: Uint8Array,
  token: string,
): SolveBody | Pick<Refusal, 'code' | 'message'> {
  try {
    const request = parseSolveRequest(JSON.parse(new TextDecoder().decode(json)));
    const content = 'problemText' in request ? request.problemText : imageOf(request.imageBase64);
    return { claim: claimFor(request, token), note: request.note, content };
  } catch (error) {
    const refusal = error instanceof SyntaxError ? notJson() : error;
    if (refusal instanceof Refusal) return { code: refusal.code, message: refusal.message };
    throw error;
  }
}
