import { readdir, unlink } from '@dr.pogodin/react-native-fs';
import { open } from '@op-engineering/op-sqlite';
import { createDatabaseStorage } from './database-storage';

const HEX_KEY = 'ab'.repeat(32);

function mockDatabase(rows) {
  const database = { execute: jest.fn(async () => ({ rows })), close: jest.fn() };
  open.mockReturnValueOnce(database);
  return database;
}

describe('database storage', () => {
  it('opens a database with a raw key, in the directory that backups exclude', async () => {
    mockDatabase([{ cipher_version: '4.10.0' }]);

    await createDatabaseStorage().openDatabase('account', HEX_KEY);

    expect(open).toHaveBeenCalledWith({
      name: 'account',
      location: '/documents/databases',
      encryptionKey: `x'${HEX_KEY}'`,
    });
  });

  it('closes and refuses a database that SQLCipher does not encrypt', async () => {
    const database = mockDatabase([]);

    await expect(createDatabaseStorage().openDatabase('account', HEX_KEY)).rejects.toThrow(
      'SQLCipher',
    );
    expect(database.close).toHaveBeenCalled();
  });

  it('does not report an unreadable directory as an absent database', async () => {
    readdir.mockRejectedValueOnce(new Error('EIO'));

    await expect(createDatabaseStorage().hasDatabase('account')).rejects.toThrow('EIO');
  });

  it("deletes a database's own files only, the main file last", async () => {
    readdir.mockResolvedValueOnce(['account', 'account-wal', 'account2', 'account2-wal']);

    await createDatabaseStorage().deleteDatabase('account');

    expect(unlink.mock.calls.flat()).toEqual([
      '/documents/databases/account-wal',
      '/documents/databases/account',
    ]);
  });
});
