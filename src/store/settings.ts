import { Mutex } from 'async-mutex';

import {
  getAmountFractionDigits,
  raiseAmountFractionDigits,
} from '@/lib/database/repositories/household';
import { getCurrencyFractionDigits, getDefaultCurrency } from '@/lib/domain/money/currencies';
import { createDefaultSettings, type Settings } from '@/lib/domain/settings';
import { readSettings, writeSettings } from '@/lib/services/settingsStorage';

import { ALL_TAGS, api, createQueryFn, type StoreContext } from './api';

export interface AppSettings extends Settings {
  /** The number of decimals in every stored amount. */
  amountFractionDigits: number;
}

// An update reads, merges and writes one AsyncStorage value, so updates must not interleave.
const settingsMutex = new Mutex();

async function readSettingsOrDefaults(context: StoreContext): Promise<Settings> {
  return (
    (await readSettings(context.settingsStorage)) ??
    createDefaultSettings({
      currency: getDefaultCurrency(context.getLocale()),
      installId: context.createId(),
    })
  );
}

export async function loadSettings(context: StoreContext): Promise<AppSettings> {
  const settings = await readSettingsOrDefaults(context);
  const storedDigits = await getAmountFractionDigits(context.database);
  return {
    ...settings,
    onboarded: settings.onboarded && storedDigits !== null,
    amountFractionDigits: storedDigits ?? getCurrencyFractionDigits(settings.currency),
  };
}

export function saveSettings(context: StoreContext, changes: Partial<Settings>): Promise<void> {
  return settingsMutex.runExclusive(async () => {
    const settings = await readSettingsOrDefaults(context);
    await writeSettings(context.settingsStorage, { ...settings, ...changes });
  });
}

export const settingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getSettings: build.query({
      queryFn: createQueryFn(loadSettings),
      providesTags: ['Settings'],
    }),
    updateSettings: build.mutation({
      queryFn: createQueryFn((context, changes: Partial<Omit<Settings, 'currency'>>) =>
        saveSettings(context, changes),
      ),
      invalidatesTags: ['Settings'],
    }),
    changeCurrency: build.mutation({
      queryFn: createQueryFn(async (context, currency: string) => {
        // Rescaled first: a larger scale is valid under the old currency if the next write fails.
        await raiseAmountFractionDigits(context.database, getCurrencyFractionDigits(currency));
        await saveSettings(context, { currency });
      }),
      invalidatesTags: ALL_TAGS,
    }),
  }),
});

export const { useGetSettingsQuery, useUpdateSettingsMutation, useChangeCurrencyMutation } =
  settingsApi;
