import supertest from 'supertest';
import type { EndpointName } from '../../src/model/modelClient.js';
import { appleSigner } from './appleSigner.js';

export const INSTALL_ID = '3f0c2a52-8a0b-4c57-9d0e-1f2a3b4c5d6e';
export const VALID_PROOF = await appleSigner.createProof();
export const DEV_PROOF = { store: 'google', purchaseToken: 'dev-monthly' };

const DEFAULT_FIELDS = {
  recipe: { diet: [], allergies: [], maxPrep: 30, household: 3, mealType: 'dinner' },
  insights: { budget: 200_000, totals: { groceries: 50_000 }, prevTotals: {} },
  prices: {
    region: null,
    currency: 'USD',
    items: [
      { name: 'rice', qty: 500, unit: 'g' },
      { name: 'carrot', qty: 2, unit: '' },
    ],
  },
};

export const ENDPOINT_NAMES = Object.keys(DEFAULT_FIELDS) as EndpointName[];

export function buildEntitlement(proof: object | null) {
  return { premium: true, plan: 'monthly', expiresAt: null, proof };
}

/** Returns a valid request body from a subscriber, with the given fields replaced. */
export function buildBody(endpoint: EndpointName, fields: object = {}) {
  const entitlement = buildEntitlement(VALID_PROOF);
  return { installId: INSTALL_ID, entitlement, ...DEFAULT_FIELDS[endpoint], ...fields };
}

export function createClient(url: string) {
  const http = supertest(url);
  const post = (endpoint: EndpointName, fields?: object) =>
    http.post(`/v1/${endpoint}`).send(buildBody(endpoint, fields));
  const postProof = (proof: object | null, fields?: object) =>
    post('recipe', { entitlement: buildEntitlement(proof), ...fields });
  return { url, http, post, postProof };
}

export type Client = ReturnType<typeof createClient>;
