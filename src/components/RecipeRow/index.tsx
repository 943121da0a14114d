import { IconTile } from '@/components/IconTile';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { formatRecipeSummary, type Recipe } from '@/lib/domain/recipes/recipe';
import { palette } from '@/lib/theme/appearances';

interface RecipeRowProps extends Omit<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  recipe: Recipe;
}

export function RecipeRow({ recipe, ...rowProps }: RecipeRowProps) {
  return (
    <ListRow
      title={recipe.title}
      subtitle={formatRecipeSummary(recipe)}
      leading={<IconTile icon="restaurant" color={palette.orange} />}
      {...rowProps}
    />
  );
}
