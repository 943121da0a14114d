import { useToday } from '@/hooks/useClock';
import { useMoney } from '@/hooks/useSettings';
import { getUnpaidBillTotal } from '@/lib/domain/budget/bills';
import { getDailyAllowance } from '@/lib/domain/budget/status';
import { getMonth } from '@/lib/domain/dates';
import { useListBillsQuery } from '@/store/bills';

// Below this many major units, rounding would misstate the amount per day by over 5%.
const MIN_ROUNDED_MAJOR_UNITS = 10;

/** Describes the amount per day, and the unpaid bills that it sets aside. */
export function useAllowanceText(remainingAmount: number) {
  const today = useToday();
  const { amountFormat, formatShortAmount, formatRoundedAmount } = useMoney();
  const { data: bills } = useListBillsQuery();
  if (!bills || remainingAmount <= 0) return {};

  const unpaidTotal = getUnpaidBillTotal(bills, getMonth(today));
  if (unpaidTotal >= remainingAmount) {
    return { billsText: `Unpaid bills of ${formatShortAmount(unpaidTotal)} will use the rest.` };
  }

  const allowance = getDailyAllowance(remainingAmount - unpaidTotal, today);
  const isSmall = allowance < MIN_ROUNDED_MAJOR_UNITS * 10 ** amountFormat.fractionDigits;
  return {
    allowanceText: `About ${(isSmall ? formatShortAmount : formatRoundedAmount)(allowance)} a day`,
    billsText:
      unpaidTotal > 0 ? `${formatShortAmount(unpaidTotal)} is set aside for bills.` : undefined,
  };
}
