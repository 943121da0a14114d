import { z } from 'zod';

export const settingsSchema = z.object({
  /** ISO 4217 code. */
  currency: z.string().regex(/^[A-Z]{3}$/),
  locationEnabled: z.boolean(),
  approxRegion: z.string().nullable(),
  notificationsEnabled: z.boolean(),
  installId: z.string(),
  onboarded: z.boolean(),
  aiConsentGiven: z.boolean(),
  lastBackupAt: z.string().nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

export function createDefaultSettings(
  initialValues: Pick<Settings, 'currency' | 'installId'>,
): Settings {
  return {
    ...initialValues,
    locationEnabled: false,
    approxRegion: null,
    notificationsEnabled: true,
    onboarded: false,
    aiConsentGiven: false,
    lastBackupAt: null,
  };
}
