import { hasErrorCode } from '../api/api-error';
import { type BlobReference, decryptBlob } from '../attachments/blob-encryption';
import { countMissingFiles, findMissingFile } from '../database/history-queries';
import { findAttachmentDescriptor } from '../database/message-reads';
import { setTransferState } from '../database/message-writes';
import { END_SORT_KEY } from '../database/sort-key';
import type { Transaction } from '../messaging/transaction';
import type { HistoryContext } from './history-context';
import { decodeEntries, type HistoryEntry } from './history-entries';
import type { HistoryPull } from './history-payloads';
import { endTransfer, sendPull } from './history-protocol';
import { getCurrentPull, type RunningImport } from './history-state';
import { importEntries } from './import-entries';

type Progress = Pick<HistoryPull, 'sortKey' | 'doneCount' | 'totalCount'>;

async function downloadEntries(
  { platform, attachments }: HistoryContext,
  reference: BlobReference,
  signal: AbortSignal,
): Promise<HistoryEntry[]> {
  const path = await attachments.blobs.downloadBlob(reference, { signal });
  try {
    const bytes = new Uint8Array(reference.size);
    let offset = 0;
    await decryptBlob(platform, { reference, path }, (content) => {
      bytes.set(content, offset);
      offset += content.length;
    });
    return decodeEntries(bytes);
  } finally {
    await platform.files.deletePath(path);
  }
}

/** The blob has a new name on the server, but must open with the message's own file key. */
async function downloadFile(
  { conversation, attachments }: HistoryContext,
  messageId: string,
  { blobKey }: BlobReference,
  signal: AbortSignal,
): Promise<void> {
  const descriptor = await findAttachmentDescriptor(conversation.database, messageId);
  if (!descriptor) return;
  const path = await attachments.blobs.downloadBlob({ ...descriptor, blobKey }, { signal });
  await attachments.storage.storeBlob(messageId, path, () =>
    conversation.runTransaction(({ database }) =>
      setTransferState(database, messageId, 'complete'),
    ),
  );
}

async function pullNextFile(
  transaction: Transaction,
  transfer: RunningImport,
  progress: Progress,
): Promise<void> {
  const file =
    transfer.includesFiles && (await findMissingFile(transaction.database, progress.sortKey));
  if (!file) return endTransfer(transaction, 'historyImport', 'completed');
  await sendPull(transaction, transfer, {
    ...progress,
    sortKey: file.sortKey,
    fileMessageId: file.id,
  });
}

/** Stores `entries`, which are empty after a file or the oldest message, and asks for more. */
async function advanceImport(
  transaction: Transaction,
  transfer: RunningImport,
  entries: readonly HistoryEntry[],
): Promise<void> {
  const { pull } = transfer;
  const oldestEntry = entries.at(-1);
  if (oldestEntry) {
    await importEntries(transaction, entries);
    const doneCount = pull.doneCount + entries.length;
    await sendPull(transaction, transfer, { ...pull, sortKey: oldestEntry.sortKey, doneCount });
  } else if (pull.fileMessageId) {
    await pullNextFile(transaction, transfer, { ...pull, doneCount: pull.doneCount + 1 });
  } else {
    const totalCount = await countMissingFiles(transaction.database);
    await pullNextFile(transaction, transfer, { sortKey: END_SORT_KEY, doneCount: 0, totalCount });
  }
}

/** Returns null when the blob waited for so long that the server deleted it. */
async function downloadBatch(
  context: HistoryContext,
  { pull, batch }: RunningImport,
  signal: AbortSignal,
): Promise<HistoryEntry[] | null> {
  if (!batch?.blob) return [];
  try {
    if (!pull.fileMessageId) return await downloadEntries(context, batch.blob, signal);
    await downloadFile(context, pull.fileMessageId, batch.blob, signal);
    return [];
  } catch (error) {
    if (hasErrorCode(error, 'blob_missing')) return null;
    throw error;
  }
}

/** Imports the batch that has arrived, if any. Its rows commit together with the next pull. */
export async function runImportStep(context: HistoryContext, signal: AbortSignal): Promise<void> {
  const transfer = context.conversation.store.getState().historyImport;
  if (transfer?.status !== 'running' || !transfer.batch) return;

  const entries = await downloadBatch(context, transfer, signal);
  await context.conversation.runTransaction(async (transaction) => {
    if (getCurrentPull(transaction.record.historyImport)?.id !== transfer.pull.id) return;
    if (entries) await advanceImport(transaction, transfer, entries);
    else await sendPull(transaction, transfer, transfer.pull);
  });
}
