import { createTestDatabase } from '@test/sqlite';

import { sql } from '../kysely';
import { AMOUNT_COLUMNS } from './household';

it('lists every money column for rescaling', async () => {
  const { rows } = await sql`
    SELECT tables.name AS tableName, columns.name AS columnName
    FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
    WHERE tables.type = 'table'`.execute(await createTestDatabase());

  const unlistedColumns = rows
    .filter(({ columnName }) => /^(amount|\w+Amount|estPrice)$/.test(columnName))
    .filter(({ tableName, columnName }) => !AMOUNT_COLUMNS[tableName]?.includes(columnName));

  expect(unlistedColumns).toEqual([]);
});
