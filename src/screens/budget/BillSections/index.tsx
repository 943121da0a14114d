import { useState } from 'react';

import { ListCard } from '@/components/Card';
import { Section, type SectionHeaderProps } from '@/components/Section';
import { useToday } from '@/hooks/useClock';
import { useInlineAction } from '@/hooks/useInlineAction';
import type { Bill } from '@/lib/domain/budget/bills';
import { playConfirmationHaptic } from '@/lib/haptics';

import { useBillActions } from '../useBillActions';
import { BillRow } from './BillRow';
import { BillSheet } from './BillSheet';

const DOUBLE_TAP_INTERVAL_MS = 500;

interface BillSectionsProps {
  sections: readonly { header: SectionHeaderProps; bills: readonly Bill[] }[];
}

/** Renders each section that has bills, with a Paid button and a sheet of actions per bill. */
export function BillSections({ sections }: BillSectionsProps) {
  const today = useToday();
  const { payBill, skipBill } = useBillActions();
  const [selectedBill, setSelectedBill] = useState<Bill | null>(null);
  const skipping = useInlineAction(skipBill);
  const paying = useInlineAction(async (bill: Bill) => {
    await payBill({ bill, amount: bill.amount, date: today });
    playConfirmationHaptic();
    // The next occurrence or another bill takes the row's position before a double tap ends.
    await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));
  });

  return (
    <>
      {sections
        .filter(({ bills }) => bills.length > 0)
        .map(({ header, bills }) => (
          <Section key={header.title} {...header}>
            <ListCard>
              {bills.map((bill) => (
                <BillRow
                  key={bill.id}
                  bill={bill}
                  onPress={() => !paying.isRunning && setSelectedBill(bill)}
                  onPay={() => void paying.run(bill)}
                />
              ))}
            </ListCard>
          </Section>
        ))}
      {selectedBill && (
        <BillSheet
          bill={selectedBill}
          onSkip={(nextDueDate) => void skipping.run(selectedBill, nextDueDate)}
          onClose={() => setSelectedBill(null)}
        />
      )}
    </>
  );
}
