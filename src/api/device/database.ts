import { NitroSQLite, type NitroSQLiteConnection, open } from 'react-native-nitro-sqlite';
import type { SqlDriver, SqlStatement, SqlValue } from '../storage/types';

const DATABASE_NAME = 'dewline.sqlite';

let connection: NitroSQLiteConnection | null = null;

function openConnection(): NitroSQLiteConnection {
  try {
    return open({ name: DATABASE_NAME });
  } catch (error) {
    if (!String(error).includes('already open')) {
      throw error;
    }
    // The native connection outlives a reload of the JavaScript bundle.
    NitroSQLite.native.close(DATABASE_NAME);
    return open({ name: DATABASE_NAME });
  }
}

function toBatchCommand({ sql, params }: SqlStatement): { query: string; params?: SqlValue[] } {
  // In a batch, `params: []` also matches "an empty list of parameter sets", which skips the statement.
  return params?.length ? { query: sql, params } : { query: sql };
}

/** Resolves to a driver on the app's only connection. Can be called again, also after a rejection. */
export async function openDatabase(): Promise<SqlDriver> {
  const database = (connection ??= openConnection());
  await database.executeAsync('PRAGMA foreign_keys = ON');
  return {
    queryRows: async ({ sql, params }) => (await database.executeAsync(sql, params)).rows._array,
    executeBatch: async statements => {
      // nitro-sqlite rejects an empty batch.
      if (statements.length > 0) {
        await database.executeBatchAsync(statements.map(toBatchCommand));
      }
    },
  };
}
