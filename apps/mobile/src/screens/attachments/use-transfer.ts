import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { getTransferStatus, type TransferStatus } from '../../attachments/transfer-status';
import type { AttachmentMessage } from '../../database/attachment-queries';
import {
  useChat,
  useErrorFormatter,
  useFormatters,
  useRejectionToast,
  useServices,
} from '../../hooks';

export interface TransferAction {
  icon: LucideIcon;
  label: string;
  run: () => void;
}

export interface Transfer {
  status: TransferStatus;
  /** From 0 to 100 while the transfer waits or runs, and otherwise null. */
  percent: number | null;
  /** The file's size, or how much of it is transferred. */
  sizeText: string;
  errorText: string | null;
  action: TransferAction | null;
}

function useTransferAction(id: string, status: TransferStatus): TransferAction | null {
  const { t } = useTranslation();
  const { attachments, messages } = useChat();
  const { transfers } = attachments;
  const showRejection = useRejectionToast();

  function buildAction(icon: LucideIcon, label: string, task: () => Promise<void>): TransferAction {
    return { icon, label, run: () => showRejection('changeTransfer', task()) };
  }

  switch (status) {
    case 'uploading':
      return buildAction(X, t('media.cancelUpload'), () => transfers.cancelUpload(id));
    case 'notSent':
      return buildAction(RotateCw, t('common.retry'), () => messages.retryMessage(id));
    case 'downloading':
      return buildAction(X, t('media.cancelDownload'), () => transfers.cancelDownload(id));
    case 'downloadable':
      return buildAction(ArrowDown, t('media.download'), () => transfers.requestDownload(id));
    case 'downloadFailed':
      return buildAction(RotateCw, t('common.retry'), () => transfers.requestDownload(id));
    default:
      return null;
  }
}

export function useTransfer(message: AttachmentMessage): Transfer {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const formatError = useErrorFormatter();
  const isWifi = useStore(useServices().platform.network, (network) => network.isWifi);
  const activity = useStore(useChat().attachments.transfers.store, (state) => state[message.id]);
  const status = getTransferStatus(message, isWifi, activity);
  const action = useTransferAction(message.id, status);

  function getErrorText(): string | null {
    if (status === 'unavailable') return t('media.errors.unavailable');
    if (status !== 'notSent' && status !== 'downloadFailed') return null;
    if (activity?.error) return formatError(activity.error);
    return status === 'downloadFailed' ? t('media.errors.downloadFailed') : null;
  }

  const { size } = message.attachment;
  const isPending = status === 'uploading' || status === 'downloading';
  const percent = isPending ? (activity?.percent ?? 0) : null;
  const sizeText = percent ? t('media.percent', { percent }) : formatSize(size);
  return { status, percent, sizeText, errorText: getErrorText(), action };
}
