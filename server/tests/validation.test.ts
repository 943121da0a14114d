import { gzipSync } from 'node:zlib';
import { describe, expect } from 'vitest';
import { expectError } from './support/expectations.js';
import { it } from './support/fixtures.js';
import { buildBody } from './support/requests.js';

const ITEM = { name: 'rice', qty: 1, unit: '' };

describe('request validation', () => {
  it.for([
    ['recipe', 'installId', { installId: 'not-a-uuid' }],
    ['recipe', 'diet', { diet: Array<string>(31).fill('vegan') }],
    ['recipe', 'diet[0]', { diet: ['a'.repeat(61)] }],
    ['recipe', 'allergies', { allergies: Array<string>(41).fill('egg') }],
    ['recipe', 'allergies[0]', { allergies: [' '] }],
    ['recipe', 'maxPrep', { maxPrep: 4 }],
    ['recipe', 'maxPrep', { maxPrep: 241 }],
    ['recipe', 'household', { household: 13 }],
    ['recipe', 'household', { household: 2.5 }],
    ['recipe', 'mealType', { mealType: undefined }],
    ['recipe', 'childName', { childName: 'Mia' }],
    ['recipe', 'entitlement.proof', { entitlement: { premium: true, proof: { store: 'dev' } } }],
    ['insights', 'budget', { budget: 0 }],
    ['insights', 'totals.kids', { totals: { kids: 12.5 } }],
    ['insights', 'prevTotals.kids', { prevTotals: { kids: -1 } }],
    ['insights', 'vacation', { totals: { vacation: 100 } }],
    ['prices', 'currency', { currency: 'usd' }],
    ['prices', 'currency', { currency: 'ZZZ' }],
    ['prices', 'region', { region: { latitude: 40, longitude: -83 } }],
    ['prices', 'items', { items: [] }],
    ['prices', 'items', { items: Array<object>(151).fill(ITEM) }],
    ['prices', 'items[0].name', { items: [{ ...ITEM, name: 'a'.repeat(101) }] }],
  ] as const)(
    'returns 400 from /v1/%s that names %s',
    async ([endpoint, path, fields], { server }) => {
      const message = expectError(await server.post(endpoint, fields), 400, 'invalidRequest');

      expect(message).toContain(path);
    },
  );

  it('accepts a recipe request at every limit', async ({ server }) => {
    const term = 'é'.repeat(60);
    const lists = { diet: Array<string>(30).fill(term), allergies: Array<string>(40).fill(term) };

    const response = await server.post('recipe', { ...lists, maxPrep: 240 });

    expect(response.status).toBe(200);
  });

  it('reports at most five issues', async ({ server }) => {
    const response = await server.post('prices', { items: Array<null>(150).fill(null) });

    expect(expectError(response, 400, 'invalidRequest').split('; ')).toHaveLength(5);
  });

  it('does not count an invalid request against the quota', async ({ startInstance }) => {
    const server = await startInstance({ DAILY_QUOTA: '1' });

    await server.post('recipe', { household: 0 });

    expect((await server.post('recipe')).status).toBe(200);
  });
});

describe('body parsing', () => {
  it.for([
    ['truncated JSON', 'application/json', '{"diet": ['],
    ['a JSON primitive', 'application/json', 'null'],
    ['another media type', 'text/plain', '{}'],
    ['another charset', 'application/json; charset=latin1', '{}'],
  ] as const)('returns 400 for %s', async ([, contentType, text], { server }) => {
    const response = await server.http.post('/v1/recipe').type(contentType).send(text);

    expectError(response, 400, 'invalidJson');
  });

  it('returns 400 without a body', async ({ server }) => {
    expectError(await server.http.post('/v1/recipe'), 400, 'invalidJson');
  });

  it('returns 400 for a compressed body', async ({ server }) => {
    const response = await fetch(`${server.url}/v1/recipe`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' },
      body: gzipSync(JSON.stringify(buildBody('recipe'))),
    });

    expect(await response.json()).toMatchObject({ error: { code: 'invalidJson' } });
  });

  it('returns 413 for a body above 128 KiB', async ({ server }) => {
    const response = await server.post('recipe', { diet: ['a'.repeat(128 * 1024)] });

    expect(expectError(response, 413, 'bodyTooLarge')).toContain('131072 bytes');
  });
});

describe('routing', () => {
  it.for(['/v1/recipe', '/v2/unknown', '/%E0%A4%A'])(
    'returns 404 for GET %s',
    async (path, { server }) => {
      expectError(await server.http.get(path), 404, 'notFound');
    },
  );

  it('allows no cross-origin access', async ({ server }) => {
    const response = await server.post('recipe').set('Origin', 'http://localhost:8081');

    expect(response.headers).not.toHaveProperty('access-control-allow-origin');
  });
});
