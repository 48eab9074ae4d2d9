import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet } from '../../components';

interface EraseButtonProps {
  warning: string;
  onConfirm: () => Promise<void>;
}

/** Erases an account's data on this phone, after a confirmation. */
export function EraseButton({ warning, onConfirm }: EraseButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        variant="destructiveText"
        label={t('onboarding.storage.erase')}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('onboarding.storage.eraseTitle')}
        description={warning}
        confirmLabel={t('onboarding.storage.erase')}
        isDestructive
        onConfirm={onConfirm}
      />
    </>
  );
}
