import { deriveSessionKey } from '@twonook/crypto';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { OwnKey } from '../account/device-key-service';
import { loadDeviceRecord } from '../account/device-record';
import type { DeviceKey, Pair } from '../api/types';
import { takeChangedMessageIds } from '../database/change-tracking';
import { deleteExpiredMessages } from '../database/expiry-queries';
import { deleteConversationData } from '../database/message-writes';
import { loadRecord, saveFields } from '../database/records';
import type { Database } from '../database/schema';
import type { Clock } from '../platform/clock';
import { StoppedError } from '../utils/errors';
import { EventChannel } from '../utils/event-channel';
import { Mutex } from '../utils/mutex';
import { type ConversationRecord, createConversationRecord } from './conversation-record';
import { applyOwnKeyChange } from './keys/key-change';
import { assertValidPartnerKey } from './pair-updates';
import { areSnapshotsEquivalent, ServerClock } from './time/server-clock';
import { Transaction } from './transaction';

export interface ConversationContext {
  accountId: string;
  ownKey: OwnKey;
  database: Database;
  clock: Clock;
}

/** The pair's stored state. Every write to it goes through `runTransaction`. */
export class Conversation {
  /** The committed record. */
  readonly store: StoreApi<ConversationRecord>;
  readonly serverClock: ServerClock;
  /** The ids of the messages that a committed transaction inserted, updated or deleted. */
  readonly messagesChanged = new EventChannel<ReadonlySet<string>>();
  readonly outboxChanged = new EventChannel();

  readonly accountId: string;
  readonly ownKey: OwnKey;
  /** For reads outside a transaction. Inside one it would deadlock: use the transaction's. */
  readonly database: Database;

  private readonly mutex = new Mutex();
  private readonly sessionKeys = new WeakMap<DeviceKey, Uint8Array>();
  private isStopped = false;

  private constructor(context: ConversationContext, record: ConversationRecord) {
    this.accountId = context.accountId;
    this.ownKey = context.ownKey;
    this.database = context.database;
    this.store = createStore(() => record);
    this.serverClock = new ServerClock(context.clock, record.clockSnapshot);
  }

  static async isStored({ database }: ConversationContext): Promise<boolean> {
    return (await loadRecord(database, 'conversation')) !== null;
  }

  static async createForPair(context: ConversationContext, pair: Pair): Promise<Conversation> {
    assertValidPartnerKey(pair.partner.accountId, pair.partner.deviceKey);
    const { hasUsedPairingCode } = await loadDeviceRecord(context.database);
    const record = createConversationRecord(pair, context.ownKey.id);
    if (!hasUsedPairingCode) record.historyImport = { status: 'offered' };
    await saveFields(context.database, 'conversation', record);
    return new Conversation(context, record);
  }

  /** Resolves once expired messages are deleted, so that no screen can render them. */
  static async loadStored(context: ConversationContext): Promise<Conversation | null> {
    const record = await loadRecord<ConversationRecord>(context.database, 'conversation');
    if (!record) return null;
    const conversation = new Conversation(context, record);
    await conversation.runTransaction(async (transaction) => {
      await deleteExpiredMessages(transaction.database, transaction.now);
      if (record.ownKeyId !== context.ownKey.id) {
        await applyOwnKeyChange(transaction, context.ownKey.id);
      }
    });
    return conversation;
  }

  /** The session key for the accepted partner key, never for a pending one. */
  getSessionKey(): Uint8Array {
    const { pairId, partnerId, partnerKey } = this.store.getState();
    const own = { accountId: this.accountId, key: this.ownKey };
    const sessionKey =
      this.sessionKeys.get(partnerKey) ??
      deriveSessionKey(pairId, own, { accountId: partnerId, key: partnerKey });
    this.sessionKeys.set(partnerKey, sessionKey);
    return sessionKey;
  }

  /** Runs `work` atomically. The store and the events learn of its changes after the commit. */
  runTransaction<Result>(
    work: (transaction: Transaction) => Result | Promise<Result>,
  ): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      if (this.isStopped) throw new StoppedError();
      const outcome = await this.database.transaction().execute(async (database) => {
        const now = this.serverClock.getTime();
        const transaction = new Transaction(database, this.accountId, now, this.store.getState());
        const result = await work(transaction);
        const changedIds = await takeChangedMessageIds(database);
        await this.saveRecord(transaction, changedIds);
        return { result, transaction, changedIds };
      });

      this.store.setState(outcome.transaction.record, true);
      if (outcome.changedIds.size > 0) this.messagesChanged.emit(outcome.changedIds);
      if (outcome.transaction.hasOutboxChanges) this.outboxChanged.emit();
      return outcome.result;
    });
  }

  updateRecord(changes: Partial<ConversationRecord>): Promise<void> {
    return this.runTransaction((transaction) => {
      transaction.updateRecord(changes);
    });
  }

  /** Deletes the history, the outbox and the record. Later transactions are refused. */
  deleteAllData(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.database.transaction().execute(deleteConversationData);
      this.stop();
    });
  }

  stop(): void {
    this.isStopped = true;
  }

  /** Writes nothing when nothing changed, because a commit with no write needs no disk sync. */
  private async saveRecord(
    transaction: Transaction,
    changedIds: ReadonlySet<string>,
  ): Promise<void> {
    const clockSnapshot = this.serverClock.takeSnapshot();
    const hasChanges = changedIds.size > 0 || Object.keys(transaction.recordChanges).length > 0;
    if (!hasChanges && areSnapshotsEquivalent(clockSnapshot, transaction.record.clockSnapshot)) {
      return;
    }
    transaction.updateRecord({ clockSnapshot });
    await saveFields(transaction.database, 'conversation', transaction.recordChanges);
  }
}
