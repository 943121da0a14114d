import { listArticles } from '@/lib/articleLibrary';
import { countWords } from '@/lib/domain/learn/articles';

import { defineScenes } from '../support/defineScenes';
import type { AppDriver, Route } from '../support/fixtures';

const LEARN_TAB: Route = ['Tabs', { screen: 'Learn' }];
const HOME_GUIDE: Route = ['Article', { articleId: 'running-toilet' }];

const longestArticle = listArticles().reduce((longest, article) =>
  countWords(article.body) > countWords(longest.body) ? article : longest,
);
const LONGEST_ARTICLE: Route = ['Article', { articleId: longestArticle.id }];

function scrollToText(app: AppDriver, text: string) {
  return app.getText(text).evaluate((element) => element.scrollIntoView());
}

async function fillPlan(app: AppDriver, amount: string, years: string, rate: string) {
  await app.fill('Each month', amount);
  await app.fill('Years', years);
  await app.fill('Yearly rate', rate);
  await app.page.keyboard.press('Enter');
}

defineScenes('learn', {
  investing: { route: LEARN_TAB },
  home: { route: LEARN_TAB, prepare: (app) => app.press('Home upkeep', 'tab') },
  tips: { route: LEARN_TAB, prepare: (app) => app.press('Tips', 'tab') },
  'search-start': { route: ['ArticleSearch'] },
  'search-results': { route: ['ArticleSearch'], prepare: (app) => app.press('Leak') },
  'search-empty': {
    route: ['ArticleSearch'],
    prepare: (app) => app.fill('Search guides and tips', 'zeppelin'),
  },
  'reader-investing': { route: ['Article', { articleId: 'compound-growth' }] },
  'reader-guide': { route: HOME_GUIDE },
  'reader-safety': { route: HOME_GUIDE, prepare: (app) => scrollToText(app, 'What you need') },
  'reader-steps': { route: HOME_GUIDE, prepare: (app) => scrollToText(app, 'Steps') },
  'reader-longest': { route: LONGEST_ARTICLE },
  'reader-end': { route: LONGEST_ARTICLE, prepare: (app) => scrollToText(app, 'Read next') },
  'grow-it': { route: ['GrowIt'] },
  'grow-it-no-growth': { route: ['GrowIt'], prepare: (app) => fillPlan(app, '25', '1', '0') },
  'grow-it-stress': { route: ['GrowIt'], prepare: (app) => fillPlan(app, '1000000', '50', '20') },
  'grow-it-invalid': { route: ['GrowIt'], prepare: (app) => fillPlan(app, '0.5', '51', '25') },
});
