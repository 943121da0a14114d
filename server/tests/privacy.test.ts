import { describe, expect } from 'vitest';
import { expectError, POLL_OPTIONS } from './support/expectations.js';
import { it } from './support/fixtures.js';
import type { GoogleMock } from './support/googleMock.js';
import { buildCompletion, type ModelMock } from './support/modelMock.js';
import { type Client, INSTALL_ID, VALID_PROOF } from './support/requests.js';

/** Short enough for JSON.parse to quote it whole in an error message. */
const MARKER = 'Zq7mark';
const REQUEST_COUNT = 11;
const PRIVATE_VALUES = [
  MARKER,
  INSTALL_ID,
  VALID_PROOF.signedTransaction.slice(0, 40),
  '2000000123456789',
  '127.0.0.1',
  'test-key',
];

/** Puts MARKER in every part of a request, on the success path and on each failure path. */
async function sendMarkedRequests(server: Client, model: ModelMock, google: GoogleMock) {
  await server
    .post('recipe', { allergies: [MARKER] })
    .set('User-Agent', MARKER)
    .query({ MARKER });
  await server.post('prices', { region: MARKER, items: [{ name: MARKER, qty: 1, unit: '' }] });
  await server.postProof(google.addPurchase({}, `valid-${MARKER}`));
  await server.post('recipe', { [MARKER]: true });
  await server.http.post('/v1/recipe').type('json').send(`[${MARKER}]`);
  await server.http.get(`/${MARKER}`);
  await server.postProof({ ...VALID_PROOF, signedTransaction: MARKER });

  google.faults.apiStatus = 500;
  await server.postProof(google.addPurchase({}, MARKER));
  google.close();
  await server.postProof(google.addPurchase({}, MARKER));

  model.respondWith((response) => response.json(buildCompletion({ content: MARKER })));
  await server.post('recipe');
  model.respondWith((response) =>
    response.status(400).json({ error: { message: `Invalid prompt:\n    at ${MARKER}` } }),
  );
  await server.post('recipe');
}

describe('privacy', () => {
  it('keeps request content, proofs and addresses out of the logs', async ({
    server,
    model,
    google,
  }) => {
    await sendMarkedRequests(server, model, google);

    await expect.poll(() => server.logLines, POLL_OPTIONS).toHaveLength(REQUEST_COUNT);
    for (const value of PRIVATE_VALUES) expect(server.logLines.join('')).not.toContain(value);
  });

  it('keeps them out of the database', async ({ server, model, google, database }) => {
    await sendMarkedRequests(server, model, google);
    await server.stop();

    const tables = await Promise.all(
      Object.values(database.sequelize.models).map((table) => table.findAll()),
    );
    expect(tables.flat()).not.toHaveLength(0);
    for (const value of PRIVATE_VALUES) expect(JSON.stringify(tables)).not.toContain(value);
  });

  it("logs a failure's route, status and cause", async ({ server, model }) => {
    model.respondWith((response) => response.sendStatus(401));

    await server.post('recipe');

    await expect
      .poll(() => server.logLines.map((line): unknown => JSON.parse(line)), POLL_OPTIONS)
      .toMatchObject([
        {
          res: { route: '/v1/recipe', statusCode: 502 },
          err: { code: 'modelFailed', cause: { type: 'AuthenticationError', status: 401 } },
        },
      ]);
  });

  it("does not forward the model provider's error message", async ({ server, model }) => {
    model.respondWith((response) => response.status(401).json({ error: { message: MARKER } }));

    expect(expectError(await server.post('recipe'), 502, 'modelFailed')).not.toContain(MARKER);
  });
});
