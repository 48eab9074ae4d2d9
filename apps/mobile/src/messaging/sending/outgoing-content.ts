import type { Expiration } from '../../api/types';
import {
  findAttachmentDescriptor,
  findMessageRow,
  type MessageRow,
} from '../../database/message-reads';
import type { Database } from '../../database/schema';
import { formatIsoTime } from '../../utils/time';
import { isAttachmentType } from '../message-rules';
import type { Payload } from '../payloads';
import type { OutboxItem } from './outbox';

/** A payload, with the fields that accompany it in the clear. */
export interface OutgoingContent {
  payload: Payload;
  blobKey?: string;
  expirations?: Expiration[];
  targetEnvelopeId?: string;
}

async function resolveMessage(
  database: Database,
  row: MessageRow,
): Promise<OutgoingContent | null> {
  const { type } = row;
  const fields = {
    messageId: row.id,
    expiresAfterSec: row.expiresAfterSec,
    replyToId: row.replyToId ?? undefined,
    editedAt: row.editedAt === null ? undefined : formatIsoTime(row.editedAt),
    reaction: row.ownReaction ?? undefined,
  };
  if (!isAttachmentType(type)) {
    return row.body === null ? null : { payload: { type: 'text', ...fields, body: row.body } };
  }
  const attachment = await findAttachmentDescriptor(database, row.id);
  if (!attachment) return null;
  const payload = { type, ...fields, body: row.body ?? undefined, attachment };
  return { payload, blobKey: attachment.blobKey };
}

function resolveEdit({ id, body, editedAt }: MessageRow): OutgoingContent | null {
  if (body === null || editedAt === null) return null;
  return { payload: { type: 'edit', messageId: id, body, editedAt: formatIsoTime(editedAt) } };
}

/** An unsend goes out even when its message has meanwhile been deleted from this phone. */
function resolveUnsend(
  item: Extract<OutboxItem, { type: 'unsend' }>,
  row: MessageRow | undefined,
): OutgoingContent {
  const position = row?.sequenceNumber
    ? { sentAt: formatIsoTime(row.sentAt), sequenceNumber: row.sequenceNumber }
    : undefined;
  return {
    payload: { type: 'unsend', messageId: item.messageId, position },
    targetEnvelopeId: row?.envelopeId ?? item.envelopeId,
  };
}

/** Reads the current content of `item`. Returns null when its message is removed. */
export async function resolveContent(
  database: Database,
  item: Exclude<OutboxItem, { type: 'keyAccept' }>,
): Promise<OutgoingContent | null> {
  if (item.type === 'payload') return item;
  const row = await findMessageRow(database, item.messageId);
  if (item.type === 'unsend') return resolveUnsend(item, row);
  if (!row || row.state === 'unsent') return null;

  switch (item.type) {
    case 'message':
      // A receipt for an earlier envelope can settle a message that was queued again.
      return row.state === 'queued' && !row.isUnsending ? resolveMessage(database, row) : null;
    case 'edit':
      return resolveEdit(row);
    case 'reaction':
      return { payload: { type: 'reaction', messageId: row.id, emoji: row.ownReaction } };
  }
}
