import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, EmptyState, ScrollScreen } from '../../components';
import { useServices } from '../../hooks';

export function StorageErrorScreen(): ReactElement {
  const { t } = useTranslation();
  const { account } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <ScrollScreen
      hasMargins={false}
      footer={
        <>
          <Button label={t('common.retry')} onPress={() => void account.restoreSession()} />
          <Button
            variant="destructiveText"
            label={t('onboarding.storage.erase')}
            onPress={() => setIsSheetOpen(true)}
          />
        </>
      }
    >
      <EmptyState
        icon={HardDrive}
        title={t('onboarding.storage.title')}
        body={t('onboarding.storage.body')}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('onboarding.storage.eraseTitle')}
        description={t('onboarding.storage.eraseBody')}
        confirmLabel={t('onboarding.storage.erase')}
        isDestructive
        onConfirm={() => account.eraseUnreadableAccount()}
      />
    </ScrollScreen>
  );
}
