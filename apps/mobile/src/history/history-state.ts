import type { EndReason, HistoryBatch, HistoryPull } from './history-payloads';

export interface RunningImport {
  status: 'running';
  transferId: string;
  includesFiles: boolean;
  pull: HistoryPull;
  /** The answer to `pull`, once it has arrived. */
  batch: HistoryBatch | null;
}

export interface RunningExport {
  status: 'running';
  transferId: string;
  includesFiles: boolean;
  pull: HistoryPull | null;
  pulledAt: number;
}

interface RequestedTransfer {
  status: 'requested';
  transferId: string;
}

/** Stays until the user dismisses it. */
interface EndedTransfer {
  status: 'ended';
  reason: EndReason;
}

export type HistoryImport =
  { status: 'offered' } | RequestedTransfer | RunningImport | EndedTransfer;
export type HistoryExport = RequestedTransfer | RunningExport | EndedTransfer;

/** The conversation record's fields for restoring a history from the partner, and for them. */
export interface HistoryState {
  historyImport: HistoryImport | null;
  historyExport: HistoryExport | null;
  /** The last answer to the partner. Its blob is deleted once their pull has moved on. */
  sentHistoryBatch: { pullId: string; blobKey: string | null } | null;
}

export function getOpenTransferId(transfer: HistoryImport | HistoryExport | null): string | null {
  return transfer?.status === 'requested' || transfer?.status === 'running'
    ? transfer.transferId
    : null;
}

export function getCurrentPull(transfer: HistoryImport | HistoryExport | null): HistoryPull | null {
  return transfer?.status === 'running' ? transfer.pull : null;
}
