import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet, showErrorToast, type SheetProps } from '../../components';
import { useAsyncAction, useChat, useConversation, useFormatters } from '../../hooks';
import { TIMER_CHOICES_SEC } from '../../messaging/time/timer-setting';
import { SECOND_MS } from '../../utils/time';

/** Returns a function that names a timer, such as "Off" or "1 day". */
export function useTimerFormatter(): (timerSec: number) => string {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  return (timerSec) => (timerSec === 0 ? t('common.off') : formatDuration(timerSec * SECOND_MS));
}

export function TimerSheet(props: Pick<SheetProps, 'isOpen' | 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const { messages } = useChat();
  const timerSec = useConversation((record) => record.timer.timerSec);
  const formatTimer = useTimerFormatter();
  const change = useAsyncAction(
    'setTimer',
    (value: number) => messages.setTimer(value),
    showErrorToast,
  );
  return (
    <ChoiceSheet
      {...props}
      title={t('settings.timer.title')}
      description={t('settings.timer.body')}
      choices={TIMER_CHOICES_SEC.map((value) => ({ value, label: formatTimer(value) }))}
      selectedValue={timerSec}
      onSelect={change.run}
    />
  );
}
