import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useSettings } from '@/hooks/useSettings';
import { useTheme } from '@/lib/theme';
import { budgetScreens } from '@/screens/budget/routes';
import { coparentingScreens } from '@/screens/coparenting/routes';
import { learnScreens } from '@/screens/learn/routes';
import { mealScreens } from '@/screens/meals/routes';
import { moreScreens } from '@/screens/more/routes';
import { onboardingScreens } from '@/screens/onboarding/routes';
import { premiumScreens } from '@/screens/premium/routes';
import { recipeScreens } from '@/screens/recipes/routes';
import { taskScreens } from '@/screens/tasks/routes';

import { navigationRef, RootStack } from './rootStack';
import { TabNavigator } from './TabNavigator';

// Each screen hosts its own sheets, because an iOS modal covers views outside its own tree.
function renderScreenLayout({ children }: { children: ReactNode }) {
  return <BottomSheetModalProvider>{children}</BottomSheetModalProvider>;
}

export function RootNavigator() {
  const { onboarded } = useSettings();
  const { colors, isDark } = useTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background, card: colors.background },
  };

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <RootStack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
        {onboarded ? (
          <>
            <RootStack.Screen name="Tabs" component={TabNavigator} />
            {budgetScreens}
            {taskScreens}
            {mealScreens}
            {recipeScreens}
            {learnScreens}
            {premiumScreens}
            {coparentingScreens}
            {moreScreens}
          </>
        ) : (
          onboardingScreens
        )}
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
