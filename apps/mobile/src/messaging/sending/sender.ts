import { ApiError, hasErrorCode, isSessionError } from '../../api/api-error';
import type { SocketClient } from '../../api/socket-client';
import type { Schemas } from '../../api/types';
import { findMessageRow } from '../../database/message-reads';
import { eraseMessageContent, updateMessage } from '../../database/message-writes';
import { QUEUED_SORT_PREFIX } from '../../database/sort-key';
import type { Conversation } from '../conversation';
import { getEnvelopePosition } from '../envelope-position';
import type { Transaction } from '../transaction';
import { deleteRows, type EncryptedRow, failRows } from './outbox';
import { prepareBatch } from './outbox-encryption';
import { recordOwnUpdate } from './own-updates';

/** Whether the refusal is about the connection or the pair, and not about the envelope. */
function isRetryable(error: ApiError): boolean {
  return (
    isSessionError(error) ||
    hasErrorCode(
      error,
      'rate_limited',
      'internal_error',
      'key_changed',
      'pair_changed',
      'not_paired',
    )
  );
}

async function applyAcknowledgement(
  transaction: Transaction,
  { item, messageId, envelope }: EncryptedRow,
  sentAt: string,
): Promise<void> {
  const { database, accountId: senderId } = transaction;
  await recordOwnUpdate(transaction, item);
  if (item.type === 'unsend') return eraseMessageContent(database, item.messageId);

  // The partner's receipt may have come first and settled the position or the state.
  const message = messageId ? await findMessageRow(database, messageId) : undefined;
  if (!message?.sortKey.startsWith(QUEUED_SORT_PREFIX)) return;
  await updateMessage(database, message.id, {
    ...getEnvelopePosition({ sentAt, senderId, sequenceNumber: envelope.sequenceNumber }),
    state: message.state === 'queued' ? 'sent' : message.state,
  });
}

/** Transmits the outbox in order, with one request in flight. */
export class Sender {
  constructor(
    private readonly conversation: Conversation,
    private readonly socket: SocketClient,
  ) {}

  /** Returns false when nothing was ready to send. Rejects when the batch must be retried. */
  async sendNextBatch(): Promise<boolean> {
    const { conversation } = this;
    const batch = await conversation.runTransaction((transaction) =>
      prepareBatch(transaction, conversation.getSessionKey()),
    );
    if (batch.length === 0) return false;

    const response = await this.transmitBatch(batch);
    const error = response.error && new ApiError(response.error);
    const refusedRow = error && !isRetryable(error) ? batch[response.results.length] : undefined;
    await conversation.runTransaction(async (transaction) => {
      // A key that was accepted meanwhile has put these rows back in the queue.
      if (batch[0]?.envelope.recipientKeyId !== transaction.record.partnerKey.id) return;
      await deleteRows(transaction.database, batch.slice(0, response.results.length));
      for (const [index, row] of batch.entries()) {
        const result = response.results[index];
        if (result) await applyAcknowledgement(transaction, row, result.sentAt);
      }
      if (refusedRow) await failRows(transaction, [refusedRow]);
    });

    if (error && !refusedRow) throw error;
    return true;
  }

  private async transmitBatch(batch: readonly EncryptedRow[]): Promise<Schemas['SendResponse']> {
    const [first] = batch;
    if (first?.targetEnvelopeId) {
      const request = { targetEnvelopeId: first.targetEnvelopeId, envelope: first.envelope };
      const response = await this.socket.sendRequest('envelope:unsend', request);
      return 'error' in response ? { results: [], ...response } : { results: [response] };
    }
    const envelopes = batch.map((row) => row.envelope);
    return { results: [], ...(await this.socket.sendRequest('envelope:send', { envelopes })) };
  }
}
