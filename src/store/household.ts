import { eraseDatabase } from '@/lib/database/eraseDatabase';
import { saveMonthBudget } from '@/lib/database/repositories/budgets';
import { createHousehold, raiseAmountFractionDigits } from '@/lib/database/repositories/household';
import { runInTransaction } from '@/lib/database/transaction';
import { getLocalDate, getMonth } from '@/lib/domain/dates';
import { getCurrencyFractionDigits } from '@/lib/domain/money/currencies';
import { removeSettings } from '@/lib/services/settingsStorage';

import { ALL_TAGS, api, createQueryFn, type StoreContext } from './api';
import { loadSettings, saveSettings, settingsApi } from './settings';

async function completeOnboarding(context: StoreContext, budgetAmount: number | null) {
  const { currency, amountFractionDigits } = await loadSettings(context);
  await runInTransaction(context.database, async (transaction) => {
    await createHousehold(transaction, { selfId: context.createId(), amountFractionDigits });
    if (budgetAmount !== null) {
      const month = getMonth(getLocalDate(context.clock.getNow()));
      await saveMonthBudget(transaction, { id: context.createId(), month, amount: budgetAmount });
    }
    // Applies when the database outlived the settings and was written under another currency.
    await raiseAmountFractionDigits(transaction, getCurrencyFractionDigits(currency));
  });
  await saveSettings(context, { currency, onboarded: true });
}

export async function deleteAllData(context: StoreContext): Promise<void> {
  await context.files.deleteExportedFiles();
  await eraseDatabase(context.database);
  // After the tasks are gone, so that a concurrent reminder sync has nothing to schedule.
  await context.notifications.cancelAll();
  await removeSettings(context.settingsStorage);
}

const householdApi = api.injectEndpoints({
  endpoints: (build) => ({
    completeOnboarding: build.mutation({
      queryFn: createQueryFn(completeOnboarding),
      invalidatesTags: ALL_TAGS,
    }),
    deleteAllData: build.mutation<void, void>({
      queryFn: createQueryFn(deleteAllData),
      async onQueryStarted(_argument, { dispatch, queryFulfilled }) {
        await Promise.allSettled([queryFulfilled]);
        // Settings reload first, so first run replaces the screens before their data disappears.
        const { initiate } = settingsApi.endpoints.getSettings;
        await dispatch(initiate(undefined, { forceRefetch: true, subscribe: false }));
        dispatch(api.util.invalidateTags([...ALL_TAGS]));
      },
    }),
  }),
});

export const { useCompleteOnboardingMutation, useDeleteAllDataMutation } = householdApi;
