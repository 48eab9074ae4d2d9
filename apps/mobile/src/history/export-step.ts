import { v4 as generateUuid } from 'uuid';
import { hasErrorCode } from '../api/api-error';
import { type BlobReference, encryptBlob } from '../attachments/blob-encryption';
import { createMemorySource } from '../attachments/byte-source';
import { hasTransferableFile, listTransferableRows } from '../database/history-queries';
import { findAttachmentDescriptor } from '../database/message-reads';
import { enqueuePayload } from '../messaging/sending/outbox';
import type { HistoryContext } from './history-context';
import { encodeEntries } from './history-entries';
import type { HistoryPull } from './history-payloads';
import { getCurrentPull } from './history-state';

/** Small, so that the newest messages appear at once. */
const FIRST_BATCH_SIZE = 100;
const BATCH_SIZE = 1000;

async function uploadMessages(
  { platform, conversation, attachments }: HistoryContext,
  { sortKey, doneCount }: HistoryPull,
  signal: AbortSignal,
): Promise<BlobReference | null> {
  const limit = doneCount === 0 ? FIRST_BATCH_SIZE : BATCH_SIZE;
  const rows = await listTransferableRows(conversation.database, sortKey, limit);
  if (rows.length === 0) return null;

  const blob = await encryptBlob(platform, createMemorySource(encodeEntries(rows)));
  try {
    await attachments.blobs.uploadBlob(blob, { signal });
    return blob.reference;
  } finally {
    await platform.files.deletePath(blob.path);
  }
}

/** A stored file is already encrypted, so it is uploaded as it is, under a new blob key. */
async function uploadFile(
  { conversation, attachments }: HistoryContext,
  messageId: string,
  signal: AbortSignal,
): Promise<BlobReference | null> {
  const descriptor = await findAttachmentDescriptor(conversation.database, messageId);
  if (!descriptor || !(await hasTransferableFile(conversation.database, messageId))) return null;

  const { fileKey, noncePrefix, size } = descriptor;
  const reference = { blobKey: generateUuid(), fileKey, noncePrefix, size };
  const path = attachments.storage.getBlobPath(messageId);
  await attachments.blobs.uploadBlob({ reference, path }, { signal });
  return reference;
}

async function deleteBlob({ http }: HistoryContext, key: string): Promise<void> {
  try {
    await http.sendRequest('delete', '/blobs/{key}', { pathParameters: { key } });
  } catch (error) {
    if (!hasErrorCode(error, 'blob_missing')) throw error;
  }
}

async function answerPull(
  context: HistoryContext,
  pull: HistoryPull,
  includesFiles: boolean,
  signal: AbortSignal,
): Promise<void> {
  let blob: BlobReference | null = null;
  if (!pull.fileMessageId) blob = await uploadMessages(context, pull, signal);
  else if (includesFiles) blob = await uploadFile(context, pull.fileMessageId, signal);

  await context.conversation.runTransaction(async (transaction) => {
    const pullId = pull.id;
    transaction.updateRecord({ sentHistoryBatch: { pullId, blobKey: blob?.blobKey ?? null } });
    // A key change during the upload has ended the transfer, and the blob's key must stay here.
    if (getCurrentPull(transaction.record.historyExport)?.id !== pullId) return;
    await enqueuePayload(transaction, { type: 'historyBatch', pullId, blob });
  });
}

/** Deletes the previous blob or answers the current pull, so the server holds one blob at most. */
export async function runExportStep(context: HistoryContext, signal: AbortSignal): Promise<void> {
  const { historyExport, sentHistoryBatch } = context.conversation.store.getState();
  if (sentHistoryBatch) {
    if (sentHistoryBatch.pullId === getCurrentPull(historyExport)?.id) return;
    if (sentHistoryBatch.blobKey) await deleteBlob(context, sentHistoryBatch.blobKey);
    await context.conversation.updateRecord({ sentHistoryBatch: null });
  } else if (historyExport?.status === 'running' && historyExport.pull) {
    await answerPull(context, historyExport.pull, historyExport.includesFiles, signal);
  }
}
