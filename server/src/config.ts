import { existsSync } from 'node:fs';
import { z } from 'zod';

type Environment = Record<string, string | undefined>;

function createIntegerSchema(minimum: number, maximum: number) {
  return z.coerce.number().int().min(minimum).max(maximum);
}

const requestCountSchema = createIntegerSchema(1, 1_000_000_000);

const serviceAccountSchema = z
  .string()
  .transform((text, context): unknown => {
    try {
      return JSON.parse(text);
    } catch {
      context.addIssue('Invalid input: expected the JSON of a service account key');
      return z.NEVER;
    }
  })
  .pipe(z.object({ client_email: z.email(), private_key: z.string().includes('PRIVATE KEY') }));

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
});

export const modelConfigSchema = z.object({
  MODEL_BASE_URL: z.url({ protocol: /^https?$/ }),
  MODEL_API_KEY: z.string(),
  MODEL_NAME: z.string(),
});

export const serverConfigSchema = databaseConfigSchema.extend({
  HOST: z.string().optional(),
  PORT: createIntegerSchema(0, 65_535).default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TRUSTED_PROXY_COUNT: createIntegerSchema(0, 10).default(0),
  IDENTIFIER_HASH_KEY: z.string().min(32),
  // The app gives up after 20 s, so a later response would never be read.
  REQUEST_TIMEOUT_MS: createIntegerSchema(1, 19_000).default(18_000),
  VERIFICATIONS_PER_MINUTE: requestCountSchema.default(60),
  REQUESTS_PER_MINUTE: requestCountSchema.default(20),
  DAILY_QUOTA: requestCountSchema.default(100),
  SANDBOX_DAILY_QUOTA: requestCountSchema.default(30),
});

const storeConfigSchema = z.object({
  APPLE_BUNDLE_ID: z.string().default('app.nestkeep'),
  GOOGLE_PACKAGE_NAME: z.string().default('app.nestkeep'),
  GOOGLE_SERVICE_ACCOUNT_JSON: serviceAccountSchema.optional(),
  PRODUCT_IDS: z
    .string()
    .default('nestkeep_premium_monthly,nestkeep_premium_yearly')
    .transform((text) => text.split(',').map((productId) => productId.trim())),
});

export const productionConfigSchema = z.object({
  ...serverConfigSchema.shape,
  ...modelConfigSchema.shape,
  ...storeConfigSchema.shape,
});

export type ServerConfig = z.infer<typeof serverConfigSchema>;
export type ModelConfig = z.infer<typeof modelConfigSchema>;
export type StoreConfig = z.infer<typeof storeConfigSchema>;
export type ServiceAccount = z.infer<typeof serviceAccountSchema>;

/** Returns the process's variables and those in ./.env. An empty variable counts as unset. */
export function readEnvironment(): Environment {
  if (existsSync('.env')) process.loadEnvFile();
  return Object.fromEntries(Object.entries(process.env).filter(([, value]) => value));
}

/** Parses `environment`, or names each invalid variable (never its value) and exits. */
export function loadConfig<Config>(schema: z.ZodType<Config>, environment: Environment): Config {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  console.error(`Invalid configuration; see .env.example.\n${z.prettifyError(result.error)}`);
  process.exit(1);
}
