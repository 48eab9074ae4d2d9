import { createStore } from 'zustand/vanilla';
import { ApiError, hasErrorCode, isTransientError } from '../api/api-error';
import type { SocketClient } from '../api/socket-client';
import type { TransferState } from '../database/attachment';
import { listPendingTransfers, type PendingTransfer } from '../database/attachment-queries';
import { findAttachmentDescriptor } from '../database/message-reads';
import { setTransferState } from '../database/message-writes';
import type { Conversation } from '../messaging/conversation';
import type { MessageService } from '../messaging/message-service';
import type { Platform } from '../platform';
import { logError, logRejection } from '../utils/errors';
import { RetryingTask } from '../utils/retrying-task';
import type { Unsubscribe } from '../utils/store';
import { SECOND_MS } from '../utils/time';
import type { AttachmentStorage } from './attachment-storage';
import type { BlobClient } from './blob-client';

const MAX_ATTEMPT_COUNT = 3;
const RETRY_DELAY_MS = SECOND_MS;

export interface TransferContext {
  platform: Pick<Platform, 'clock' | 'network'>;
  socket: SocketClient;
  blobs: BlobClient;
  storage: AttachmentStorage;
  conversation: Conversation;
  messages: MessageService;
}

/** What is known about a transfer besides its stored state. It does not survive a restart. */
export interface TransferActivity {
  /** From 0 to 100, while the transfer runs. */
  percent?: number;
  /** The user asked for this download. */
  isRequested?: boolean;
  failedAttemptCount?: number;
  /** Why the transfer was given up. */
  error?: unknown;
}

function isSmallType(type: PendingTransfer['type']): boolean {
  return type === 'image' || type === 'voice';
}

/** Videos and files download by themselves only on Wi-Fi. */
export function isDownloadAllowed(
  type: PendingTransfer['type'],
  isWifi: boolean,
  activity: TransferActivity | undefined,
): boolean {
  return isSmallType(type) || isWifi || activity?.isRequested === true;
}

/** Each queue runs one transfer at a time, so photos keep their order and overtake a video. */
function getQueueName({ type, transferState }: PendingTransfer): string {
  return `${transferState}/${isSmallType(type) ? 'small' : 'large'}`;
}

function getRetryDelayMs(error: unknown): number {
  const retryAfterSec = error instanceof ApiError ? error.retryAfterSec : undefined;
  return retryAfterSec ? retryAfterSec * SECOND_MS : RETRY_DELAY_MS;
}

/** Runs the uploads and downloads that the database lists as pending, also after a restart. */
export class TransferService {
  /** By message id. */
  readonly store = createStore<Partial<Record<string, TransferActivity>>>(() => ({}));

  private readonly running = new Map<string, { messageId: string; controller: AbortController }>();
  private readonly task: RetryingTask;
  private readonly subscriptions: Unsubscribe[];
  private releaseConnection: Unsubscribe | null = null;
  private isStopped = false;

  constructor(private readonly context: TransferContext) {
    const { platform, socket, conversation } = context;
    this.task = new RetryingTask('updateTransfers', platform.clock, () => this.updateTransfers());
    const requestRun = (): void => this.task.requestRun();
    this.subscriptions = [
      conversation.messagesChanged.subscribe(requestRun),
      platform.network.subscribe(requestRun),
      socket.connected.subscribe(requestRun),
    ];
    requestRun();
  }

  /** Starts a download on any network, also after a failure or a cancellation. */
  requestDownload(messageId: string): Promise<void> {
    this.setActivity(messageId, { isRequested: true });
    return this.saveState(messageId, 'notDownloaded');
  }

  cancelDownload(messageId: string): Promise<void> {
    return this.saveState(messageId, 'downloadCancelled');
  }

  /** Leaves the message as not sent, because a camera capture exists nowhere else. */
  cancelUpload(messageId: string): Promise<void> {
    return this.context.messages.failUpload(messageId);
  }

  stop(): void {
    this.isStopped = true;
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.task.stop();
    for (const { controller } of this.running.values()) controller.abort();
    this.setConnectionHeld(false);
  }

  private canRun({ messageId, type, transferState }: PendingTransfer): boolean {
    const { isConnected, isWifi } = this.context.platform.network.getState();
    if (!isConnected || this.isStopped) return false;
    const activity = this.store.getState()[messageId];
    return transferState === 'uploading' || isDownloadAllowed(type, isWifi, activity);
  }

  private async updateTransfers(): Promise<void> {
    const { conversation, socket } = this.context;
    const pendingTransfers = await listPendingTransfers(conversation.database);
    const transfers = pendingTransfers.filter((transfer) => this.canRun(transfer));
    for (const { messageId, controller } of this.running.values()) {
      if (!transfers.some((transfer) => transfer.messageId === messageId)) controller.abort();
    }
    for (const transfer of transfers) {
      if (socket.isConnected && !this.running.has(getQueueName(transfer))) {
        logRejection('runTransfer', this.runTransfer(transfer));
      }
    }
    // A file that is sent just before the user leaves the app must still go out.
    const hasUpload = transfers.some(({ transferState }) => transferState === 'uploading');
    this.setConnectionHeld(hasUpload || this.running.size > 0);
  }

  private setConnectionHeld(isHeld: boolean): void {
    if (isHeld && !this.isStopped) {
      this.releaseConnection ??= this.context.socket.holdConnection();
    } else {
      this.releaseConnection?.();
      this.releaseConnection = null;
    }
  }

  private async runTransfer(transfer: PendingTransfer): Promise<void> {
    const { messageId } = transfer;
    const controller = new AbortController();
    this.running.set(getQueueName(transfer), { messageId, controller });
    this.updateActivity(messageId, { percent: 0, error: undefined });
    try {
      await this.transferBlob(transfer, controller.signal);
      this.setActivity(messageId, undefined);
    } catch (error) {
      this.updateActivity(messageId, { percent: undefined });
      await this.handleFailure(transfer, error, controller.signal);
    } finally {
      this.running.delete(getQueueName(transfer));
      await this.task.runNow();
    }
  }

  private async transferBlob(transfer: PendingTransfer, signal: AbortSignal): Promise<void> {
    const { blobs, storage, conversation, messages } = this.context;
    const { messageId } = transfer;
    const reference = await findAttachmentDescriptor(conversation.database, messageId);
    if (!reference) return;
    const onProgress = (fraction: number): void => this.reportProgress(messageId, fraction);

    if (transfer.transferState === 'uploading') {
      const path = storage.getBlobPath(messageId);
      await blobs.uploadBlob({ reference, path }, { signal, onProgress });
      await messages.completeUpload(messageId);
    } else {
      const path = await blobs.downloadBlob(reference, { signal, onProgress });
      await storage.storeBlob(messageId, path, () => this.saveState(messageId, 'complete'));
    }
  }

  private async handleFailure(
    { messageId, transferState }: PendingTransfer,
    error: unknown,
    signal: AbortSignal,
  ): Promise<void> {
    if (signal.aborted) return;
    logError('transferBlob', error);
    // The delay also paces a transfer whose failed state cannot be saved, and lets the socket
    // notice a lost network.
    const { clock } = this.context.platform;
    await new Promise<void>((resolve) => clock.setTimer(resolve, getRetryDelayMs(error)));
    if (signal.aborted || hasErrorCode(error, 'rate_limited')) return;
    if (isTransientError(error) && this.consumeAttempt(messageId)) return;

    this.setActivity(messageId, { error });
    if (transferState === 'uploading') return this.context.messages.failUpload(messageId);
    const isMissing = hasErrorCode(error, 'blob_missing');
    return this.saveState(messageId, isMissing ? 'unavailable' : 'downloadFailed');
  }

  /** Returns whether an attempt is left. A lost connection uses none: the transfer waits. */
  private consumeAttempt(messageId: string): boolean {
    if (!this.context.socket.isConnected) return true;
    const failedAttemptCount = (this.store.getState()[messageId]?.failedAttemptCount ?? 0) + 1;
    this.updateActivity(messageId, { failedAttemptCount });
    return failedAttemptCount < MAX_ATTEMPT_COUNT;
  }

  private saveState(messageId: string, state: TransferState): Promise<void> {
    return this.context.conversation.runTransaction(({ database }) =>
      setTransferState(database, messageId, state),
    );
  }

  private reportProgress(messageId: string, fraction: number): void {
    const percent = Math.floor(fraction * 100);
    if (percent !== this.store.getState()[messageId]?.percent) {
      this.updateActivity(messageId, { percent });
    }
  }

  private updateActivity(messageId: string, changes: TransferActivity): void {
    this.setActivity(messageId, { ...this.store.getState()[messageId], ...changes });
  }

  private setActivity(messageId: string, activity: TransferActivity | undefined): void {
    const { [messageId]: replaced, ...others } = this.store.getState();
    this.store.setState(activity ? { ...others, [messageId]: activity } : others, true);
  }
}
