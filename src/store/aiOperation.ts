import { AiError } from '@/lib/api/aiClient';
import type { InsightsRequest, PricesRequest, RecipeRequest } from '@/lib/api/generated/types.gen';
import { getCachedEntitlement } from '@/lib/database/repositories/entitlement';
import { getSubscriptionStatus } from '@/lib/domain/premium/entitlement';

import { refreshRegion } from './location';
import {
  createRemoteOperation,
  type RemoteContext,
  type RemoteOperationDefinition,
} from './remoteOperation';
import { loadSettings } from './settings';

type Details<Request> = Omit<Request, 'installId' | 'entitlement' | 'region'>;

async function loadCredentials(context: RemoteContext) {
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

async function createAiSession(context: RemoteContext) {
  const { aiClient, signal } = context;
  const credentials = await loadCredentials(context);
  return {
    generateRecipe: (details: Details<RecipeRequest>) =>
      aiClient.generateRecipe({ ...credentials, ...details }, signal),
    generateInsights: (details: Details<InsightsRequest>) =>
      aiClient.generateInsights({ ...credentials, ...details }, signal),
    async estimatePrices(details: Details<PricesRequest>) {
      const region = await refreshRegion(context);
      return aiClient.estimatePrices({ ...credentials, region, ...details }, signal);
    },
  };
}

interface AiContext extends RemoteContext {
  /** Adds the install id, the entitlement, the abort signal and, for prices, the region. */
  ai: Awaited<ReturnType<typeof createAiSession>>;
}

/** Defines an operation that calls the AI service. A screen runs it with `useAiRequest`. */
export function createAiOperation<Result, Argument = void>({
  run,
  invalidatesTags = [],
}: RemoteOperationDefinition<Result, Argument, AiContext>) {
  return createRemoteOperation<Result, Argument>({
    run: async (context, argument) =>
      run({ ...context, ai: await createAiSession(context) }, argument),
    // A price request updates the stored region.
    invalidatesTags: [...invalidatesTags, 'Settings'],
  });
}
