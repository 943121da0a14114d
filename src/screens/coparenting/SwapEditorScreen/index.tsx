import { useController } from 'react-hook-form';

import { ChoiceField } from '@/components/ChoiceField';
import { DateField } from '@/components/DateField';
import { EditorScreen } from '@/components/EditorScreen';
import { FieldMessage } from '@/components/Field';
import { Column, Row } from '@/components/Layout';
import { useEditor } from '@/hooks/useEditor';
import { useDateFormatter } from '@/hooks/useSettings';
import { applySwap, nightSwapSchema } from '@/lib/domain/coparenting/swaps';
import { addDays, countDaysBetween, getMonth, type IsoDate } from '@/lib/domain/dates';
import { formatCount } from '@/lib/domain/text';
import type { StackScreenProps } from '@/navigation/rootStack';
import { useSwapNightsMutation } from '@/store/parentingSchedule';

import { SchedulePreview } from '../SchedulePreview';

export function SwapEditorScreen({ route }: StackScreenProps<'SwapEditor'>) {
  const { coparent, initialSwap, minimumDate } = route.params;
  const { formatDate } = useDateFormatter();
  const [swapNights] = useSwapNightsMutation();
  const editor = useEditor({
    schema: nightSwapSchema,
    defaultValues: initialSwap,
    save: (swap) => swapNights(swap).unwrap(),
  });
  const { control } = editor.form;
  const { field: assignment } = useController({ control, name: 'assignment' });
  const { field: fromDate } = useController({ control, name: 'fromDate' });
  const { field: toDate, fieldState: toDateState } = useController({ control, name: 'toDate' });

  function changeFromDate(date: IsoDate) {
    fromDate.onChange(date);
    if (date > toDate.value) toDate.onChange(date);
  }

  const swap = { fromDate: fromDate.value, toDate: toDate.value, assignment: assignment.value };
  const firstMonth = getMonth(swap.fromDate);
  const nights = formatCount(countDaysBetween(fromDate.value, toDate.value) + 1, 'night');
  const finalMorning = formatDate(addDays(toDate.value, 1), 'long');

  return (
    <EditorScreen title="Swap nights" editor={editor} saveLabel="Save swap">
      <ChoiceField
        label="The kids stay with"
        options={[
          { value: 'home', label: 'Me' },
          { value: 'away', label: coparent.name },
          { value: 'pattern', label: 'Usual pattern' },
        ]}
        value={assignment.value}
        onChange={assignment.onChange}
      />
      <Column gap="sm">
        <Row wraps>
          <DateField
            label="First night"
            minimumDate={minimumDate}
            value={fromDate.value}
            onChange={changeFromDate}
          />
          <DateField
            label="Final night"
            minimumDate={fromDate.value}
            value={toDate.value}
            onChange={toDate.onChange}
          />
        </Row>
        <FieldMessage
          hint={`${nights}, until the morning of ${finalMorning}.`}
          errorMessage={toDateState.error?.message}
        />
      </Column>
      <SchedulePreview
        key={firstMonth}
        coparentName={coparent.name}
        initialMonth={firstMonth}
        applyDraft={(schedule, month) => applySwap(schedule, swap, month)}
      />
    </EditorScreen>
  );
}
