import { RootStack } from '@/navigation/rootStack';

import { ArticleSearchScreen } from './ArticleSearchScreen';
import { GrowItScreen } from './GrowItScreen';

export type LearnRoutes = {
  Article: { articleId: string };
  ArticleSearch: undefined;
  GrowIt: undefined;
};

function loadArticleScreen() {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would load the Markdown parser at startup.
  return require('./ArticleScreen').ArticleScreen;
}

export const learnScreens = (
  <>
    <RootStack.Screen name="Article" getComponent={loadArticleScreen} />
    <RootStack.Screen name="ArticleSearch" component={ArticleSearchScreen} />
    <RootStack.Screen name="GrowIt" component={GrowItScreen} />
  </>
);
