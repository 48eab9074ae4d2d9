import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Button, ConfirmSheet, Header, IconButton, Screen } from '../../components';
import { useServices } from '../../hooks';
import type { MediaFile } from '../../platform/media';
import { AttachmentImage } from '../attachments/AttachmentImage';
import { CaptionBar } from '../attachments/CaptionBar';
import { useVideoPlayback } from '../attachments/use-video-playback';
import { VideoControls } from '../attachments/VideoControls';
import { ItemStrip } from './ItemStrip';
import { useMediaDraft } from './use-media-draft';

interface MediaPreviewProps {
  initialItems: MediaFile[];
  replyToId?: string;
  caption: string;
  onCaptionChange: (caption: string) => void;
  /** Set for a camera capture. */
  onRetake?: () => void;
}

export function MediaPreview({
  onCaptionChange,
  onRetake,
  ...options
}: MediaPreviewProps): ReactElement | null {
  const { t } = useTranslation();
  const { files } = useServices().platform;
  const confirmsDiscard = onRetake !== undefined || options.caption.trim() !== '';
  const draft = useMediaDraft({ ...options, confirmsDiscard });
  const { items, sending } = draft;
  const { isSending } = sending;
  const [selectedIndex, setSelectedIndex] = useState(0);
  const item = items[selectedIndex] ?? items.at(-1);
  const uri = item && files.getFileUri(item.path);
  const isVideo = item?.type === 'video';
  const playback = useVideoPlayback(isVideo ? uri : undefined, { startsPlaying: false });
  if (!item) return null;

  return (
    <Screen>
      <Header leading="close">
        {onRetake && (
          <Button
            variant="text"
            label={t('media.retake')}
            disabled={isSending}
            onPress={onRetake}
          />
        )}
        {items.length > 1 && (
          <IconButton
            icon={Trash}
            label={t('media.remove')}
            disabled={isSending}
            onPress={() => draft.removeItem(item)}
          />
        )}
      </Header>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Pressable
          role="img"
          aria-label={isVideo ? t('media.video') : t('media.photo')}
          onPress={() => Keyboard.dismiss()}
          style={styles.fill}
        >
          {isVideo ? playback.view : <AttachmentImage uri={uri} resizeMode="contain" />}
        </Pressable>
        {isVideo && <VideoControls playback={playback} durationMs={item.durationMs ?? 0} />}
        {items.length > 1 && (
          <ItemStrip items={items} selectedItem={item} onSelect={setSelectedIndex} />
        )}
        <CaptionBar caption={options.caption} sending={sending} onChange={onCaptionChange} />
      </KeyboardAvoidingView>
      <ConfirmSheet
        isOpen={draft.isConfirmingDiscard}
        isDestructive
        title={t('media.discardTitle')}
        confirmLabel={t('media.discard')}
        onConfirm={draft.closeScreen}
        onClose={draft.cancelDiscard}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
