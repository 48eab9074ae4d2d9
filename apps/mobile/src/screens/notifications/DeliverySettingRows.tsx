import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, showErrorToast } from '../../components';
import { useAsyncAction, useServices } from '../../hooks';
import type { Platform } from '../../platform';
import type { DeliverySetting } from '../../platform/push';
import { useSystemSetting } from './use-system-setting';

const SETTINGS: DeliverySetting[] = ['batteryExemption', 'fullScreenCalls'];

function readSettings({ push }: Platform): Promise<Partial<Record<DeliverySetting, boolean>>> {
  return push.getDeliverySettings();
}

/** Android's special permissions. Renders nothing on a phone that has none. */
export function DeliverySettingRows(): ReactElement[] {
  const { t } = useTranslation();
  const { push } = useServices().platform;
  const [grants] = useSystemSetting(readSettings);
  const { run: openSetting } = useAsyncAction(
    'openDeliverySetting',
    (setting: DeliverySetting) => push.openDeliverySetting(setting),
    showErrorToast,
  );

  return SETTINGS.filter((setting) => grants?.[setting] !== undefined).map((setting) => (
    <Row
      key={setting}
      title={t(`notifications.${setting}.title`)}
      description={t(`notifications.${setting}.description`)}
      value={grants?.[setting] ? t('notifications.allowed') : t('notifications.notAllowed')}
      hasChevron
      onPress={() => openSetting(setting)}
    />
  ));
}
