import { openDatabase } from '@/lib/database/openDatabase';
import type { Locale } from '@/lib/domain/locale';
import type { Settings } from '@/lib/domain/settings';
import { saveSettings } from '@/store/settings';
import { seedEntitlement } from '@dev/billing.fake';
import { loadHousehold } from '@dev/households/loadHousehold';
import type { HouseholdName } from '@dev/households/sampleContext';
import { createOptionsStore, type DeveloperOptions } from '@dev/options';

import { TEST_TODAY } from './builders';
import { createTestServices } from './createTestServices';
import { insertTestRows, type RowsByTable } from './sqlite';

export interface TestSetup extends Partial<DeveloperOptions> {
  household?: HouseholdName;
  rows?: RowsByTable;
  settings?: Partial<Settings>;
  locale?: Partial<Locale>;
}

/** Returns stand-in services and a real SQLite database that holds `household` and `rows`. */
export async function createTestContext(setup: TestSetup = {}) {
  const { household = 'empty', rows = {}, settings, locale, ...developerOptions } = setup;
  const options = createOptionsStore({ now: `${TEST_TODAY}T09:00`, ...developerOptions });
  const { services, connection, server } = createTestServices(options, locale);
  const database = await openDatabase(connection);
  const context = { ...services, database };

  await loadHousehold(context, household);
  await seedEntitlement(context, options);
  await insertTestRows(database, rows);
  if (settings) await saveSettings(context, settings);
  return { options, services, database, context, server };
}
