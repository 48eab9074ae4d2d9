import type { LucideIcon } from 'lucide-react-native';
import Globe from 'lucide-react-native/icons/globe';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon, Text } from '../../../components';
import {
  useChat,
  useConversation,
  useFormatters,
  useNow,
  usePartner,
  useSession,
} from '../../../hooks';
import { iconSizes, MAX_BAR_TEXT_SCALE, spacing, type ColorName } from '../../../theme';
import { SECOND_MS } from '../../../utils/time';
import { formatPartnerTime } from './partner-time';

const SEPARATOR = '·';
const NO_BREAK_SPACE = '\u00A0';
const CLOCK_INTERVAL_MS = 10 * SECOND_MS;

const TEXT_PROPS = { variant: 'caption', maxFontSizeMultiplier: MAX_BAR_TEXT_SCALE } as const;

interface StatusItem {
  text: string;
  /** Replaces `text` for the screen reader. */
  label?: string;
  icon?: LucideIcon;
  color?: ColorName;
}

function useStatusItems(): StatusItem[] {
  const { t } = useTranslation();
  const { typing } = useChat();
  const { formatDuration, formatTime } = useFormatters();
  const { name } = usePartner();
  const isTyping = useStore(typing.store, (state) => state.isPartnerTyping);
  const isOnline = useStore(useSession().socket.store, (state) => state.isPartnerOnline);
  const isVerified = useConversation((record) => record.isPartnerVerified);
  const timerSec = useConversation((record) => record.timer.timerSec);
  const timeZone = useConversation((record) => record.partnerProfile?.timeZone);
  const time = formatPartnerTime(formatTime, useNow(CLOCK_INTERVAL_MS), timeZone);
  const duration = formatDuration(timerSec * SECOND_MS);

  if (isTyping) return [{ text: t('chat.typing'), color: 'textAccent' }];
  const items: StatusItem[] = [];
  if (timerSec > 0) {
    items.push({ icon: Timer, text: duration, label: t('chat.disappearsAfter', { duration }) });
  }
  if (time !== null) {
    items.push({ icon: Globe, text: time, label: t('chat.localTime', { time, name }) });
  }
  if (!isVerified) items.push({ text: t('chat.notVerified') });
  if (isOnline) items.push({ text: t('chat.online') });
  return items;
}

/** The line under the partner's name. Items that do not fit on it are dropped from the end. */
export function PartnerStatus(): ReactElement {
  const items = useStatusItems();
  return (
    <View>
      {/* A blank line sets the height, at any text size. */}
      <Text aria-hidden {...TEXT_PROPS}>
        {NO_BREAK_SPACE}
      </Text>
      <View testID="chat-status" style={[StyleSheet.absoluteFill, styles.line]}>
        {items.map(({ text, label, icon, color = 'textSecondary' }, index) => (
          <View key={text} role={label ? 'img' : undefined} aria-label={label} style={styles.item}>
            {index > 0 && (
              <Text aria-hidden {...TEXT_PROPS} color={color}>
                {SEPARATOR}
              </Text>
            )}
            {icon && <Icon icon={icon} size={iconSizes.xs} color={color} />}
            <Text {...TEXT_PROPS} color={color} numberOfLines={1} style={styles.text}>
              {text}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, overflow: 'hidden' },
  item: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
