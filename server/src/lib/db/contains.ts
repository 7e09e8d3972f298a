import { sql, type Expression, type SqlBool } from 'kysely';

/** Whether a value holds `text`, in which `%` and `_` are plain characters. */
export const contains = (value: Expression<string | null>, text: string): Expression<SqlBool> =>
  sql<SqlBool>`${value} like ${`%${text.replace(/[!%_]/g, '!$&')}%`} escape '!'`;
