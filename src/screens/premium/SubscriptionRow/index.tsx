import { IconTile } from '@/components/IconTile';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { useDateFormatter } from '@/hooks/useSettings';
import { getLocalDate } from '@/lib/domain/dates';
import type { Subscription } from '@/store/subscription';

const INACTIVE_TEXT = {
  none: { title: 'Free plan', subtitle: 'See what Premium adds' },
  lapsed: { title: 'Premium has ended', subtitle: 'What you saved is still here' },
  unverified: { title: 'Premium is paused', subtitle: 'Go online to unlock it again' },
};

interface SubscriptionRowProps extends Pick<ListRowProps, 'onPress' | 'hasChevron'> {
  subscription: Subscription;
}

export function SubscriptionRow({ subscription, ...rowProps }: SubscriptionRowProps) {
  const { formatDate } = useDateFormatter();
  const { status, plan, expiresAt } = subscription;
  const activeText = {
    title: plan === 'yearly' ? 'Yearly Premium' : 'Monthly Premium',
    subtitle: expiresAt
      ? `Active through ${formatDate(getLocalDate(new Date(expiresAt)), 'shortWithYear')}`
      : 'Active',
  };
  return (
    <ListRow
      leading={<IconTile icon="sparkles" />}
      {...(status === 'active' ? activeText : INACTIVE_TEXT[status])}
      {...rowProps}
    />
  );
}
