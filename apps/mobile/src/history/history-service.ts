import { v4 as generateUuid } from 'uuid';
import { type HistorySize, measureHistory } from '../database/history-queries';
import type { Conversation } from '../messaging/conversation';
import { enqueuePayload } from '../messaging/sending/outbox';
import { observeStore, stopAll, type Unsubscribe } from '../utils/store';
import { runExportStep } from './export-step';
import type { HistoryContext } from './history-context';
import { endTransfer, sendPull, type TransferField } from './history-protocol';
import { runImportStep } from './import-step';
import { StepRunner } from './step-runner';

/**
 * Restores the history from the partner's phone, and serves theirs. The restoring phone pulls one
 * batch at a time. All progress is in the conversation record, so a transfer resumes after a kill.
 */
export class HistoryService {
  readonly importer: StepRunner;
  readonly exporter: StepRunner;

  private readonly conversation: Conversation;
  private readonly subscriptions: Unsubscribe[];

  constructor(context: HistoryContext) {
    const { conversation, socket } = context;
    const { clock } = context.platform;
    this.conversation = conversation;
    this.importer = new StepRunner('importHistory', clock, (signal) =>
      runImportStep(context, signal),
    );
    this.exporter = new StepRunner('exportHistory', clock, (signal) =>
      runExportStep(context, signal),
    );
    this.subscriptions = [
      this.followTransfer('historyImport', this.importer),
      this.followTransfer('historyExport', this.exporter),
      observeStore(
        conversation.store,
        (record) => record.sentHistoryBatch,
        () => this.exporter.requestStep(),
      ),
      socket.connected.subscribe(() => {
        this.importer.requestStep();
        this.exporter.requestStep();
      }),
    ];
  }

  requestHistory(): Promise<void> {
    return this.conversation.runTransaction(async (transaction) => {
      const transferId = generateUuid();
      transaction.updateRecord({ historyImport: { status: 'requested', transferId } });
      await enqueuePayload(transaction, { type: 'historyRequest', transferId });
    });
  }

  /** Asks for the failed batch again. */
  retryImport(): Promise<void> {
    return this.conversation.runTransaction(async (transaction) => {
      const transfer = transaction.record.historyImport;
      if (transfer?.status === 'running') await sendPull(transaction, transfer, transfer.pull);
    });
  }

  measureHistory(): Promise<HistorySize> {
    return measureHistory(this.conversation.database);
  }

  /** Rejects for an unverified key: access to the e-mail account must not yield the history. */
  approveRequest({ includesFiles }: { includesFiles: boolean }): Promise<void> {
    return this.conversation.runTransaction(async (transaction) => {
      const { historyExport, isPartnerVerified } = transaction.record;
      if (!isPartnerVerified) throw new Error("the partner's key is not verified");
      if (historyExport?.status !== 'requested') return;

      const transfer = { transferId: historyExport.transferId, includesFiles };
      const { messageCount } = await measureHistory(transaction.database);
      transaction.updateRecord({
        historyExport: { status: 'running', ...transfer, pull: null, pulledAt: transaction.now },
      });
      await enqueuePayload(transaction, { type: 'historyApproval', ...transfer, messageCount });
    });
  }

  /** Declines, cancels or dismisses, whichever the transfer's status calls for. */
  closeTransfer(field: TransferField): Promise<void> {
    return this.conversation.runTransaction(async (transaction) => {
      const isRequest =
        field === 'historyExport' && transaction.record[field]?.status === 'requested';
      await endTransfer(transaction, field, isRequest ? 'declined' : 'cancelled');
      transaction.updateRecord({ [field]: null });
    });
  }

  stop(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    stopAll([this.importer, this.exporter]);
  }

  private followTransfer(field: TransferField, runner: StepRunner): Unsubscribe {
    return observeStore(
      this.conversation.store,
      (record) => record[field],
      (transfer) => {
        if (transfer?.status !== 'running') runner.abortStep();
        runner.requestStep();
      },
    );
  }
}
