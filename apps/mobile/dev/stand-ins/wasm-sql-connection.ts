import type { Database } from '@sqlite.org/sqlite-wasm';
import type { SqlConnection } from '../../src/platform/storage';

/** The same SQLite engine as on the phone, without SQLCipher's encryption. */
export function createWasmSqlConnection(database: Database): SqlConnection {
  return {
    executeQuery: (sql, parameters) =>
      new Promise((resolve) => {
        resolve(database.selectObjects(sql, parameters.length > 0 ? parameters : undefined));
      }),
    close: () => {
      database.close();
      return Promise.resolve();
    },
  };
}
