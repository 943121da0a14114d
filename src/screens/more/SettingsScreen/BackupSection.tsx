import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { useToday } from '@/hooks/useClock';
import { useInlineAction } from '@/hooks/useInlineAction';
import { useDateFormatter, useSettings } from '@/hooks/useSettings';
import { getLocalDate } from '@/lib/domain/dates';
import { palette } from '@/lib/theme/appearances';
import { useShareBackupMutation } from '@/store/backup';

import { RestoreSheet } from '../RestoreSheet';
import { useRestoreController } from '../RestoreSheet/useRestoreController';

export function BackupSection() {
  const navigation = useNavigation();
  const { lastBackupAt } = useSettings();
  const { formatRelativeDate } = useDateFormatter();
  const today = useToday();
  const restoreController = useRestoreController();
  const [shareBackup] = useShareBackupMutation();
  const [progress, setProgress] = useState(0);
  const backingUp = useInlineAction(() => {
    setProgress(0);
    return shareBackup(setProgress).unwrap();
  });

  function getBackupSubtitle() {
    if (backingUp.isRunning) return `Preparing… ${Math.round(progress * 100)}%`;
    if (lastBackupAt === null) return 'No backup yet';
    return `Last backup: ${formatRelativeDate(getLocalDate(new Date(lastBackupAt)), today)}`;
  }

  return (
    <Section title="Your data">
      <ListCard>
        <ListRow
          title="Back up"
          subtitle={getBackupSubtitle()}
          leading={<IconTile icon="archive" color={palette.blue} />}
          aria-busy={backingUp.isRunning}
          hasChevron
          onPress={() => void backingUp.run()}
        />
        <ListRow
          title="Restore"
          subtitle="From a backup file"
          leading={<IconTile icon="refresh" color={palette.cyan} />}
          hasChevron
          onPress={restoreController.pickFile}
        />
        <ListRow
          title="Export expenses"
          subtitle="For a spreadsheet"
          leading={<IconTile icon="document-text" color={palette.teal} />}
          hasChevron
          onPress={() => navigation.navigate('ExpenseExport')}
        />
        <ListRow
          title="Privacy"
          subtitle="What stays on your phone"
          leading={<IconTile icon="lock-closed" color={palette.indigo} />}
          hasChevron
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListCard>
      <RestoreSheet controller={restoreController} />
    </Section>
  );
}
