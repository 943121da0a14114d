import { getArticle, listArticles } from './articleLibrary';
import { countWords, createGuideTask } from './domain/learn/articles';

const MIN_ARTICLE_COUNTS = {
  emergencyFund: 1,
  debt: 1,
  compoundGrowth: 1,
  indexFunds: 1,
  fees: 1,
  risk: 1,
  retirement: 1,
  childSavings: 1,
  electrical: 3,
  plumbing: 3,
  heatingAndCooling: 3,
  exterior: 3,
  mealPrep: 2,
  cleaning: 2,
  kidSchedules: 2,
  savingMoney: 2,
  mentalLoad: 2,
  selfCare: 2,
};

const articles = listArticles();
const homeGuides = articles.filter(({ section }) => section === 'home');
const investingArticles = articles.filter(({ section }) => section === 'investing');

it.each(Object.entries(MIN_ARTICLE_COUNTS))('covers %s at least %d times', (topic, minCount) => {
  const topicArticles = articles.filter((article) => article.topic === topic);

  expect(topicArticles.length).toBeGreaterThanOrEqual(minCount);
});

it('has unique ids', () => {
  expect(new Set(articles.map(({ id }) => id)).size).toBe(articles.length);
});

it('throws for an unknown id', () => {
  expect(() => getArticle('missing')).toThrow('received missing');
});

it.each(articles)('has 350 to 700 words in $id', ({ body }) => {
  expect(countWords(body)).toBeGreaterThanOrEqual(350);
  expect(countWords(body)).toBeLessThanOrEqual(700);
});

it.each(investingArticles)('names no currency or national account in $id', ({ body }) => {
  expect(body).not.toMatch(/\p{Sc}|\b(?:dollars?|pounds?|euros?|401\(?k|529|IRA|ISA|RRSP)\b/u);
});

describe.each(homeGuides)('home guide $id', (guide) => {
  it('has the required sections in order', () => {
    const requiredHeadings =
      /^(?:## (?:What you need|Steps|When to stop and call)|> ### Safety first)$/gm;

    expect(guide.body.match(requiredHeadings)).toEqual([
      '## What you need',
      '> ### Safety first',
      '## Steps',
      '## When to stop and call',
    ]);
  });

  it('numbers its steps', () => {
    expect(guide.body).toMatch(/## Steps\n\n1\. .+\n2\. /);
  });

  it('says when to call the landlord', () => {
    expect(guide.body).toMatch(/## When to stop and call[^#]+landlord/);
  });

  it('lists its tools in the task notes', () => {
    expect(createGuideTask(guide).notes).toMatch(/^• \w+/m);
  });

  it('has task notes of at most 500 characters', () => {
    expect(createGuideTask(guide).notes.length).toBeLessThanOrEqual(500);
  });
});
