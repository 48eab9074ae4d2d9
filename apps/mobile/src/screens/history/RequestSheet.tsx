import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components';
import { useChat, usePartner } from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';

interface RequestSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function RequestSheet({ isOpen, onClose }: RequestSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { history } = useChat();
  const { name } = usePartner();

  async function requestHistory(): Promise<void> {
    await history.requestHistory();
    navigation.popTo('Chat');
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('history.restore')}
      description={t('history.requestBody', { name })}
      confirmLabel={t('history.request', { name })}
      cancelLabel={t('common.notNow')}
      onConfirm={requestHistory}
      onClose={onClose}
    />
  );
}
