import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '@test/renderApp';

const openLearn = () => renderApp({ route: ['Tabs', { screen: 'Learn' }] });
const openSearch = () => renderApp({ route: ['ArticleSearch'] });
const openArticle = (articleId: string) => renderApp({ route: ['Article', { articleId }] });
const openGrowIt = (setup = {}) => renderApp({ route: ['GrowIt'], ...setup });

describe('Learn', () => {
  it('labels a home guide with its topic, difficulty and read time', async () => {
    const { press } = await openLearn();

    await press('Home upkeep', 'tab');

    const name = 'Stop a running toilet, Plumbing, Easy, 3 minute read';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('hides the articles of other sections', async () => {
    const { press } = await openLearn();

    await press('Tips', 'tab');

    expect(screen.queryByText('Index funds, in plain words')).not.toBeOnTheScreen();
  });

  it('opens Grow It from Investing', async () => {
    const { press } = await openLearn();

    await press(/^Grow It/);

    expect(await screen.findByText('In 10 years it could be')).toBeOnTheScreen();
  });
});

describe('search', () => {
  it('opens an article found by a word of its body', async () => {
    const { press, fill } = await openSearch();

    await fill('Search guides and tips', 'flapper');
    await press(/^Stop a running toilet/);

    expect(await screen.findByRole('heading', { name: 'Safety first' })).toBeOnTheScreen();
  });

  it('shows an empty state when nothing matches', async () => {
    const { fill } = await openSearch();

    await fill('Search guides and tips', 'zeppelin');

    expect(await screen.findByText('Nothing on that yet')).toBeOnTheScreen();
  });

  it('searches for a suggestion when it is pressed', async () => {
    const { press } = await openSearch();

    await press('Leak');

    expect(await screen.findByText('Shut off the water and stop a leak')).toBeOnTheScreen();
  });
});

describe('reader', () => {
  it('marks an investing article as educational', async () => {
    await openArticle('index-funds');

    expect(screen.getByText('For education only, not financial advice')).toBeOnTheScreen();
  });

  it('offers no task outside home upkeep', async () => {
    await openArticle('sleep');

    expect(screen.queryByRole('button', { name: 'Add as a task' })).not.toBeOnTheScreen();
  });

  it('opens the task editor prefilled from a home guide', async () => {
    const { press } = await openArticle('running-toilet');

    await press('Add as a task');

    expect(await screen.findByDisplayValue('Stop a running toilet')).toBeOnTheScreen();
    expect(screen.getByDisplayValue(/• Food coloring/)).toBeOnTheScreen();
  });

  it('confirms a task that was added from a home guide', async () => {
    const { press } = await openArticle('running-toilet');
    await press('Add as a task');

    await press('Save task');

    expect(await screen.findByText('Added to your tasks')).toBeOnTheScreen();
  });

  it('opens the next article', async () => {
    const { press } = await openArticle('running-toilet');

    await press(/^Reset a tripped breaker safely/);

    const name = 'Reset a tripped breaker safely';
    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  });
});

describe('Grow It', () => {
  it('updates the result as a rate is typed', async () => {
    const { fill } = await openGrowIt();

    await fill('Yearly rate', '6,5');

    expect(screen.getByText('$16,840')).toBeOnTheScreen();
  });

  it('steps from the typed value', async () => {
    const { fill, press } = await openGrowIt();
    await fill('Years', '20');

    await press('Increase years');

    expect(screen.getByText('In 21 years it could be')).toBeOnTheScreen();
  });

  it('disables the step button at a limit', async () => {
    const { fill } = await openGrowIt();

    await fill('Yearly rate', '0');

    expect(screen.getByRole('button', { name: 'Decrease yearly rate' })).toBeDisabled();
  });

  it('formats a valid amount on blur', async () => {
    const { fill } = await openGrowIt();
    await fill('Each month', '1250.5');

    fireEvent(screen.getByLabelText('Each month'), 'blur');

    expect(screen.getByLabelText('Each month')).toHaveDisplayValue('$1,250.50');
  });

  it('keeps an invalid value and its message on blur', async () => {
    const { fill } = await openGrowIt();
    await fill('Years', '51');

    fireEvent(screen.getByLabelText('Years'), 'blur');

    expect(screen.getByLabelText('Years')).toHaveDisplayValue('51');
    expect(screen.getByRole('alert')).toHaveTextContent(/from 1 to 50/);
  });

  it('shows no result while a value is invalid', async () => {
    const { fill } = await openGrowIt();

    await fill('Years', '51');

    expect(screen.queryByText('$16,388')).not.toBeOnTheScreen();
  });

  it('summarizes the chart for screen readers', async () => {
    await openGrowIt();

    const name = 'Over 10 years you put in $12,000, and the balance could reach $16,388.';
    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  });

  it('uses the household currency', async () => {
    await openGrowIt({ settings: { currency: 'EUR' } });

    expect(screen.getByText('€16,388')).toBeOnTheScreen();
  });
});
