import { useState } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { GroupedList } from '@/components/GroupedList';
import { StackHeader } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { Column } from '@/components/Layout';
import { QueryView } from '@/components/QueryView';
import { RecipeRow } from '@/components/RecipeRow';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SearchField } from '@/components/SearchField';
import { useOpenPremiumScreen } from '@/hooks/usePremium';
import type { StackScreenProps } from '@/navigation/rootStack';
import { useListRecipesQuery } from '@/store/recipes';

import { AllergiesCard } from '../components/AllergiesCard';

const PAGE_SIZE = 40;

export function SavedRecipesScreen({ navigation }: StackScreenProps<'SavedRecipes'>) {
  const openPremiumScreen = useOpenPremiumScreen();
  const [search, setSearch] = useState({ searchText: '', limit: PAGE_SIZE });
  const recipesQuery = useListRecipesQuery(search);
  const hasNoRecipes =
    recipesQuery.data?.searchText === '' && recipesQuery.data.recipes.length === 0;
  const openEditor = () => navigation.navigate('RecipeEditor');
  const openGenerator = () => openPremiumScreen('RecipeGenerator');

  if (hasNoRecipes) {
    return (
      <Screen header={<StackHeader title="Saved recipes" />}>
        <ScrollContent>
          <AllergiesCard />
          <EmptyState
            icon="restaurant-outline"
            title="Keep your family’s favorites"
            message="Write a recipe down once, then add it to any day’s plan."
            action={{ icon: 'add', label: 'Write a recipe', onPress: openEditor }}
          >
            <Button
              variant="link"
              icon="sparkles"
              label="Generate a recipe"
              onPress={openGenerator}
            />
          </EmptyState>
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <StackHeader
          title="Saved recipes"
          actions={
            <IconButton icon="sparkles-outline" label="Generate a recipe" onPress={openGenerator} />
          }
        />
      }
      floatingButton={{ label: 'Recipe', 'aria-label': 'Write a recipe', onPress: openEditor }}
    >
      <QueryView query={recipesQuery} skeleton={[52, 64, 380]}>
        {({ recipes, hasMore, searchText }) => (
          <GroupedList
            groups={[{ key: 'recipes', items: recipes }]}
            getItemKey={(recipe) => recipe.id}
            renderItem={(recipe) => (
              <RecipeRow
                recipe={recipe}
                hasChevron
                onPress={() => navigation.navigate('RecipeDetail', { recipeId: recipe.id })}
              />
            )}
            onEndReached={() =>
              hasMore && setSearch({ ...search, limit: recipes.length + PAGE_SIZE })
            }
            ListHeaderComponent={
              <Column>
                <SearchField
                  label="Search recipes"
                  placeholder="Name or ingredient"
                  value={search.searchText}
                  onChangeText={(text) => setSearch({ searchText: text, limit: PAGE_SIZE })}
                />
                {searchText === '' && <AllergiesCard />}
              </Column>
            }
            ListEmptyComponent={
              <EmptyState
                icon="search-outline"
                title="No recipes match"
                message="Try another name, ingredient or tag."
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
