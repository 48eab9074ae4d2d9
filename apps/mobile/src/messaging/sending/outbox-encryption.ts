import { encryptEnvelope, type EnvelopeKey } from '@twonook/crypto';
import { v4 as generateUuid } from 'uuid';
import type { OutgoingEnvelope } from '../../api/types';
import type { ConversationRecord } from '../conversation-record';
import { acceptKeyOffer, takeSendingKey } from '../keys/key-chains';
import { KIND_BY_PAYLOAD_TYPE, type Payload } from '../payloads';
import type { Transaction } from '../transaction';
import {
  type EncryptedRow,
  failRows,
  listEncryptedRows,
  listReadyRows,
  type OutboxItem,
  saveTransmission,
  type Transmission,
} from './outbox';
import { type OutgoingContent, resolveContent } from './outgoing-content';

const MAX_BATCH_ROW_COUNT = 100;
/** Leaves room for one more envelope of the largest size within the server's 512 KiB. */
const FULL_BATCH_LENGTH = 300_000;

interface EnvelopeOrigin {
  record: ConversationRecord;
  senderId: string;
  sequenceNumber: number;
}

export function buildEnvelope(
  { record, senderId, sequenceNumber }: EnvelopeOrigin,
  payload: Payload,
  key: EnvelopeKey,
): OutgoingEnvelope {
  const metadata = {
    id: generateUuid(),
    pairId: record.pairId,
    kind: KIND_BY_PAYLOAD_TYPE[payload.type],
    senderKeyId: record.ownKeyId,
    recipientKeyId: record.partnerKey.id,
    sequenceNumber,
  };
  return { ...metadata, ...encryptEnvelope({ ...metadata, senderId }, payload, key) };
}

/** Gives `item` the next sequence number. Returns null when there is nothing left to send. */
async function encryptItem(
  transaction: Transaction,
  sessionKey: Uint8Array,
  item: OutboxItem,
): Promise<Transmission | null> {
  const sequenceNumber = transaction.record.lastSequenceNumber + 1;
  const content: OutgoingContent | null =
    item.type === 'keyAccept'
      ? acceptKeyOffer(transaction, sessionKey, item.offer, sequenceNumber)
      : await resolveContent(transaction.database, item);
  if (!content) return null;

  const { payload, targetEnvelopeId, blobKey, expirations } = content;
  const kind = KIND_BY_PAYLOAD_TYPE[payload.type];
  const key = takeSendingKey(transaction, sessionKey, kind, sequenceNumber);
  transaction.updateRecord({ lastSequenceNumber: sequenceNumber });
  const origin = { record: transaction.record, senderId: transaction.accountId, sequenceNumber };
  const envelope = { ...buildEnvelope(origin, payload, key), blobKey, expirations };
  return { envelope, targetEnvelopeId };
}

/**
 * Returns the next request's rows: those not yet acknowledged, or else newly encrypted ones from
 * the head of the outbox. An unsend has its own event, so it is always alone in its batch.
 */
export async function prepareBatch(
  transaction: Transaction,
  sessionKey: Uint8Array,
): Promise<EncryptedRow[]> {
  const { database, record } = transaction;
  if (record.pendingPartnerKey || record.hasEnded) return [];
  const batch = await listEncryptedRows(database);
  if (batch.length > 0) return batch;

  let batchLength = 0;
  for (const row of await listReadyRows(database, MAX_BATCH_ROW_COUNT)) {
    if (row.item.type === 'unsend' && batch.length > 0) break;
    const transmission = await encryptItem(transaction, sessionKey, row.item);
    if (!transmission) {
      await failRows(transaction, [row]);
      continue;
    }
    await saveTransmission(database, row, transmission);
    batch.push({ ...row, ...transmission });
    batchLength += JSON.stringify(transmission).length;
    if (row.item.type === 'unsend' || batchLength > FULL_BATCH_LENGTH) break;
  }
  return batch;
}
