import type { Identity } from '@twonook/crypto';
import { createStore } from 'zustand/vanilla';
import { type ApiError, isSessionError } from '../api/api-error';
import { type Credentials, HttpClient } from '../api/http-client';
import type { Locale } from '../api/types';
import { deleteAccountAttachments } from '../attachments/attachment-storage';
import { closeDatabase } from '../database/connection';
import type { Database } from '../database/schema';
import type { Platform } from '../platform';
import { logError, logRejection } from '../utils/errors';
import { Mutex } from '../utils/mutex';
import { AccountStorage, type StoredSession } from './account-storage';
import { type DeviceRecord, loadDeviceRecord, updateDeviceRecord } from './device-record';

export interface SignedInAccount {
  accountId: string;
  email: string;
  credentials: Credentials;
  http: HttpClient;
  database: Database;
  storage: AccountStorage;
  /** As stored when the account was opened. The services that own the fields hold later values. */
  initialDevice: DeviceRecord;
  initialIdentity: Identity | null;
}

export interface AccountState {
  status: 'loading' | 'storageError' | 'signedOut' | 'signedIn';
  account: SignedInAccount | null;
  /** Why the server ended the session: `replaced` by a sign-in on another phone, or `revoked`. */
  signOutReason: 'replaced' | 'revoked' | null;
}

/** Signs in and out, and opens the signed-in account's storage. */
export class AccountService {
  readonly store = createStore<AccountState>(() => ({
    status: 'loading',
    account: null,
    signOutReason: null,
  }));

  private readonly storage: AccountStorage;
  private readonly anonymousHttp: HttpClient;
  private readonly mutex = new Mutex();
  /** The account that `signOutReason` is about. */
  private rejectedAccountId: string | undefined;

  constructor(private readonly platform: Platform) {
    this.storage = new AccountStorage(platform.secureStorage, platform.databaseStorage);
    this.anonymousHttp = new HttpClient(platform);
  }

  /** Opens the stored session, at launch and again as the retry after `storageError`. */
  restoreSession(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      try {
        await this.closeAccount({ status: 'loading' });
        const session = await this.storage.loadSession();
        if (session) await this.openAccount(session, { isNewSession: false });
        else this.store.setState({ status: 'signedOut' });
      } catch (error) {
        logError('restoreSession', error);
        this.store.setState({ status: 'storageError' });
      }
    });
  }

  /** The last resort after `storageError`: erases the account's data on this phone. */
  eraseUnreadableAccount(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const session = await this.storage.loadSession();
      await this.endSession(session?.accountId);
    });
  }

  /** Erases the data that stayed on this phone when the server ended its session. */
  eraseRejectedAccount(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.endSession(this.rejectedAccountId);
      this.dismissSignOutReason();
    });
  }

  async requestCode(email: string, locale: Locale): Promise<void> {
    await this.anonymousHttp.sendRequest('post', '/auth/email', { body: { email, locale } });
  }

  verifyCode(email: string, code: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const body = { email, code };
      const session = await this.anonymousHttp.sendRequest('post', '/auth/verify', { body });
      await this.openAccount({ ...session, email }, { isNewSession: true });
    });
  }

  /** Needs the network, because the server must stop sending pushes to this phone. */
  signOut({ eraseData }: { eraseData: boolean }): Promise<void> {
    return this.runSignedIn(async ({ accountId, http }) => {
      await http.sendRequest('delete', '/auth/session').catch((error: unknown) => {
        if (!isSessionError(error)) throw error;
      });
      await this.endSession(eraseData ? accountId : undefined);
    });
  }

  deleteAccount(): Promise<void> {
    return this.runSignedIn(async ({ accountId, email, credentials: { token }, http }) => {
      await this.storage.saveSession({ accountId, email, token, isDeleting: true });
      await http.sendRequest('delete', '/account');
      await this.endSession(accountId);
    });
  }

  dismissSignOutReason(): void {
    this.store.setState({ signOutReason: null });
  }

  /** Closes the database. The session stays stored for the next launch. */
  stop(): Promise<void> {
    return this.mutex.runExclusive(() => this.closeAccount({ status: 'loading' }));
  }

  private runSignedIn(task: (account: SignedInAccount) => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { account } = this.store.getState();
      if (account) await task(account);
    });
  }

  private async openAccount(
    session: StoredSession,
    { isNewSession }: { isNewSession: boolean },
  ): Promise<void> {
    const database = await this.storage.openDatabase(session.accountId);
    try {
      if (isNewSession) {
        await updateDeviceRecord(database, { isKeyConfirmed: false });
        await this.storage.saveSession(session);
      }
      const account = await this.loadAccount(session, database);
      this.store.setState({ status: 'signedIn', account, signOutReason: null });
    } catch (error) {
      await closeDatabase(database);
      throw error;
    }
  }

  private async loadAccount(session: StoredSession, database: Database): Promise<SignedInAccount> {
    const { accountId, email, token } = session;
    const { storage } = this;
    const initialDevice = await loadDeviceRecord(database);
    const storageKey = initialDevice.identityStorageKey;
    const initialIdentity = storageKey ? await storage.loadIdentity(storageKey) : null;
    const credentials: Credentials = {
      token,
      onRejected: (error) => {
        logRejection('endRejectedSession', this.endRejectedSession(token, error));
      },
    };
    const http = new HttpClient(this.platform, credentials);
    return {
      accountId,
      email,
      credentials,
      http,
      database,
      storage,
      initialDevice,
      initialIdentity,
    };
  }

  private endRejectedSession(token: string, error: ApiError): Promise<void> {
    return this.runSignedIn(async ({ accountId, credentials }) => {
      if (credentials.token !== token) return;
      const signOutReason = error.code === 'session_replaced' ? 'replaced' : 'revoked';
      const session = await this.storage.loadSession();
      if (session?.isDeleting && signOutReason === 'revoked')
        return this.endSession(session.accountId);
      this.rejectedAccountId = accountId;
      await this.closeAccount({ status: 'signedOut', signOutReason });
      await this.storage.removeSession();
    });
  }

  private async endSession(accountIdToErase: string | undefined): Promise<void> {
    await this.closeAccount({ status: 'signedOut' });
    if (accountIdToErase) {
      await this.storage.eraseAccount(accountIdToErase);
      await deleteAccountAttachments(this.platform.files, accountIdToErase);
    }
    await this.storage.removeSession();
  }

  private async closeAccount(state: Partial<AccountState>): Promise<void> {
    const { account } = this.store.getState();
    // Clearing `account` stops the session's services before their database closes.
    this.store.setState({ ...state, account: null });
    if (account) await closeDatabase(account.database);
  }
}
