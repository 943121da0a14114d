import { ListCard } from '@/components/Card';
import { TabHeader } from '@/components/Header';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { Section } from '@/components/Section';
import { palette } from '@/lib/theme/appearances';
import type { TabScreenProps } from '@/navigation/rootStack';

export function MoreScreen({ navigation }: TabScreenProps<'More'>) {
  return (
    <Screen header={<TabHeader title="More" />}>
      <ScrollContent>
        <Section title="Family">
          <ListCard>
            <ListRow
              title="Household"
              subtitle="Who shares the chores"
              leading={<IconTile icon="people" color={palette.pink} />}
              hasChevron
              onPress={() => navigation.navigate('Household')}
            />
            <ListRow
              title="Co-parenting"
              subtitle="Schedule and shared costs"
              leading={<IconTile icon="swap-horizontal" color={palette.cyan} />}
              hasChevron
              onPress={() => navigation.navigate('Coparenting')}
            />
          </ListCard>
        </Section>
        <Section title="Tools">
          <ListCard>
            <ListRow
              title="Saved recipes"
              subtitle="Your family’s favorites"
              leading={<IconTile icon="bookmark" color={palette.orange} />}
              hasChevron
              onPress={() => navigation.navigate('SavedRecipes')}
            />
            <ListRow
              title="Grocery list"
              subtitle="Built from your meal plan"
              leading={<IconTile icon="cart" color={palette.green} />}
              hasChevron
              onPress={() => navigation.navigate('GroceryList')}
            />
            <ListRow
              title="Grow It"
              subtitle="What a little could become"
              leading={<IconTile icon="trending-up" color={palette.teal} />}
              hasChevron
              onPress={() => navigation.navigate('GrowIt')}
            />
          </ListCard>
        </Section>
        <Section title="Nestkeep">
          <ListCard>
            <ListRow
              title="Premium"
              subtitle="Recipes, lists, tips and caps"
              leading={<IconTile icon="sparkles" />}
              hasChevron
              onPress={() => navigation.navigate('Paywall')}
            />
            <ListRow
              title="Settings"
              subtitle="Currency, backup and privacy"
              leading={<IconTile icon="settings" color={palette.slate} />}
              hasChevron
              onPress={() => navigation.navigate('Settings')}
            />
          </ListCard>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
