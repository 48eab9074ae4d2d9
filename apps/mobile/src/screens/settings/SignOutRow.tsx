import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorText, Row, Sheet } from '../../components';
import { useAsyncAction, useServices } from '../../hooks';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const { account } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isErasing, setIsErasing] = useState(false);
  const signOut = useAsyncAction('Signing out', (eraseData: boolean) => {
    setIsErasing(eraseData);
    return account.signOut({ eraseData });
  });

  function closeSheet(): void {
    signOut.clearError();
    setIsSheetOpen(false);
  }

  return (
    <>
      <Row title={t('settings.signOut.action')} onPress={() => setIsSheetOpen(true)} />
      <Sheet
        isOpen={isSheetOpen}
        onClose={closeSheet}
        title={t('settings.signOut.title')}
        description={t('settings.signOut.body')}
        hasMargins
      >
        <ErrorText text={signOut.errorText} />
        <Button
          label={t('settings.signOut.keep')}
          isLoading={signOut.isPending && !isErasing}
          onPress={() => signOut.run(false)}
        />
        <Button
          variant="destructiveText"
          label={t('settings.signOut.erase')}
          isLoading={signOut.isPending && isErasing}
          onPress={() => signOut.run(true)}
        />
        <Button
          variant="secondary"
          label={t('common.cancel')}
          disabled={signOut.isPending}
          onPress={closeSheet}
        />
      </Sheet>
    </>
  );
}
