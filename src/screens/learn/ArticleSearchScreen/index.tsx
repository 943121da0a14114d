import { useDeferredValue, useMemo, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { StackHeader } from '@/components/Header';
import { Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SearchField } from '@/components/SearchField';
import { Section } from '@/components/Section';
import { listArticles } from '@/lib/articleLibrary';
import { createSearchIndex, searchArticles } from '@/lib/domain/learn/articleSearch';
import { formatCount } from '@/lib/domain/text';
import type { StackScreenProps } from '@/navigation/rootStack';

import { ArticleCard } from '../ArticleCard';
import { styles } from './style';

const SUGGESTED_QUERIES = ['Leak', 'Dinner', 'Debt', 'Sleep', 'Landlord', 'Sick', 'Bills'];

export function ArticleSearchScreen({ navigation }: StackScreenProps<'ArticleSearch'>) {
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  const index = useMemo(() => createSearchIndex(listArticles()), []);
  const matches = useMemo(() => searchArticles(index, query), [index, query]);

  function openArticle(articleId: string) {
    Keyboard.dismiss();
    navigation.navigate('Article', { articleId });
  }

  return (
    <Screen header={<StackHeader title="Search" />}>
      <View style={styles.field}>
        <SearchField
          label="Search guides and tips"
          placeholder="Guides and tips"
          value={text}
          onChangeText={setText}
          autoFocus
        />
      </View>
      <ScrollContent>
        {query === '' && (
          <Section title="Try a search">
            <Row wraps>
              {SUGGESTED_QUERIES.map((suggestion) => (
                <Chip key={suggestion} label={suggestion} onPress={() => setText(suggestion)} />
              ))}
            </Row>
          </Section>
        )}
        {query !== '' && matches.length === 0 && (
          <View>
            <EmptyState
              icon="search-outline"
              title="Nothing on that yet"
              message="Try one word, like “sink.”"
              action={{ label: 'Start over', variant: 'secondary', onPress: () => setText('') }}
            />
          </View>
        )}
        {matches.length > 0 && (
          <Section title={formatCount(matches.length, 'article')}>
            {matches.map((match) => (
              <ArticleCard
                key={match.article.id}
                {...match}
                onPress={() => openArticle(match.article.id)}
              />
            ))}
          </Section>
        )}
      </ScrollContent>
    </Screen>
  );
}
