import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Message } from '../../../database/message';
import { radii, spacing, typeScale } from '../../../theme';
import { Bubble } from '../bubble/Bubble';

/** The status bar, the reactions and a sheet with all its rows. */
const RESERVED_HEIGHT = 500;
const MIN_BUBBLE_HEIGHT = 128;
/** A bubble's padding, quote and footer. */
const NON_TEXT_LINE_COUNT = 4;
const MIN_LINE_LENGTH = 20;

interface LiftedMessageProps {
  message: Message;
  /** Shown above the bubble. */
  children: ReactNode;
}

/** The selected message above its sheet, shortened to the space that is left there. */
export function LiftedMessage({ message, children }: LiftedMessageProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const maxHeight = Math.max(MIN_BUBBLE_HEIGHT, height - RESERVED_HEIGHT);
  const lineCapacity = Math.floor(maxHeight / (typeScale.body.lineHeight * fontScale));
  const maxLineCount = Math.max(2, lineCapacity - NON_TEXT_LINE_COUNT);
  const body = message.body ?? '';
  const isShort = body.length * fontScale <= maxLineCount * MIN_LINE_LENGTH && !body.includes('\n');

  return (
    <View style={[styles.container, message.fromMe && styles.own]}>
      {children}
      <View style={[styles.bubble, { maxHeight }]}>
        <Bubble
          message={message}
          hasTail
          isLifted
          numberOfLines={isShort ? undefined : maxLineCount}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    pointerEvents: 'box-none',
  },
  own: { alignItems: 'flex-end' },
  bubble: { borderRadius: radii.tail, overflow: 'hidden', pointerEvents: 'none' },
});
