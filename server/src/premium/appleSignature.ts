import 'reflect-metadata';
import { createHash } from 'node:crypto';
import { BasicConstraintsExtension, X509Certificate } from '@peculiar/x509';
import { compactVerify, decodeJwt, decodeProtectedHeader, importX509 } from 'jose';
import { z } from 'zod';
import { ApiError } from '../apiError.js';

/** SHA-256 of Apple Root CA - G3, which expires on 2039-04-30. */
export const APPLE_ROOT_FINGERPRINT =
  '63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179';

// Apple's root also certifies developers' keys. Only App Store certificates carry these extensions.
export const APPLE_LEAF_OID = '1.2.840.113635.100.6.11.1';
export const APPLE_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';

const certificateSchema = z
  .base64()
  .transform((text) => new X509Certificate(Buffer.from(text, 'base64')));
const headerSchema = z.object({
  x5c: z.tuple([certificateSchema, certificateSchema, certificateSchema]),
});
const signedDateSchema = z.object({ signedDate: z.int() });

type CertificateChain = z.infer<typeof headerSchema>['x5c'];

export function getFingerprint(certificate: X509Certificate): string {
  return createHash('sha256').update(Buffer.from(certificate.rawData)).digest('hex');
}

async function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate) {
  return (
    certificate.issuer === issuer.subject &&
    issuer.getExtension(BasicConstraintsExtension)?.ca === true &&
    (await certificate.verify({ publicKey: issuer.publicKey, signatureOnly: true }))
  );
}

async function isTrustedChain(chain: CertificateChain, rootFingerprint: string, signedAt: Date) {
  const [leaf, intermediate, root] = chain;
  return (
    getFingerprint(root) === rootFingerprint &&
    leaf.getExtension(APPLE_LEAF_OID) !== null &&
    intermediate.getExtension(APPLE_INTERMEDIATE_OID) !== null &&
    chain.every(({ notBefore, notAfter }) => notBefore <= signedAt && signedAt <= notAfter) &&
    (await isIssuedBy(intermediate, root)) &&
    (await isIssuedBy(leaf, intermediate))
  );
}

/** Returns the payload of a JWS that the App Store signed, or throws `premiumRequired`. */
export async function verifyAppleSignature(jws: string, rootFingerprint: string): Promise<unknown> {
  try {
    const { x5c: chain } = headerSchema.parse(decodeProtectedHeader(jws));
    const payload = decodeJwt(jws);
    // A yearly transaction can outlive its signing certificate, so validity is checked at signing.
    const signedAt = new Date(signedDateSchema.parse(payload).signedDate);

    if (await isTrustedChain(chain, rootFingerprint, signedAt)) {
      const publicKey = await importX509(chain[0].toString('pem'), 'ES256');
      await compactVerify(jws, publicKey, { algorithms: ['ES256'] });
      return payload;
    }
  } catch (error) {
    throw new ApiError('premiumRequired', 'The JWS is malformed or has an invalid signature.', {
      cause: error,
    });
  }
  throw new ApiError('premiumRequired', "The JWS has no valid chain to Apple's root certificate.");
}
