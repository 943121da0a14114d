import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useDateFormatter } from '@/hooks/useSettings';
import { getNight, type ParentingSchedule } from '@/lib/domain/coparenting/schedule';
import { createReversingSwap, type NightSwap } from '@/lib/domain/coparenting/swaps';
import type { IsoDate } from '@/lib/domain/dates';
import { playConfirmationHaptic } from '@/lib/haptics';
import { useSwapNightsMutation } from '@/store/parentingSchedule';

interface NightSheetProps {
  date: IsoDate;
  schedule: ParentingSchedule;
  coparentName: string;
  onSwapRange: (initialSwap: NightSwap) => void;
  onChangePattern: () => void;
  onClose: () => void;
}

export function NightSheet(props: NightSheetProps) {
  const { date, schedule, coparentName, onSwapRange, onChangePattern, onClose } = props;
  const [swapNights] = useSwapNightsMutation();
  const title = useDateFormatter().formatDate(date, 'long');
  const night = getNight(schedule, date);

  if (!night) {
    return (
      <ConfirmSheet
        title={title}
        message="This is before your schedule starts. To include it, pick an earlier start date."
        choices={[{ label: 'Change start date', onChoose: onChangePattern }]}
        onCancel={onClose}
      />
    );
  }

  const swap = createReversingSwap(night);
  const location = `The kids spend this night with ${night.isAway ? coparentName : 'you'}`;
  const swapLabel = night.isAway ? 'Swap to me' : `Swap to ${coparentName}`;

  async function swapNight() {
    await swapNights(swap).unwrap();
    playConfirmationHaptic();
    onClose();
  }

  return (
    <ConfirmSheet
      title={title}
      message={night.isSwapped ? `${location}, after a swap.` : `${location}.`}
      choices={[
        { label: night.isSwapped ? 'Undo swap' : swapLabel, onChoose: swapNight },
        { label: 'Change several nights', variant: 'secondary', onChoose: () => onSwapRange(swap) },
      ]}
      onCancel={onClose}
    />
  );
}
