import { ChoiceField } from '@/components/ChoiceField';
import { DateField } from '@/components/DateField';
import { EditorLoader } from '@/components/EditorLoader';
import { EditorScreen } from '@/components/EditorScreen';
import { useDateFormatter } from '@/hooks/useSettings';
import { applyPattern, PATTERN_KINDS, PATTERN_LABELS } from '@/lib/domain/coparenting/patterns';
import type { ParentingPattern } from '@/lib/domain/coparenting/schedule';
import { getMonth } from '@/lib/domain/dates';
import type { StackScreenProps } from '@/navigation/rootStack';
import { useListPatternsQuery } from '@/store/parentingSchedule';

import { SchedulePreview } from '../SchedulePreview';
import { CustomNightsField } from './CustomNightsField';
import { usePatternEditorController } from './usePatternEditorController';

const TITLE = 'Parenting schedule';

const PATTERN_OPTIONS = PATTERN_KINDS.map((kind) => ({
  value: kind,
  label: PATTERN_LABELS[kind].name,
}));

interface PatternFormProps {
  coparentName: string;
  savedPatterns: ParentingPattern[];
}

function PatternForm({ coparentName, savedPatterns }: PatternFormProps) {
  const { editor, deletion, draft, updateDraft, pattern } =
    usePatternEditorController(savedPatterns);
  const startMonth = getMonth(draft.startDate);
  const weekday = useDateFormatter().formatDate(draft.startDate, 'weekday');

  return (
    <EditorScreen title={TITLE} editor={editor} saveLabel="Save schedule" deletion={deletion}>
      <ChoiceField
        label="Pattern"
        hint={PATTERN_LABELS[draft.kind].description}
        options={PATTERN_OPTIONS}
        value={draft.kind}
        onChange={(kind) => updateDraft({ kind })}
      />
      <DateField
        label="Start date"
        hint={
          savedPatterns.length > 0
            ? `A ${weekday}. Earlier nights and your swaps are kept.`
            : `A ${weekday}. Pick a day when the kids change homes.`
        }
        shortcutOffsets={[0]}
        value={draft.startDate}
        onChange={(startDate) => updateDraft({ startDate })}
      />
      {draft.kind === 'custom' ? (
        <CustomNightsField
          pattern={pattern}
          coparentName={coparentName}
          onChange={(customNights) => updateDraft({ customNights })}
        />
      ) : (
        <ChoiceField
          label={draft.kind === 'everyOtherWeekend' ? 'Those weekends are with' : 'Starts with'}
          options={[
            { value: false, label: 'Me' },
            { value: true, label: coparentName },
          ]}
          value={draft.isFirstTurnAway}
          onChange={(isFirstTurnAway) => updateDraft({ isFirstTurnAway })}
        />
      )}
      <SchedulePreview
        key={startMonth}
        coparentName={coparentName}
        initialMonth={startMonth}
        applyDraft={(schedule) => applyPattern(schedule, pattern)}
      />
    </EditorScreen>
  );
}

export function PatternEditorScreen({ route }: StackScreenProps<'PatternEditor'>) {
  const patternsQuery = useListPatternsQuery();
  return (
    <EditorLoader title={TITLE} query={patternsQuery}>
      {(patterns) => (
        <PatternForm coparentName={route.params.coparent.name} savedPatterns={patterns} />
      )}
    </EditorLoader>
  );
}
