import { DocumentDirectoryPath, mkdir, readdir, unlink } from '@dr.pogodin/react-native-fs';
import { open, type DB } from '@op-engineering/op-sqlite';
import type { DatabaseStorage } from '../platform/storage';

/** The native projects exclude `DocumentDirectoryPath` from backups and device transfer. */
const DATABASE_DIRECTORY = `${DocumentDirectoryPath}/databases`;

/** The main file is last, so an interrupted deletion never leaves a journal without it. */
const FILE_SUFFIXES = ['-journal', '-wal', '-shm', ''];

/** Unlike `exists`, which reports an I/O error as absence, `readdir` rejects. */
async function listFileNames(): Promise<string[]> {
  await mkdir(DATABASE_DIRECTORY);
  return readdir(DATABASE_DIRECTORY);
}

/** Plain SQLite ignores the key, and other libraries link it into the same binary on iOS. */
async function assertEncrypted(database: DB): Promise<void> {
  const { rows } = await database.execute('PRAGMA cipher_version');
  if (rows.length === 0) throw new Error('op-sqlite is not linked against SQLCipher');
}

export function createDatabaseStorage(): DatabaseStorage {
  return {
    async hasDatabase(name) {
      return (await listFileNames()).includes(name);
    },

    async openDatabase(name, hexKey) {
      // The x'…' form is a raw key, which skips SQLCipher's passphrase derivation.
      const database = open({ name, location: DATABASE_DIRECTORY, encryptionKey: `x'${hexKey}'` });
      try {
        await assertEncrypted(database);
      } catch (error) {
        database.close();
        throw error;
      }
      return {
        executeQuery: async (sql, parameters) =>
          (await database.execute(sql, [...parameters])).rows,
        close: () => database.closeAsync(),
      };
    },

    async deleteDatabase(name) {
      const fileNames = await listFileNames();
      for (const suffix of FILE_SUFFIXES) {
        const fileName = name + suffix;
        if (fileNames.includes(fileName)) await unlink(`${DATABASE_DIRECTORY}/${fileName}`);
      }
    },
  };
}
