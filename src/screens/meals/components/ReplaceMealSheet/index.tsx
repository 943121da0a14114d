import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useDateFormatter } from '@/hooks/useSettings';
import type { Meal } from '@/lib/domain/meals/meal';

interface ReplaceMealSheetProps {
  meal: Meal;
  onReplace: () => void;
  onCancel: () => void;
}

export function ReplaceMealSheet({ meal, onReplace, onCancel }: ReplaceMealSheetProps) {
  const { formatDate } = useDateFormatter();
  return (
    <ConfirmSheet
      title={`Replace this ${meal.slot}?`}
      message={`“${meal.title}” is already planned for ${formatDate(meal.date, 'long')}.`}
      choices={[{ label: 'Replace', onChoose: onReplace }]}
      cancelLabel="Keep it"
      onCancel={onCancel}
    />
  );
}
