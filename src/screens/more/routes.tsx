import type { Person } from '@/lib/domain/people';
import { MODAL_OPTIONS, RootStack } from '@/navigation/rootStack';

import { ChildEditorScreen } from './ChildEditorScreen';
import { HouseholdScreen } from './HouseholdScreen';
import { SettingsScreen } from './SettingsScreen';

export type MoreRoutes = {
  Household: undefined;
  ChildEditor: { child: Person } | undefined;
  Settings: undefined;
  Privacy: undefined;
};

export const moreScreens = (
  <>
    <RootStack.Screen name="Household" component={HouseholdScreen} />
    <RootStack.Screen name="ChildEditor" component={ChildEditorScreen} options={MODAL_OPTIONS} />
    <RootStack.Screen name="Settings" component={SettingsScreen} />
  </>
);
