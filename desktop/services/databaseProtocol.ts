import type { SqlRow, SqlStatement } from '../../src/api/storage/types';

/** Posted to the database worker, with a `MessagePort` for the response. */
export type DatabaseRequest =
  | { type: 'open' }
  | { type: 'query'; statement: SqlStatement }
  | { type: 'batch'; statements: SqlStatement[] };

export type DatabaseResponse =
  | { status: 'ok'; rows: SqlRow[] }
  | { status: 'locked' | 'failed'; message: string };
