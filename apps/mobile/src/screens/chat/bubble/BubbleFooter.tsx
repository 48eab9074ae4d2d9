import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '../../../components';
import type { Message } from '../../../database/message';
import { useFormatters } from '../../../hooks';
import { iconSizes, radii, spacing, useTheme, type ColorName } from '../../../theme';
import { getTickState, type TickState } from '../message-text';

/** All four ticks have one width, so that a receipt never reflows the text. */
const TICK_WIDTH = 18;
const TICK_HEIGHT = 14;
const GAP = 3;
const TICK_ICONS = { queued: Clock, sent: Check, delivered: CheckCheck, read: CheckCheck };

/** By what the footer is drawn on. */
const FOOTER_COLORS = {
  accent: { text: 'onAccentSecondary', readFill: 'onAccent', readIcon: 'accent' },
  surface: { text: 'textSecondary', readFill: 'textPrimary', readIcon: 'background' },
  photo: { text: 'white', readFill: 'white', readIcon: 'black' },
} satisfies Record<string, Record<'text' | 'readFill' | 'readIcon', ColorName>>;

type Backdrop = keyof typeof FOOTER_COLORS;

function useFooterText({ sentAt, editedAt }: Message): string {
  const { t } = useTranslation();
  const time = useFormatters().formatTime(sentAt);
  return editedAt === null ? time : `${t('chat.edited')} · ${time}`;
}

function Tick({ state, backdrop }: { state: TickState; backdrop: Backdrop }): ReactElement {
  const { colors } = useTheme();
  const { text, readFill, readIcon } = FOOTER_COLORS[backdrop];
  const isRead = state === 'read';
  const size = isRead || state === 'queued' ? iconSizes.xs : TICK_HEIGHT;
  return (
    <View
      testID={`tick-${state}`}
      style={[styles.tick, isRead && { backgroundColor: colors[readFill] }]}
    >
      <Icon icon={TICK_ICONS[state]} size={size} color={isRead ? readIcon : text} />
    </View>
  );
}

/** The timer icon, "Edited", the time and the tick. */
export function BubbleFooter({
  message,
  backdrop,
}: {
  message: Message;
  backdrop: Backdrop;
}): ReactElement {
  const text = useFooterText(message);
  const color = FOOTER_COLORS[backdrop].text;
  const tickState = getTickState(message);
  return (
    <View aria-hidden style={styles.footer}>
      {message.expiresAfterSec !== null && (
        <View testID="message-timer">
          <Icon icon={Timer} size={iconSizes.xs} color={color} />
        </View>
      )}
      <Text variant="timestamp" color={color} style={styles.text}>
        {text}
      </Text>
      {tickState && <Tick state={tickState} backdrop={backdrop} />}
    </View>
  );
}

/** Ends a text with empty space as wide as the footer, which wraps when the last line is full. */
export function FooterSpacer({ message }: { message: Message }): ReactElement {
  const text = useFooterText(message);
  const timerWidth = message.expiresAfterSec === null ? 0 : iconSizes.xs + GAP;
  const tickWidth = getTickState(message) ? TICK_WIDTH + GAP : 0;
  return (
    <View
      aria-hidden
      style={[styles.spacer, { paddingStart: spacing.sm + timerWidth + tickWidth }]}
    >
      <Text variant="timestamp">{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: GAP },
  text: { flexShrink: 1 },
  tick: {
    width: TICK_WIDTH,
    height: TICK_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  spacer: { height: 1, opacity: 0, overflow: 'hidden' },
});
