import { useMemo } from 'react';

import { IconTile } from '@/components/IconTile';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { formatAllergyWarning, listAllergyMatches } from '@/lib/domain/recipes/allergyMatches';
import { formatRecipeSummary, type Recipe } from '@/lib/domain/recipes/recipe';
import { useTheme } from '@/lib/theme';
import { palette } from '@/lib/theme/appearances';
import { useListAllergiesQuery } from '@/store/recipePreferences';

interface RecipeRowProps extends Omit<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  recipe: Recipe;
}

/** Shows a warning in place of the summary when `recipe` matches a saved allergy. */
export function RecipeRow({ recipe, ...rowProps }: RecipeRowProps) {
  const { colors } = useTheme();
  const { data: allergies } = useListAllergiesQuery();
  // Memoized because a list rerenders its rows on each keystroke of a search.
  const matches = useMemo(() => listAllergyMatches(recipe, allergies ?? []), [recipe, allergies]);

  return matches.length > 0 ? (
    <ListRow
      title={recipe.title}
      subtitle={formatAllergyWarning(matches)}
      subtitleColor="danger"
      leading={<IconTile icon="warning" color={colors.danger} />}
      {...rowProps}
    />
  ) : (
    <ListRow
      title={recipe.title}
      subtitle={formatRecipeSummary(recipe)}
      leading={<IconTile icon="restaurant" color={palette.orange} />}
      {...rowProps}
    />
  );
}
