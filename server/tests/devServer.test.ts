import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { createDevApp } from '../dev/devApp.js';
import { serverConfigSchema } from '../src/config.js';
import { createLogger } from '../src/logger.js';
import { insightsResponseSchema } from '../src/schemas/insights.js';
import { recipeResponseSchema } from '../src/schemas/recipe.js';
import { startServer } from '../src/server.js';
import { spawnEntry } from './support/entryProcess.js';
import { expectError } from './support/expectations.js';
import { it as baseIt } from './support/fixtures.js';
import { listenOnLoopback } from './support/loopback.js';
import { buildEntitlement, type Client, createClient, DEV_PROOF } from './support/requests.js';

const entitlement = buildEntitlement(DEV_PROOF);

const it = baseIt.extend<{ devServer: Client }>({
  devServer: async ({ environment }, use) => {
    const config = serverConfigSchema.parse(environment);
    const { address, stop } = await startServer(config, createLogger('silent'), createDevApp);
    await use(createClient(`http://127.0.0.1:${address.port}`));
    await stop();
  },
});

async function generateRecipe(devServer: Client, fields?: object) {
  return recipeResponseSchema.parse((await devServer.postProof(DEV_PROOF, fields)).body);
}

describe('the fixed model', () => {
  it('gives each install 200 g of rice and then 0.3 kg', async ({ devServer }) => {
    const firstRecipe = await generateRecipe(devServer);
    const otherInstallRecipe = await generateRecipe(devServer, { installId: randomUUID() });
    const secondRecipe = await generateRecipe(devServer);

    expect(firstRecipe.ingredients).toContainEqual({ name: 'rice', qty: 200, unit: 'g' });
    expect(otherInstallRecipe.title).toBe(firstRecipe.title);
    expect(secondRecipe.ingredients).toContainEqual({ name: 'rice', qty: 0.3, unit: 'kg' });
  });

  it('cycles through six recipes that fit any request', async ({ devServer }) => {
    const titles = new Set<string>();

    for (let count = 0; count < 7; count++) {
      titles.add((await generateRecipe(devServer, { maxPrep: 5, household: 12 })).title);
    }

    expect(titles.size).toBe(6);
  });

  it.for([
    ['Set a budget', { budget: null, totals: {} }],
    ['150% of your budget', { budget: 100, totals: { kids: 150 }, prevTotals: { kids: 50 } }],
  ] as const)('starts its insights with "%s"', async ([text, fields], { devServer }) => {
    const response = await devServer.post('insights', { entitlement, ...fields });

    expect(insightsResponseSchema.parse(response.body).items[0]?.text).toContain(text);
  });

  it('prices every item', async ({ devServer }) => {
    const response = await devServer.post('prices', { entitlement });

    expect(response.body).toMatchObject({ prices: [{ estPrice: 189 }, { estPrice: 129 }] });
  });
});

describe('the dev verifier', () => {
  it('rejects a token without the dev- prefix', async ({ devServer }) => {
    const response = await devServer.postProof({ store: 'google', purchaseToken: 'other' });

    expectError(response, 402, 'premiumRequired');
  });
});

describe('X-Dev-Fault', () => {
  it.for([
    ['serverError', 500, 'internalError'],
    ['premiumRequired', 402, 'premiumRequired'],
    ['rateLimited', 429, 'rateLimited'],
    ['misspelled', 400, 'invalidRequest'],
  ] as const)('%s returns %i', async ([fault, status, code], { devServer }) => {
    expectError(await devServer.postProof(DEV_PROOF).set('X-Dev-Fault', fault), status, code);
  });

  it('malformed returns 200 with an invalid body', async ({ devServer }) => {
    const response = await devServer.postProof(DEV_PROOF).set('X-Dev-Fault', 'malformed');

    expect(response.status).toBe(200);
    expect(recipeResponseSchema.safeParse(response.body).success).toBe(false);
  });

  it('slow withholds the response', async ({ devServer }) => {
    const request = devServer.postProof(DEV_PROOF).set('X-Dev-Fault', 'slow').timeout(1000);

    await expect(request).rejects.toMatchObject({ timeout: 1000 });
  });

  it('passes a CORS preflight', async ({ devServer }) => {
    const response = await devServer.http
      .options('/v1/recipe')
      .set({ Origin: 'http://localhost:8081', 'Access-Control-Request-Headers': 'x-dev-fault' });

    expect(response.headers).toMatchObject({
      'access-control-allow-origin': '*',
      'access-control-allow-headers': 'x-dev-fault',
    });
  });
});

describe('the dev entry', () => {
  it('uses the MODEL_ variables, on loopback only', async ({ environment, model }) => {
    const entry = spawnEntry('dev/main.ts', { ...environment, HOST: undefined });

    await (await entry.waitUntilListening()).postProof(DEV_PROOF);

    expect(model.calls).toHaveLength(1);
    expect(entry.getOutput()).toContain('listening on 127.0.0.1');
  });

  it('ignores the MODEL_ variables with --fixed-model', async ({ environment }) => {
    const entry = spawnEntry('dev/main.ts', environment, ['--fixed-model']);

    const recipe = await generateRecipe(await entry.waitUntilListening());

    expect(recipe.title).toBe('Veggie Egg Fried Rice');
  });

  it('prints the fix and no stack trace when PostgreSQL is unreachable', async () => {
    const { url, close } = await listenOnLoopback(() => undefined);
    close();

    const entry = spawnEntry('dev/migrate.ts', {
      DATABASE_URL: `postgres://${new URL(url).host}/test`,
    });

    expect(await entry.exitCode).toBe(1);
    expect(entry.getOutput()).toContain('Start PostgreSQL');
    expect(entry.getOutput()).not.toMatch(/^\s+at /m);
  });
});
