// Runs before `npm run dev`, because the watcher would keep running after a database failure.
import { getDevelopmentDatabaseUrl, prepareDatabase } from './localDatabase.js';

await prepareDatabase(getDevelopmentDatabaseUrl());
