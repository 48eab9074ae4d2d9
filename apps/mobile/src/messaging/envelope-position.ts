import type { Cursor, Envelope } from '../api/types';
import { buildSortKey } from '../database/sort-key';

/** Returns where an envelope's message goes in the chat. Both phones compute the same position. */
export function getEnvelopePosition(
  envelope: Pick<Envelope, 'sentAt' | 'senderId' | 'sequenceNumber'>,
): { sentAt: number; sortKey: string } {
  const sentAt = Date.parse(envelope.sentAt);
  return { sentAt, sortKey: buildSortKey(sentAt, envelope.senderId, envelope.sequenceNumber) };
}

export function getCursor({ senderKeyId, sequenceNumber }: Envelope): Cursor {
  return { senderKeyId, sequenceNumber };
}

export function isAfterCursor(envelope: Cursor, cursor: Cursor | null): boolean {
  if (!cursor) return true;
  return envelope.senderKeyId === cursor.senderKeyId
    ? envelope.sequenceNumber > cursor.sequenceNumber
    : envelope.senderKeyId > cursor.senderKeyId;
}

/** Returns whether `envelopes` continue `cursor` under the same key with no gap. */
export function isContiguous(envelopes: readonly Cursor[], cursor: Cursor | null): boolean {
  return envelopes.every(
    ({ senderKeyId, sequenceNumber }, index) =>
      senderKeyId === cursor?.senderKeyId && sequenceNumber === cursor.sequenceNumber + index + 1,
  );
}
