import { createHousehold } from '@/lib/database/repositories/household';
import { insertChild } from '@/lib/database/repositories/people';
import { deleteAllRows } from '@/lib/database/tables';
import { runInTransaction } from '@/lib/database/transaction';
import { addMonths, getLocalDate, getMonth } from '@/lib/domain/dates';
import { createDefaultSettings } from '@/lib/domain/settings';
import { removeSettings, writeSettings } from '@/lib/services/settingsStorage';
import type { StoreContext } from '@/store/api';

import { insertBudgetRecords } from './budgetRecords';
import { insertCoparentingRecords } from './coparentingRecords';
import { insertMealRecords } from './mealRecords';
import { insertRecipeRecords } from './recipeRecords';
import type { HouseholdName, SampleContext } from './sampleContext';
import { insertTaskRecords } from './taskRecords';

const SELF_ID = 'self';

const RECORD_INSERTERS = [
  insertBudgetRecords,
  insertTaskRecords,
  insertRecipeRecords,
  insertMealRecords,
  insertCoparentingRecords,
];

type LoadContext = Pick<StoreContext, 'database' | 'settingsStorage' | 'clock' | 'createId'>;

/** The Park-Miller generator. */
function createRandomSequence(): () => number {
  const modulus = 2 ** 31 - 1;
  let state = 20270115;
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}

async function deleteOlderHistory({ database, today }: Pick<SampleContext, 'database' | 'today'>) {
  const firstMonth = addMonths(getMonth(today), -1);
  await database.deleteFrom('monthBudget').where('month', '<', firstMonth).execute();
  await database.deleteFrom('expense').where('date', '<', firstMonth).execute();
  await database.deleteFrom('mealEntry').where('date', '<', firstMonth).execute();
  await database.deleteFrom('completion').where('occurrenceDate', '<', firstMonth).execute();
}

async function insertFamilyRecords(context: Omit<SampleContext, 'getRandom'>) {
  const { database, name, childIds } = context;
  const firstName = name === 'stress' ? 'Wilhelmina-Josephine Alexandra' : 'Mia';
  await insertChild(database, { id: childIds[0], name: firstName });
  await insertChild(database, { id: childIds[1], name: 'Leo' });
  for (const insertRecords of RECORD_INSERTERS) {
    await insertRecords({ ...context, getRandom: createRandomSequence() });
  }
  if (name === 'oneMonth') await deleteOlderHistory(context);
}

/** Replaces all stored data with a sample household whose dates are relative to the clock. */
export async function loadHousehold(context: LoadContext, name: HouseholdName): Promise<void> {
  const { settingsStorage, clock, createId } = context;
  await runInTransaction(context.database, async (database) => {
    await deleteAllRows(database);
    if (name === 'firstRun') return;
    await createHousehold(database, { selfId: SELF_ID, amountFractionDigits: 2 });
    if (name === 'empty') return;
    const today = getLocalDate(clock.getNow());
    const childIds = ['firstChild', 'secondChild'] as const;
    await insertFamilyRecords({ database, name, today, createId, selfId: SELF_ID, childIds });
  });

  if (name === 'firstRun') return removeSettings(settingsStorage);
  const settings = createDefaultSettings({ currency: 'USD', installId: createId() });
  await writeSettings(settingsStorage, { ...settings, onboarded: true });
}
