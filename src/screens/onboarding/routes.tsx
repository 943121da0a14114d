import { RootStack } from '@/navigation/rootStack';
import { CurrencyScreen } from '@/screens/more/CurrencyScreen';

import { OnboardingScreen } from './OnboardingScreen';

export const onboardingScreens = (
  <>
    <RootStack.Screen name="Onboarding" component={OnboardingScreen} />
    <RootStack.Screen name="Currency" component={CurrencyScreen} />
  </>
);
