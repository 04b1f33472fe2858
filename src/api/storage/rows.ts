import type { SqlRow, SqlStatement, SqlValue } from './types';

export type ColumnValues = Record<string, SqlValue | boolean | undefined>;

function toSqlValue(value: ColumnValues[string]): SqlValue {
  return typeof value === 'boolean' ? Number(value) : value ?? null;
}

/** All `rows` have the same keys in the same order, and there is at least one. */
export function createInsertStatement(table: string, rows: ColumnValues[]): SqlStatement {
  const columns = Object.keys(rows[0]);
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  return {
    sql: `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${rows.map(() => placeholders).join(', ')}`,
    params: rows.flatMap(row => Object.values(row).map(toSqlValue)),
  };
}

/** Updates an existing row in place, so that foreign keys to it stay valid. */
export function createUpsertStatement(table: string, row: ColumnValues): SqlStatement {
  const { sql, params } = createInsertStatement(table, [row]);
  const assignments = Object.keys(row).map(column => `${column} = excluded.${column}`);
  return { sql: `${sql} ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`, params };
}

/** Passes any value but 0 and 1 through, for the schema to reject. */
export function decodeBoolean(value: unknown): unknown {
  return value === 0 || value === 1 ? value === 1 : value;
}

/** A NULL column becomes an absent optional property. */
export function omitNulls(properties: SqlRow): SqlRow {
  return Object.fromEntries(Object.entries(properties).filter(([, value]) => value !== null));
}

/** Null when every column of an optional group is NULL. */
export function decodeOptionalGroup(properties: SqlRow): SqlRow | null {
  return Object.values(properties).every(value => value === null) ? null : omitNulls(properties);
}
