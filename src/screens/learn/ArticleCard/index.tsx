import { View } from 'react-native';

import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Article } from '@/lib/domain/learn/articles';
import { TOPIC_NAMES } from '@/lib/domain/learn/topics';

import { ArticleMetadata, describeMetadata } from '../ArticleMetadata';
import { TOPIC_APPEARANCES } from '../topicAppearances';
import { styles } from './style';

interface ArticleCardProps {
  article: Article;
  excerpt?: string | null;
  onPress: () => void;
}

export function ArticleCard({ article, excerpt, onPress }: ArticleCardProps) {
  const topicName = TOPIC_NAMES[article.topic];
  const labelParts = [article.title, topicName, describeMetadata(article), excerpt];
  return (
    <Touchable aria-label={labelParts.filter(Boolean).join(', ')} onPress={onPress}>
      <Card style={styles.card}>
        <Row gap="md">
          <IconTile {...TOPIC_APPEARANCES[article.topic]} size={56} />
          <View style={styles.text}>
            <Text variant="caption" color="textSecondary">
              {topicName}
            </Text>
            <Text variant="rowTitle">{article.title}</Text>
            <ArticleMetadata article={article} />
          </View>
        </Row>
        {excerpt ? (
          <Text variant="caption" color="textSecondary">
            {excerpt}
          </Text>
        ) : null}
      </Card>
    </Touchable>
  );
}
