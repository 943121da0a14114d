import { databaseConfigSchema, loadConfig, readEnvironment } from './config.js';
import { runMigrations } from './database/migrator.js';

const direction = process.argv[2] ?? 'up';
if (direction !== 'up' && direction !== 'down') {
  console.error(`direction must be "up" or "down", received "${direction}"`);
  process.exit(1);
}

const { DATABASE_URL } = loadConfig(databaseConfigSchema, readEnvironment());
const migrationNames = await runMigrations(DATABASE_URL, direction);
console.log(`Migrated ${direction}: ${migrationNames.join(', ') || 'nothing to do'}`);
