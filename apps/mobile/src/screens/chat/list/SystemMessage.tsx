import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Timer from 'lucide-react-native/icons/timer';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Message, SystemEvent } from '../../../database/message';
import { useFormatters, useHasEnded, usePartner } from '../../../hooks';
import { useAppNavigation } from '../../../navigation/routes';
import { SECOND_MS } from '../../../utils/time';
import { CallLine } from '../../call/CallLine';
import { SystemLine } from './SystemLine';

function TimerLine({ fromMe, timerSec }: { fromMe: boolean; timerSec: number }): ReactElement {
  const { t } = useTranslation();
  const { name } = usePartner();
  const duration = useFormatters().formatDuration(timerSec * SECOND_MS);
  if (timerSec === 0) {
    const text = fromMe ? t('chat.system.ownTimerOff') : t('chat.system.partnerTimerOff', { name });
    return <SystemLine icon={TimerOff} text={text} />;
  }
  const text = fromMe
    ? t('chat.system.ownTimerOn', { duration })
    : t('chat.system.partnerTimerOn', { name, duration });
  return <SystemLine icon={Timer} text={text} />;
}

function KeyChangeLine(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { name } = usePartner();
  const hasEnded = useHasEnded();
  return (
    <SystemLine
      icon={ShieldAlert}
      color="textError"
      text={t('chat.system.keyChanged', { name })}
      onPress={hasEnded ? undefined : () => navigation.navigate('SafetyCode')}
    />
  );
}

interface SystemMessageProps {
  message: Message;
  event: SystemEvent;
}

export function SystemMessage({ message, event }: SystemMessageProps): ReactElement {
  switch (event.type) {
    case 'timerChanged':
      return <TimerLine fromMe={message.fromMe} timerSec={event.timerSec} />;
    case 'keyChanged':
      return <KeyChangeLine />;
    case 'call':
      return <CallLine message={message} event={event} />;
  }
}
