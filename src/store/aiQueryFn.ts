import { AiError } from '@/lib/api/aiClient';
import type { InsightsRequest, PricesRequest, RecipeRequest } from '@/lib/api/generated/types.gen';
import { getCachedEntitlement } from '@/lib/database/repositories/entitlement';
import { getSubscriptionStatus } from '@/lib/domain/premium/entitlement';

import { createQueryFn, type StoreContext } from './api';
import { refreshRegion } from './location';
import { loadSettings } from './settings';

type Details<Request> = Omit<Request, 'installId' | 'entitlement' | 'region'>;

async function loadCredentials(context: StoreContext) {
  const { installId, aiConsentGiven } = await loadSettings(context);
  if (!aiConsentGiven) throw new Error('aiConsentGiven must be true before an AI request');
  if (!(await context.network.isOnline())) throw new AiError('offline', 'device is offline');

  const cachedEntitlement = await getCachedEntitlement(context.database);
  const status = getSubscriptionStatus(cachedEntitlement, context.clock.getNow());
  if (!cachedEntitlement || status !== 'active') {
    throw new AiError('premiumRequired', `subscription status is ${status}`);
  }
  const { checkedAt, ...entitlement } = cachedEntitlement;
  return { installId, entitlement };
}

async function createAiSession(context: StoreContext, signal: AbortSignal) {
  const { aiClient } = context;
  const credentials = await loadCredentials(context);
  return {
    generateRecipe: (details: Details<RecipeRequest>) =>
      aiClient.generateRecipe({ ...credentials, ...details }, signal),
    generateInsights: (details: Details<InsightsRequest>) =>
      aiClient.generateInsights({ ...credentials, ...details }, signal),
    /** Updates the stored region, so its mutation invalidates `Settings`. */
    async estimatePrices(details: Details<PricesRequest>) {
      const region = await refreshRegion(context);
      return aiClient.estimatePrices({ ...credentials, region, ...details }, signal);
    },
  };
}

export interface AiContext extends StoreContext {
  /** Adds the install id, the entitlement, the abort signal and, for prices, the region. */
  ai: Awaited<ReturnType<typeof createAiSession>>;
}

/** As `createQueryFn`, for a mutation that calls the AI service. `useAiRequest` runs it. */
export function createAiQueryFn<Result, Argument = void>(
  operation: (context: AiContext, argument: Argument) => Promise<Result>,
) {
  return createQueryFn(async ({ signal, ...context }, argument: Argument) =>
    operation({ ...context, ai: await createAiSession(context, signal) }, argument),
  );
}
