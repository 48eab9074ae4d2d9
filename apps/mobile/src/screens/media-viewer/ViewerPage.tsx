import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Spinner } from '../../components';
import { hasLocalFile } from '../../database/attachment';
import type { AttachmentMessage } from '../../database/attachment-queries';
import { useErrorFormatter } from '../../hooks';
import { AttachmentImage } from '../attachments/AttachmentImage';
import { TransferOverlay } from '../attachments/TransferOverlay';
import { useDecryptedUri } from '../attachments/use-decrypted-uri';
import { useTransfer } from '../attachments/use-transfer';

/** Android decodes this many times the screen's resolution, so that a zoomed photo stays sharp. */
const RESIZE_MULTIPLIER = 2;

interface ViewerPageProps {
  message: AttachmentMessage;
  isCurrent: boolean;
  /** Drawn over the thumbnail of the current page. */
  videoView: ReactNode;
}

export function ViewerPage({ message, isCurrent, videoView }: ViewerPageProps): ReactElement {
  const { t } = useTranslation();
  const formatError = useErrorFormatter();
  const transfer = useTransfer(message);
  const isPhoto = message.type === 'image';
  const needsCopy = hasLocalFile(message.attachment) && (isPhoto || isCurrent);
  const { uri, error } = useDecryptedUri(needsCopy ? message : null);
  const [isUndecodable, setIsUndecodable] = useState(false);

  function getErrorText(): string | null {
    if (error) return formatError(error);
    return isUndecodable ? t('media.errors.cannotOpen') : transfer.errorText;
  }

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={isPhoto ? t('media.photo') : t('media.video')}
        style={styles.picture}
      >
        <AttachmentImage
          thumbnail={message.attachment.thumbnail}
          uri={isPhoto ? uri : undefined}
          resizeMode="contain"
          resizeMultiplier={RESIZE_MULTIPLIER}
          onError={() => setIsUndecodable(true)}
        />
        {isCurrent && videoView}
        {needsCopy && !isPhoto && !uri && !error && <Spinner size="large" color="white" />}
      </View>
      {isCurrent && <TransferOverlay transfer={{ ...transfer, errorText: getErrorText() }} />}
    </>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1, justifyContent: 'center' },
});
