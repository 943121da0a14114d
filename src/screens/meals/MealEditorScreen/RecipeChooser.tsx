import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ListCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { FieldMessage } from '@/components/Field';
import { Column } from '@/components/Layout';
import { QueryView } from '@/components/QueryView';
import { RecipeRow } from '@/components/RecipeRow';
import { SearchField } from '@/components/SearchField';
import type { Recipe } from '@/lib/domain/recipes/recipe';
import { useListRecipesQuery } from '@/store/recipes';

const MAX_RECIPE_COUNT = 20;

export function RecipeChooser({ onChoose }: { onChoose: (recipe: Recipe) => void }) {
  const navigation = useNavigation();
  const [typedText, setTypedText] = useState('');
  const recipesQuery = useListRecipesQuery({ searchText: typedText, limit: MAX_RECIPE_COUNT });

  return (
    <QueryView isInline query={recipesQuery} skeleton={[52, 190]}>
      {({ recipes, searchText, hasMore }) =>
        recipes.length === 0 && searchText === '' ? (
          <EmptyState
            icon="bookmark-outline"
            title="No saved recipes yet"
            message="Write down a family favorite, and plan it any day you like."
            action={{
              label: 'Write a recipe',
              variant: 'secondary',
              onPress: () => navigation.navigate('RecipeEditor'),
            }}
          />
        ) : (
          <Column>
            <SearchField label="Search recipes" value={typedText} onChangeText={setTypedText} />
            {recipes.length === 0 ? (
              <FieldMessage hint="No recipe matches. Try another word, or an ingredient." />
            ) : (
              <ListCard>
                {recipes.map((recipe) => (
                  <RecipeRow key={recipe.id} recipe={recipe} onPress={() => onChoose(recipe)} />
                ))}
              </ListCard>
            )}
            {hasMore && <FieldMessage hint="Search to find the rest of your recipes." />}
          </Column>
        )
      }
    </QueryView>
  );
}
