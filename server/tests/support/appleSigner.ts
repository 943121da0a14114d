import 'reflect-metadata';
import { webcrypto } from 'node:crypto';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT } from 'jose';
import {
  APPLE_INTERMEDIATE_OID,
  APPLE_LEAF_OID,
  getFingerprint,
} from '../../src/premium/appleSignature.js';
import type { AppleProof } from '../../src/schemas/entitlement.js';

export const DAY_MS = 24 * 60 * 60 * 1000;

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([5, 0]);

interface CertificateOptions {
  subject: string;
  isAuthority: boolean;
  oid?: string;
  notAfter?: Date;
  /** Overrides the issuer's key, which makes the certificate's signature invalid. */
  signingKey?: webcrypto.CryptoKey;
}

export function generateKeyPair() {
  return webcrypto.subtle.generateKey(ALGORITHM, false, ['sign', 'verify']);
}

async function createCertificate(
  { subject, isAuthority, oid, notAfter, signingKey }: CertificateOptions,
  issuer?: { subject: string; privateKey: webcrypto.CryptoKey },
) {
  const { publicKey, privateKey } = await generateKeyPair();
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    notBefore: new Date(Date.now() - 365 * DAY_MS),
    notAfter: notAfter ?? new Date(Date.now() + 365 * DAY_MS),
    publicKey,
    signingKey: signingKey ?? issuer?.privateKey ?? privateKey,
    signingAlgorithm: ALGORITHM,
    extensions: [
      new BasicConstraintsExtension(isAuthority),
      ...(oid ? [new Extension(oid, false, ASN1_NULL)] : []),
    ],
  });
  return { subject, certificate, privateKey };
}

const trustedRoot = await createCertificate({ subject: 'CN=Test Root', isAuthority: true });

export const TEST_ROOT_FINGERPRINT = getFingerprint(trustedRoot.certificate);

export interface ChainOptions {
  hasUntrustedRoot?: boolean;
  intermediate?: Partial<CertificateOptions>;
  leaf?: Partial<CertificateOptions>;
}

/** Signs payloads as the App Store does, with a chain to the test root unless told otherwise. */
export async function createAppleSigner(options: ChainOptions = {}) {
  const root = options.hasUntrustedRoot
    ? await createCertificate({ subject: trustedRoot.subject, isAuthority: true })
    : trustedRoot;
  const intermediate = await createCertificate(
    {
      subject: 'CN=Test CA',
      isAuthority: true,
      oid: APPLE_INTERMEDIATE_OID,
      ...options.intermediate,
    },
    root,
  );
  const leaf = await createCertificate(
    { subject: 'CN=Test Store', isAuthority: false, oid: APPLE_LEAF_OID, ...options.leaf },
    intermediate,
  );
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));

  function signPayload(fields: object) {
    const payload = {
      originalTransactionId: '2000000123456789',
      environment: 'Production',
      signedDate: Date.now(),
      ...fields,
    };
    return new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.privateKey);
  }

  /** Returns the proof of an active monthly subscription, with the given fields replaced. */
  async function createProof(transaction: object = {}, renewalInfo?: object): Promise<AppleProof> {
    return {
      store: 'apple',
      signedTransaction: await signPayload({
        type: 'Auto-Renewable Subscription',
        bundleId: 'app.nestkeep',
        productId: 'nestkeep_premium_monthly',
        expiresDate: Date.now() + 30 * DAY_MS,
        ...transaction,
      }),
      signedRenewalInfo: renewalInfo ? await signPayload(renewalInfo) : null,
    };
  }

  return { x5c, createProof };
}

export const appleSigner = await createAppleSigner();
