import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DeviceKey } from '../../api/types';
import { Button, showErrorToast } from '../../components';
import {
  announceText,
  useAsyncAction,
  useChat,
  useConversation,
  usePermissionRequest,
  useServices,
} from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';

export function SafetyCodeActions({ partnerKey }: { partnerKey: DeviceKey }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { haptics } = useServices().platform;
  const { verification } = useChat();
  const isVerified = useConversation((record) => record.isPartnerVerified);
  const { requestPermission, permissionSheet } = usePermissionRequest();

  async function toggleVerified(): Promise<void> {
    await (isVerified ? verification.clearVerified() : verification.markVerified(partnerKey));
    haptics.playEffect(isVerified ? 'selection' : 'success');
    announceText(isVerified ? t('safety.notVerified') : t('safety.verified'));
  }

  async function openScanner(): Promise<void> {
    if (await requestPermission('camera')) navigation.navigate('SafetyScanner');
  }

  const toggling = useAsyncAction('toggleVerified', toggleVerified, showErrorToast);
  const scanning = useAsyncAction('openScanner', openScanner, showErrorToast);

  return (
    <>
      <Button
        variant="secondary"
        label={isVerified ? t('safety.unmark') : t('safety.mark')}
        onPress={toggling.run}
      />
      {!isVerified && <Button icon={ScanLine} label={t('safety.scan')} onPress={scanning.run} />}
      {permissionSheet}
    </>
  );
}
