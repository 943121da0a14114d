import { screen } from '@testing-library/react-native';

import { listPeople } from '@/lib/database/repositories/people';
import { buildChild, buildTask } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { buildAwayRows } from '@test/taskBuilders';

const mia = buildChild({ name: 'Mia' });

async function openNewChildEditor(setup = {}) {
  const app = await renderApp({ route: ['Household'], ...setup });
  await app.press('Add a child');
  return app;
}

it('lists a child after it is added', async () => {
  const { press, fill } = await openNewChildEditor();

  await fill('Name', '  Mia ');
  await press('Save');

  expect(await screen.findByRole('button', { name: 'Mia' })).toBeOnTheScreen();
});

it('renames a child', async () => {
  const { press, fill } = await renderApp({ route: ['Household'], rows: { person: [mia] } });

  await press('Mia');
  await fill('Name', 'Amelia');
  await press('Save');

  expect(await screen.findByRole('button', { name: 'Amelia' })).toBeOnTheScreen();
});

it('rejects a name that differs from an existing one only in case', async () => {
  const { press, fill } = await openNewChildEditor({ rows: { person: [mia] } });

  await fill('Name', 'mia');
  await press('Save');

  expect(await screen.findByText(/already has that name/)).toBeOnTheScreen();
});

it('keeps the typed name when the write fails', async () => {
  const { press, fill, options } = await openNewChildEditor();
  await fill('Name', 'Mia');

  options.update({ databaseFault: 'diskFull' });
  await press('Save');

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mia');
});

it('asks before closing an edited form', async () => {
  const { press, fill } = await openNewChildEditor();
  await fill('Name', 'Mia');

  await press('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('saves nothing when the edits are discarded', async () => {
  const { press, fill, database } = await openNewChildEditor();
  await fill('Name', 'Mia');
  await press('Close');

  await press('Discard');

  expect(await screen.findByText('Who’s in your nest?')).toBeOnTheScreen();
  expect(await listPeople(database)).toHaveLength(1);
});

it.each([
  ['Reassign tasks to me', [{ assigneeId: 'self' }]],
  ['Delete their tasks', []],
])('applies "%s" when a child with tasks is deleted', async (choice, expectedTasks) => {
  const { press, database } = await renderApp({
    route: ['Household'],
    rows: { person: [mia], task: [buildTask({ assigneeId: mia.id })] },
  });

  await press('Mia');
  await press('Remove Mia');
  await press(choice);

  expect(await screen.findByText('Who’s in your nest?')).toBeOnTheScreen();
  expect(await database.selectFrom('task').select('assigneeId').execute()).toEqual(expectedTasks);
});

it('does not make a reassigned chore overdue for the days its child was away', async () => {
  const chore = buildTask({ assigneeId: mia.id, repeat: 'daily', dueDate: '2027-01-13' });
  const { press, database } = await renderApp({
    route: ['Household'],
    rows: { ...buildAwayRows(['2027-01-13', '2027-01-14']), person: [mia], task: [chore] },
  });

  await press('Mia');
  await press('Remove Mia');
  await press('Reassign tasks to me');

  expect(await database.selectFrom('task').select('dueDate').execute()).toEqual([
    { dueDate: '2027-01-15' },
  ]);
});
