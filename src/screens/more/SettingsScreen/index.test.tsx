import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createBackupText } from '@/store/backup';
import { loadSettings } from '@/store/settings';
import { buildExpense, buildTask } from '@test/builders';
import { createTestContext } from '@test/createTestContext';
import { renderApp } from '@test/renderApp';

const renderSettings = (setup = {}) => renderApp({ route: ['Settings'], ...setup });
const listNotes = async (database) =>
  (await database.selectFrom('expense').select('note').execute()).map(({ note }) => note);

async function createBackupWithRows(rows) {
  const { context } = await createTestContext({ rows });
  return createBackupText(context, () => undefined);
}

describe('currency', () => {
  async function changeCurrency({ press, fill }, code) {
    await press(/^Currency/);
    await fill('Search currencies', code);
    await press(new RegExp(code), 'radio');
  }

  it.each([
    ['JPY', '¥12.34'],
    ['BHD', 'BHD 12.340'],
  ])('keeps the number 12.34 when it changes to %s', async (code, expectedText) => {
    const app = await renderSettings({ rows: { expense: [buildExpense({ amount: 1234 })] } });

    await changeCurrency(app, code);
    await app.press(/^Export expenses/);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('says when a search has no match', async () => {
    const { press, fill } = await renderSettings();
    await press(/^Currency/);

    await fill('Search currencies', 'doubloon');

    expect(screen.getByText('No currency found')).toBeOnTheScreen();
  });
});

describe('backup', () => {
  it('shares one dated JSON file', async () => {
    const { press, services } = await renderSettings();

    await press(/^Back up/);

    expect(services.files.sharedFiles).toMatchObject([
      { fileName: 'nestkeep-backup-2027-01-15.json', mimeType: 'application/json' },
    ]);
  });

  it('shows when the last one was made', async () => {
    const { press } = await renderSettings();

    await press('Back up, No backup yet');

    expect(await screen.findByText('Last backup: Today')).toBeOnTheScreen();
  });
});

describe('restore', () => {
  const existingRows = { expense: [buildExpense({ note: 'existing' })] };
  const backupRows = { expense: [buildExpense({ note: 'restored' })] };

  it('shows what the file holds before it changes anything', async () => {
    const { press, services, database } = await renderSettings({ rows: existingRows });
    services.files.setPickedText(await createBackupWithRows(backupRows));

    await press(/^Restore,/);

    expect(screen.getByLabelText('Expenses: 1')).toBeOnTheScreen();
    expect(await listNotes(database)).toEqual(['existing']);
  });

  it('replaces the data when it is confirmed', async () => {
    const { press, services, database } = await renderSettings({ rows: existingRows });
    services.files.setPickedText(await createBackupWithRows(backupRows));

    await press(/^Restore,/);
    await press('Replace and restore');

    expect(await listNotes(database)).toEqual(['restored']);
  });

  it('schedules the restored reminders when it runs from first run', async () => {
    const { press, services } = await renderApp({
      household: 'firstRun',
      notificationPermission: 'granted',
    });
    const task = buildTask({ dueTime: '17:00', reminderMinutes: 0 });
    services.files.setPickedText(await createBackupWithRows({ task: [task] }));

    await press('Restore a backup');
    await press('Restore');

    await waitFor(() =>
      expect(services.notifications.listScheduled()).toMatchObject([{ taskId: task.id }]),
    );
  });

  it.each([
    ['{"app":"nestkeep","formatV', undefined, /incomplete/],
    ['Date,Amount', undefined, /isn’t a Nestkeep backup/],
    ['{"app":"nestkeep","formatVersion":99}', undefined, /newer version/],
    ['{"app":"nestkeep","formatVersion":1}', undefined, /damaged/],
    ['{}', 50 * 1024 * 1024 + 1, /over 50 MB/],
  ])('names the cause when it refuses %j', async (text, byteCount, expectedMessage) => {
    const { press, services } = await renderSettings();
    services.files.setPickedText(text, byteCount);

    await press(/^Restore,/);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('expense export', () => {
  const expense = [
    buildExpense({ date: '2026-12-31', amount: 123_450, note: '=cmd' }),
    buildExpense({ date: '2027-01-02', amount: 5, categoryId: 'diningOut', note: 'Café, "two"' }),
  ];
  const HEADER = '\ufeffDate,Category,Amount,Currency,Note\r\n';
  const DECEMBER_LINE = "2026-12-31,Groceries,1234.50,USD,'=cmd\r\n";
  const JANUARY_LINE = '2027-01-02,Dining Out,0.05,USD,"Café, ""two"""\r\n';

  const renderExport = () =>
    renderApp({ route: ['ExpenseExport'], rows: { expense }, locale: { languageTag: 'de-DE' } });

  it.each([
    ['Month', HEADER + JANUARY_LINE],
    ['All time', HEADER + DECEMBER_LINE + JANUARY_LINE],
  ])('writes the rows of "%s" with a decimal point', async (tabName, expectedText) => {
    const { press, services } = await renderExport();

    await press(tabName, 'tab');
    await press('Export');

    expect(services.files.sharedFiles).toMatchObject([{ text: expectedText }]);
  });

  it('writes an earlier year', async () => {
    const { press, services } = await renderExport();

    await press('Year', 'tab');
    await press('Previous year');
    await press('Export');

    expect(services.files.sharedFiles).toMatchObject([
      { fileName: 'nestkeep-expenses-2026.csv', text: HEADER + DECEMBER_LINE },
    ]);
  });
});

it('links from Privacy to the privacy policy', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { press, services } = await renderApp({ route: ['Privacy'] });

  await press('Privacy policy', 'link');

  expect(openUrl).toHaveBeenCalledWith(services.disclosures.privacyUrl);
});

describe('Delete all data', () => {
  async function deleteEverything({ press }) {
    await press('Delete all data');
    await press('Delete everything');
  }

  it('returns to first run', async () => {
    await deleteEverything(await renderSettings({ household: 'typical' }));

    expect(await screen.findByText('Welcome to Nestkeep')).toBeOnTheScreen();
  });

  it('offers a backup first', async () => {
    const { press, services } = await renderSettings();

    await press('Delete all data');
    await press('Back up first');

    expect(services.files.sharedFiles).toMatchObject([{ mimeType: 'application/json' }]);
  });

  it('cancels every notification', async () => {
    const app = await renderSettings({
      notificationPermission: 'granted',
      rows: { task: [buildTask({ dueTime: '17:00', reminderMinutes: 0 })] },
    });
    expect(app.services.notifications.listScheduled()).toHaveLength(1);

    await deleteEverything(app);

    expect(app.services.notifications.listScheduled()).toEqual([]);
  });

  it('deletes exported files', async () => {
    const app = await renderSettings();
    await app.press(/^Back up/);

    await deleteEverything(app);

    expect(app.services.files.sharedFiles).toEqual([]);
  });

  it('resets the settings', async () => {
    const app = await renderSettings({ settings: { currency: 'EUR', installId: 'previous' } });

    await deleteEverything(app);

    const settings = await loadSettings(app.context);
    expect(settings.currency).toBe('USD');
    expect(settings.installId).not.toBe('previous');
  });

  it('shows no cached record after the next first run', async () => {
    const app = await renderSettings({ rows: { task: [buildTask({ title: 'Old task' })] } });
    await deleteEverything(app);

    await app.press('Skip');

    expect(await screen.findByText('Good morning')).toBeOnTheScreen();
    expect(screen.queryByText('Old task')).toBeNull();
  });
});
