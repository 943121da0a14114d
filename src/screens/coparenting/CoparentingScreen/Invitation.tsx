import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { useInlineAction } from '@/hooks/useInlineAction';
import { palette } from '@/lib/theme/appearances';
import { useSetCoparentingEnabledMutation } from '@/store/coparent';

interface InvitationProps {
  header: ReactNode;
  /** The co-parent's name, when co-parenting was set up and then turned off. */
  savedName: string | undefined;
}

export function Invitation({ header, savedName }: InvitationProps) {
  const navigation = useNavigation();
  const [setCoparentingEnabled] = useSetCoparentingEnabledMutation();
  const enabling = useInlineAction(() => setCoparentingEnabled(true).unwrap());

  const footer = savedName ? (
    <Button
      label="Turn back on"
      isLoading={enabling.isRunning}
      onPress={() => void enabling.run()}
    />
  ) : (
    <Button label="Set up co-parenting" onPress={() => navigation.navigate('CoparentEditor')} />
  );

  return (
    <Screen header={header} footer={footer}>
      <ScrollContent>
        <EmptyState
          icon="swap-horizontal"
          title={savedName ? 'Co-parenting is off' : 'Two homes, one clear picture'}
          message={
            savedName
              ? `Your schedule and shared costs with ${savedName} are still saved.`
              : 'It’s free and stays on this phone. The other parent installs nothing.'
          }
        />
        <ListCard>
          <ListRow
            title="Know who has the kids"
            subtitle="Meals and chores follow your schedule"
            leading={<IconTile icon="calendar" color={palette.cyan} />}
          />
          <ListRow
            title="Split the costs"
            subtitle="One balance, always up to date"
            leading={<IconTile icon="wallet" color={palette.green} />}
          />
          <ListRow
            title="Send a statement"
            subtitle="Only the shared costs, as PDF or CSV"
            leading={<IconTile icon="document-text" color={palette.amber} />}
          />
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}
