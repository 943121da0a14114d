import { randomUUID } from 'node:crypto';

import BetterSqlite3 from 'better-sqlite3';

import { createAiClient } from '@/lib/api/aiClient';
import type { Locale } from '@/lib/domain/locale';
import type { Services } from '@/lib/services';
import type { Files, PickedFile, TextFile } from '@/lib/services/files';
import type { SettingsStorage } from '@/lib/services/settingsStorage';
import { createFakeBilling } from '@dev/billing.fake';
import { createFakeClock } from '@dev/clock.fake';
import { addDatabaseFaults } from '@dev/databaseFaults';
import { SAMPLE_DISCLOSURES } from '@dev/disclosures';
import { createFakeLocation } from '@dev/location.fake';
import { createFakeNetwork } from '@dev/network.fake';
import { createFakeNotifications } from '@dev/notifications.fake';
import type { OptionsStore } from '@dev/options';
import { TextDatePicker } from '@dev/TextDatePicker';

import { createFakeServer } from './fakeServer';
import { adaptBetterSqlite } from './sqlite';

const US_LOCALE: Locale = {
  languageTag: 'en-US',
  regionCode: 'US',
  currencyCode: 'USD',
  firstWeekday: 0,
  uses24HourClock: false,
};

function createMemoryStorage(): SettingsStorage {
  const valuesByKey = new Map<string, string>();
  return {
    getItem: async (key) => valuesByKey.get(key) ?? null,
    setItem: async (key, value) => void valuesByKey.set(key, value),
    removeItem: async (key) => void valuesByKey.delete(key),
  };
}

function createMemoryFiles() {
  const sharedFiles: TextFile[] = [];
  let nextPickedFile: PickedFile | null = null;
  const share = async (file: TextFile) => void sharedFiles.push(file);
  const files: Files = {
    shareMessage: (text) => share({ fileName: '', mimeType: 'text/plain', text }),
    shareTextFile: share,
    sharePdf: ({ fileName, html }) => share({ fileName, mimeType: 'application/pdf', text: html }),
    shareExistingFile: (uri) => share({ fileName: uri, mimeType: '', text: '' }),
    pickFile: async () => nextPickedFile,
    deleteExportedFiles: async () => void sharedFiles.splice(0),
  };
  return {
    ...files,
    sharedFiles,
    setPickedText(text: string, byteCount = text.length) {
      nextPickedFile = { byteCount, readText: async () => text };
    },
  };
}

export function createTestServices(options: OptionsStore, locale: Partial<Locale> = {}) {
  const sqlite = new BetterSqlite3(':memory:');
  // Closing is ignored, so that the test and the app share one in-memory database.
  const connection = { ...adaptBetterSqlite(sqlite), close: () => Promise.resolve() };
  const databaseFile = { open: async () => connection, getUri: () => 'file:///nestkeep.db' };

  const clock = createFakeClock(options);
  const network = createFakeNetwork(options);
  const server = createFakeServer(options);

  const services = {
    databaseFile: addDatabaseFaults(databaseFile, options),
    settingsStorage: createMemoryStorage(),
    clock,
    createId: randomUUID,
    getLocale: () => ({ ...US_LOCALE, ...locale }),
    notifications: createFakeNotifications(options),
    network,
    location: createFakeLocation(options),
    billing: createFakeBilling(options, { clock, createId: randomUUID }),
    aiClient: createAiClient({ baseUrl: 'https://api.test', fetch: server.fetch, network }),
    disclosures: SAMPLE_DISCLOSURES,
    files: createMemoryFiles(),
    DatePicker: TextDatePicker,
  } satisfies Services;
  return { services, connection, server };
}
