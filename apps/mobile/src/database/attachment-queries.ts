import type { Attachment, AttachmentDescriptor, TransferState } from './attachment';
import type { AttachmentType, Message, MessageType } from './message';
import { loadMessages } from './message-reads';
import { loadRecord, saveFields } from './records';
import type { Database } from './schema';

export interface AttachmentMessage extends Message {
  type: AttachmentType;
  attachment: Attachment;
}

export interface PendingTransfer {
  messageId: string;
  type: MessageType;
  transferState: TransferState;
}

/** An encrypted file on this phone. It belongs to the message `id`, or to the voice draft. */
export interface StoredFile {
  id: string;
  type: AttachmentType;
  attachment: AttachmentDescriptor;
}

export function isAttachmentMessage(message: Message): message is AttachmentMessage {
  return message.attachment !== null;
}

/** Omits the messages that are unsent or deleted. */
export async function loadAttachmentMessages(
  database: Database,
  ids: readonly string[],
): Promise<AttachmentMessage[]> {
  return (await loadMessages(database, ids)).filter(isAttachmentMessage);
}

/** Returns the attachments that wait for an upload or a download, oldest first. */
export function listPendingTransfers(database: Database): Promise<PendingTransfer[]> {
  return database
    .selectFrom('attachments')
    .innerJoin('messages', 'messages.id', 'attachments.messageId')
    .select(['messageId', 'type', 'transferState'])
    .where('transferState', 'in', ['uploading', 'notDownloaded'])
    .orderBy('sortKey')
    .execute();
}

export async function hasAttachment(database: Database, messageId: string): Promise<boolean> {
  const query = database.selectFrom('attachments').select('messageId');
  return (await query.where('messageId', '=', messageId).executeTakeFirst()) !== undefined;
}

export async function listMessageIds(
  database: Database,
  table: 'attachments' | 'deletedAttachments',
): Promise<string[]> {
  const rows = await database.selectFrom(table).select('messageId').execute();
  return rows.map((row) => row.messageId);
}

export async function clearDeletedAttachments(
  database: Database,
  messageIds: readonly string[],
): Promise<void> {
  await database.deleteFrom('deletedAttachments').where('messageId', 'in', messageIds).execute();
}

export function loadVoiceDraft(database: Database): Promise<StoredFile | null> {
  return loadRecord<StoredFile>(database, 'voiceDraft');
}

export function saveVoiceDraft(database: Database, draft: StoredFile): Promise<void> {
  return saveFields(database, 'voiceDraft', draft);
}

export async function deleteVoiceDraft(database: Database): Promise<void> {
  await database.deleteFrom('fields').where('record', '=', 'voiceDraft').execute();
}
