import {
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';
import type { SqlConnection, SqlValue } from '../platform/storage';
import { logError } from '../utils/errors';

function createDriver(connection: SqlConnection): Driver {
  const kyselyConnection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
      return { rows: (await connection.executeQuery(sql, parameters as SqlValue[])) as Row[] };
    },
    streamQuery(): never {
      throw new Error('SqlConnection does not support streaming');
    },
  };

  async function executeStatement(sql: string): Promise<void> {
    await connection.executeQuery(sql, []);
  }

  return {
    init: () => Promise.resolve(),
    acquireConnection: () => Promise.resolve(kyselyConnection),
    releaseConnection: () => Promise.resolve(),
    beginTransaction: () => executeStatement('begin'),
    commitTransaction: () => executeStatement('commit'),
    // On a full disk SQLite has already rolled back, and this error would hide that cause.
    rollbackTransaction: () =>
      executeStatement('rollback').catch((error: unknown) => {
        logError('rollback', error);
      }),
    destroy: () => connection.close(),
  };
}

/** Kysely serializes access to the single connection, so no query sees an open transaction. */
export function createDialect(connection: SqlConnection): Dialect {
  return {
    createDriver: () => createDriver(connection),
    createAdapter: () => new SqliteAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (database) => new SqliteIntrospector(database),
  };
}
