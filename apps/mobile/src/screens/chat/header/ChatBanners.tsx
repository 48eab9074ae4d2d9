import ScanLine from 'lucide-react-native/icons/scan-line';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { DeviceKey } from '../../../api/types';
import { Banner, OfflineBar, showErrorToast } from '../../../components';
import {
  useAsyncAction,
  useChat,
  useConversation,
  useHasEnded,
  usePartner,
  useSession,
} from '../../../hooks';
import { useAppNavigation } from '../../../navigation/routes';
import { HistoryBanners, useHasHistoryBanner } from '../../history/HistoryBanners';

export function ChatBanners(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { verification } = useChat();
  const { name } = usePartner();
  const hasEnded = useHasEnded();
  const isOffline = useStore(useSession().socket.store, (state) => state.status === 'offline');
  const isVerified = useConversation((record) => record.isPartnerVerified);
  const pendingKey = useConversation((record) => record.pendingPartnerKey);
  const hasHistoryBanner = useHasHistoryBanner();
  const keyAcceptance = useAsyncAction(
    'acceptKey',
    (key: DeviceKey) => verification.acceptKey(key),
    showErrorToast,
  );

  if (hasEnded) return null;
  return (
    <>
      {isOffline && <OfflineBar />}
      {pendingKey && (
        <Banner
          icon={ShieldAlert}
          isWarning
          text={t('chat.keyChange.prompt', { name })}
          action={{
            label: t('chat.keyChange.accept'),
            onPress: () => keyAcceptance.run(pendingKey),
          }}
        />
      )}
      {!pendingKey && <HistoryBanners />}
      {!isVerified && !pendingKey && !isOffline && !hasHistoryBanner && (
        <Banner
          icon={ScanLine}
          text={t('chat.verifyPrompt', { name })}
          action={{ label: t('chat.verify'), onPress: () => navigation.navigate('SafetyCode') }}
        />
      )}
    </>
  );
}
