import type { ReactElement } from 'react';
import { isAttachmentMessage } from '../../database/attachment-queries';
import type { Message } from '../../database/message';
import { useAppNavigation } from '../../navigation/routes';
import { VoiceNoteContent } from '../voice/VoiceNoteContent';
import { ACCENT_COLORS, CONTENT_WIDTH, type ContentProps, SURFACE_COLORS } from './content-props';
import { FileContent } from './FileContent';
import { MediaContent } from './MediaContent';

type AttachmentContentProps = Omit<ContentProps, 'message'> & { message: Message };

/** The inside of a bubble that holds a photo, a video, a file or a voice note. */
export function AttachmentContent({
  message,
  ...props
}: AttachmentContentProps): ReactElement | null {
  const navigation = useAppNavigation();
  if (!isAttachmentMessage(message)) return null;

  switch (message.type) {
    case 'voice':
      return <VoiceNoteContent {...props} message={message} />;
    case 'file':
      return (
        <FileContent
          message={message}
          colors={message.fromMe ? ACCENT_COLORS : SURFACE_COLORS}
          footer={props.footer}
          style={{ minWidth: Math.min(CONTENT_WIDTH, props.maxWidth) }}
          onLongPress={props.onLongPress}
        />
      );
    default:
      return (
        <MediaContent
          {...props}
          message={message}
          onOpen={() => navigation.navigate('MediaViewer', { messageId: message.id })}
        />
      );
  }
}
