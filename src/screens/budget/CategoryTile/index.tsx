import { IconTile } from '@/components/IconTile';
import type { CategoryId } from '@/lib/domain/categories';
import { CATEGORY_APPEARANCES } from '@/lib/theme/appearances';

export function CategoryTile({ categoryId, size }: { categoryId: CategoryId; size?: number }) {
  return <IconTile {...CATEGORY_APPEARANCES[categoryId]} size={size} />;
}
