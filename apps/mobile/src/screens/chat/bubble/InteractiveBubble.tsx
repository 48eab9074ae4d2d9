import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components';
import type { Message } from '../../../database/message';
import { useHasEnded, useServices } from '../../../hooks';
import { hasContent } from '../../../messaging/message-rules';
import { iconSizes, spacing } from '../../../theme';
import { HEART } from '../emoji-text';
import { useMessageCommands } from '../use-message-commands';
import { Bubble } from './Bubble';
import { Reactions } from './Reactions';
import { SwipeToReply } from './SwipeToReply';
import { useBubbleAccessibility } from './use-bubble-accessibility';

const DOUBLE_TAP_INTERVAL_MS = 350;
const LONG_PRESS_DELAY_MS = 350;

export interface MessageHandlers {
  onReply: (message: Message) => void;
  onOpenOptions: (message: Message) => void;
  onShowMessage: (messageId: string) => void;
}

interface InteractiveBubbleProps extends MessageHandlers {
  message: Message;
  hasTail: boolean;
}

export function InteractiveBubble({
  message,
  hasTail,
  onReply,
  onOpenOptions,
  onShowMessage,
}: InteractiveBubbleProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices().platform;
  const { toggleReaction, retryMessage } = useMessageCommands();
  const hasEnded = useHasEnded();
  const lastTapTimeRef = useRef(-Infinity);
  const canRespond = hasContent(message) && !hasEnded;
  const canRetry = message.state === 'failed' && !hasEnded;

  const openOptions = (): void => onOpenOptions(message);
  const startReply = (): void => onReply(message);

  function showOriginal(): void {
    if (message.replyToId) onShowMessage(message.replyToId);
  }

  function handleTap(): void {
    const time = clock.getMonotonicTime();
    const isDoubleTap = time - lastTapTimeRef.current <= DOUBLE_TAP_INTERVAL_MS;
    lastTapTimeRef.current = isDoubleTap ? -Infinity : time;
    if (isDoubleTap && canRespond) toggleReaction(message, HEART);
  }

  const accessibilityProps = useBubbleAccessibility(message, {
    openOptions,
    startReply: canRespond ? startReply : null,
    showOriginal: message.quote ? showOriginal : null,
  });

  return (
    <SwipeToReply
      isEnabled={canRespond}
      onReply={startReply}
      style={[styles.row, message.fromMe && styles.ownRow]}
    >
      <Pressable
        {...(message.attachment ? { accessible: false } : accessibilityProps)}
        delayLongPress={LONG_PRESS_DELAY_MS}
        onPress={canRetry ? () => retryMessage(message) : handleTap}
        onLongPress={openOptions}
        style={({ pressed }) => pressed && styles.pressed}
      >
        {/* An accessible parent would hide the attachment's own controls from VoiceOver. */}
        {message.attachment && <View {...accessibilityProps} style={StyleSheet.absoluteFill} />}
        <Bubble
          message={message}
          hasTail={hasTail}
          onQuotePress={showOriginal}
          onLongPress={openOptions}
        />
      </Pressable>
      {(message.ownReaction ?? message.partnerReaction) !== null && (
        <Reactions message={message} onPress={openOptions} />
      )}
      {message.state === 'failed' && (
        <Touchable
          disabled={!canRetry}
          hitSlop={spacing.md}
          onPress={() => retryMessage(message)}
          style={styles.failure}
        >
          <Icon icon={CircleAlert} size={iconSizes.xs} color="textError" />
          <Text variant="caption" color="textError" style={styles.failureText}>
            {canRetry ? t('chat.notSent') : t('chat.status.failed')}
          </Text>
        </Touchable>
      )}
    </SwipeToReply>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingHorizontal: spacing.lg },
  ownRow: { alignItems: 'flex-end' },
  pressed: { opacity: 0.85 },
  failure: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
  failureText: { flexShrink: 1 },
});
