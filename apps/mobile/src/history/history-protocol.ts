import { v4 as generateUuid } from 'uuid';
import { QUEUED_SORT_PREFIX } from '../database/sort-key';
import type { PayloadOf } from '../messaging/payloads';
import { enqueuePayload } from '../messaging/sending/outbox';
import { repeatEditsAndReactions } from '../messaging/sending/own-updates';
import type { Transaction } from '../messaging/transaction';
import type { EndReason, HistoryPayload, HistoryPull } from './history-payloads';
import { getOpenTransferId, type RunningImport } from './history-state';

export type TransferField = 'historyImport' | 'historyExport';

const TRANSFER_FIELDS: readonly TransferField[] = ['historyImport', 'historyExport'];

/** Asks for the next batch, which also tells the partner that the previous one is imported. */
export async function sendPull(
  transaction: Transaction,
  { transferId, includesFiles }: Pick<RunningImport, 'transferId' | 'includesFiles'>,
  fields: Omit<HistoryPull, 'id'>,
): Promise<void> {
  const pull = { ...fields, id: generateUuid() };
  transaction.updateRecord({
    historyImport: { status: 'running', transferId, includesFiles, pull, batch: null },
  });
  await enqueuePayload(transaction, { type: 'historyPull', transferId, pull });
}

/** Ends the transfer on both phones. Does nothing unless it is requested or running. */
export async function endTransfer(
  transaction: Transaction,
  field: TransferField,
  reason: EndReason,
): Promise<void> {
  const transferId = getOpenTransferId(transaction.record[field]);
  if (!transferId) return;
  await repeatOvertakingUpdates(transaction);
  transaction.updateRecord({ [field]: { status: 'ended', reason } });
  await enqueuePayload(transaction, { type: 'historyEnd', transferId, reason });
}

export async function cancelTransfers(transaction: Transaction): Promise<void> {
  for (const field of TRANSFER_FIELDS) await endTransfer(transaction, field, 'cancelled');
}

/** An edit or reaction that overtook the previous batch found no message on the other phone. */
async function repeatOvertakingUpdates(transaction: Transaction): Promise<void> {
  const { historyExport } = transaction.record;
  if (historyExport?.status === 'running') {
    await repeatEditsAndReactions(transaction, historyExport.pulledAt);
  }
}

async function applyApproval(
  transaction: Transaction,
  approval: PayloadOf<'historyApproval'>,
): Promise<void> {
  if (approval.transferId !== getOpenTransferId(transaction.record.historyImport)) return;
  await sendPull(transaction, approval, {
    sortKey: QUEUED_SORT_PREFIX,
    fileMessageId: null,
    doneCount: 0,
    totalCount: approval.messageCount,
  });
}

async function applyPull(
  transaction: Transaction,
  { transferId, pull }: PayloadOf<'historyPull'>,
): Promise<void> {
  const { historyExport } = transaction.record;
  if (historyExport?.status !== 'running' || historyExport.transferId !== transferId) return;
  await repeatOvertakingUpdates(transaction);
  transaction.updateRecord({
    historyExport: { ...historyExport, pull, pulledAt: transaction.now },
  });
}

function applyBatch(transaction: Transaction, batch: PayloadOf<'historyBatch'>): void {
  const { historyImport } = transaction.record;
  if (historyImport?.status !== 'running' || historyImport.pull.id !== batch.pullId) return;
  transaction.updateRecord({ historyImport: { ...historyImport, batch } });
}

async function applyEnd(
  transaction: Transaction,
  { transferId, reason }: PayloadOf<'historyEnd'>,
): Promise<void> {
  await repeatOvertakingUpdates(transaction);
  const field = TRANSFER_FIELDS.find(
    (candidate) => getOpenTransferId(transaction.record[candidate]) === transferId,
  );
  if (field) transaction.updateRecord({ [field]: { status: 'ended', reason } });
}

export async function applyHistoryPayload(
  transaction: Transaction,
  payload: HistoryPayload,
): Promise<void> {
  switch (payload.type) {
    case 'historyRequest': {
      transaction.updateRecord({
        historyExport: { status: 'requested', transferId: payload.transferId },
      });
      return;
    }
    case 'historyApproval':
      return applyApproval(transaction, payload);
    case 'historyPull':
      return applyPull(transaction, payload);
    case 'historyBatch': {
      applyBatch(transaction, payload);
      return;
    }
    case 'historyEnd':
      return applyEnd(transaction, payload);
  }
}
