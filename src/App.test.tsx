import { act, render, screen, userEvent } from '@testing-library/react-native';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { buildExpense } from '@test/builders';
import { renderApp, simulateForeground } from '@test/renderApp';

describe('a database that fails to open', () => {
  it('keeps the records for a retry', async () => {
    const { options, press, database } = await renderApp({
      databaseFault: 'failedOpen',
      rows: { expense: [buildExpense()] },
    });

    options.update({ databaseFault: 'none' });
    await press('Try again');

    expect(await screen.findByText('Good morning')).toBeOnTheScreen();
    expect(await database.selectFrom('expense').selectAll().execute()).toHaveLength(1);
  });

  it('can be shared', async () => {
    const { press, services } = await renderApp({ databaseFault: 'failedOpen' });

    await press('Share the data file');

    expect(services.files.sharedFiles).toMatchObject([{ fileName: 'file:///nestkeep.db' }]);
  });
});

describe('the current date', () => {
  it('advances at midnight', async () => {
    await renderApp({ now: '2027-01-31T23:59' });

    await act(() => jest.advanceTimersByTimeAsync(61_000));

    expect(screen.getByText('Monday, February 1')).toBeOnTheScreen();
  });

  it('refreshes on foreground', async () => {
    const { options } = await renderApp();

    options.update({ now: '2027-01-18T19:00' });
    await simulateForeground();

    expect(screen.getByText('Monday, January 18')).toBeOnTheScreen();
  });
});

it('renders the app again when a render error is retried', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const renderContent = jest.fn(() => {
    throw new Error('render failed');
  });
  const Content = () => renderContent();
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  consoleError.mockRestore();

  renderContent.mockImplementation(() => null);
  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.queryByText('Something went wrong')).toBeNull();
});
