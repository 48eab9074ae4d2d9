import type { LucideIcon } from 'lucide-react-native';
import Globe from 'lucide-react-native/icons/globe';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon, Text } from '../../../components';
import { useChat, useConversation, useFormatters, useNow, usePartner, useSession } from '../../../hooks';
import { iconSizes, MAX_BAR_TEXT_SCALE, spacing, type ColorName } from '../../../theme';
import { SECOND_MS } from '../../../utils/time';
import { formatPartnerTime } from './partner-time';

/** A middle dot and an en space, which is as wide as the gap between items. */
const SEPARATOR = '·\u2002';
const NO_BREAK_SPACE = '\u00A0';
const CLOCK_INTERVAL_MS = 10 * SECOND_MS;

interface StatusItemProps {
  text: string;
  label?: string;
  icon?: LucideIcon;
  color?: ColorName;
}

function StatusItem({ text, label, icon, color = 'textSecondary' }: StatusItemProps): ReactElement {
  return (
    <View role={label ? 'img' : undefined} aria-label={label} style={styles.item}>
      {icon && <Icon icon={icon} size={iconSizes.xs} color={color} />}
      <Text
        variant="caption"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

/** The line under the partner's name. Items that do not fit on it are dropped from the end. */
export function PartnerStatus({ isVerified }: { isVerified: boolean }): ReactElement {
  const { t } = useTranslation();
  const { typing } = useChat();
  const { formatDuration, formatTime } = useFormatters();
  const { name } = usePartner();
  const isTyping = useStore(typing.store, (state) => state.isPartnerTyping);
  const isOnline = useStore(useSession().socket.store, (state) => state.isPartnerOnline);
  const timerSec = useConversation((record) => record.timer.timerSec);
  const timeZone = useConversation((record) => record.partnerProfile?.timeZone);
  const time = formatPartnerTime(formatTime, useNow(CLOCK_INTERVAL_MS), timeZone);
  const duration = formatDuration(timerSec * SECOND_MS);
  const onlinePrefix = timerSec > 0 || time !== null || !isVerified ? SEPARATOR : '';

  return (
    <View>
      {/* A blank line sets the height, at any text size. */}
      <Text aria-hidden variant="caption" maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}>
        {NO_BREAK_SPACE}
      </Text>
      <View testID="chat-status" style={[StyleSheet.absoluteFill, styles.line]}>
        {isTyping ? (
          <StatusItem text={t('chat.typing')} color="textAccent" />
        ) : (
          <>
            {timerSec > 0 && (
              <StatusItem
                icon={Timer}
                text={duration}
                label={t('chat.disappearsAfter', { duration })}
              />
            )}
            {time !== null && (
              <StatusItem icon={Globe} text={time} label={t('chat.localTime', { time, name })} />
            )}
            {!isVerified && <StatusItem text={t('chat.notVerified')} />}
            {isOnline && <StatusItem text={`${onlinePrefix}${t('chat.online')}`} />}
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, overflow: 'hidden' },
  item: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
