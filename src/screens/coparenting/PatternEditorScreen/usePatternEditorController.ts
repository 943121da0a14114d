import { useWatch } from 'react-hook-form';

import type { Deletion } from '@/components/EditorScreen';
import { useToday } from '@/hooks/useClock';
import { useEditor } from '@/hooks/useEditor';
import {
  buildPattern,
  createPatternDraft,
  patternDraftSchema,
  type PatternDraft,
} from '@/lib/domain/coparenting/patterns';
import type { ParentingPattern } from '@/lib/domain/coparenting/schedule';
import { useDeleteScheduleMutation, useSavePatternMutation } from '@/store/parentingSchedule';

export function usePatternEditorController(savedPatterns: ParentingPattern[]) {
  const today = useToday();
  const [savePattern] = useSavePatternMutation();
  const [deleteSchedule] = useDeleteScheduleMutation();
  const editor = useEditor({
    schema: patternDraftSchema,
    defaultValues: createPatternDraft(savedPatterns, today),
    save: (values) => savePattern(buildPattern(values)).unwrap(),
  });
  const draft = useWatch({ control: editor.form.control, compute: (values) => values });
  const pattern = buildPattern(draft);

  function updateDraft(changes: Partial<PatternDraft>) {
    // `customNights` follows the preview, so Custom starts from the preset last shown.
    const newDraft = { ...draft, customNights: pattern.nights, ...changes };
    editor.form.reset(newDraft, { keepDefaultValues: true });
  }

  const deletion: Deletion = {
    label: 'Delete schedule',
    title: 'Delete the whole schedule?',
    message: 'Every pattern and swap is removed, past ones included. Shared costs are kept.',
    choices: [{ label: 'Delete', deleteRecord: () => deleteSchedule().unwrap() }],
  };

  return {
    editor,
    deletion: savedPatterns.length > 0 ? deletion : undefined,
    draft,
    updateDraft,
    pattern,
  };
}
