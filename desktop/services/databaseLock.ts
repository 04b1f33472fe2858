import { DatabaseLockedError } from '../../src/api/storage/errors';

const LOCK_NAME = 'dewline-database';
const MAX_ATTEMPT_COUNT = 25;
const RETRY_DELAY_MS = 100;

/** After a reload, the previous page's worker keeps its resources until the browser has terminated it. */
async function waitUntilAvailable(isAvailable: () => Promise<boolean>): Promise<void> {
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    if (await isAvailable()) {
      return;
    }
    await new Promise(resolve => setTimeout(resolve, RETRY_DELAY_MS));
  }
  throw new DatabaseLockedError(`The database is still in use after ${MAX_ATTEMPT_COUNT} attempts.`);
}

/** A granted lock is held until this worker terminates. */
function tryAcquireLock(): Promise<boolean> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(LOCK_NAME, { ifAvailable: true }, lock => {
        resolve(lock !== null);
        return lock && new Promise(() => {});
      })
      .catch(reject);
  });
}

async function openAndCloseFiles(directory: FileSystemDirectoryHandle): Promise<void> {
  for await (const handle of directory.values()) {
    if (handle instanceof FileSystemFileHandle) {
      (await handle.createSyncAccessHandle()).close();
    } else if (handle instanceof FileSystemDirectoryHandle) {
      await openAndCloseFiles(handle);
    }
  }
}

async function canOpenFiles(directory: FileSystemDirectoryHandle): Promise<boolean> {
  try {
    await openAndCloseFiles(directory);
    return true;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NoModificationAllowedError') {
      return false;
    }
    throw error;
  }
}

/**
 * Gives this worker exclusive access to the OPFS directory `directoryName`, or rejects with
 * `DatabaseLockedError`. A terminating worker can release its lock before its file handles, so both are checked.
 */
export async function lockDatabaseDirectory(directoryName: string): Promise<void> {
  await waitUntilAvailable(tryAcquireLock);
  const root = await navigator.storage.getDirectory();
  const directory = await root.getDirectoryHandle(directoryName, { create: true });
  await waitUntilAvailable(() => canOpenFiles(directory));
}
