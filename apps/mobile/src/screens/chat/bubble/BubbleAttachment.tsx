import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Message } from '../../../database/message';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { AttachmentContent } from '../../attachments/AttachmentContent';
import { BubbleFooter } from './BubbleFooter';

interface BubbleAttachmentProps {
  message: Message;
  maxWidth: number;
  onLongPress?: () => void;
}

/** A message's attachment, with the footer unless a caption carries that. */
export function BubbleAttachment({ message, ...props }: BubbleAttachmentProps): ReactElement {
  const styles = useStyles();
  const hasFooter = message.body === null;
  const isPicture = message.type === 'image' || message.type === 'video';
  const footer = (
    <BubbleFooter message={message} backdrop={message.fromMe ? 'accent' : 'surface'} />
  );
  return (
    <View>
      {/* The key keeps a recycled row from showing the previous message's file. */}
      <AttachmentContent
        key={message.id}
        {...props}
        message={message}
        footer={hasFooter ? footer : null}
      />
      {hasFooter && isPicture && (
        <View style={styles.overlay}>
          <BubbleFooter message={message} backdrop="photo" />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    position: 'absolute',
    end: spacing.sm,
    bottom: spacing.sm,
    paddingHorizontal: spacing.sm - spacing.xxs,
    paddingVertical: spacing.xxs + 1,
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
}));
