import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import type { DateRange } from '@/lib/domain/dates';
import { formatCount } from '@/lib/domain/text';
import { CATEGORY_APPEARANCES } from '@/lib/theme/appearances';
import { useGetGroceryPlanQuery } from '@/store/groceries';

import { OmittedMealsNote } from '../components/OmittedMealsNote';

export function PlanPreview({ range }: { range: DateRange }) {
  const planQuery = useGetGroceryPlanQuery(range);
  return (
    <QueryView isInline query={planQuery} skeleton={[64]}>
      {({ lines, recipeMealCount, omittedTitles }) => (
        <>
          <ListCard>
            <ListRow
              leading={<IconTile {...CATEGORY_APPEARANCES.groceries} />}
              {...(recipeMealCount === 0
                ? {
                    title: 'No recipes on these days',
                    subtitle: 'Plan one, or start with an empty list',
                  }
                : {
                    title: formatCount(lines.length, 'item'),
                    subtitle: `From ${formatCount(recipeMealCount, 'planned meal')}`,
                  })}
            />
          </ListCard>
          <OmittedMealsNote titles={omittedTitles} />
        </>
      )}
    </QueryView>
  );
}
