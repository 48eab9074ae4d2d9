import type { Database } from '../database/schema';
import type { ConversationRecord } from './conversation-record';

/** One local transaction. Its rows and its changes to the record commit together or not at all. */
export class Transaction {
  readonly recordChanges: Partial<ConversationRecord> = {};
  /** Set when the outbox may have become ready to send. */
  hasOutboxChanges = false;

  constructor(
    readonly database: Database,
    readonly accountId: string,
    /** The estimated server time at the start of the transaction. */
    readonly now: number,
    private currentRecord: ConversationRecord,
  ) {}

  /** Includes this transaction's changes. */
  get record(): Readonly<ConversationRecord> {
    return this.currentRecord;
  }

  updateRecord(changes: Partial<ConversationRecord>): void {
    this.currentRecord = { ...this.currentRecord, ...changes };
    Object.assign(this.recordChanges, changes);
  }
}
