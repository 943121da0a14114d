import { openDatabase } from '@/lib/database/openDatabase';
import type { Services } from '@/lib/services';
import { api } from '@/store/api';
import { createStore, type Store } from '@/store/createStore';
import { settingsApi } from '@/store/settings';

export interface Session {
  store: Store;
  close(): Promise<void>;
}

/** Opens and migrates the database, and returns a store that already holds the settings. */
export async function startSession(services: Services): Promise<Session> {
  const database = await openDatabase(await services.databaseFile.open());
  const store = createStore({ ...services, database });

  async function close() {
    store.dispatch(api.util.resetApiState());
    await database.destroy();
  }

  try {
    await store.dispatch(settingsApi.endpoints.getSettings.initiate()).unwrap();
    return { store, close };
  } catch (error) {
    await close();
    throw error;
  }
}
