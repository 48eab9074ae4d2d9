import { wrap } from 'comlink';
import type { DatabaseStorage, SecureStorage } from '../../src/platform/storage';
import SqliteWorker from './sqlite-worker?worker';

export function createLocalStorage(namespace: string): SecureStorage {
  const prefix = `${namespace}/`;
  return {
    getItem: (key) => Promise.resolve(localStorage.getItem(prefix + key)),
    setItem(key, value) {
      localStorage.setItem(prefix + key, value);
      return Promise.resolve();
    },
    removeItem(key) {
      localStorage.removeItem(prefix + key);
      return Promise.resolve();
    },
    getAllKeys() {
      const keys = Object.keys(localStorage).filter((key) => key.startsWith(prefix));
      return Promise.resolve(keys.map((key) => key.slice(prefix.length)));
    },
  };
}

/** Stores databases in the origin private file system, which only a worker can open for SQLite. */
export function createWorkerDatabaseStorage(namespace: string): DatabaseStorage {
  return wrap<DatabaseStorage>(new SqliteWorker({ name: namespace }));
}
