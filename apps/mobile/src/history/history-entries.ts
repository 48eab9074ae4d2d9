import { decodeUtf8, encodeUtf8 } from '@twonook/crypto';
import { z } from 'zod';
import { attachmentDescriptorSchema } from '../database/attachment';
import type { TransferableRow } from '../database/history-queries';
import { ATTACHMENT_TYPES, systemEventSchema } from '../database/message';
import { SORT_KEY_PATTERN } from '../database/sort-key';

const time = z.int().min(0).max(Date.UTC(9999, 0));

/** One message of a batch, from the point of view of the phone that restores it. */
const entrySchema = z.object({
  id: z.uuid(),
  sortKey: z.string().regex(SORT_KEY_PATTERN),
  sentAt: time,
  fromMe: z.boolean(),
  type: z.enum(['text', 'system', ...ATTACHMENT_TYPES]),
  state: z.enum(['delivered', 'read']),
  /** Lets a later read receipt find an unread message. */
  envelopeId: z.uuid().optional(),
  body: z.string().optional(),
  editedAt: time.optional(),
  replyToId: z.uuid().optional(),
  ownReaction: z.string().optional(),
  partnerReaction: z.string().optional(),
  attachment: attachmentDescriptorSchema.optional(),
  systemEvent: systemEventSchema.optional(),
});

export type HistoryEntry = z.infer<typeof entrySchema>;

function convertToPartnerView(row: TransferableRow): Record<keyof HistoryEntry, unknown> {
  const isUnread = row.state === 'delivered';
  return {
    id: row.id,
    sortKey: row.sortKey,
    sentAt: row.sentAt,
    fromMe: !row.fromMe,
    type: row.type,
    state: isUnread ? 'delivered' : 'read',
    envelopeId: isUnread ? (row.envelopeId ?? undefined) : undefined,
    body: row.body ?? undefined,
    editedAt: row.editedAt ?? undefined,
    replyToId: row.replyToId ?? undefined,
    ownReaction: row.partnerReaction ?? undefined,
    partnerReaction: row.ownReaction ?? undefined,
    attachment: row.descriptor ? JSON.parse(row.descriptor) : undefined,
    systemEvent: row.details ? JSON.parse(row.details) : undefined,
  };
}

export function encodeEntries(rows: readonly TransferableRow[]): Uint8Array {
  return encodeUtf8(JSON.stringify(rows.map(convertToPartnerView)));
}

export function decodeEntries(bytes: Uint8Array): HistoryEntry[] {
  return z.array(entrySchema).parse(JSON.parse(decodeUtf8(bytes)));
}
