import { useState } from 'react';

import { ListCard } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { useToday } from '@/hooks/useClock';
import { useInlineAction } from '@/hooks/useInlineAction';
import { useToast } from '@/hooks/useToast';
import { addDays, type IsoDate } from '@/lib/domain/dates';
import { formatCount } from '@/lib/domain/text';
import { playConfirmationHaptic } from '@/lib/haptics';
import { palette } from '@/lib/theme/appearances';
import { useCopyPreviousWeekMutation, useDeleteMealsMutation } from '@/store/meals';

export function CopyWeekCard() {
  const today = useToday();
  const showToast = useToast();
  const [isChoosing, setIsChoosing] = useState(false);
  const [copyPreviousWeek] = useCopyPreviousWeekMutation();
  const [deleteMeals] = useDeleteMealsMutation();
  const undoing = useInlineAction((mealIds: string[]) => deleteMeals(mealIds).unwrap());

  async function fillWeek(date: IsoDate) {
    const { sourceMealCount, copyIds } = await copyPreviousWeek(date).unwrap();
    setIsChoosing(false);
    if (sourceMealCount === 0) return showToast({ message: 'That week has no meals to copy.' });
    if (copyIds.length === 0) return showToast({ message: 'Those slots are already planned.' });
    playConfirmationHaptic();
    showToast({
      message: `Copied ${formatCount(copyIds.length, 'meal')}`,
      action: { label: 'Undo', onPress: () => void undoing.run(copyIds) },
    });
  }

  return (
    <>
      <ListCard>
        <ListRow
          title="Copy last week"
          aria-label="Copy last week"
          subtitle="Fills this week’s empty slots"
          leading={<IconTile icon="copy" color={palette.teal} />}
          hasChevron
          onPress={() => setIsChoosing(true)}
        />
      </ListCard>
      {isChoosing && (
        <ConfirmSheet
          title="Copy a week of meals"
          message="Meals go into the same empty slots, Monday to Sunday. Nothing you’ve planned is replaced."
          choices={[
            { label: 'Last week into this week', onChoose: () => fillWeek(today) },
            {
              label: 'This week into next week',
              variant: 'secondary',
              onChoose: () => fillWeek(addDays(today, 7)),
            },
          ]}
          onCancel={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
