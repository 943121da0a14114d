import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { StackHeader } from '@/components/Header';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { getArticle, listArticles } from '@/lib/articleLibrary';
import { createGuideTask, getNextArticle } from '@/lib/domain/learn/articles';
import { TOPIC_NAMES } from '@/lib/domain/learn/topics';
import type { StackScreenProps } from '@/navigation/rootStack';

import { ArticleCard } from '../ArticleCard';
import { ArticleMetadata } from '../ArticleMetadata';
import { GrowItCard } from '../GrowItCard';
import { TOPIC_APPEARANCES } from '../topicAppearances';
import { ArticleBody } from './ArticleBody';
import { styles } from './style';

export function ArticleScreen({ navigation, route }: StackScreenProps<'Article'>) {
  const article = getArticle(route.params.articleId);
  const nextArticle = getNextArticle(listArticles(), article);

  const addTaskButton = article.section === 'home' && (
    <Button
      icon="add"
      label="Add as a task"
      onPress={() => navigation.navigate('TaskEditor', { prefill: createGuideTask(article) })}
    />
  );
  return (
    <Screen header={<StackHeader title={TOPIC_NAMES[article.topic]} />} footer={addTaskButton}>
      <ScrollContent gap="xl">
        <View style={styles.article}>
          <View style={styles.titleBlock}>
            <Text role="heading" variant="title">
              {article.title}
            </Text>
            <Row>
              <IconTile {...TOPIC_APPEARANCES[article.topic]} size={32} />
              <ArticleMetadata article={article} />
            </Row>
          </View>
          {article.section === 'investing' && (
            <Banner
              tone="info"
              title="For education only, not financial advice"
              message="Examples work in any currency. Accounts and tax rules differ by country."
            />
          )}
          <ArticleBody markdown={article.body} />
        </View>
        {article.section === 'investing' && <GrowItCard />}
        <Section title="Read next">
          <ArticleCard
            article={nextArticle}
            onPress={() => navigation.replace('Article', { articleId: nextArticle.id })}
          />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
