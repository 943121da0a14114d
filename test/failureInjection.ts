import type { SqliteConnection } from '@/lib/database/connection';

/** Wraps `connection` so that a test can fail the statement at a chosen index. */
export function addFailureInjection(connection: SqliteConnection) {
  let remainingStatementCount = Infinity;
  const failingConnection: SqliteConnection = {
    close: () => Promise.resolve(),
    async prepare(sql) {
      const statement = await connection.prepare(sql);
      return {
        ...statement,
        async execute(parameters) {
          if (remainingStatementCount-- === 0) throw new Error('database or disk is full');
          return statement.execute(parameters);
        },
      };
    },
  };

  /**
   * Runs `write` with its first statement failing, then its second, and so on until it succeeds.
   * Returns the state after each failure.
   */
  async function failEachStatement<State>(
    write: () => Promise<unknown>,
    readState: () => Promise<State>,
  ): Promise<State[]> {
    const states: State[] = [];
    for (;;) {
      remainingStatementCount = states.length;
      const [outcome] = await Promise.allSettled([write()]);
      const wasInjected = remainingStatementCount < 0;
      remainingStatementCount = Infinity;
      if (outcome.status === 'fulfilled') return states;
      if (!wasInjected) throw outcome.reason;
      states.push(await readState());
    }
  }

  return { connection: failingConnection, failEachStatement };
}
