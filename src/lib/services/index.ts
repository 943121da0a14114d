import type { ComponentType } from 'react';

import type { AiClient } from '@/lib/api/aiClient';
import type { Locale } from '@/lib/domain/locale';
import type { Disclosures } from '@/lib/releaseConfig';

import type { Billing } from './billing';
import type { DatabaseFile } from './databaseFile';
import type { DatePickerProps } from './datePicker';
import type { Files } from './files';
import type { Location } from './location';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { SettingsStorage } from './settingsStorage';

/** Everything outside the app's own process. An entry point passes one set to `<App>`. */
export interface Services {
  databaseFile: DatabaseFile;
  settingsStorage: SettingsStorage;
  clock: { getNow(): Date };
  /** Returns a random UUID. */
  createId(): string;
  getLocale(): Locale;
  notifications: Notifications;
  network: Network;
  location: Location;
  billing: Billing;
  aiClient: AiClient;
  disclosures: Disclosures;
  files: Files;
  DatePicker: ComponentType<DatePickerProps>;
}
