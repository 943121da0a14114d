import { AppError } from '@/lib/domain/errors';
import type { Person } from '@/lib/domain/people';

import type { Database } from '../schema';
import { runInTransaction } from '../transaction';

export interface ChildDeletion {
  childId: string;
  taskHandling: 'reassign' | 'delete';
}

/** Lists the self person, then the children in the order they were added. */
export async function listPeople(database: Database): Promise<Person[]> {
  const rows = await database.selectFrom('person').selectAll().orderBy('colorIndex').execute();
  return rows.map((row) => ({ ...row, isSelf: row.isSelf === 1 }));
}

export async function insertChild(
  database: Database,
  child: Pick<Person, 'id' | 'name'>,
): Promise<void> {
  const nextColorIndex = database
    .selectFrom('person')
    .select((builder) => builder(builder.fn.max('colorIndex'), '+', 1).as('colorIndex'));
  await database
    .insertInto('person')
    .values({ ...child, isSelf: 0, colorIndex: nextColorIndex })
    .execute();
}

export async function renamePerson(
  database: Database,
  { id, name }: Pick<Person, 'id' | 'name'>,
): Promise<void> {
  await database.updateTable('person').set({ name }).where('id', '=', id).execute();
}

export async function countAssignedTasks(database: Database, personId: string): Promise<number> {
  const { taskCount } = await database
    .selectFrom('task')
    .select((builder) => builder.fn.countAll<number>().as('taskCount'))
    .where('assigneeId', '=', personId)
    .executeTakeFirstOrThrow();
  return taskCount;
}

export function deleteChild(
  database: Database,
  { childId, taskHandling }: ChildDeletion,
): Promise<void> {
  return runInTransaction(database, async (transaction) => {
    const self = await transaction
      .selectFrom('person')
      .select('id')
      .where('isSelf', '=', 1)
      .executeTakeFirstOrThrow();
    if (childId === self.id) {
      throw new AppError('selfNotDeletable', `childId must not be the self person, ${childId}`);
    }
    if (taskHandling === 'reassign') {
      await transaction
        .updateTable('task')
        .set({ assigneeId: self.id })
        .where('assigneeId', '=', childId)
        .execute();
    } else {
      await transaction.deleteFrom('task').where('assigneeId', '=', childId).execute();
    }
    await transaction.deleteFrom('person').where('id', '=', childId).execute();
  });
}
