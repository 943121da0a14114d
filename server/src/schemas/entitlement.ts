import { z } from 'zod';

// A signed payload includes its certificate chain and is typically 4 to 7 KB.
const signedPayloadSchema = z.string().min(1).max(16_384);

const appleProofSchema = z
  .strictObject({
    store: z.literal('apple'),
    signedTransaction: signedPayloadSchema,
    signedRenewalInfo: signedPayloadSchema.nullable(),
  })
  .meta({
    id: 'AppleProof',
    description: "StoreKit's JWS representations. The renewal info proves a billing grace period.",
  });

const googleProofSchema = z
  .strictObject({ store: z.literal('google'), purchaseToken: z.string().min(1).max(4096) })
  .meta({ id: 'GoogleProof', description: "Play Billing's purchase token." });

const purchaseProofSchema = z.discriminatedUnion('store', [appleProofSchema, googleProofSchema]);

const entitlementSchema = z
  .strictObject({
    premium: z.boolean(),
    plan: z.enum(['monthly', 'yearly']).nullish(),
    expiresAt: z.iso.datetime({ offset: true }).nullish(),
    proof: z.union([purchaseProofSchema, z.null()]).optional(),
  })
  .meta({
    id: 'RequestEntitlement',
    description:
      "The app's cached entitlement. Access requires `premium` and a `proof` that the server " +
      'can verify; `plan` and `expiresAt` are not trusted.',
  });

/** The fields of every generation request. An absent entitlement results in 402, not 400. */
export const premiumRequestSchema = z.strictObject({
  installId: z.uuid(),
  entitlement: entitlementSchema.optional(),
});

export type AppleProof = z.infer<typeof appleProofSchema>;
export type GoogleProof = z.infer<typeof googleProofSchema>;
export type PurchaseProof = z.infer<typeof purchaseProofSchema>;
export type PremiumRequest = z.infer<typeof premiumRequestSchema>;
