import { Sequelize } from 'sequelize';
import { SequelizeStorage, Umzug } from 'umzug';
import { MIGRATIONS } from '../../migrations/index.js';

/** Applies every pending migration (`up`) or reverts the last one (`down`); returns their names. */
export async function runMigrations(
  databaseUrl: string,
  direction: 'up' | 'down',
): Promise<string[]> {
  // A separate pool, because migrations may outlast the query timeout that requests have.
  const sequelize = new Sequelize(databaseUrl, { logging: false });
  const migrator = new Umzug({
    migrations: MIGRATIONS,
    context: sequelize.getQueryInterface(),
    storage: new SequelizeStorage({ sequelize, tableName: 'schema_migrations' }),
    logger: undefined,
  });

  try {
    return await sequelize.transaction(async (transaction) => {
      // Serializes instances that migrate at the same time.
      await sequelize.query("SELECT pg_advisory_xact_lock(hashtext('migrations'))", {
        transaction,
      });
      const migrations = await migrator[direction]();
      return migrations.map(({ name }) => name);
    });
  } finally {
    await sequelize.close();
  }
}
