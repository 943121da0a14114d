import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { QueryTypes, Sequelize } from 'sequelize';
import { readEnvironment } from '../src/config.js';
import { runMigrations } from '../src/database/migrator.js';

// Debian and Ubuntu admit the OS user without a password on this socket, but not over TCP.
const SOCKET_DIRECTORY = '/var/run/postgresql';

export function getDevelopmentDatabaseUrl(): string {
  const { DATABASE_URL } = readEnvironment();
  if (DATABASE_URL) return DATABASE_URL;

  const query = existsSync(`${SOCKET_DIRECTORY}/.s.PGSQL.5432`) ? `?host=${SOCKET_DIRECTORY}` : '';
  const username = encodeURIComponent(userInfo().username);
  return `postgres://${username}@localhost:5432/nestkeep_development${query}`;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `operation` on one connection to the `postgres` database of the same server. */
export async function withMaintenanceConnection(
  databaseUrl: string,
  operation: (sequelize: Sequelize) => Promise<unknown>,
): Promise<void> {
  const sequelize = new Sequelize(replaceDatabaseName(databaseUrl, 'postgres'), {
    logging: false,
    pool: { max: 1 },
    dialectOptions: { connectionTimeoutMillis: 5000 },
  });
  try {
    await operation(sequelize);
  } finally {
    await sequelize.close();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  await withMaintenanceConnection(databaseUrl, async (sequelize) => {
    const bind = { databaseName };
    // Serializes servers that start together. Closing the connection releases the lock.
    await sequelize.query('SELECT pg_advisory_lock(hashtext($databaseName))', { bind });
    const rows = await sequelize.query('SELECT 1 FROM pg_database WHERE datname = $databaseName', {
      bind,
      type: QueryTypes.SELECT,
    });
    if (rows.length === 0) await sequelize.getQueryInterface().createDatabase(databaseName);
  });
}

/** Creates and migrates the database, or prints how to fix the setup and exits. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  try {
    await createDatabaseIfMissing(databaseUrl);
    await runMigrations(databaseUrl, 'up');
  } catch (error) {
    const reason = error instanceof Error ? error.message || error.name : String(error);
    console.error(
      [
        `The AI server could not prepare its PostgreSQL database: ${reason}`,
        '  Start PostgreSQL:    brew services start postgresql | sudo service postgresql start',
        '  Create your role:    sudo -u postgres createuser --createdb "$USER"',
        '  Use another server:  set DATABASE_URL=postgres://user:password@host:5432/name in server/.env',
      ].join('\n'),
    );
    process.exit(1);
  }
}
