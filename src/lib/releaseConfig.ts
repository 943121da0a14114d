import { z } from 'zod';

const httpsUrlSchema = z.url({ protocol: /^https$/, error: 'must be an https:// URL' });
const NAME_ERROR = 'must name the AI provider';

const environmentSchema = z.object({
  EXPO_PUBLIC_API_URL: httpsUrlSchema,
  EXPO_PUBLIC_TERMS_URL: httpsUrlSchema,
  EXPO_PUBLIC_PRIVACY_URL: httpsUrlSchema,
  EXPO_PUBLIC_AI_PROVIDER_NAME: z.string(NAME_ERROR).trim().min(1, NAME_ERROR),
});

/** What the stores require the app to show before a purchase and before an AI request. */
export interface Disclosures {
  termsUrl: string;
  privacyUrl: string;
  aiProviderName: string;
}

/** Validates a production build's environment, and throws an error that lists every problem. */
export function parseReleaseConfig(environment: Record<string, string | undefined>): {
  apiUrl: string;
  disclosures: Disclosures;
} {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) {
    const problems = error.issues.map(({ path, message }) => {
      const name = String(path[0]);
      return `${name} ${message}, received ${JSON.stringify(environment[name])}`;
    });
    throw new Error(`Invalid release configuration:\n${problems.join('\n')}`);
  }
  return {
    apiUrl: data.EXPO_PUBLIC_API_URL.replace(/\/+$/, ''),
    disclosures: {
      termsUrl: data.EXPO_PUBLIC_TERMS_URL,
      privacyUrl: data.EXPO_PUBLIC_PRIVACY_URL,
      aiProviderName: data.EXPO_PUBLIC_AI_PROVIDER_NAME,
    },
  };
}
