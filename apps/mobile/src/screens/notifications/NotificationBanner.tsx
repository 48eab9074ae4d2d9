import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, showErrorToast } from '../../components';
import { useAsyncAction, useServices } from '../../hooks';
import type { Platform } from '../../platform';
import type { PermissionStatus } from '../../platform/permissions';
import { useSystemSetting } from './use-system-setting';

function readPermission({ permissions }: Platform): Promise<PermissionStatus> {
  return permissions.getStatus('notifications');
}

export function NotificationBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { permissions } = useServices().platform;
  const [status, setStatus] = useSystemSetting(readPermission);

  async function enableNotifications(): Promise<void> {
    const result = await permissions.requestPermission('notifications');
    setStatus(result);
    // Android reports a blocked permission as requestable until it has been requested.
    if (result === 'blocked') await permissions.openSettings();
  }
  const { run } = useAsyncAction('enableNotifications', enableNotifications, showErrorToast);

  if (status === null || status === 'granted') return null;
  return (
    <Banner
      icon={BellOff}
      text={t('notifications.disabled')}
      action={{ label: t('notifications.turnOn'), onPress: run }}
    />
  );
}
