import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button, EmptyState, ProgressBar, ScrollScreen } from '../../components';
import { useAnnouncement, useErrorFormatter, useSession } from '../../hooks';

const PROGRESS_BY_STATUS = { checking: 0.2, generating: 0.5, uploading: 0.8, ready: 1 };

export function KeySetupScreen(): ReactElement {
  const { t } = useTranslation();
  const formatError = useErrorFormatter();
  const { deviceKey } = useSession();
  const { status, error } = useStore(deviceKey.store);
  useAnnouncement(status === 'failed' ? formatError(error) : null);

  if (status === 'failed') {
    return (
      <ScrollScreen
        hasMargins={false}
        footer={<Button label={t('common.retry')} onPress={() => void deviceKey.setUpKey()} />}
      >
        <EmptyState
          icon={KeyRound}
          isError
          title={t('onboarding.keys.failedTitle')}
          body={formatError(error)}
        />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen hasMargins={false}>
      <EmptyState
        icon={KeyRound}
        title={status === 'ready' ? t('onboarding.keys.readyTitle') : t('onboarding.keys.title')}
        body={t('onboarding.keys.body')}
      >
        <View style={styles.progress}>
          <ProgressBar progress={PROGRESS_BY_STATUS[status]} label={t('onboarding.keys.title')} />
        </View>
      </EmptyState>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  progress: { width: 180 },
});
