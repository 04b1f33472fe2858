import { DatabaseLockedError } from '../../src/api/storage/errors';
import type { SqlDriver, SqlRow } from '../../src/api/storage/types';
import type { DatabaseRequest, DatabaseResponse } from './databaseProtocol';

let driverPromise: Promise<SqlDriver> | null = null;

function sendRequest(worker: Worker, request: DatabaseRequest): Promise<SqlRow[]> {
  return new Promise((resolve, reject) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = ({ data }: MessageEvent<DatabaseResponse>) => {
      port1.close();
      if (data.status === 'ok') {
        resolve(data.rows);
      } else {
        reject(data.status === 'locked' ? new DatabaseLockedError(data.message) : new Error(data.message));
      }
    };
    worker.postMessage(request, [port2]);
  });
}

async function startWorker(): Promise<SqlDriver> {
  const worker = new Worker(new URL('./database.worker.ts', import.meta.url), { type: 'module' });
  try {
    await new Promise((resolve, reject) => {
      worker.onerror = () => reject(new Error('The database worker failed to load.'));
      sendRequest(worker, { type: 'open' }).then(resolve, reject);
    });
  } catch (error) {
    worker.terminate();
    throw error;
  }
  return {
    queryRows: statement => sendRequest(worker, { type: 'query', statement }),
    executeBatch: async statements => {
      await sendRequest(worker, { type: 'batch', statements });
    },
  };
}

/** Resolves to the page's only connection. After a rejection, the next call tries again. */
export function openDatabase(): Promise<SqlDriver> {
  driverPromise ??= startWorker().catch(error => {
    driverPromise = null;
    throw error;
  });
  return driverPromise;
}
