import { Kysely, sql } from 'kysely';
import type { SqlConnection } from '../platform/storage';
import { changeTrackingStatements } from './change-tracking';
import { createDialect } from './dialect';
import { migrations } from './migrations';
import type { Database, Schema } from './schema';

const pragmaStatements = [
  'pragma foreign_keys = on',
  'pragma secure_delete = on',
  // A write-ahead log would keep deleted text and used keys in its old frames.
  'pragma journal_mode = truncate',
  // A sequence number must be on disk before its envelope is transmitted.
  'pragma synchronous = full',
  'pragma temp_store = memory',
];

async function executeStatements(database: Database, statements: readonly string[]): Promise<void> {
  for (const statement of statements) await sql.raw(statement).execute(database);
}

async function migrateDatabase(database: Database): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(database);
  const pendingMigrations = migrations.slice(rows[0]?.user_version);
  if (pendingMigrations.length === 0) return;

  const statements = [...pendingMigrations.flat(), `pragma user_version = ${migrations.length}`];
  await database.transaction().execute((transaction) => executeStatements(transaction, statements));
}

/** Configures and migrates the database. Closes `connection` when that fails. */
export async function initializeDatabase(connection: SqlConnection): Promise<Database> {
  const database = new Kysely<Schema>({ dialect: createDialect(connection) });
  try {
    await executeStatements(database, pragmaStatements);
    await migrateDatabase(database);
    await executeStatements(database, changeTrackingStatements);
    return database;
  } catch (error) {
    await database.destroy();
    throw error;
  }
}

/** Waits for the queries and transactions that are already queued, then closes the connection. */
export async function closeDatabase(database: Database): Promise<void> {
  await database.connection().execute(() => database.destroy());
}
