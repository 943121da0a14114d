import type * as KyselyModule from 'kysely';

// `require` selects kysely's CommonJS build. Its ESM build contains a dynamic `import()`, which
// hermesc cannot compile.
export const {
  CompiledQuery,
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  sql,
} =
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  require('kysely') as typeof KyselyModule;
