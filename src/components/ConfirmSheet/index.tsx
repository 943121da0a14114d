import { Banner } from '@/components/Banner';
import { Button, type ButtonProps } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { useAction } from '@/hooks/useAction';

interface Choice {
  label: string;
  variant?: ButtonProps['variant'];
  /** A rejection is shown in the sheet. On success the caller unmounts the sheet or navigates. */
  onChoose: () => unknown;
}

interface ConfirmSheetProps {
  title: string;
  message: string;
  choices: readonly Choice[];
  cancelLabel?: string;
  onCancel: () => void;
}

export function ConfirmSheet(props: ConfirmSheetProps) {
  const { title, message, choices, cancelLabel = 'Cancel', onCancel } = props;
  const choosing = useAction(async (choice: Choice) => choice.onChoose());
  return (
    <Sheet title={title} message={message} onClose={onCancel}>
      {choosing.errorMessage && <Banner tone="danger" message={choosing.errorMessage} />}
      {choices.map((choice) => (
        <Button
          key={choice.label}
          label={choice.label}
          variant={choice.variant}
          disabled={choosing.isRunning}
          onPress={() => void choosing.run(choice)}
        />
      ))}
      <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
    </Sheet>
  );
}
