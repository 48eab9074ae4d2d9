import type { Generated, Kysely } from 'kysely';
import type { AttachmentTable } from './attachment';
import type { MessageState, MessageType } from './message';
import type { SearchSchema } from './search-schema';

export type SqlBoolean = 0 | 1;

export interface MessageTable {
  rowId: Generated<number>;
  id: string;
  sortKey: string;
  fromMe: SqlBoolean;
  type: MessageType;
  state: MessageState;
  /** The content is hidden, but kept until the server accepts or refuses the unsend. */
  isUnsending: Generated<SqlBoolean>;
  body: string | null;
  /** JSON: a system line's SystemEvent, or an unsupported message's whole payload. */
  details: string | null;
  replyToId: string | null;
  ownReaction: string | null;
  partnerReaction: string | null;
  /** Of the latest envelope that carried the message. Null when it was never transmitted. */
  envelopeId: string | null;
  sequenceNumber: number | null;
  sentAt: number;
  editedAt: number | null;
  readAt: number | null;
  expiresAfterSec: number | null;
  expireAt: number | null;
}

export interface OutboxTable {
  id: Generated<number>;
  /** Set on the row that carries this message itself. */
  messageId: string | null;
  waitsForUploads: SqlBoolean;
  /** JSON: what to send. It names messages and holds none of their content. */
  item: string;
  /** JSON: the encrypted form, from the first transmission on. */
  transmission: string | null;
}

/** One database holds one account's device state and at most one conversation. */
export interface Schema extends SearchSchema {
  fields: { record: string; name: string; value: string };
  messages: MessageTable;
  attachments: AttachmentTable;
  outbox: OutboxTable;
  /** Ids that must never appear in `messages` again. */
  deletedMessages: { id: string };
  /** The user's changes to messages. Recent ones are repeated to a partner whose key changed. */
  ownUpdates: { messageId: string; type: 'unsend' | 'edit' | 'reaction'; updatedAt: number };
  /** Filled by a trigger: attachments whose files are still to be deleted. */
  deletedAttachments: { messageId: string };
  /** Temporary, and filled by triggers: the messages that the open transaction changed. */
  changedMessages: { id: string };
}

export type Database = Kysely<Schema>;
