import { generateHexKey, type Identity } from '@twonook/crypto';
import { v4 as generateUuid } from 'uuid';
import { initializeDatabase } from '../database/connection';
import type { Database } from '../database/schema';
import type { DatabaseStorage, SecureStorage } from '../platform/storage';

const SESSION_KEY = 'session';
const ACCOUNT_KEY_PATTERN = /^account\.([^.]+)\./;

export interface StoredSession {
  token: string;
  accountId: string;
  email: string;
  /** The account's deletion was requested, and the response may have been lost. */
  isDeleting?: boolean;
}

function getDatabaseName(accountId: string): string {
  return `${accountId}.db`;
}

function getStorageKey(accountId: string, itemName: string): string {
  return `account.${accountId}.${itemName}`;
}

/** Where each account's database and secrets are on this phone. A failed read always rejects. */
export class AccountStorage {
  constructor(
    private readonly secureStorage: SecureStorage,
    private readonly databaseStorage: DatabaseStorage,
  ) {}

  /** The iOS keychain outlives an uninstall, so a session counts only with its database. */
  async loadSession(): Promise<StoredSession | null> {
    const json = await this.secureStorage.getItem(SESSION_KEY);
    if (json === null) return null;
    const session = JSON.parse(json) as StoredSession;
    if (await this.hasDatabase(session.accountId)) return session;
    await this.removeSession();
    return null;
  }

  saveSession(session: StoredSession): Promise<void> {
    return this.secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
  }

  removeSession(): Promise<void> {
    return this.secureStorage.removeItem(SESSION_KEY);
  }

  /** Opens the account's database, or creates it under a new key. */
  async openDatabase(accountId: string): Promise<Database> {
    const storageKey = getStorageKey(accountId, 'database');
    if (!(await this.hasDatabase(accountId))) {
      await this.removeOrphanedSecrets();
      await this.secureStorage.setItem(storageKey, generateHexKey());
    }
    const hexKey = await this.readRequiredItem(storageKey);
    const connection = await this.databaseStorage.openDatabase(getDatabaseName(accountId), hexKey);
    return initializeDatabase(connection);
  }

  /** Returns the new item's storage key. An identity is never overwritten in place. */
  async saveIdentity(accountId: string, identity: Identity): Promise<string> {
    const storageKey = getStorageKey(accountId, `identity.${generateUuid()}`);
    await this.secureStorage.setItem(storageKey, JSON.stringify(identity));
    return storageKey;
  }

  async loadIdentity(storageKey: string): Promise<Identity> {
    return JSON.parse(await this.readRequiredItem(storageKey)) as Identity;
  }

  removeIdentity(storageKey: string): Promise<void> {
    return this.secureStorage.removeItem(storageKey);
  }

  /** The account's database must be closed. */
  async eraseAccount(accountId: string): Promise<void> {
    await this.databaseStorage.deleteDatabase(getDatabaseName(accountId));
    await this.removeOrphanedSecrets();
  }

  private async removeOrphanedSecrets(): Promise<void> {
    for (const storageKey of await this.secureStorage.getAllKeys()) {
      const accountId = ACCOUNT_KEY_PATTERN.exec(storageKey)?.[1];
      if (accountId && !(await this.hasDatabase(accountId))) {
        await this.secureStorage.removeItem(storageKey);
      }
    }
  }

  private hasDatabase(accountId: string): Promise<boolean> {
    return this.databaseStorage.hasDatabase(getDatabaseName(accountId));
  }

  private async readRequiredItem(storageKey: string): Promise<string> {
    const value = await this.secureStorage.getItem(storageKey);
    if (value === null) throw new Error(`secure storage has no item ${storageKey}`);
    return value;
  }
}
