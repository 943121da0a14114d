import type { Disclosures } from '@/lib/releaseConfig';

/** RFC 2606 reserves example.com for examples. */
export const SAMPLE_DISCLOSURES: Disclosures = {
  termsUrl: 'https://example.com/terms',
  privacyUrl: 'https://example.com/privacy',
  aiProviderName: 'Example AI',
};
