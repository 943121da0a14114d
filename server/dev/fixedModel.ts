import type { PricesInput } from '../src/endpoints/prices.js';
import type { RecipeInput } from '../src/endpoints/recipe.js';
import type { SpendingSummary } from '../src/endpoints/spendingSummary.js';
import type { ModelClient, ModelPrompt } from '../src/model/modelClient.js';
import { createFixedInsights } from './fixedInsights.js';
import { createFixedPrices } from './fixedPrices.js';
import { getFixedRecipe } from './fixedRecipes.js';

/** A model that replies instantly with fixed JSON. Each install gets the recipes in order. */
export function createFixedModel(getInstallId: () => string): ModelClient {
  const recipeCountByInstallId = new Map<string, number>();

  function getNextRecipe(input: RecipeInput) {
    const installId = getInstallId();
    const recipeCount = recipeCountByInstallId.get(installId) ?? 0;
    recipeCountByInstallId.set(installId, recipeCount + 1);
    return getFixedRecipe(recipeCount, input);
  }

  function createReply({ endpoint, input }: ModelPrompt) {
    switch (endpoint) {
      case 'recipe':
        return getNextRecipe(input as RecipeInput);
      case 'insights':
        return createFixedInsights(input as SpendingSummary);
      case 'prices':
        return createFixedPrices(input as PricesInput);
    }
  }

  return {
    generateReply: (prompt) =>
      Promise.resolve({
        text: JSON.stringify(createReply(prompt)),
        usage: { inputTokenCount: 0, outputTokenCount: 0 },
      }),
  };
}
