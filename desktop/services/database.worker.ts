import initSqlite, { type Database } from '@sqlite.org/sqlite-wasm';
import { DatabaseLockedError } from '../../src/api/storage/errors';
import type { SqlRow, SqlStatement } from '../../src/api/storage/types';
import { lockDatabaseDirectory } from './databaseLock';
import type { DatabaseRequest, DatabaseResponse } from './databaseProtocol';

const DIRECTORY_NAME = 'dewline';

async function openConnection(): Promise<Database> {
  // installOpfsSAHPoolVfs deletes its directory when it cannot open a file, so the lock must come first.
  await lockDatabaseDirectory(DIRECTORY_NAME);
  const sqlite = await initSqlite();
  const pool = await sqlite.installOpfsSAHPoolVfs({ directory: DIRECTORY_NAME });
  const connection = new pool.OpfsSAHPoolDb('/dewline.sqlite');
  connection.exec('PRAGMA foreign_keys = ON');
  return connection;
}

function executeStatement(connection: Database, { sql, params }: SqlStatement): SqlRow[] {
  // sqlite-wasm throws when it is given an empty array for a statement without parameters.
  return connection.selectObjects(sql, params?.length ? params : undefined);
}

function executeRequest(connection: Database, request: DatabaseRequest): SqlRow[] {
  if (request.type === 'query') {
    return executeStatement(connection, request.statement);
  }
  if (request.type === 'batch') {
    connection.transaction(() => request.statements.forEach(item => executeStatement(connection, item)));
  }
  return [];
}

const connectionPromise = openConnection();

async function createResponse(request: DatabaseRequest): Promise<DatabaseResponse> {
  try {
    return { status: 'ok', rows: executeRequest(await connectionPromise, request) };
  } catch (error) {
    return { status: error instanceof DatabaseLockedError ? 'locked' : 'failed', message: String(error) };
  }
}

self.onmessage = async ({ data, ports: [responsePort] }: MessageEvent<DatabaseRequest>) => {
  responsePort.postMessage(await createResponse(data));
};
