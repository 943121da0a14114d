import type { Person } from '@/lib/domain/people';
import { MODAL_OPTIONS, RootStack } from '@/navigation/rootStack';

import { ChildEditorScreen } from './ChildEditorScreen';
import { CurrencyScreen } from './CurrencyScreen';
import { ExpenseExportScreen } from './ExpenseExportScreen';
import { HouseholdScreen } from './HouseholdScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { SettingsScreen } from './SettingsScreen';

export type MoreRoutes = {
  Household: undefined;
  ChildEditor: { child: Person } | undefined;
  Settings: undefined;
  Currency: undefined;
  ExpenseExport: undefined;
  Privacy: undefined;
};

export const moreScreens = (
  <>
    <RootStack.Screen name="Household" component={HouseholdScreen} />
    <RootStack.Screen name="ChildEditor" component={ChildEditorScreen} options={MODAL_OPTIONS} />
    <RootStack.Screen name="Settings" component={SettingsScreen} />
    <RootStack.Screen name="Currency" component={CurrencyScreen} />
    <RootStack.Screen name="ExpenseExport" component={ExpenseExportScreen} />
    <RootStack.Screen name="Privacy" component={PrivacyScreen} />
  </>
);
