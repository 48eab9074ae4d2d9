import type { AttachmentMessage } from '../database/attachment-queries';
import { isDownloadAllowed, type TransferActivity } from './transfer-service';

/** What a bubble shows. `uploading` and `downloading` include waiting for a turn or a network. */
export type TransferStatus =
  | 'ready'
  | 'uploading'
  | 'notSent'
  | 'downloading'
  | 'downloadable'
  | 'downloadFailed'
  | 'unavailable';

export function getTransferStatus(
  { type, state, attachment }: AttachmentMessage,
  isWifi: boolean,
  activity: TransferActivity | undefined,
): TransferStatus {
  switch (attachment.transferState) {
    case 'uploading':
      return state === 'failed' ? 'notSent' : 'uploading';
    case 'complete':
      return state === 'failed' ? 'notSent' : 'ready';
    case 'notDownloaded':
      return isDownloadAllowed(type, isWifi, activity) ? 'downloading' : 'downloadable';
    case 'downloadCancelled':
      return 'downloadable';
    default:
      return attachment.transferState;
  }
}
