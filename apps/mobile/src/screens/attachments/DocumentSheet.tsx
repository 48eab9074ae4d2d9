import FileText from 'lucide-react-native/icons/file-text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sanitizeFileName } from '../../attachments/file-names';
import { Row, Sheet } from '../../components';
import { useChat, useFormatters } from '../../hooks';
import type { PickedDocument } from '../../platform/media';
import { CaptionBar } from './CaptionBar';
import { useBatchSend } from './use-batch-send';

interface DocumentSheetProps {
  isOpen: boolean;
  documents: PickedDocument[];
  replyToId?: string;
  /** Reports the documents that are still to be sent. */
  onDocumentsChange: (documents: PickedDocument[]) => void;
  onClose: () => void;
}

/** Shows the picked files and takes their caption. */
export function DocumentSheet({
  isOpen,
  documents,
  replyToId,
  onDocumentsChange,
  onClose,
}: DocumentSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const { sender } = useChat().attachments;
  const [caption, setCaption] = useState('');
  const sending = useBatchSend({
    items: documents,
    options: { caption, replyToId },
    sendItem: (picked, options) => sender.sendDocument(picked, options),
    onItemsChange: onDocumentsChange,
    onComplete() {
      setCaption('');
      onClose();
    },
  });

  function handleClose(): void {
    if (!sending.isSending) onClose();
  }

  return (
    <Sheet isOpen={isOpen} title={t('media.files')} onClose={handleClose}>
      {documents.map(({ name, size }, index) => (
        <Row
          key={index}
          icon={FileText}
          title={sanitizeFileName(name)}
          description={size === null ? undefined : formatSize(size)}
        />
      ))}
      <CaptionBar caption={caption} sending={sending} onChange={setCaption} />
    </Sheet>
  );
}
