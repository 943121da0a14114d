import { Text } from '@/components/Text';
import type { Article } from '@/lib/domain/learn/articles';
import type { ColorName } from '@/lib/theme';

const DIFFICULTIES = {
  easy: { name: 'Easy', color: 'success' },
  medium: { name: 'Medium', color: 'warning' },
  hard: { name: 'Hard', color: 'danger' },
} satisfies Record<string, { name: string; color: ColorName }>;

/** The difficulty and read time as a screen reader should announce them. */
export function describeMetadata({ difficulty, readMinutes }: Article): string {
  const readTime = `${readMinutes} minute read`;
  return difficulty ? `${DIFFICULTIES[difficulty].name}, ${readTime}` : readTime;
}

export function ArticleMetadata({ article }: { article: Article }) {
  const difficulty = article.difficulty && DIFFICULTIES[article.difficulty];
  return (
    <Text variant="caption" color="textSecondary">
      {difficulty && (
        <>
          <Text variant="caption" color={difficulty.color}>
            {difficulty.name}
          </Text>
          {' · '}
        </>
      )}
      {article.readMinutes} min read
    </Text>
  );
}
