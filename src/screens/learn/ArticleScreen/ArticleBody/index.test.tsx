import { render, screen } from '@testing-library/react-native';

import { listArticles } from '@/lib/articleLibrary';
import { listTextBlocks } from '@/lib/domain/learn/articles';
import { fonts } from '@/lib/theme';

import { ArticleBody } from '.';

it.each(listArticles())('renders every text block of $id', ({ body }) => {
  render(<ArticleBody markdown={body} />);

  const missingBlocks = listTextBlocks(body).filter(
    (text) => screen.queryAllByText(text).length === 0,
  );
  expect(missingBlocks).toEqual([]);
});

it('renders strong text in the bold font', () => {
  render(<ArticleBody markdown="1. **Lift the lid.** Then look." />);

  expect(screen.getByText('Lift the lid.')).toHaveStyle({ fontFamily: fonts.bold });
});

it('numbers the items of an ordered list', () => {
  render(<ArticleBody markdown={'1. Open\n2. Close'} />);

  expect(screen.root).toHaveTextContent('1Open2Close');
});

it('exposes the title of a safety callout as a heading', () => {
  render(<ArticleBody markdown={'> ### Safety first\n>\n> Wear gloves.'} />);

  expect(screen.getByRole('heading', { name: 'Safety first' })).toBeOnTheScreen();
});
