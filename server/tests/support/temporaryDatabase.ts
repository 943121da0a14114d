import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfMissing,
  getDevelopmentDatabaseUrl,
  replaceDatabaseName,
  withMaintenanceConnection,
} from '../../dev/localDatabase.js';

/** Creates an empty database on the development database's server. */
export async function createTemporaryDatabase() {
  const name = `nestkeep_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(getDevelopmentDatabaseUrl(), name);
  await createDatabaseIfMissing(url);

  const runAsAdministrator = (sql: string) =>
    withMaintenanceConnection(url, (sequelize) => sequelize.query(sql));

  return {
    url,
    drop: () => runAsAdministrator(`DROP DATABASE ${name} WITH (FORCE)`),
    allowConnections: (isAllowed: boolean) =>
      runAsAdministrator(`ALTER DATABASE ${name} ALLOW_CONNECTIONS ${String(isAllowed)}`),
    terminateConnections: () =>
      runAsAdministrator(
        `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = '${name}'`,
      ),
  };
}

export type TemporaryDatabase = Awaited<ReturnType<typeof createTemporaryDatabase>>;
