import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { StackHeader } from '@/components/Header';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import type { StackScreenProps } from '@/navigation/rootStack';
import { useListPeopleQuery } from '@/store/people';

export function HouseholdScreen({ navigation }: StackScreenProps<'Household'>) {
  const peopleQuery = useListPeopleQuery();
  return (
    <Screen
      header={<StackHeader title="Household" />}
      footer={
        <Button icon="add" label="Add a child" onPress={() => navigation.navigate('ChildEditor')} />
      }
    >
      <QueryView query={peopleQuery} skeleton={[190]}>
        {(people) => (
          <ScrollContent>
            <ListCard>
              {people.map((person) => (
                <ListRow
                  key={person.id}
                  title={person.name}
                  subtitle={person.isSelf ? 'Parent' : null}
                  leading={<Avatar person={person} size={40} />}
                  hasChevron={!person.isSelf}
                  onPress={
                    person.isSelf
                      ? undefined
                      : () => navigation.navigate('ChildEditor', { child: person })
                  }
                />
              ))}
            </ListCard>
            {people.length === 1 && (
              <EmptyState
                icon="people-outline"
                title="Who’s in your nest?"
                message="Add your kids by name, then divide up the chores."
              />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
