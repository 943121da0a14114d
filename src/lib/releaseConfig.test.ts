import { parseReleaseConfig } from './releaseConfig';

const environment = {
  EXPO_PUBLIC_API_URL: 'https://api.example.com/',
  EXPO_PUBLIC_TERMS_URL: 'https://example.com/terms',
  EXPO_PUBLIC_PRIVACY_URL: 'https://example.com/privacy',
  EXPO_PUBLIC_AI_PROVIDER_NAME: 'Example AI',
};

it('returns the API URL without its trailing slash, and the disclosures', () => {
  expect(parseReleaseConfig(environment)).toEqual({
    apiUrl: 'https://api.example.com',
    disclosures: {
      termsUrl: 'https://example.com/terms',
      privacyUrl: 'https://example.com/privacy',
      aiProviderName: 'Example AI',
    },
  });
});

it.each(['http://api.example.com', 'api.example.com', ''])('rejects the API URL "%s"', (url) => {
  expect(() => parseReleaseConfig({ ...environment, EXPO_PUBLIC_API_URL: url })).toThrow(
    `EXPO_PUBLIC_API_URL must be an https:// URL, received "${url}"`,
  );
});

it.each(Object.keys(environment))('names %s when nothing is set', (name) => {
  expect(() => parseReleaseConfig({})).toThrow(name);
});
