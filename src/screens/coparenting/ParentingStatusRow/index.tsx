import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { useToday } from '@/hooks/useClock';
import { useDateFormatter } from '@/hooks/useSettings';
import {
  describeParentingStatus,
  type ParentingStatus,
} from '@/lib/domain/coparenting/parentingStatus';
import { palette, type Appearance } from '@/lib/theme/appearances';
import { useGetParentingStatusQuery } from '@/store/parentingSchedule';

const STATUS_APPEARANCES: Record<ParentingStatus['type'], Appearance> = {
  home: { icon: 'home', color: palette.indigo },
  away: { icon: 'briefcase', color: palette.cyan },
  upcoming: { icon: 'calendar', color: palette.indigo },
};

interface ParentingStatusRowProps {
  coparentName: string;
  onPress?: () => void;
}

/** A card that says where the children are, and until when. */
export function ParentingStatusRow({ coparentName, onPress }: ParentingStatusRowProps) {
  const today = useToday();
  const dates = useDateFormatter();
  const statusQuery = useGetParentingStatusQuery(today);
  return (
    <QueryView isInline query={statusQuery} skeleton={[64]}>
      {(status) => {
        if (!status) return null;
        const { title, detail } = describeParentingStatus(status, { today, coparentName, dates });
        return (
          <ListCard>
            <ListRow
              title={title}
              subtitle={detail}
              leading={<IconTile {...STATUS_APPEARANCES[status.type]} />}
              onPress={onPress}
            />
          </ListCard>
        );
      }}
    </QueryView>
  );
}
