import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { playConfirmationHaptic } from '@/lib/haptics';

import { useAction } from './useAction';

interface EditorOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: Input;
  /** Rejects when the write fails, which leaves the form open. */
  save: (values: Output) => Promise<unknown>;
  /** Navigates away after a save. Defaults to going back. */
  onSaved?: (values: Output) => void;
}

/** The state of an editor screen: its form, saving, and the question before discarding edits. */
export function useEditor<Input extends FieldValues, Output>(
  options: EditorOptions<Input, Output>,
) {
  const navigation = useNavigation();
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(options.schema),
    defaultValues: options.defaultValues as DefaultValues<Input>,
  });
  const isFinishedRef = useRef(false);
  const [blockedNavigation, setBlockedNavigation] = useState<NavigationAction | null>(null);

  usePreventRemove(form.formState.isDirty, ({ data }) => {
    if (isFinishedRef.current) navigation.dispatch(data.action);
    else setBlockedNavigation(data.action);
  });

  /** Leaves the screen after a successful save or deletion, without asking. */
  function finishEditing(navigateAway: () => void = navigation.goBack) {
    isFinishedRef.current = true;
    playConfirmationHaptic();
    navigateAway();
  }

  async function saveValues(values: Output) {
    // The button can still be tapped while the screen animates out.
    if (isFinishedRef.current) return;
    await options.save(values);
    const { onSaved } = options;
    finishEditing(onSaved && (() => onSaved(values)));
  }

  const saving = useAction(() => form.handleSubmit(saveValues)());

  return {
    form,
    submit: () => void saving.run(),
    isSaving: saving.isRunning,
    saveErrorMessage: saving.errorMessage,
    finishEditing,
    discardPrompt: blockedNavigation && {
      confirm: () => navigation.dispatch(blockedNavigation),
      cancel: () => setBlockedNavigation(null),
    },
  };
}

/** The part of `useEditor`'s result that does not depend on the form's fields. */
export type EditorControls = Omit<ReturnType<typeof useEditor>, 'form'>;
