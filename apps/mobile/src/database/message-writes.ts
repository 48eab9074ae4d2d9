import type { Insertable, Updateable } from 'kysely';
import type { AttachmentDescriptor, TransferState } from './attachment';
import type { Database, MessageTable } from './schema';
import { clearSearchIndex } from './search-queries';

export type NewMessageRow = Insertable<MessageTable>;

export async function insertMessages(database: Database, rows: NewMessageRow[]): Promise<void> {
  if (rows.length > 0) await database.insertInto('messages').values(rows).execute();
}

export async function updateMessage(
  database: Database,
  id: string,
  changes: Updateable<MessageTable>,
): Promise<void> {
  await database.updateTable('messages').set(changes).where('id', '=', id).execute();
}

export async function insertAttachment(
  database: Database,
  messageId: string,
  descriptor: AttachmentDescriptor,
  transferState: TransferState,
): Promise<void> {
  await database
    .insertInto('attachments')
    .values({ messageId, descriptor: JSON.stringify(descriptor), transferState })
    .execute();
}

export async function setTransferState(
  database: Database,
  messageId: string,
  transferState: TransferState,
): Promise<void> {
  await database
    .updateTable('attachments')
    .set({ transferState })
    .where('messageId', '=', messageId)
    .execute();
}

/** Leaves only the "Message removed" placeholder. */
export async function eraseMessageContent(database: Database, id: string): Promise<void> {
  await database.deleteFrom('attachments').where('messageId', '=', id).execute();
  await updateMessage(database, id, {
    type: 'text',
    state: 'unsent',
    isUnsending: 0,
    body: null,
    details: null,
    replyToId: null,
    ownReaction: null,
    partnerReaction: null,
    editedAt: null,
    expiresAfterSec: null,
    expireAt: null,
  });
}

/** Deletes the message and keeps its id, so that a repeat of it is not shown. */
export async function deleteMessage(database: Database, id: string): Promise<void> {
  await database.insertInto('deletedMessages').orIgnore().values({ id }).execute();
  await database.deleteFrom('messages').where('id', '=', id).execute();
}

/** Deletes everything that belongs to the pair. Call it inside a transaction. */
export async function deleteConversationData(database: Database): Promise<void> {
  await database.deleteFrom('fields').where('record', '!=', 'device').execute();
  await database.deleteFrom('outbox').execute();
  await clearSearchIndex(database);
  await database.deleteFrom('messages').execute();
  await database.deleteFrom('deletedMessages').execute();
  await database.deleteFrom('ownUpdates').execute();
  await database.deleteFrom('changedMessages').execute();
}
