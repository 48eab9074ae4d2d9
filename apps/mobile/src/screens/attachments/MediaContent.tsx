import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Tile, Touchable } from '../../components';
import { type Attachment, hasLocalFile } from '../../database/attachment';
import { createThemedStyles, radii, sizes } from '../../theme';
import { clampNumber, type Size } from '../../utils/geometry';
import { AttachmentImage } from './AttachmentImage';
import { CONTENT_WIDTH, type ContentProps } from './content-props';
import { MediaBadge } from './MediaBadge';
import { TransferOverlay } from './TransferOverlay';
import { useDecryptedUri } from './use-decrypted-uri';
import { useTransfer } from './use-transfer';

const MAX_SIZE = { width: CONTENT_WIDTH, height: 320 };
/** A panorama or a long screenshot is cropped, so that the controls and a caption still fit. */
const MIN_SIZE = { width: 180, height: 132 };

function getDisplaySize({ width = 4, height = 3 }: Attachment, maxWidth: number): Size {
  const aspectRatio = width / height;
  const widthLimit = Math.min(maxWidth, MAX_SIZE.width);
  const displayWidth = clampNumber(MAX_SIZE.height * aspectRatio, MIN_SIZE.width, widthLimit);
  const displayHeight = clampNumber(displayWidth / aspectRatio, MIN_SIZE.height, MAX_SIZE.height);
  return { width: Math.round(displayWidth), height: Math.round(displayHeight) };
}

export function MediaContent({
  message,
  maxWidth,
  onLongPress,
  onOpen,
}: ContentProps & { onOpen: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { type, attachment } = message;
  const transfer = useTransfer(message);
  const { status, action, percent } = transfer;
  const { uri } = useDecryptedUri(type === 'image' && hasLocalFile(attachment) ? message : null);
  const { width, height } = getDisplaySize(attachment, maxWidth);
  const showsSize = status === 'downloadable' || percent !== null;

  return (
    // A long caption or quote widens the bubble, and the picture with it.
    <View style={{ minWidth: width, height }}>
      <Touchable
        aria-label={type === 'image' ? t('media.photo') : t('media.video')}
        // Cancelling takes a tap on the button itself.
        onPress={action && percent === null ? action.run : onOpen}
        onLongPress={onLongPress}
        style={styles.picture}
      >
        <AttachmentImage thumbnail={attachment.thumbnail} uri={uri} resizeMode="cover" />
        {type === 'video' && status === 'ready' && (
          <Tile size={sizes.button} color="scrim" radius={radii.full}>
            <Icon icon={Play} color="white" />
          </Tile>
        )}
      </Touchable>
      <MediaBadge
        durationMs={attachment.durationMs}
        sizeText={showsSize ? transfer.sizeText : undefined}
      />
      {status !== 'ready' && <TransferOverlay transfer={transfer} onLongPress={onLongPress} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  picture: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
}));
