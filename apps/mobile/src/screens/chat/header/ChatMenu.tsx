import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Images from 'lucide-react-native/icons/images';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Row, Sheet } from '../../../components';
import { useConversation, useHasEnded } from '../../../hooks';
import { useAppNavigation } from '../../../navigation/routes';
import { TimerSheet, useTimerFormatter } from '../../settings/TimerSheet';

export function ChatMenu(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasEnded = useHasEnded();
  const timerSec = useConversation((record) => record.timer.timerSec);
  const formatTimer = useTimerFormatter();
  const [openSheet, setOpenSheet] = useState<'menu' | 'timer' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function openScreen(route: 'Search' | 'Album' | 'SafetyCode' | 'Settings'): void {
    closeSheet();
    navigation.navigate(route);
  }

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t('chat.menu.open')}
        onPress={() => setOpenSheet('menu')}
      />
      <Sheet isOpen={openSheet === 'menu'} label={t('chat.menu.open')} onClose={closeSheet}>
        <Row icon={Search} title={t('chat.menu.search')} onPress={() => openScreen('Search')} />
        <Row icon={Images} title={t('chat.menu.album')} onPress={() => openScreen('Album')} />
        {!hasEnded && (
          <>
            <Row
              icon={Timer}
              title={t('chat.menu.timer')}
              value={formatTimer(timerSec)}
              onPress={() => setOpenSheet('timer')}
            />
            <Row
              icon={ShieldCheck}
              title={t('chat.menu.safetyCode')}
              onPress={() => openScreen('SafetyCode')}
            />
          </>
        )}
        <Row
          icon={Settings}
          title={t('chat.menu.settings')}
          hasBorder={false}
          onPress={() => openScreen('Settings')}
        />
      </Sheet>
      <TimerSheet isOpen={openSheet === 'timer'} onClose={closeSheet} />
    </>
  );
}
