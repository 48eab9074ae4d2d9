import type { LucideIcon } from 'lucide-react-native';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import ShieldX from 'lucide-react-native/icons/shield-x';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Icon, Text } from '../../../components';
import type { Message, MessageType } from '../../../database/message';
import { createThemedStyles, iconSizes, radii, sizes, spacing } from '../../../theme';
import { Emoji } from '../Emoji';
import { getPreviewText } from '../message-text';
import { getBubbleKind } from './bubble-layout';
import { BubbleAttachment } from './BubbleAttachment';
import { BubbleFooter } from './BubbleFooter';
import { BubbleQuote } from './BubbleQuote';
import { BubbleText } from './BubbleText';

const MAX_WIDTH_RATIO = 0.78;
const LARGE_EMOJI_SIZE = 44;
const PLACEHOLDER_ICONS: Partial<Record<MessageType, LucideIcon>> = {
  undecryptable: ShieldX,
  unsupported: CircleArrowUp,
};

interface BubbleProps {
  message: Message;
  hasTail: boolean;
  /** Drawn on a sheet's backdrop, where even an unfilled bubble needs a background. */
  isLifted?: boolean;
  numberOfLines?: number;
  onQuotePress?: () => void;
  /** For the parts that take presses themselves, and so hide them from the bubble. */
  onLongPress?: () => void;
}

/** How a message looks. InteractiveBubble adds the gestures. */
export function Bubble({
  message,
  hasTail,
  isLifted = false,
  numberOfLines,
  onQuotePress,
  onLongPress,
}: BubbleProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const maxWidth = Math.floor((useWindowDimensions().width - 2 * spacing.lg) * MAX_WIDTH_RATIO);
  const { fromMe, body } = message;

  switch (getBubbleKind(message)) {
    case 'placeholder':
      return (
        <View style={[styles.unfilled, styles.placeholder, { maxWidth }]}>
          <Icon
            icon={PLACEHOLDER_ICONS[message.type] ?? Undo2}
            isDirectional
            size={iconSizes.sm}
            color="textSecondary"
          />
          <Text variant="secondary" color="textSecondary" style={styles.placeholderText}>
            {getPreviewText(t, message)}
          </Text>
        </View>
      );
    case 'largeEmoji':
      return (
        <View
          testID="large-emoji"
          style={[
            fromMe ? styles.ownEmoji : styles.partnerEmoji,
            isLifted && styles.unfilled,
            { maxWidth },
          ]}
        >
          <Emoji size={LARGE_EMOJI_SIZE}>{body ?? ''}</Emoji>
          <BubbleFooter message={message} backdrop="surface" />
        </View>
      );
    case 'filled':
      return (
        <View
          style={[
            styles.filled,
            fromMe && styles.own,
            hasTail && (fromMe ? styles.ownTail : styles.partnerTail),
            { maxWidth },
          ]}
        >
          {message.replyToId !== null && (
            <BubbleQuote message={message} onPress={onQuotePress} onLongPress={onLongPress} />
          )}
          {message.attachment && (
            <BubbleAttachment message={message} maxWidth={maxWidth} onLongPress={onLongPress} />
          )}
          {body !== null && (
            <BubbleText
              message={message}
              body={body}
              numberOfLines={numberOfLines}
              onLongPress={onLongPress}
            />
          )}
        </View>
      );
  }
}

const useStyles = createThemedStyles((colors) => ({
  filled: { borderRadius: radii.bubble, backgroundColor: colors.surface, overflow: 'hidden' },
  own: { backgroundColor: colors.accent },
  ownTail: { borderBottomEndRadius: radii.tail },
  partnerTail: { borderBottomStartRadius: radii.tail },
  unfilled: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.bubble,
    backgroundColor: colors.background,
  },
  placeholder: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  placeholderText: { flexShrink: 1 },
  ownEmoji: { alignItems: 'flex-end' },
  partnerEmoji: { alignItems: 'flex-start' },
}));
