import { generateIdentity, type Identity } from '@twonook/crypto';
import { createStore } from 'zustand/vanilla';
import type { SocketClient } from '../api/socket-client';
import type { Clock } from '../platform/clock';
import { logError } from '../utils/errors';
import { Mutex } from '../utils/mutex';
import type { SignedInAccount } from './account-service';
import { loadDeviceRecord, updateDeviceRecord } from './device-record';

export interface OwnKey extends Identity {
  id: number;
}

export interface DeviceKeyState {
  status: 'checking' | 'generating' | 'uploading' | 'failed' | 'ready';
  /** Set while `status` is `ready`. */
  ownKey: OwnKey | null;
  /** Set while `status` is `failed`. */
  error: unknown;
}

/** Keeps this phone's identity the account's current device key. */
export class DeviceKeyService {
  readonly store = createStore<DeviceKeyState>(() => ({
    status: 'checking',
    ownKey: null,
    error: null,
  }));

  private readonly mutex = new Mutex();

  constructor(
    private readonly account: SignedInAccount,
    socket: SocketClient,
    private readonly clock: Clock,
  ) {
    const { keyId, isKeyConfirmed } = account.initialDevice;
    if (account.initialIdentity && keyId !== null && isKeyConfirmed) {
      this.store.setState({ status: 'ready', ownKey: { ...account.initialIdentity, id: keyId } });
    } else {
      void this.setUpKey();
    }
    // A server that was restored from a backup may no longer know this phone's key.
    socket.connected.subscribe(() => void this.setUpKey());
  }

  /** Confirms the key with the server, or creates and uploads one. Also the retry after `failed`. */
  setUpKey(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (!this.store.getState().ownKey) this.store.setState({ status: 'checking', error: null });
      try {
        await this.confirmKey();
      } catch (error) {
        logError('setUpKey', error);
        if (!this.store.getState().ownKey) this.store.setState({ status: 'failed', error });
      }
    });
  }

  private async confirmKey(): Promise<void> {
    const { database, http, storage } = this.account;
    const { deviceKeyId: currentKeyId } = await http.sendRequest('get', '/account');
    if (currentKeyId === this.store.getState().ownKey?.id) return;

    const { identityStorageKey, keyId } = await loadDeviceRecord(database);
    const isReplaced = keyId !== null && keyId !== currentKeyId;
    const identity =
      identityStorageKey && !isReplaced
        ? await storage.loadIdentity(identityStorageKey)
        : await this.replaceIdentity(identityStorageKey);

    const id = await this.uploadIdentity(identity);
    await updateDeviceRecord(database, { keyId: id, isKeyConfirmed: true });
    this.store.setState({ status: 'ready', ownKey: { ...identity, id } });
  }

  private async replaceIdentity(previousStorageKey: string | null): Promise<Identity> {
    const { accountId, database, storage } = this.account;
    this.store.setState({ status: 'generating', ownKey: null });
    await this.clock.waitUntilIdle();

    const identity = generateIdentity(accountId);
    const identityStorageKey = await storage.saveIdentity(accountId, identity);
    await updateDeviceRecord(database, { identityStorageKey, keyId: null });
    if (previousStorageKey) await storage.removeIdentity(previousStorageKey);
    return identity;
  }

  /** Returns the key's id. Uploading the current key again returns the same id. */
  private async uploadIdentity(identity: Identity): Promise<number> {
    this.store.setState({ status: 'uploading' });
    const { publicKey, signingPublicKey, signature } = identity;
    const body = { publicKey, signingPublicKey, signature };
    const { id } = await this.account.http.sendRequest('put', '/keys', { body });
    return id;
  }
}
