import { ListCard } from '@/components/Card';
import { TabHeader } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { useOpenPremiumScreen } from '@/hooks/usePremium';
import type { TabScreenProps } from '@/navigation/rootStack';

import { CopyWeekCard } from './CopyWeekCard';
import { MealCalendar } from './MealCalendar';
import { NextDinnersSection } from './NextDinnersSection';

export function MealsScreen({ navigation }: TabScreenProps<'Meals'>) {
  const openPremiumScreen = useOpenPremiumScreen();
  const actions = (
    <>
      <IconButton
        icon="bookmark-outline"
        label="Saved recipes"
        onPress={() => navigation.navigate('SavedRecipes')}
      />
      <IconButton
        icon="cart-outline"
        label="Grocery list"
        onPress={() => navigation.navigate('GroceryList')}
      />
    </>
  );

  return (
    <Screen header={<TabHeader title="Meals" actions={actions} />}>
      <ScrollContent>
        <MealCalendar onPressDay={(date) => navigation.navigate('MealDay', { date })} />
        <ListCard>
          <ListRow
            title="Generate a recipe"
            aria-label="Generate a recipe"
            subtitle="Fits your time, diet and allergies"
            leading={<IconTile icon="sparkles" />}
            hasChevron
            onPress={() => openPremiumScreen('RecipeGenerator')}
          />
        </ListCard>
        <NextDinnersSection />
        <CopyWeekCard />
      </ScrollContent>
    </Screen>
  );
}
