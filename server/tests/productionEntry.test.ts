import { describe, expect } from 'vitest';
import { productionConfigSchema } from '../src/config.js';
import { spawnEntry } from './support/entryProcess.js';
import { expectError } from './support/expectations.js';
import { it } from './support/fixtures.js';
import { DEV_PROOF, VALID_PROOF } from './support/requests.js';

describe('the production entry', () => {
  it('names every missing or empty variable and exits with 1', async () => {
    const { exitCode, getOutput } = spawnEntry('src/main.ts', { MODEL_API_KEY: '' });

    expect(await exitCode).toBe(1);
    expect(
      getOutput()
        .match(/(?<=→ at )\w+/g)
        ?.sort(),
    ).toEqual([
      'DATABASE_URL',
      'IDENTIFIER_HASH_KEY',
      'MODEL_API_KEY',
      'MODEL_BASE_URL',
      'MODEL_NAME',
    ]);
  });

  it('has none of the development behavior, whatever NODE_ENV is', async ({
    environment,
    model,
  }) => {
    const entry = spawnEntry('src/main.ts', { ...environment, NODE_ENV: 'development' });
    const server = await entry.waitUntilListening();

    const response = await server.postProof(DEV_PROOF).set('X-Dev-Fault', 'malformed');

    // Without a service account, the token is not sent to Google and cannot be verified.
    expectError(response, 503, 'storeUnavailable');
    expect(model.calls).toHaveLength(0);
  });

  it("trusts only Apple's root certificate", async ({ environment }) => {
    const server = await spawnEntry('src/main.ts', environment).waitUntilListening();

    expectError(await server.postProof(VALID_PROOF), 402, 'premiumRequired');
  });

  it('exits with 0 on SIGTERM', async ({ environment }) => {
    const { child, exitCode, waitUntilListening } = spawnEntry('src/main.ts', environment);
    await (await waitUntilListening()).http.get('/health/ready');

    child.kill('SIGTERM');

    expect(await exitCode).toBe(0);
  });
});

describe('the configuration', () => {
  it.for([
    ['DATABASE_URL', 'mysql://localhost/nestkeep'],
    ['MODEL_BASE_URL', 'localhost:8080'],
    ['IDENTIFIER_HASH_KEY', 'too-short'],
    ['PORT', 'http'],
    ['DAILY_QUOTA', '0'],
    ['REQUEST_TIMEOUT_MS', '20000'],
    ['GOOGLE_SERVICE_ACCOUNT_JSON', './key.json'],
    ['GOOGLE_SERVICE_ACCOUNT_JSON', '{}'],
  ] as const)('rejects %s=%s', ([name, value], { environment }) => {
    const { error } = productionConfigSchema.safeParse({ ...environment, [name]: value });

    expect(error?.issues[0]?.path[0]).toBe(name);
  });
});
