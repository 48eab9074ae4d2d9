import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner, showErrorToast } from '../../components';
import { useAsyncAction, useChat, useConversation, usePartner } from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';
import { EndedBanner } from './EndedBanner';
import { RequestSheet } from './RequestSheet';
import { TransferProgress } from './TransferProgress';
import { useCloseTransfer } from './use-close-transfer';

/** The transfer as the phone that restores its history shows it. */
export function ImportBanner(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { history } = useChat();
  const { name } = usePartner();
  const transfer = useConversation((record) => record.historyImport);
  const error = useStore(history.importer.store, (state) => state.error);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeTransfer = useCloseTransfer('historyImport');
  const retry = useAsyncAction('retryImport', () => history.retryImport(), showErrorToast);

  return (
    <>
      {transfer?.status === 'offered' && (
        <Banner
          icon={RotateCcwClock}
          text={t('history.offer', { name })}
          action={{ label: t('history.offerAction'), onPress: () => setIsSheetOpen(true) }}
          onClose={closeTransfer}
        />
      )}
      {transfer?.status === 'requested' && (
        <Banner
          icon={RotateCcwClock}
          text={t('history.waiting', { name })}
          action={{
            label: t('history.showCode'),
            onPress: () => navigation.navigate('SafetyCode'),
          }}
          onClose={closeTransfer}
        />
      )}
      {transfer?.status === 'running' && (
        <TransferProgress
          title={t(
            transfer.pull.fileMessageId ? 'history.receivingFiles' : 'history.receivingMessages',
          )}
          pull={transfer.pull}
          error={error}
          onRetry={retry.run}
          onCancel={closeTransfer}
        />
      )}
      {transfer?.status === 'ended' && (
        <EndedBanner reason={transfer.reason} onClose={closeTransfer} />
      )}
      <RequestSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
