import { base64url, decodeJwt } from 'jose';
import { describe, expect } from 'vitest';
import {
  appleSigner,
  type ChainOptions,
  createAppleSigner,
  DAY_MS,
  generateKeyPair,
} from './support/appleSigner.js';
import { expectError } from './support/expectations.js';
import { it } from './support/fixtures.js';
import { VALID_PROOF } from './support/requests.js';

const YESTERDAY = Date.now() - DAY_MS;
const TOMORROW = Date.now() + DAY_MS;
const { privateKey: unrelatedKey } = await generateKeyPair();

function encodeSegment(value: object): string {
  return base64url.encode(JSON.stringify(value));
}

describe('an Apple transaction', () => {
  it.for([
    ['a monthly subscription', {}],
    ['a yearly subscription', { productId: 'nestkeep_premium_yearly' }],
    ['a sandbox subscription', { environment: 'Sandbox' }],
  ] as const)('is accepted for %s', async ([, transaction], { server }) => {
    const response = await server.postProof(await appleSigner.createProof(transaction));

    expect(response.status).toBe(200);
  });

  it.for([
    ['is expired', { expiresDate: YESTERDAY }],
    ['has no expiry', { expiresDate: undefined }],
    ['is revoked', { revocationDate: YESTERDAY }],
    ['is for another app', { bundleId: 'app.other' }],
    ['is for another product', { productId: 'nestkeep_tip_jar' }],
    ['is not a subscription', { type: 'Consumable' }],
    ['comes from Xcode', { environment: 'Xcode' }],
    ['has no signedDate', { signedDate: undefined }],
  ] as const)('gets 402 when it %s', async ([, transaction], { server }) => {
    const proof = await appleSigner.createProof(transaction);

    expectError(await server.postProof(proof), 402, 'premiumRequired');
  });
});

describe("an Apple transaction's signature", () => {
  const [header, payload, signature] = VALID_PROOF.signedTransaction.split('.');
  const changedPayload = { ...decodeJwt(VALID_PROOF.signedTransaction), expiresDate: TOMORROW };
  const { x5c } = appleSigner;

  it.for<[string, ChainOptions]>([
    ['ends in another root', { hasUntrustedRoot: true }],
    [
      'has an intermediate that the root did not sign',
      { intermediate: { signingKey: unrelatedKey } },
    ],
    ['has a leaf that the intermediate did not sign', { leaf: { signingKey: unrelatedKey } }],
    ['has an intermediate that is not a CA', { intermediate: { isAuthority: false } }],
    ["lacks Apple's intermediate extension", { intermediate: { oid: undefined } }],
    ["lacks Apple's leaf extension", { leaf: { oid: undefined } }],
    ['had an expired leaf at signing', { leaf: { notAfter: new Date(YESTERDAY) } }],
    ['had an expired intermediate at signing', { intermediate: { notAfter: new Date(YESTERDAY) } }],
  ])('gets 402 when its chain %s', async ([, chainOptions], { server }) => {
    const signer = await createAppleSigner(chainOptions);

    expectError(await server.postProof(await signer.createProof()), 402, 'premiumRequired');
  });

  it('is accepted when its leaf expired after signing', async ({ server }) => {
    const signer = await createAppleSigner({ leaf: { notAfter: new Date(YESTERDAY) } });

    const proof = await signer.createProof({ signedDate: YESTERDAY - DAY_MS });

    expect((await server.postProof(proof)).status).toBe(200);
  });

  it.for([
    ['a changed payload', [header, encodeSegment(changedPayload), signature]],
    ['the algorithm "none"', [encodeSegment({ alg: 'none', x5c }), payload, '']],
    ['two certificates', [encodeSegment({ alg: 'ES256', x5c: x5c.slice(1) }), payload, signature]],
    [
      'invalid certificates',
      [encodeSegment({ alg: 'ES256', x5c: ['AA==', '', ''] }), payload, signature],
    ],
    ['text that is not a JWS', ['premium']],
  ] as const)('gets 402 with %s', async ([, segments], { server }) => {
    const proof = { ...VALID_PROOF, signedTransaction: segments.join('.') };

    expectError(await server.postProof(proof), 402, 'premiumRequired');
  });
});

describe('an expired Apple transaction with renewal info', () => {
  const expiredTransaction = { expiresDate: YESTERDAY };
  const gracePeriod = { gracePeriodExpiresDate: TOMORROW };

  it('is accepted during the grace period', async ({ server }) => {
    const proof = await appleSigner.createProof(expiredTransaction, gracePeriod);

    expect((await server.postProof(proof)).status).toBe(200);
  });

  it.for([
    ['has no grace period', {}],
    ['has an elapsed grace period', { gracePeriodExpiresDate: YESTERDAY }],
    ['is for another subscription', { ...gracePeriod, originalTransactionId: '1' }],
    ['is from another environment', { ...gracePeriod, environment: 'Sandbox' }],
  ] as const)('gets 402 when the renewal info %s', async ([, renewalInfo], { server }) => {
    const proof = await appleSigner.createProof(expiredTransaction, renewalInfo);

    expectError(await server.postProof(proof), 402, 'premiumRequired');
  });

  it('gets 402 when the renewal info has an untrusted chain', async ({ server }) => {
    const untrustedSigner = await createAppleSigner({ hasUntrustedRoot: true });
    const { signedRenewalInfo } = await untrustedSigner.createProof({}, gracePeriod);

    const proof = { ...(await appleSigner.createProof(expiredTransaction)), signedRenewalInfo };

    expectError(await server.postProof(proof), 402, 'premiumRequired');
  });
});
