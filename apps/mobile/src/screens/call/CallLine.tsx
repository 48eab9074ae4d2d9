import type { ParseKeys } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import PhoneOutgoing from 'lucide-react-native/icons/phone-outgoing';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Message, SystemEvent } from '../../database/message';
import { useChat, useFormatters, useHasEnded } from '../../hooks';
import { SECOND_MS } from '../../utils/time';
import { SystemLine } from '../chat/list/SystemLine';

type CallSummary = Extract<SystemEvent, { type: 'call' }>;

interface CallLineProps {
  message: Message;
  event: CallSummary;
}

function getTextKey({ kind, outcome, durationSec }: CallSummary, canCallBack: boolean): ParseKeys {
  switch (outcome) {
    case 'answered':
      return kind === 'video' ? 'calls.line.video' : 'calls.line.voice';
    case 'missed':
      if (!canCallBack) return 'calls.line.unanswered';
      return kind === 'video' ? 'calls.line.missedVideo' : 'calls.line.missedVoice';
    case 'declined':
      return 'calls.line.declined';
    case 'failed':
      return durationSec > 0 ? 'calls.line.dropped' : 'calls.line.failed';
  }
}

function getIcon({ kind, outcome }: CallSummary, fromMe: boolean): LucideIcon {
  if (kind === 'video') return Video;
  if (fromMe) return PhoneOutgoing;
  return outcome === 'missed' ? PhoneMissed : PhoneIncoming;
}

/** A call's line in the chat. Tapping a missed call calls back. */
export function CallLine({ message, event }: CallLineProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatDuration } = useFormatters();
  const { calls } = useChat();
  const hasPartnerLeft = useHasEnded();
  const canCallBack = event.outcome === 'missed' && !message.fromMe && !hasPartnerLeft;
  return (
    <SystemLine
      icon={getIcon(event, message.fromMe)}
      text={t(getTextKey(event, canCallBack), {
        time: formatTime(message.sentAt),
        duration: formatDuration(event.durationSec * SECOND_MS),
      })}
      color={canCallBack ? 'textAccent' : 'textSecondary'}
      onPress={canCallBack ? () => void calls.startCall(event.kind) : undefined}
    />
  );
}
