import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components';
import { useConversation } from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';
import { TimerSheet, useTimerFormatter } from './TimerSheet';

export function PairRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isVerified = useConversation((record) => record.isPartnerVerified);
  const timerSec = useConversation((record) => record.timer.timerSec);
  const formatTimer = useTimerFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Row
        title={t('safety.title')}
        value={isVerified ? t('safety.verified') : t('safety.notVerified')}
        hasChevron
        onPress={() => navigation.navigate('SafetyCode')}
      />
      <Row
        title={t('settings.timer.title')}
        value={formatTimer(timerSec)}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      <TimerSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
