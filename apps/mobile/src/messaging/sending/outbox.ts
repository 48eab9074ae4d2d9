import type { Expiration, OutgoingEnvelope } from '../../api/types';
import { findMessageRow } from '../../database/message-reads';
import { updateMessage } from '../../database/message-writes';
import type { Database } from '../../database/schema';
import { buildSortKey } from '../../database/sort-key';
import type { Payload, PayloadOf } from '../payloads';
import type { Transaction } from '../transaction';

/**
 * What to send. An item names its message and is turned into a payload when it is encrypted, so
 * deleting a message leaves no copy of its content in the outbox.
 */
export type OutboxItem =
  | { type: 'message'; messageId: string }
  | { type: 'edit' | 'reaction'; messageId: string; isRepeat?: boolean }
  | { type: 'unsend'; messageId: string; envelopeId: string }
  | { type: 'keyAccept'; offer: PayloadOf<'keyOffer'> }
  | { type: 'payload'; payload: Payload; expirations?: Expiration[] };

/** The bytes that every transmission of an outbox row repeats. */
export interface Transmission {
  envelope: OutgoingEnvelope;
  /** Set for an unsend. */
  targetEnvelopeId?: string;
}

export interface OutboxRow {
  id: number;
  messageId: string | null;
  item: OutboxItem;
}

export type EncryptedRow = OutboxRow & Transmission;

interface EnqueueOptions {
  /** The message or system line that stays queued until this row is acknowledged. */
  messageId?: string;
  waitsForUploads?: boolean;
}

/** Returns the new row's id. */
export async function enqueueItem(
  transaction: Transaction,
  item: OutboxItem,
  { messageId, waitsForUploads }: EnqueueOptions = {},
): Promise<number> {
  transaction.hasOutboxChanges = true;
  // An accept goes to the head, so that the queued messages get the new chain.
  const id = item.type === 'keyAccept' ? -item.offer.chainId : undefined;
  const row = await transaction.database
    .insertInto('outbox')
    .values({ id, item: JSON.stringify(item), messageId, waitsForUploads: waitsForUploads ? 1 : 0 })
    .returning('id')
    .executeTakeFirstOrThrow();
  return row.id;
}

export async function enqueuePayload(transaction: Transaction, payload: Payload): Promise<void> {
  await enqueueItem(transaction, { type: 'payload', payload });
}

function parseRow(row: { id: number; messageId: string | null; item: string }): OutboxRow {
  return { id: row.id, messageId: row.messageId, item: JSON.parse(row.item) as OutboxItem };
}

export async function listAllRows(database: Database): Promise<OutboxRow[]> {
  return (await database.selectFrom('outbox').selectAll().orderBy('id').execute()).map(parseRow);
}

export async function listMessageRows(database: Database, messageId: string): Promise<OutboxRow[]> {
  const query = database.selectFrom('outbox').selectAll().where('messageId', '=', messageId);
  return (await query.execute()).map(parseRow);
}

/** Returns the rows that may already have reached the server, in sequence number order. */
export async function listEncryptedRows(database: Database): Promise<EncryptedRow[]> {
  const rows = await database
    .selectFrom('outbox')
    .selectAll()
    .where('transmission', 'is not', null)
    .$narrowType<{ transmission: string }>()
    .execute();
  return rows
    .map((row) => ({ ...parseRow(row), ...(JSON.parse(row.transmission) as Transmission) }))
    .sort((first, second) => first.envelope.sequenceNumber - second.envelope.sequenceNumber);
}

/** Returns the first rows that wait neither for their own upload nor for an earlier one. */
export async function listReadyRows(database: Database, limit: number): Promise<OutboxRow[]> {
  const uploadingRows = database
    .selectFrom('outbox as uploading')
    .where(
      'uploading.messageId',
      'in',
      database
        .selectFrom('attachments')
        .select('messageId')
        .where('transferState', '=', 'uploading'),
    );
  const firstUploadingId = uploadingRows.select((eb) => eb.fn.min('uploading.id').as('id'));
  const rows = await database
    .selectFrom('outbox')
    .selectAll()
    .where('id', 'not in', uploadingRows.select('uploading.id'))
    .where((eb) =>
      eb.or([
        eb('waitsForUploads', '=', 0),
        eb('id', '<=', eb.fn.coalesce(firstUploadingId, 'id')),
      ]),
    )
    .orderBy('id')
    .limit(limit)
    .execute();
  return rows.map(parseRow);
}

export async function saveTransmission(
  database: Database,
  row: OutboxRow,
  transmission: Transmission,
): Promise<void> {
  await database
    .updateTable('outbox')
    .set({ transmission: JSON.stringify(transmission) })
    .where('id', '=', row.id)
    .execute();
  const { id: envelopeId, sequenceNumber } = transmission.envelope;
  if (row.messageId) await updateMessage(database, row.messageId, { envelopeId, sequenceNumber });
}

export async function discardTransmissions(database: Database): Promise<void> {
  await database.updateTable('outbox').set({ transmission: null }).execute();
}

export async function deleteRows(database: Database, rows: readonly OutboxRow[]): Promise<void> {
  const ids = rows.map((row) => row.id);
  await database.deleteFrom('outbox').where('id', 'in', ids).execute();
}

async function undoUnsend(transaction: Transaction, messageId: string): Promise<void> {
  const { database } = transaction;
  await updateMessage(database, messageId, { isUnsending: 0 });
  // A message that returns as "Not sent" needs no warning that the partner can see it.
  const message = await findMessageRow(database, messageId);
  if (message?.state !== 'failed') transaction.updateRecord({ hasRefusedUnsend: true });
}

/** Deletes rows that cannot be sent. Their messages show as failed, and an unsend is undone. */
export async function failRows(
  transaction: Transaction,
  rows: readonly OutboxRow[],
): Promise<void> {
  const { database, accountId, now } = transaction;
  transaction.hasOutboxChanges = true;
  await deleteRows(database, rows);
  for (const { id, item, messageId } of rows) {
    if (item.type === 'unsend') await undoUnsend(transaction, item.messageId);
    if (!messageId) continue;
    await database
      .updateTable('messages')
      .set({ state: 'failed', sentAt: now, sortKey: buildSortKey(now, accountId, id) })
      .where('id', '=', messageId)
      .where('state', '=', 'queued')
      .execute();
  }
}
