import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '../../components';
import { useChat, useConversation, usePartner } from '../../hooks';
import { ApprovalSheet } from './ApprovalSheet';
import { EndedBanner } from './EndedBanner';
import { TransferProgress } from './TransferProgress';
import { useCloseTransfer } from './use-close-transfer';

function RequestBanner({ onDecline }: { onDecline: () => void }): ReactElement {
  const { t } = useTranslation();
  const { name } = usePartner();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Banner
        icon={RotateCcwClock}
        text={t('history.asked', { name })}
        action={{ label: t('history.review'), onPress: () => setIsSheetOpen(true) }}
      />
      <ApprovalSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onDecline={onDecline}
      />
    </>
  );
}

/** The transfer as the phone that holds the history shows it. */
export function ExportBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { history } = useChat();
  const transfer = useConversation((record) => record.historyExport);
  const error = useStore(history.exporter.store, (state) => state.error);
  const closeTransfer = useCloseTransfer('historyExport');

  if (!transfer) return null;
  switch (transfer.status) {
    case 'requested':
      return <RequestBanner onDecline={closeTransfer} />;
    case 'running':
      return (
        <TransferProgress
          title={t(
            transfer.pull?.fileMessageId ? 'history.sendingFiles' : 'history.sendingMessages',
          )}
          pull={transfer.pull}
          error={error}
          onRetry={() => history.exporter.requestStep()}
          onCancel={closeTransfer}
        />
      );
    case 'ended':
      return <EndedBanner reason={transfer.reason} onClose={closeTransfer} />;
  }
}
