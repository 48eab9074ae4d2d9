import { v4 as generateUuid } from 'uuid';
import type { SocketClient } from '../api/socket-client';
import type { AttachmentDescriptor } from '../database/attachment';
import type { AttachmentType } from '../database/message';
import { findMessageRow } from '../database/message-reads';
import {
  deleteMessage,
  insertAttachment,
  insertMessages,
  setTransferState,
  updateMessage,
} from '../database/message-writes';
import { buildQueuedSortKey } from '../database/sort-key';
import type { Conversation } from './conversation';
import { countExcessCharacters, MAX_BODY_LENGTH } from './message-rules';
import { editOwnMessage, setOwnReaction } from './message-updates';
import { readMessages } from './receipts';
import { deleteRows, enqueueItem, failRows, listMessageRows } from './sending/outbox';
import { changeTimer } from './time/timer-setting';
import type { Transaction } from './transaction';
import { requestUnsend } from './unsend';

interface NewMessage {
  id: string;
  type: 'text' | AttachmentType;
  body: string | null;
  replyToId?: string;
}

export interface NewAttachmentMessage {
  id: string;
  type: AttachmentType;
  attachment: AttachmentDescriptor;
  caption?: string;
  replyToId?: string;
}

function validateBody(text: string): string {
  const body = text.trim();
  if (body === '' || countExcessCharacters(body) > 0) {
    throw new RangeError(`body must have 1 to ${MAX_BODY_LENGTH} characters`);
  }
  return body;
}

/** What the user does in the chat. Each action is one local transaction, and works offline. */
export class MessageService {
  constructor(
    private readonly conversation: Conversation,
    private readonly socket: SocketClient,
  ) {}

  /** Queues the text, clears the draft and returns the message's id. */
  async sendText(text: string, replyToId?: string): Promise<string> {
    const message = {
      id: generateUuid(),
      type: 'text',
      body: validateBody(text),
      replyToId,
    } as const;
    await this.runAction(async (transaction) => {
      await this.insertQueuedMessage(transaction, message);
      transaction.updateRecord({ draft: '' });
    });
    return message.id;
  }

  /** Shows the message at once. It is transmitted after `completeUpload`. */
  async sendAttachment({ attachment, caption, ...message }: NewAttachmentMessage): Promise<void> {
    const body = caption?.trim() ? validateBody(caption) : null;
    await this.runAction(async (transaction) => {
      await this.insertQueuedMessage(transaction, { ...message, body });
      await insertAttachment(transaction.database, message.id, attachment, 'uploading');
    });
  }

  completeUpload(messageId: string): Promise<void> {
    return this.runOutboxChange(({ database }) =>
      setTransferState(database, messageId, 'complete'),
    );
  }

  failUpload(messageId: string): Promise<void> {
    return this.runOutboxChange(async (transaction) => {
      await setTransferState(transaction.database, messageId, 'complete');
      await failRows(transaction, await listMessageRows(transaction.database, messageId));
    });
  }

  /** Sends a failed message again, in a new envelope. An attachment is uploaded again first. */
  retryMessage(messageId: string): Promise<void> {
    return this.runAction(async (transaction) => {
      const { database } = transaction;
      const row = await findMessageRow(database, messageId);
      if (row?.state !== 'failed' || row.isUnsending || row.type === 'system') return;
      await deleteRows(database, await listMessageRows(database, messageId));
      const queuedFields = await this.enqueueMessage(transaction, messageId);
      await updateMessage(database, messageId, { ...queuedFields, expireAt: null });
      await setTransferState(database, messageId, 'uploading');
    });
  }

  unsendMessage(messageId: string): Promise<void> {
    return this.runAction((transaction) => requestUnsend(transaction, messageId));
  }

  dismissRefusedUnsend(): Promise<void> {
    return this.conversation.updateRecord({ hasRefusedUnsend: false });
  }

  /** Deletes the message from this phone only. One that was never transmitted is not sent. */
  deleteForMe(messageId: string): Promise<void> {
    return this.runOutboxChange(async (transaction) => {
      const row = await findMessageRow(transaction.database, messageId);
      // Only a read receipt starts the timer of the sender's copy.
      if (row?.expiresAfterSec && !row.fromMe) await readMessages(transaction, [messageId]);
      await deleteMessage(transaction.database, messageId);
    });
  }

  /** Resolves to false when the message can no longer be edited. */
  async editMessage(messageId: string, text: string): Promise<boolean> {
    const body = validateBody(text);
    return this.runAction((transaction) => editOwnMessage(transaction, messageId, body));
  }

  /** A null `emoji` removes the user's reaction. */
  setReaction(messageId: string, emoji: string | null): Promise<void> {
    return this.runAction((transaction) => setOwnReaction(transaction, messageId, emoji));
  }

  setTimer(timerSec: number): Promise<void> {
    return this.runAction((transaction) => changeTimer(transaction, timerSec));
  }

  saveDraft(draft: string): Promise<void> {
    return this.conversation.updateRecord({ draft });
  }

  /** Runs something that needs the partner. */
  private runAction<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    return this.runOutboxChange((transaction) => {
      if (transaction.record.hasEnded) throw new Error('the conversation has ended');
      return work(transaction);
    });
  }

  /** Finishing or deleting an attachment can release the rows that waited for its upload. */
  private runOutboxChange<Result>(
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    return this.conversation.runTransaction((transaction) => {
      transaction.hasOutboxChanges = true;
      return work(transaction);
    });
  }

  private async insertQueuedMessage(transaction: Transaction, message: NewMessage): Promise<void> {
    const { timerSec } = transaction.record.timer;
    const queuedFields = await this.enqueueMessage(transaction, message.id);
    await insertMessages(transaction.database, [
      { ...message, ...queuedFields, fromMe: 1, expiresAfterSec: timerSec > 0 ? timerSec : null },
    ]);
  }

  private async enqueueMessage(
    transaction: Transaction,
    messageId: string,
  ): Promise<{ state: 'queued'; sentAt: number; sortKey: string }> {
    // Messages composed offline keep their order. Online, text overtakes a slow upload.
    const options = {
      messageId,
      waitsForUploads: this.socket.store.getState().status === 'offline',
    };
    const outboxId = await enqueueItem(transaction, { type: 'message', messageId }, options);
    return { state: 'queued', sentAt: transaction.now, sortKey: buildQueuedSortKey(outboxId) };
  }
}
