import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_FILE_SIZE, MAX_SELECTION_COUNT } from '../../attachments/limits';
import { IconButton, showErrorToast, Spinner } from '../../components';
import {
  useAsyncAction,
  useChat,
  useFormatters,
  usePermissionRequest,
  useServices,
} from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';
import { sizes } from '../../theme';
import { type AttachmentOrigin, AttachSheet } from './AttachSheet';
import { useRejectionToast } from './use-attachment-error-text';

interface AttachmentButtonsProps {
  replyToId?: string;
  onSent: () => void;
}

/** The composer's attach and camera buttons. */
export function AttachmentButtons({ replyToId, onSent }: AttachmentButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const navigation = useAppNavigation();
  const { pickers, files } = useServices().platform;
  const { sender } = useChat().attachments;
  const { requestPermission, permissionSheet } = usePermissionRequest();
  const showRejection = useRejectionToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const handleQueued = useEffectEvent(onSent);
  useEffect(() => sender.messageQueued.subscribe(() => handleQueued()), [sender]);

  async function pickMedia(): Promise<void> {
    const picked = await pickers.pickMedia({ includesVideos: true, maxCount: MAX_SELECTION_COUNT });
    const items = picked.filter(({ size }) => size <= MAX_FILE_SIZE);
    if (items.length > 0) navigation.navigate('MediaPreview', { items, replyToId });

    const refusedItems = picked.filter((item) => !items.includes(item));
    if (refusedItems.length === 0) return;
    showErrorToast(t('media.errors.tooLarge', { size: formatSize(MAX_FILE_SIZE) }));
    await Promise.all(refusedItems.map(({ path }) => files.deletePath(path)));
  }

  async function openCamera(): Promise<void> {
    if (await requestPermission('camera')) navigation.navigate('Camera', { replyToId });
  }

  async function sendDocuments(): Promise<void> {
    for (const picked of await pickers.pickDocuments()) {
      const sending = sender.sendDocument(picked, { replyToId });
      showRejection('sendDocument', sending);
      // One refused file does not hold back the others.
      await Promise.allSettled([sending]);
    }
  }

  const handlers = { library: pickMedia, camera: openCamera, files: sendDocuments };
  const attach = useAsyncAction(
    'attachFiles',
    (origin: AttachmentOrigin) => {
      setIsSheetOpen(false);
      return handlers[origin]();
    },
    showErrorToast,
  );

  return (
    <>
      {attach.isPending ? (
        <View style={styles.spinner}>
          <Spinner />
        </View>
      ) : (
        <IconButton icon={Plus} label={t('media.attach')} onPress={() => setIsSheetOpen(true)} />
      )}
      <IconButton icon={Camera} label={t('media.camera')} onPress={() => attach.run('camera')} />
      <AttachSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onSelect={attach.run}
      />
      {permissionSheet}
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget, justifyContent: 'center' },
});
