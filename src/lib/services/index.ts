import type { ComponentType } from 'react';

import type { Locale } from '@/lib/domain/locale';

import type { Billing } from './billing';
import type { DatabaseFile } from './databaseFile';
import type { DatePickerProps } from './datePicker';
import type { Files } from './files';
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
  billing: Billing;
  files: Files;
  DatePicker: ComponentType<DatePickerProps>;
}
