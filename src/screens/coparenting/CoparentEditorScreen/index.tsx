import { useState } from 'react';
import { Controller } from 'react-hook-form';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { EditorScreen } from '@/components/EditorScreen';
import { SwitchRow } from '@/components/SwitchRow';
import { TextField } from '@/components/TextField';
import { useEditor } from '@/hooks/useEditor';
import { coparentProfileSchema, type CoparentProfile } from '@/lib/domain/coparenting/coparent';
import type { StackScreenProps } from '@/navigation/rootStack';
import { useSaveCoparentMutation, useSetCoparentingEnabledMutation } from '@/store/coparent';

import { SharePercentField } from '../SharePercentField';

const NEW_PROFILE: CoparentProfile = { name: '', ownName: '', defaultSharePercent: 50 };

function TurnOffButton({ onTurnedOff }: { onTurnedOff: () => void }) {
  const [setCoparentingEnabled] = useSetCoparentingEnabledMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const turnOff = () => setCoparentingEnabled(false).unwrap().then(onTurnedOff);
  return (
    <>
      <Button
        variant="secondary"
        label="Turn off co-parenting"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Turn off co-parenting?"
          message="The schedule and shared costs are hidden everywhere. Nothing is deleted, and you can turn it back on in More."
          choices={[{ label: 'Turn off', onChoose: turnOff }]}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function CoparentEditorScreen({ navigation, route }: StackScreenProps<'CoparentEditor'>) {
  const savedProfile = route.params?.coparent;
  const [saveCoparent] = useSaveCoparentMutation();
  const [addsSchedule, setAddsSchedule] = useState(false);
  const editor = useEditor({
    schema: coparentProfileSchema,
    defaultValues: savedProfile ?? NEW_PROFILE,
    save: (profile) => saveCoparent(profile).unwrap(),
    onSaved: (coparent) =>
      addsSchedule ? navigation.replace('PatternEditor', { coparent }) : navigation.goBack(),
  });
  const { control } = editor.form;

  return (
    <EditorScreen
      title={savedProfile ? 'Co-parenting settings' : 'Set up co-parenting'}
      editor={editor}
      saveLabel={addsSchedule ? 'Continue' : 'Save'}
    >
      <TextField
        control={control}
        name="name"
        label="Co-parent’s name"
        autoFocus={!savedProfile}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Controller
        control={control}
        name="defaultSharePercent"
        render={({ field }) => (
          <SharePercentField
            label="Their usual share of costs"
            hint="New costs start with this share. You can change it on each one."
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <TextField
        control={control}
        name="ownName"
        label="Your name (optional)"
        hint="Shown only on statements that you share."
        autoCapitalize="words"
        autoCorrect={false}
      />
      {savedProfile ? (
        <TurnOffButton onTurnedOff={() => editor.finishEditing()} />
      ) : (
        <ListCard>
          <SwitchRow
            title="Add a parenting schedule"
            subtitle="You can also do this later"
            isOn={addsSchedule}
            onChange={setAddsSchedule}
          />
        </ListCard>
      )}
    </EditorScreen>
  );
}
