import { settingsSchema, type Settings } from '@/lib/domain/settings';

const SETTINGS_KEY = 'nestkeep.settings';

/** The part of AsyncStorage that the app uses. */
export interface SettingsStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export async function readSettings(storage: SettingsStorage): Promise<Settings | null> {
  const json = await storage.getItem(SETTINGS_KEY);
  return json === null ? null : settingsSchema.parse(JSON.parse(json));
}

export function writeSettings(storage: SettingsStorage, settings: Settings): Promise<void> {
  return storage.setItem(SETTINGS_KEY, JSON.stringify(settings));
}

export function removeSettings(storage: SettingsStorage): Promise<void> {
  return storage.removeItem(SETTINGS_KEY);
}
