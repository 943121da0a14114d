export type SqlBoolean = 0 | 1;

/** The output of `Date.toISOString()`. */
export type Instant = string;

export type JsonText = string;

export function toSqlBoolean(value: boolean): SqlBoolean {
  return value ? 1 : 0;
}
