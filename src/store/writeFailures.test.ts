import { raiseAmountFractionDigits } from '@/lib/database/repositories/household';
import { deleteChild } from '@/lib/database/repositories/people';
import { completeTask } from '@/lib/database/repositories/taskOccurrences';
import { openDatabase } from '@/lib/database/openDatabase';
import { parseBackup } from '@/lib/domain/backupFile';
import { buildTask, TEST_TODAY } from '@test/builders';
import { createTestContext } from '@test/createTestContext';
import { dumpDatabase } from '@test/databaseContents';
import { addFailureInjection } from '@test/failureInjection';

import { createBackupText, restoreBackup } from './backup';
import { loadSettings } from './settings';

const chore = buildTask({ repeat: 'weekly', assigneeId: 'firstChild' });
const ignoreProgress = () => undefined;

async function restoreOtherHousehold(context) {
  const source = await createTestContext({
    rows: { task: [buildTask()] },
    settings: { currency: 'EUR' },
  });
  const backup = parseBackup(await createBackupText(source.context, ignoreProgress));
  return restoreBackup(context, { backup, onProgress: ignoreProgress });
}

const WRITES = {
  'completing a task': ({ database }) =>
    completeTask(database, {
      taskId: chore.id,
      dueDate: TEST_TODAY,
      today: TEST_TODAY,
      completionId: 'completion',
      completedAt: '2027-01-15T14:00:00.000Z',
    }),
  'deleting a child and reassigning tasks': ({ database }) =>
    deleteChild(database, { childId: 'firstChild', taskHandling: 'reassign' }),
  'deleting a child and their tasks': ({ database }) =>
    deleteChild(database, { childId: 'firstChild', taskHandling: 'delete' }),
  'rescaling for a currency change': ({ database }) => raiseAmountFractionDigits(database, 3),
  'restoring a backup': restoreOtherHousehold,
};

it.each(Object.entries(WRITES))(
  'changes nothing when any statement of %s fails',
  async (_name, write) => {
    const { context, database } = await createTestContext({
      household: 'coparenting',
      rows: { task: [chore] },
    });
    const { connection, failEachStatement } = addFailureInjection(
      await context.databaseFile.open(),
    );
    const failingContext = { ...context, database: await openDatabase(connection) };
    const readState = async () =>
      JSON.stringify([await dumpDatabase(database), await loadSettings(context)]);
    const originalState = await readState();

    const states = await failEachStatement(() => write(failingContext), readState);

    expect(states.length).toBeGreaterThanOrEqual(4);
    expect(states.filter((state) => state !== originalState)).toEqual([]);
    expect(await readState()).not.toBe(originalState);
  },
);
