import { randomUUID } from 'node:crypto';
import initializeSqlite, { type Database } from '@sqlite.org/sqlite-wasm';
import { createWasmSqlConnection } from '../../../dev/stand-ins/wasm-sql-connection';
import type { DatabaseStorage, SqlConnection } from '../../../src/platform/storage';

const sqliteModule = initializeSqlite();

/** Database files in sqlite-wasm's in-memory file system. They outlive their connections. */
export class MemoryDatabaseStorage implements DatabaseStorage {
  readonly files = new Map<string, { path: string; hexKey: string }>();
  private readonly openDatabases: Database[] = [];

  async hasDatabase(name: string): Promise<boolean> {
    return this.files.has(name);
  }

  async openDatabase(name: string, hexKey: string): Promise<SqlConnection> {
    const { oo1 } = await sqliteModule;
    const file = this.files.get(name) ?? { path: `/${randomUUID()}`, hexKey };
    // SQLCipher's message for a wrong key.
    if (file.hexKey !== hexKey) throw new Error('file is not a database');
    this.files.set(name, file);
    const database = new oo1.DB(file.path);
    this.openDatabases.push(database);
    return createWasmSqlConnection(database);
  }

  async deleteDatabase(name: string): Promise<void> {
    this.files.delete(name);
  }

  /** Rolls back open transactions, as the end of the process does. */
  closeConnections(): void {
    for (const database of this.openDatabases.splice(0)) database.close();
  }

  /** Returns every page of every database, free pages included, without encryption. */
  async readBytes(): Promise<Buffer> {
    const { oo1, capi } = await sqliteModule;
    const contents = [...this.files.values()].map((file) => {
      const database = new oo1.DB(file.path, 'r');
      const bytes = capi.sqlite3_js_db_export(database);
      database.close();
      return bytes;
    });
    return Buffer.concat(contents);
  }
}
