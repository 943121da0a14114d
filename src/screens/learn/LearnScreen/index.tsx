import { useState } from 'react';
import { View } from 'react-native';

import { TabHeader } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { listArticles } from '@/lib/articleLibrary';
import type { Article } from '@/lib/domain/learn/articles';
import type { TabScreenProps } from '@/navigation/rootStack';

import { ArticleCard } from '../ArticleCard';
import { GrowItCard } from '../GrowItCard';
import { styles } from './style';

const SECTION_OPTIONS = [
  { value: 'investing', label: 'Investing' },
  { value: 'home', label: 'Home upkeep' },
  { value: 'tips', label: 'Tips' },
] as const;

export function LearnScreen({ navigation }: TabScreenProps<'Learn'>) {
  const [section, setSection] = useState<Article['section']>('investing');
  const articles = listArticles().filter((article) => article.section === section);

  const searchButton = (
    <IconButton
      icon="search"
      label="Search articles"
      onPress={() => navigation.navigate('ArticleSearch')}
    />
  );
  return (
    <Screen header={<TabHeader title="Learn" actions={searchButton} />}>
      <View style={styles.sections}>
        <SegmentedControl options={SECTION_OPTIONS} value={section} onChange={setSection} />
      </View>
      {/* The key resets the scroll position when the section changes. */}
      <ScrollContent key={section}>
        {section === 'investing' && <GrowItCard />}
        {articles.map((article) => (
          <ArticleCard
            key={article.id}
            article={article}
            onPress={() => navigation.navigate('Article', { articleId: article.id })}
          />
        ))}
        {section === 'investing' && (
          <Text variant="caption" color="textSecondary" isCentered>
            For education only, not financial advice.
          </Text>
        )}
      </ScrollContent>
    </Screen>
  );
}
