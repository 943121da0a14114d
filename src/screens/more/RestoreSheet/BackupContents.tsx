import { Card } from '@/components/Card';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useLocale } from '@/hooks/useSettings';
import type { Backup } from '@/lib/domain/backupFile';

const LABELS_BY_TABLE = {
  person: 'People',
  expense: 'Expenses',
  bill: 'Bills',
  task: 'Tasks',
  mealEntry: 'Meals',
  recipe: 'Recipes',
};

export function BackupContents({ backup }: { backup: Backup }) {
  const { languageTag } = useLocale();
  return (
    <Card>
      {Object.entries(LABELS_BY_TABLE).map(([tableName, label]) => {
        const rowCount = (backup.tables[tableName]?.length ?? 0).toLocaleString(languageTag);
        return (
          <Row key={tableName} isSpread accessible aria-label={`${label}: ${rowCount}`}>
            <Text color="textSecondary">{label}</Text>
            <Text variant="rowTitle" isTabular>
              {rowCount}
            </Text>
          </Row>
        );
      })}
    </Card>
  );
}
