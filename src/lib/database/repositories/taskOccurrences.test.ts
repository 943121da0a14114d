import fc from 'fast-check';

import { createChoreHarness } from '@test/createChoreHarness';

import { sql } from '../kysely';
import { completeTask, undoCompletion, undoDueDateChange } from './taskOccurrences';

describe('completeTask', () => {
  it.each([
    ['daily', '2027-01-16'],
    ['weekly', '2027-01-22'],
    ['biweekly', '2027-01-29'],
    ['monthly', '2027-02-15'],
  ] as const)('advances a %s task to %s', async (repeat, dueDate) => {
    const { complete, getTask } = await createChoreHarness({ repeat });

    await complete();

    expect(await getTask()).toMatchObject({ dueDate, status: 'open' });
  });

  it('saves one completion with the occurrence date and the assignee', async () => {
    const { complete, listCompletions } = await createChoreHarness({ dueDate: '2027-01-10' });

    await complete();

    expect(await listCompletions()).toMatchObject([
      { occurrenceDate: '2027-01-10', assigneeId: 'mia' },
    ]);
  });

  it('returns a monthly task to its anchor day after a short month', async () => {
    const chore = await createChoreHarness({ repeat: 'monthly', dueDate: '2027-01-31' });

    for (const dueDate of ['2027-02-28', '2027-03-31', '2027-04-30']) {
      await chore.complete();
      expect(await chore.getTask()).toMatchObject({ dueDate });
    }
  });

  it('finishes an undated one-off task without a completion', async () => {
    const chore = await createChoreHarness({ repeat: 'none', dueDate: null });

    await chore.complete();

    expect(await chore.getTask()).toMatchObject({ status: 'done' });
    expect(await chore.listCompletions()).toEqual([]);
  });

  it('completes one occurrence when it is requested twice at once', async () => {
    const { database, listCompletions } = await createChoreHarness();
    const completedAt = '2027-01-15T12:00:00.000Z';
    const request = { taskId: 'chore', dueDate: '2027-01-15', today: '2027-01-15', completedAt };

    await Promise.all([
      completeTask(database, { ...request, completionId: 'first' }),
      completeTask(database, { ...request, completionId: 'second' }),
    ]);

    expect(await listCompletions()).toHaveLength(1);
  });

  it('completes a date again after the due date is edited back to it', async () => {
    const { complete, edit, getTask } = await createChoreHarness();
    await complete();
    await edit({ dueDate: '2027-01-15' });

    await complete();

    expect(await getTask()).toMatchObject({ dueDate: '2027-01-16' });
  });

  it('does not make a completed occurrence due again', async () => {
    const { database, complete, getTask } = await createChoreHarness({ dueDate: '2027-01-13' });
    const firstCompletion = await complete();
    await complete();
    await undoCompletion(database, firstCompletion);

    await complete();

    expect(await getTask()).toMatchObject({ dueDate: '2027-01-15' });
  });

  it('saves no completion when the due date cannot be written', async () => {
    const { database, complete, listCompletions } = await createChoreHarness();
    await sql`CREATE TRIGGER failUpdate BEFORE UPDATE ON task
      BEGIN SELECT RAISE(ABORT, 'write failed'); END`.execute(database);

    await expect(complete()).rejects.toMatchObject({ message: 'write failed' });

    expect(await listCompletions()).toEqual([]);
  });
});

describe('undoCompletion', () => {
  it('deletes the completion and restores the due date', async () => {
    const chore = await createChoreHarness({ repeat: 'monthly', dueDate: '2027-01-31' });

    await undoCompletion(chore.database, await chore.complete());

    expect(await chore.listCompletions()).toEqual([]);
    expect(await chore.getTask()).toMatchObject({ dueDate: '2027-01-31' });
  });

  it('reopens a one-off task', async () => {
    const { database, complete, getTask } = await createChoreHarness({ repeat: 'none' });

    await undoCompletion(database, await complete());

    expect(await getTask()).toMatchObject({ status: 'open', completedAt: null });
  });

  it('keeps the date of a task that no longer repeats', async () => {
    const { database, complete, edit, getTask } = await createChoreHarness();
    const completion = await complete();
    await edit({ repeat: 'none', dueDate: null });

    await undoCompletion(database, completion);

    expect(await getTask()).toMatchObject({ dueDate: null });
  });
});

describe('skipOccurrence', () => {
  it('advances one interval with no completion', async () => {
    const { skip, getTask, listCompletions } = await createChoreHarness({ dueDate: '2027-01-10' });

    await skip();

    expect(await getTask()).toMatchObject({ dueDate: '2027-01-11' });
    expect(await listCompletions()).toEqual([]);
  });
});

describe('catchUpTask', () => {
  it.each([
    ['daily', '2027-03-01', '2027-03-08'],
    ['weekly', '2027-02-17', '2027-03-10'],
    ['monthly', '2026-12-31', '2027-03-31'],
  ] as const)('on 8 March moves a %s chore from %s to %s', async (repeat, dueDate, expected) => {
    const chore = await createChoreHarness({ repeat, dueDate }, { today: '2027-03-08' });

    await chore.catchUp();

    expect(await chore.getTask()).toMatchObject({ dueDate: expected });
    expect(await chore.listCompletions()).toEqual([]);
  });
});

describe('undoDueDateChange', () => {
  it('does nothing once the task has advanced again', async () => {
    const { database, skip, complete, getTask } = await createChoreHarness();
    const change = await skip();
    await complete();

    await undoDueDateChange(database, change);

    expect(await getTask()).toMatchObject({ dueDate: '2027-01-17' });
  });
});

type Chore = Awaited<ReturnType<typeof createChoreHarness>>;

const UNDOABLE_STEPS = {
  complete: async (chore: Chore) => undoCompletion(chore.database, await chore.complete()),
  skip: async (chore: Chore) => undoDueDateChange(chore.database, await chore.skip()),
  catchUp: async (chore: Chore) => undoDueDateChange(chore.database, await chore.catchUp()),
};

it.each(['complete', 'skip', 'catchUp'] as const)(
  'restores the task and the chart when %s is undone after any history',
  (stepName) => {
    const stepArbitrary = fc.oneof(
      fc.constantFrom(...(['complete', 'skip', 'catchUp'] as const)),
      fc.record({
        dueDate: fc.integer({ min: 11, max: 17 }).map((day) => `2027-01-${day}`),
        assigneeId: fc.constantFrom('mia', 'self'),
      }),
    );
    const property = fc.asyncProperty(fc.array(stepArbitrary), async (steps) => {
      const chore = await createChoreHarness({ dueDate: '2027-01-11' });
      for (const step of steps) await (typeof step === 'string' ? chore[step]() : chore.edit(step));
      const expected = [await chore.getTask(), await chore.formatChart()];

      await UNDOABLE_STEPS[stepName](chore);

      expect([await chore.getTask(), await chore.formatChart()]).toEqual(expected);
    });
    return fc.assert(property, { seed: 1, numRuns: 40 });
  },
);
