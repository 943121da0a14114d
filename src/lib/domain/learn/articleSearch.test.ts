import { createArticle } from './articles';
import { createSearchIndex, searchArticles } from './articleSearch';

function buildTip(id: string, topic: string, title: string, body: string) {
  return createArticle({ id, frontMatter: { section: 'tips', topic, title }, body });
}

const index = createSearchIndex([
  buildTip('shop', 'savingMoney', 'Shop well', 'Compare each price. Plan **dinner** first.'),
  buildTip('cook', 'mealPrep', 'Quick dinner', 'Cool the rice. Don’t reheat a purée twice.'),
]);

function searchIds(query: string): string[] {
  return searchArticles(index, query).map(({ article }) => article.id);
}

it('ranks a title match above a body match', () => {
  expect(searchIds('dinner')).toEqual(['cook', 'shop']);
});

it('matches the topic name', () => {
  expect(searchIds('meal prep')).toEqual(['cook']);
});

it('requires every term, in any order', () => {
  expect(searchIds('price dinner')).toEqual(['shop']);
});

it('ignores the stop words of a question', () => {
  expect(searchIds('How do I reheat my rice?')).toEqual(['cook']);
});

it('searches for a stop word that is the whole query', () => {
  expect(searchIds('the')).toEqual(['cook']);
});

it('matches a partly typed word', () => {
  expect(searchIds('rehe')).toEqual(['cook']);
});

it('does not match inside a word', () => {
  expect(searchIds('rice')).toEqual(['cook']);
});

it('matches the singular of a plural term', () => {
  expect(searchIds('prices')).toEqual(['shop']);
});

it.each(['  RICE? ', 'puree', "don't", 'dont'])('normalizes the query "%s"', (query) => {
  expect(searchIds(query)).toEqual(['cook']);
});

it.each(['', '**', '.*', '(['])('returns nothing for the wordless query "%s"', (query) => {
  expect(searchIds(query)).toEqual([]);
});

it('gives a plain-text excerpt only for a body match', () => {
  const excerpts = searchArticles(index, 'dinner').map(({ excerpt }) => excerpt);

  expect(excerpts).toEqual([null, 'Plan dinner first.']);
});
