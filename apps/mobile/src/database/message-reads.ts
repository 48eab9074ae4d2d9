import type { Selectable } from 'kysely';
import type { AttachmentDescriptor, TransferState } from './attachment';
import type { Message, MessageType, SystemEvent } from './message';
import type { Database, MessageTable, SqlBoolean } from './schema';

export type MessageRow = Selectable<MessageTable>;

interface JoinedRow extends MessageRow {
  descriptor: string | null;
  transferState: TransferState | null;
  quoteFromMe: SqlBoolean | null;
  quoteType: MessageType | null;
  quoteBody: string | null;
}

const UNSENT_FIELDS = {
  state: 'unsent',
  type: 'text',
  body: null,
  attachment: null,
  replyToId: null,
  quote: null,
  ownReaction: null,
  partnerReaction: null,
  editedAt: null,
  expiresAfterSec: null,
} satisfies Partial<Message>;

function convertRow(row: JoinedRow): Message {
  const { descriptor, transferState } = row;
  const message: Message = {
    id: row.id,
    sortKey: row.sortKey,
    fromMe: row.fromMe === 1,
    type: row.type,
    state: row.state,
    body: row.body,
    attachment:
      descriptor && transferState
        ? { ...(JSON.parse(descriptor) as AttachmentDescriptor), transferState }
        : null,
    systemEvent:
      row.type === 'system' && row.details ? (JSON.parse(row.details) as SystemEvent) : null,
    replyToId: row.replyToId,
    quote: row.quoteType && {
      fromMe: row.quoteFromMe === 1,
      type: row.quoteType,
      body: row.quoteBody,
    },
    ownReaction: row.ownReaction,
    partnerReaction: row.partnerReaction,
    sentAt: row.sentAt,
    editedAt: row.editedAt,
    expiresAfterSec: row.expiresAfterSec,
    expireAt: row.expireAt,
  };
  return row.isUnsending ? { ...message, ...UNSENT_FIELDS } : message;
}

/** Returns the messages that exist among `ids`, as the user sees them, in display order. */
export async function loadMessages(database: Database, ids: readonly string[]): Promise<Message[]> {
  if (ids.length === 0) return [];
  const rows = await database
    .selectFrom('messages')
    .leftJoin('attachments', 'attachments.messageId', 'messages.id')
    .leftJoin('messages as quote', (join) =>
      join
        .onRef('quote.id', '=', 'messages.replyToId')
        .on('quote.state', '!=', 'unsent')
        .on('quote.isUnsending', '=', 0),
    )
    .selectAll('messages')
    .select(['descriptor', 'transferState'])
    .select(['quote.fromMe as quoteFromMe', 'quote.type as quoteType', 'quote.body as quoteBody'])
    .where('messages.id', 'in', ids)
    .orderBy('messages.sortKey')
    .execute();
  return rows.map(convertRow);
}

export function findMessageRow(database: Database, id: string): Promise<MessageRow | undefined> {
  return database.selectFrom('messages').selectAll().where('id', '=', id).executeTakeFirst();
}

/** Returns those of `ids` that this phone holds or has deleted. */
export async function findKnownMessageIds(
  database: Database,
  ids: readonly string[],
): Promise<Set<string>> {
  const rows = await database
    .selectFrom('messages')
    .select('id')
    .where('id', 'in', ids)
    .unionAll(database.selectFrom('deletedMessages').select('id').where('id', 'in', ids))
    .execute();
  return new Set(rows.map((row) => row.id));
}

export async function findAttachmentDescriptor(
  database: Database,
  messageId: string,
): Promise<AttachmentDescriptor | undefined> {
  const row = await database
    .selectFrom('attachments')
    .select('descriptor')
    .where('messageId', '=', messageId)
    .executeTakeFirst();
  return row && (JSON.parse(row.descriptor) as AttachmentDescriptor);
}
