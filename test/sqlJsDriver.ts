import initSqlJs from 'sql.js';
import type { SqlDriver, SqlRow, SqlStatement } from '../src/api/storage/types';

export type SqlJsDriver = SqlDriver & { exportFile(): Uint8Array };

/** A real SQLite database in memory: empty, or a copy of the database `file`. */
export async function createSqlJsDriver(file?: Uint8Array): Promise<SqlJsDriver> {
  const { Database } = await initSqlJs();
  const database = new Database(file);
  database.run('PRAGMA foreign_keys = ON');

  /** Like nitro-sqlite, runs only the first statement of `sql`. */
  function runStatement({ sql, params }: SqlStatement): SqlRow[] {
    const statement = database.prepare(sql, params);
    try {
      const rows = [];
      while (statement.step()) {
        rows.push(statement.getAsObject());
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  function rollBack() {
    try {
      database.run('ROLLBACK');
    } catch (error) {
      // SQLite rolls back by itself after some errors, such as a full disk.
      if (!String(error).includes('no transaction is active')) {
        throw error;
      }
    }
  }

  return {
    queryRows: async statement => runStatement(statement),
    async executeBatch(statements) {
      if (statements.length === 0) {
        throw new Error('statements is empty, which nitro-sqlite rejects');
      }
      database.run('BEGIN');
      try {
        statements.forEach(runStatement);
        database.run('COMMIT');
      } catch (error) {
        rollBack();
        throw error;
      }
    },
    exportFile() {
      const exportedFile = database.export();
      // export() reopens the connection, which resets its pragmas.
      database.run('PRAGMA foreign_keys = ON');
      return exportedFile;
    },
  };
}
