import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ScrollScreen } from '../../components';
import { useServices } from '../../hooks';
import { EraseButton } from './EraseButton';

export function StorageErrorScreen(): ReactElement {
  const { t } = useTranslation();
  const { account } = useServices();
  return (
    <ScrollScreen
      hasMargins={false}
      footer={
        <>
          <Button label={t('common.retry')} onPress={() => void account.restoreSession()} />
          <EraseButton
            warning={t('onboarding.storage.eraseBody')}
            onConfirm={() => account.eraseUnreadableAccount()}
          />
        </>
      }
    >
      <EmptyState
        icon={HardDrive}
        title={t('onboarding.storage.title')}
        body={t('onboarding.storage.body')}
      />
    </ScrollScreen>
  );
}
