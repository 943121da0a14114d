import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useEntitlementSync } from '@/effects/useEntitlementSync';
import { useReminderSync } from '@/effects/useReminderSync';
import { BudgetScreen } from '@/screens/budget/BudgetScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { LearnScreen } from '@/screens/learn/LearnScreen';
import { MealsScreen } from '@/screens/meals/MealsScreen';
import { MoreScreen } from '@/screens/more/MoreScreen';
import { TasksScreen } from '@/screens/tasks/TasksScreen';

import type { TabRoutes } from './rootStack';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

/** A component of its own, so that the effects' state changes do not render the navigator. */
function BackgroundEffects() {
  useReminderSync();
  useEntitlementSync();
  return null;
}

export function TabNavigator() {
  return (
    <>
      <BackgroundEffects />
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen name="Budget" component={BudgetScreen} />
        <Tab.Screen name="Tasks" component={TasksScreen} />
        <Tab.Screen name="Meals" component={MealsScreen} />
        <Tab.Screen name="Learn" component={LearnScreen} />
        <Tab.Screen name="More" component={MoreScreen} />
      </Tab.Navigator>
    </>
  );
}
