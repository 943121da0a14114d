import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { EditorScreen } from '@/components/EditorScreen';
import { Text } from '@/components/Text';
import { useEditor } from '@/hooks/useEditor';
import { useDateFormatter, useMoney } from '@/hooks/useSettings';
import { createCapsSchema, type CapAmounts } from '@/lib/domain/budget/categoryCaps';
import { getCategoryTotal, type MonthOverview } from '@/lib/domain/budget/monthSummary';
import { CATEGORY_IDS, type CategoryId } from '@/lib/domain/categories';
import { useSaveCapsMutation } from '@/store/budgets';

import { CapField } from './CapField';

export function CapsForm({ title, overview }: { title: string; overview: MonthOverview }) {
  const { month, latestCaps } = overview;
  const { amountFormat, formatAmountInput } = useMoney();
  const { formatDate } = useDateFormatter();
  const [saveCaps] = useSaveCapsMutation();

  function formatInputs(amounts: CapAmounts) {
    const entries = CATEGORY_IDS.map((categoryId) => {
      const amount = amounts[categoryId];
      return [categoryId, amount ? formatAmountInput(amount) : ''];
    });
    return Object.fromEntries(entries) as Record<CategoryId, string>;
  }

  const editor = useEditor({
    schema: createCapsSchema(amountFormat),
    defaultValues: { amounts: formatInputs(latestCaps?.month === month ? latestCaps.amounts : {}) },
    save: ({ amounts }) => saveCaps({ month, amounts }).unwrap(),
  });
  const { control, setValue } = editor.form;

  return (
    <EditorScreen title={title} editor={editor} saveLabel="Save caps">
      <Text color="textSecondary" isCentered>
        Set a limit for any category. Budget flags it in red if you go over.
      </Text>
      {latestCaps && latestCaps.month !== month && (
        <Button
          variant="secondary"
          icon="copy-outline"
          label={`Copy from ${formatDate(latestCaps.month, 'month')}`}
          onPress={() =>
            setValue('amounts', formatInputs(latestCaps.amounts), {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      )}
      <ListCard>
        {CATEGORY_IDS.map((categoryId) => (
          <CapField
            key={categoryId}
            control={control}
            categoryId={categoryId}
            spent={getCategoryTotal(overview, categoryId).amount}
          />
        ))}
      </ListCard>
    </EditorScreen>
  );
}
