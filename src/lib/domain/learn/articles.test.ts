import { countWords, createArticle, createGuideTask, getNextArticle } from './articles';

const TIP = { section: 'tips', topic: 'selfCare', title: 'Rest' };
const GUIDE = { section: 'home', topic: 'plumbing', title: 'Fix a drip', difficulty: 'easy' };

function buildArticle({ id = 'sample', frontMatter = TIP, body = 'Text.' } = {}) {
  return createArticle({ id, frontMatter, body });
}

describe('createArticle', () => {
  it.each([
    [200, 1],
    [201, 2],
  ])('rounds the read time of %d words up to %d min', (wordCount, expectedMinutes) => {
    expect(buildArticle({ body: 'word '.repeat(wordCount) }).readMinutes).toBe(expectedMinutes);
  });

  it('gives an article outside home upkeep a null difficulty', () => {
    expect(buildArticle().difficulty).toBeNull();
  });

  it.each([
    ['a home guide without a difficulty', { ...GUIDE, difficulty: undefined }],
    ['a tip with a difficulty', { ...TIP, difficulty: 'easy' }],
    ['a topic of another section', { ...TIP, topic: 'plumbing' }],
    ['a blank title', { ...TIP, title: ' ' }],
    ['an unknown key', { ...TIP, readMinutes: 1 }],
  ])('rejects %s', (_description, frontMatter) => {
    expect(() => buildArticle({ frontMatter })).toThrow('frontMatter of article sample is invalid');
  });

  it('rejects an empty body', () => {
    expect(() => buildArticle({ body: '' })).toThrow('body of article sample must not be empty');
  });
});

it('excludes Markdown markers from the word count', () => {
  expect(countWords('## One\n\n> ### Two\n>\n> - **Three** four\n\n1. Five')).toBe(5);
});

describe('getNextArticle', () => {
  const firstTip = buildArticle({ id: 'first' });
  const lastTip = buildArticle({ id: 'last' });
  const articles = [firstTip, buildArticle({ frontMatter: GUIDE }), lastTip];

  it('skips articles of other sections', () => {
    expect(getNextArticle(articles, firstTip)).toBe(lastTip);
  });

  it('wraps from the last article to the first', () => {
    expect(getNextArticle(articles, lastTip)).toBe(firstTip);
  });
});

it('lists only the tools in the notes of a guide task', () => {
  const body = '## What you need\n\n- A rag\n- A cup\n\n## Steps\n\n- Wipe.';

  const { notes } = createGuideTask(buildArticle({ frontMatter: GUIDE, body }));

  expect(notes.match(/^• .+/gm)).toEqual(['• A rag', '• A cup']);
});
