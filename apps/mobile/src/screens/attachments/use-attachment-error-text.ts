import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/api-error';
import { AttachmentError } from '../../attachments/attachment-error';
import { MAX_FILE_SIZE } from '../../attachments/limits';
import { showErrorToast } from '../../components';
import { useFormatters } from '../../hooks';
import { getErrorText } from '../../i18n/error-text';
import { logError } from '../../utils/errors';

export function useAttachmentErrorText(): (error: unknown) => string {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  return (error) => {
    if (hasErrorCode(error, 'quota_exceeded')) return t('media.errors.quotaExceeded');
    if (!(error instanceof AttachmentError)) return getErrorText(t, error);
    switch (error.code) {
      case 'file_too_large':
        return t('media.errors.tooLarge', { size: formatSize(MAX_FILE_SIZE) });
      case 'disk_full':
        return t('media.errors.diskFull');
      case 'blob_corrupted':
        return t('media.errors.corrupted');
      case 'media_unsupported':
        return t('media.errors.unsupported');
    }
  };
}

/** Returns a function that logs the rejection of `promise` and explains it in a toast. */
export function useRejectionToast(): (operation: string, promise: Promise<unknown>) => void {
  const getAttachmentErrorText = useAttachmentErrorText();
  return (operation, promise) => {
    promise.catch((error: unknown) => {
      logError(operation, error);
      showErrorToast(getAttachmentErrorText(error));
    });
  };
}
