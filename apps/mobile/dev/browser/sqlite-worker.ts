import initializeSqlite, { type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import { expose, proxy } from 'comlink';
import type { DatabaseStorage } from '../../src/platform/storage';
import { createWasmSqlConnection } from '../stand-ins/wasm-sql-connection';

/** The database, its journal and temporary files. */
const FILES_PER_DATABASE = 4;

/** Resolves once this worker holds the lock, which it keeps until it terminates. */
function acquireLock(name: string): Promise<void> {
  return new Promise((resolve) => {
    void navigator.locks.request(name, () => {
      resolve();
      return Promise.withResolvers().promise;
    });
  });
}

/** A pool has one owner at a time, so the worker of a reloaded page waits for its predecessor. */
async function openFilePool(name: string): Promise<SAHPoolUtil> {
  const [sqlite] = await Promise.all([initializeSqlite(), acquireLock(name)]);
  return sqlite.installOpfsSAHPoolVfs({ name });
}

const filePool = openFilePool(self.name);

const databaseStorage: DatabaseStorage = {
  async hasDatabase(name) {
    return (await filePool).getFileNames().includes(`/${name}`);
  },
  async openDatabase(name) {
    const pool = await filePool;
    await pool.reserveMinimumCapacity(pool.getFileCount() + FILES_PER_DATABASE);
    return proxy(createWasmSqlConnection(new pool.OpfsSAHPoolDb(`/${name}`)));
  },
  async deleteDatabase(name) {
    (await filePool).unlink(`/${name}`);
  },
};

expose(databaseStorage);
