import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '../../components';
import type { AttachmentMessage } from '../../database/attachment-queries';
import { useAsyncAction, useChat, usePermissionRequest, useServices } from '../../hooks';
import type { AsyncAction } from '../../hooks/use-async-action';

/** Opens the share sheet, which for a file counts as reading it. */
export function useShareAction(message: AttachmentMessage): AsyncAction<[]> {
  const { fileExporter } = useServices().platform;
  const { attachments, readTracker } = useChat();

  async function shareCopy(path: string): Promise<void> {
    await readTracker.markOpened(message);
    await fileExporter.shareFile(path, message.attachment.mimeType);
  }

  return useAsyncAction(
    'shareAttachment',
    () => attachments.storage.copies.runWithCopy(message, shareCopy),
    showErrorToast,
  );
}

export function useSaveAction(
  message: AttachmentMessage,
): AsyncAction<[]> & { permissionSheet: ReactElement } {
  const { t } = useTranslation();
  const { fileExporter } = useServices().platform;
  const { copies } = useChat().attachments.storage;
  const { requestPermission, permissionSheet } = usePermissionRequest();

  async function saveToGallery(): Promise<void> {
    if (!(await requestPermission('photoLibraryAdd'))) return;
    const type = message.type === 'video' ? 'video' : 'image';
    await copies.runWithCopy(message, (path) => fileExporter.saveToGallery(path, type));
    showToast(t('media.saved'));
  }

  const action = useAsyncAction('saveToGallery', saveToGallery, showErrorToast);
  return { ...action, permissionSheet };
}
