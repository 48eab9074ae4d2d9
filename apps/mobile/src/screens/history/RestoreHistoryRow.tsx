import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components';
import { useConversation } from '../../hooks';
import { RequestSheet } from './RequestSheet';

export function RestoreHistoryRow(): ReactElement {
  const { t } = useTranslation();
  const isRunning = useConversation((record) => record.historyImport?.status === 'running');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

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
