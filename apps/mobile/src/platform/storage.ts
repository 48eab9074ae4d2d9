/** `getItem` resolves to null only for an absent key. A failed read rejects. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Hardware-backed storage that never leaves the phone. */
export interface SecureStorage extends KeyValueStorage {
  getAllKeys(): Promise<string[]>;
}

export type SqlValue = string | number | null;

export interface SqlConnection {
  executeQuery(sql: string, parameters: readonly SqlValue[]): Promise<Record<string, unknown>[]>;
  close(): Promise<void>;
}

/** Encrypted SQLite databases, excluded from phone backups. */
export interface DatabaseStorage {
  /** Rejects when the file system cannot tell. */
  hasDatabase(name: string): Promise<boolean>;
  /** Creates the database when it is absent. `hexKey` is a raw 256-bit key. */
  openDatabase(name: string, hexKey: string): Promise<SqlConnection>;
  /** Does nothing for an absent database. The database must be closed. */
  deleteDatabase(name: string): Promise<void>;
}
