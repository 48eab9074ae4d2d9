import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, spacing } from '../../../theme';
import { InteractiveBubble, type MessageHandlers } from '../bubble/InteractiveBubble';
import { ExpiryAnimation } from './ExpiryAnimation';
import type { ListItem } from './list-items';
import { DaySeparator, UnreadDivider } from './Separators';
import { SystemMessage } from './SystemMessage';

interface MessageRowProps extends ListItem, MessageHandlers {
  isHighlighted: boolean;
}

/** Every prop is a primitive or has a stable identity, so a row renders only for its own changes. */
export const MessageRow = memo(function MessageRow({
  message,
  startsDay,
  startsUnread,
  endsRun,
  isHighlighted,
  ...handlers
}: MessageRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={endsRun && styles.runEnd}>
      {startsDay && <DaySeparator time={message.sentAt} />}
      {startsUnread && <UnreadDivider />}
      {message.systemEvent ? (
        <SystemMessage message={message} event={message.systemEvent} />
      ) : (
        <ExpiryAnimation expireAt={message.expireAt}>
          <View testID="message" style={styles.message}>
            {isHighlighted && (
              <View
                testID="message-highlight"
                style={[StyleSheet.absoluteFill, styles.highlight]}
              />
            )}
            <InteractiveBubble message={message} hasTail={endsRun} {...handlers} />
          </View>
        </ExpiryAnimation>
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  runEnd: { paddingBottom: spacing.sm },
  message: { paddingVertical: spacing.xxs / 2 },
  highlight: { marginVertical: -spacing.xxs, backgroundColor: colors.accent, opacity: 0.25 },
}));
