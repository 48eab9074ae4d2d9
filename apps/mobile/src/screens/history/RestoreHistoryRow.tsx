import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Row } from '../../components';
import { useChat } from '../../hooks';
import { RequestSheet } from './RequestSheet';

export function RestoreHistoryRow(): ReactElement | null {
  const { t } = useTranslation();
  const { store } = useChat().conversation;
  const hasEnded = useStore(store, (record) => record.hasEnded);
  const isRunning = useStore(store, (record) => record.historyImport?.status === 'running');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (hasEnded) return null;
  return (
    <>
      <Row
        title={t('history.restore')}
        hasChevron
        disabled={isRunning}
        onPress={() => setIsSheetOpen(true)}
      />
      <RequestSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
