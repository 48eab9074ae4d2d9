import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AttachmentError } from '../../attachments/attachment-error';
import { Banner, ProgressBar } from '../../components';
import type { HistoryPull } from '../../history/history-payloads';
import { useErrorFormatter, useFormatters } from '../../hooks';

interface TransferProgressProps {
  title: string;
  pull: HistoryPull | null;
  /** Why the transfer is paused, or null while it runs. */
  error: unknown;
  onRetry: () => void;
  onCancel: () => void;
}

export function TransferProgress({
  title,
  pull,
  error,
  onRetry,
  onCancel,
}: TransferProgressProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const formatError = useErrorFormatter();

  if (error) {
    const isDamaged = error instanceof AttachmentError && error.code === 'blob_corrupted';
    return (
      <Banner
        icon={CircleAlert}
        isWarning
        text={isDamaged ? t('history.damaged') : formatError(error)}
        action={{ label: t('common.retry'), onPress: onRetry }}
        onClose={onCancel}
      />
    );
  }

  const totalCount = pull?.totalCount ?? 0;
  // Messages that are written after the approval can still join the first batch.
  const doneCount = Math.min(pull?.doneCount ?? 0, totalCount);
  const counts = { done: formatNumber(doneCount), total: formatNumber(totalCount) };
  return (
    <>
      <Banner
        icon={RotateCcwClock}
        text={title}
        detail={pull ? t('history.progress', counts) : undefined}
        action={{ label: t('common.cancel'), onPress: onCancel }}
      />
      <ProgressBar label={title} progress={doneCount / Math.max(totalCount, 1)} />
    </>
  );
}
