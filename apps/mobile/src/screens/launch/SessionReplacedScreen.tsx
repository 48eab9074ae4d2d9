import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ScrollScreen } from '../../components';
import { useServices } from '../../hooks';
import { EraseButton } from './EraseButton';

export function SessionReplacedScreen(): ReactElement {
  const { t } = useTranslation();
  const { account } = useServices();
  return (
    <ScrollScreen
      hasMargins={false}
      footer={
        <>
          <Button
            label={t('onboarding.replaced.signIn')}
            onPress={() => account.dismissSignOutReason()}
          />
          <EraseButton
            warning={t('onboarding.replaced.eraseBody')}
            onConfirm={() => account.eraseRejectedAccount()}
          />
        </>
      }
    >
      <EmptyState
        icon={Smartphone}
        title={t('onboarding.replaced.title')}
        body={t('onboarding.replaced.body')}
      />
    </ScrollScreen>
  );
}
