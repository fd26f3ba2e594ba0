import { X509Certificate } from 'node:crypto';
import { compactVerify, decodeProtectedHeader } from 'jose';
import * as z from 'zod';

/** Apple Root CA - G3, valid to April 2039. */
export const APPLE_ROOT = new X509Certificate(
  Buffer.from(
    'MIICQzCCAcmgAwIBAgIILcX8iNLFS5UwCgYIKoZIzj0EAwMwZzEbMBkGA1UEAwwSQXBwbGUgUm9vdCBDQSAtIEczMSYwJAYDVQQLDB1BcHBsZSBDZXJ0aWZpY2F0aW9uIEF1dGhvcml0eTETMBEGA1UECgwKQXBwbGUgSW5jLjELMAkGA1UEBhMCVVMwHhcNMTQwNDMwMTgxOTA2WhcNMzkwNDMwMTgxOTA2WjBnMRswGQYDVQQDDBJBcHBsZSBSb290IENBIC0gRzMxJjAkBgNVBAsMHUFwcGxlIENlcnRpZmljYXRpb24gQXV0aG9yaXR5MRMwEQYDVQQKDApBcHBsZSBJbmMuMQswCQYDVQQGEwJVUzB2MBAGByqGSM49AgEGBSuBBAAiA2IABJjpLz1AcqTtkyJygRMc3RCV8cWjTnHcFBbZDuWmBSp3ZHtfTjjTuxxEtX/1H7YyYl3J6YRbTzBPEVoA/VhYDKX1DyxNB0cTddqXl5dvMVztK517IDvYuVTZXpmkOlEKMaNCMEAwHQYDVR0OBBYEFLuw3qFYM4iapIqZ3r6966/ayySrMA8GA1UdEwEB/wQFMAMBAf8wDgYDVR0PAQH/BAQDAgEGMAoGCCqGSM49BAMDA2gAMGUCMQCD6cHEFl4aXTQY2e3v9GwOAEZLuN+yRhHFD/3meoyhpmvOwgPUnPWTxnS4at+qIxUCMG1mihDK1A3UT82NQz60imOlM27jbdoXt2QfyFMm+YhidDkLF1vLUagM6BgD56KyKA==',
    'base64',
  ),
);

// The DER of Apple's marker extensions. Node lists no extensions, so they are looked for in the bytes.
const INTERMEDIATE_MARK = Buffer.from('060a2a864886f76364060201', 'hex'); // 1.2.840.113635.100.6.2.1
const RECEIPT_SIGNER_MARK = Buffer.from('060a2a864886f76364060b01', 'hex'); // 1.2.840.113635.100.6.11.1

const certificate = z.string().transform((text) => new X509Certificate(Buffer.from(text, 'base64')));
/** The third is the sender's copy of the root, which proves nothing. */
const chainSchema = z.tuple([certificate, certificate, z.string()]);
const signedSchema = z.looseObject({ signedDate: z.number() });

function isIssuedBy(subject: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && subject.issuer === issuer.subject && subject.verify(issuer.publicKey);
}

/** The payload of a JWS that the App Store signed, or null for anything else. */
export async function readSigned(jws: string, root: X509Certificate): Promise<unknown> {
  try {
    const [leaf, intermediate] = chainSchema.parse(decodeProtectedHeader(jws).x5c);
    const isChained = isIssuedBy(intermediate, root) && isIssuedBy(leaf, intermediate);
    const isMarked = intermediate.raw.includes(INTERMEDIATE_MARK) && leaf.raw.includes(RECEIPT_SIGNER_MARK);
    if (!isChained || !isMarked) return null;

    const { payload } = await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });
    const signed = signedSchema.parse(JSON.parse(Buffer.from(payload).toString()));
    const wasInDate = [leaf, intermediate, root].every(
      ({ validFrom, validTo }) =>
        Date.parse(validFrom) <= signed.signedDate && signed.signedDate <= Date.parse(validTo),
    );
    return wasInDate ? signed : null;
  } catch {
    return null;
  }
}
