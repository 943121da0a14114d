import { ScrollView } from 'react-native';

import { Chip } from '@/components/Chip';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import type { Person } from '@/lib/domain/people';
import type { TaskFilter } from '@/lib/domain/tasks/taskList';

import { styles } from './style';

const DATE_FILTERS = [
  { type: 'all', label: 'All' },
  { type: 'today', label: 'Today' },
  { type: 'thisWeek', label: 'This week' },
] as const;

interface FilterChipsProps {
  filter: TaskFilter;
  people: Person[];
  overdueCount: number;
  onChange: (filter: TaskFilter) => void;
}

export function FilterChips({ filter, people, overdueCount, onChange }: FilterChipsProps) {
  const isOverdueSelected = filter.type === 'overdue';
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      <Row role="radiogroup" aria-label="Filter tasks" style={styles.chips}>
        {DATE_FILTERS.map(({ type, label }) => (
          <Chip
            key={type}
            label={label}
            isSelected={filter.type === type}
            onPress={() => onChange({ type })}
          />
        ))}
        <Chip
          label="Overdue"
          aria-label={overdueCount > 0 ? `Overdue, ${overdueCount}` : 'Overdue'}
          isSelected={isOverdueSelected}
          onPress={() => onChange({ type: 'overdue' })}
          trailing={
            overdueCount > 0 && (
              <Text variant="label" color={isOverdueSelected ? 'background' : 'danger'}>
                {overdueCount}
              </Text>
            )
          }
        />
        {people.map(({ id: personId, name }) => (
          <Chip
            key={personId}
            label={name}
            isSelected={filter.type === 'person' && filter.personId === personId}
            onPress={() => onChange({ type: 'person', personId })}
          />
        ))}
      </Row>
    </ScrollView>
  );
}
