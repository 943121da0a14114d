import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { useInlineAction } from '@/hooks/useInlineAction';
import { useIsPremium, useOpenPremiumScreen } from '@/hooks/usePremium';
import { useDateFormatter } from '@/hooks/useSettings';
import { useToast } from '@/hooks/useToast';
import type { CapAmounts } from '@/lib/domain/budget/categoryCaps';
import type { MonthOverview } from '@/lib/domain/budget/monthSummary';
import { playConfirmationHaptic } from '@/lib/haptics';
import { useSaveCapsMutation } from '@/store/budgets';

export function CapsRow({ overview: { month, latestCaps } }: { overview: MonthOverview }) {
  const isPremium = useIsPremium();
  const openPremiumScreen = useOpenPremiumScreen();
  const showToast = useToast();
  const { formatDate } = useDateFormatter();
  const [saveCaps] = useSaveCapsMutation();
  const copying = useInlineAction(async (amounts: CapAmounts) => {
    await saveCaps({ month, amounts }).unwrap();
    playConfirmationHaptic();
    showToast({ message: `Caps set for ${formatDate(month, 'month')}` });
  });

  const rowProps = {
    title: 'Category caps',
    leading: <IconTile icon="speedometer" />,
    onPress: () => openPremiumScreen('CategoryCaps', { month }),
  };
  if (!isPremium) return <ListRow {...rowProps} subtitle="With Premium" hasChevron />;
  if (!latestCaps || latestCaps.month === month) return <ListRow {...rowProps} hasChevron />;

  const sourceMonthName = formatDate(latestCaps.month, 'month');
  return (
    <ListRow
      {...rowProps}
      subtitle={`Last set in ${sourceMonthName}`}
      control={
        <Button
          isCompact
          variant="secondary"
          label="Copy"
          aria-label={`Copy ${sourceMonthName}’s caps`}
          onPress={() => void copying.run(latestCaps.amounts)}
        />
      }
    />
  );
}
