import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components';
import type { Message } from '../../../database/message';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { QuotePreview } from './QuotePreview';

const INSET = 6;

interface BubbleQuoteProps {
  message: Message;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function BubbleQuote({ message, onPress, onLongPress }: BubbleQuoteProps): ReactElement {
  const styles = useStyles();
  const { fromMe, quote, attachment } = message;
  return (
    <Touchable
      testID="message-quote"
      onPress={quote ? onPress : undefined}
      onLongPress={onLongPress}
      style={[styles.quote, attachment && styles.aboveAttachment]}
    >
      <View style={[StyleSheet.absoluteFill, fromMe ? styles.ownFill : styles.partnerFill]} />
      <QuotePreview
        quote={quote}
        titleColor={fromMe ? 'onAccent' : 'textPrimary'}
        textColor={fromMe ? 'onAccent' : 'textSecondary'}
        numberOfLines={2}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  quote: {
    marginTop: INSET,
    marginHorizontal: INSET,
    paddingHorizontal: spacing.md - spacing.xxs,
    paddingVertical: INSET,
    borderRadius: radii.bubble - INSET,
    overflow: 'hidden',
  },
  aboveAttachment: { marginBottom: INSET },
  ownFill: { backgroundColor: colors.onAccent, opacity: 0.1 },
  partnerFill: { backgroundColor: colors.background, opacity: 0.7 },
}));
