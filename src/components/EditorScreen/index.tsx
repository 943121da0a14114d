import { useState, type ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { StackHeader } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import type { EditorControls } from '@/hooks/useEditor';

export interface Deletion {
  /** The label of the header's trash button, such as "Delete expense". */
  label: string;
  title: string;
  message: string;
  choices: readonly { label: string; deleteRecord: () => Promise<unknown> }[];
}

interface EditorScreenProps {
  title: string;
  editor: EditorControls;
  saveLabel: string;
  deletion?: Deletion;
  children: ReactNode;
}

/** The frame of every modal form: close, delete, a Save above the keyboard, and its questions. */
export function EditorScreen({ title, editor, saveLabel, deletion, children }: EditorScreenProps) {
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const deleteButton = deletion && (
    <IconButton
      icon="trash-outline"
      color="danger"
      label={deletion.label}
      onPress={() => setIsConfirmingDeletion(true)}
    />
  );

  return (
    <Screen
      header={<StackHeader isModal title={title} actions={deleteButton} />}
      footer={
        <>
          {editor.saveErrorMessage && <Banner tone="danger" message={editor.saveErrorMessage} />}
          <Button label={saveLabel} isLoading={editor.isSaving} onPress={editor.submit} />
        </>
      }
    >
      <ScrollContent gap="lg">{children}</ScrollContent>
      {deletion && isConfirmingDeletion && (
        <ConfirmSheet
          title={deletion.title}
          message={deletion.message}
          choices={deletion.choices.map(({ label, deleteRecord }) => ({
            label,
            variant: 'danger',
            onChoose: () => deleteRecord().then(() => editor.finishEditing()),
          }))}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
      {editor.discardPrompt && (
        <ConfirmSheet
          title="Discard your changes?"
          message="What you entered here hasn’t been saved."
          choices={[
            { label: 'Discard', variant: 'danger', onChoose: editor.discardPrompt.confirm },
          ]}
          cancelLabel="Keep editing"
          onCancel={editor.discardPrompt.cancel}
        />
      )}
    </Screen>
  );
}
