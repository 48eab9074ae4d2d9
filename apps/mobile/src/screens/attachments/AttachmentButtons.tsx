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
import type { PickedDocument } from '../../platform/media';
import { sizes } from '../../theme';
import { type AttachmentOrigin, AttachSheet } from './AttachSheet';
import { DocumentSheet } from './DocumentSheet';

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
  const [openSheet, setOpenSheet] = useState<'origins' | 'documents' | null>(null);
  const [documents, setDocuments] = useState<PickedDocument[]>([]);
  const closeSheet = (): void => setOpenSheet(null);

  const handleQueued = useEffectEvent(onSent);
  useEffect(() => sender.messageQueued.subscribe(() => handleQueued()), [sender]);

  /** Returns the items within the size limit, and tells the user if there are others. */
  function rejectOversizedItems<Item extends { size: number | null }>(picked: Item[]): Item[] {
    const items = picked.filter(({ size }) => (size ?? 0) <= MAX_FILE_SIZE);
    if (items.length < picked.length) {
      showErrorToast(t('media.errors.tooLarge', { size: formatSize(MAX_FILE_SIZE) }));
    }
    return items;
  }

  async function pickMedia(): Promise<void> {
    const picked = await pickers.pickMedia({ includesVideos: true, maxCount: MAX_SELECTION_COUNT });
    const items = rejectOversizedItems(picked);
    if (items.length > 0) navigation.navigate('MediaPreview', { items, replyToId });
    for (const item of picked) if (!items.includes(item)) await files.deletePath(item.path);
  }

  async function openCamera(): Promise<void> {
    if (await requestPermission('camera')) navigation.navigate('Camera', { replyToId });
  }

  async function pickDocuments(): Promise<void> {
    const items = rejectOversizedItems(await pickers.pickDocuments());
    setDocuments(items);
    if (items.length > 0) setOpenSheet('documents');
  }

  const handlers = { library: pickMedia, camera: openCamera, files: pickDocuments };
  const attach = useAsyncAction(
    'attachFiles',
    (origin: AttachmentOrigin) => {
      closeSheet();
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
        <IconButton icon={Plus} label={t('media.attach')} onPress={() => setOpenSheet('origins')} />
      )}
      <IconButton icon={Camera} label={t('media.camera')} onPress={() => attach.run('camera')} />
      <AttachSheet isOpen={openSheet === 'origins'} onClose={closeSheet} onSelect={attach.run} />
      <DocumentSheet
        isOpen={openSheet === 'documents'}
        documents={documents}
        replyToId={replyToId}
        onDocumentsChange={setDocuments}
        onClose={closeSheet}
      />
      {permissionSheet}
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget, justifyContent: 'center' },
});
