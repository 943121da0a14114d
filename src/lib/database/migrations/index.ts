import { INITIAL_SCHEMA } from './001-initial';

/**
 * The SQL statements of each schema version, oldest first. `PRAGMA user_version` holds the number
 * applied. A released migration is never edited; append a new one.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [INITIAL_SCHEMA];
