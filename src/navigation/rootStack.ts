import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  createNavigationContainerRef,
  type CompositeScreenProps,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { IsoMonth } from '@/lib/domain/dates';
import type { BudgetRoutes } from '@/screens/budget/routes';
import type { CoparentingRoutes } from '@/screens/coparenting/routes';
import type { LearnRoutes } from '@/screens/learn/routes';
import type { MealRoutes } from '@/screens/meals/routes';
import type { MoreRoutes } from '@/screens/more/routes';
import type { PremiumRoutes } from '@/screens/premium/routes';
import type { RecipeRoutes } from '@/screens/recipes/routes';
import type { TaskRoutes } from '@/screens/tasks/routes';

export type TabRoutes = {
  Home: undefined;
  Budget: { month?: IsoMonth } | undefined;
  Tasks: undefined;
  Meals: undefined;
  Learn: undefined;
  More: undefined;
};

export type RootRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
} & BudgetRoutes &
  TaskRoutes &
  MealRoutes &
  RecipeRoutes &
  LearnRoutes &
  PremiumRoutes &
  CoparentingRoutes &
  MoreRoutes;

export type StackScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<RootRoutes>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootRoutes {}
  }
}

export const RootStack = createNativeStackNavigator<RootRoutes>();

/** For navigation from outside a screen, such as a tapped reminder. */
export const navigationRef = createNavigationContainerRef<RootRoutes>();

export const MODAL_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'fullScreenModal',
  animation: 'slide_from_bottom',
};
