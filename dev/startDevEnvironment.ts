import AsyncStorage from '@react-native-async-storage/async-storage';

import { openDatabase } from '@/lib/database/openDatabase';
import type { Services } from '@/lib/services';
import { deviceDatabaseFile } from '@/lib/services/databaseFile';
import { navigationRef } from '@/navigation/rootStack';

import { seedEntitlement } from './billing.fake';
import { createDevServices } from './createDevServices';
import { loadHousehold } from './households/loadHousehold';
import { createOptionsStore, OPTIONS_STORAGE_KEY, type OptionsStore } from './options';

export interface DevEnvironment {
  options: OptionsStore;
  services: Services;
  navigationRef: typeof navigationRef;
}

declare global {
  /** Read by browser flows and benchmarks. */
  var nestkeepDev: DevEnvironment;
}

/** Restores the developer options, creates the services and loads a pending sample household. */
export async function startDevEnvironment(): Promise<DevEnvironment> {
  const storedOptions = await AsyncStorage.getItem(OPTIONS_STORAGE_KEY);
  const options = createOptionsStore(JSON.parse(storedOptions ?? '{}'));
  options.subscribe(() => AsyncStorage.setItem(OPTIONS_STORAGE_KEY, JSON.stringify(options.get())));
  const services = createDevServices(options);

  const { pendingHousehold } = options.get();
  if (pendingHousehold) {
    const database = await openDatabase(await deviceDatabaseFile.open());
    await loadHousehold({ ...services, database }, pendingHousehold);
    await seedEntitlement({ ...services, database }, options);
    await database.destroy();
    options.update({ pendingHousehold: null });
  }

  globalThis.nestkeepDev = { options, services, navigationRef };
  return globalThis.nestkeepDev;
}
