import CameraOff from 'lucide-react-native/icons/camera-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  Header,
  ScrollScreen,
  showErrorToast,
  showToast,
} from '../../components';
import { announceText, useAsyncAction, useChat, usePartner, useServices } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { compareSafetyQr } from './safety-qr';
import { useSafetyCode } from './use-safety-code';
import { Viewfinder } from './Viewfinder';

type ScannerStatus = 'scanning' | 'unrelated' | 'mismatch' | 'cameraFailed';

export function SafetyScannerScreen({ navigation }: ScreenProps<'SafetyScanner'>): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices().platform;
  const { verification } = useChat();
  const { name } = usePartner();
  const { partnerKey, safetyCode } = useSafetyCode();
  const [status, setStatus] = useState<ScannerStatus>('scanning');
  // The camera reports a code on every frame, also while the screen closes.
  const hasMatchedRef = useRef(false);

  async function applyScan(scannedText: string): Promise<void> {
    if (hasMatchedRef.current) return;
    const result = compareSafetyQr(scannedText, safetyCode);
    if (result === 'match') {
      await verification.markVerified(partnerKey);
      hasMatchedRef.current = true;
      haptics.playEffect('success');
      showToast(t('safety.scanner.match'));
      navigation.goBack();
      return;
    }
    setStatus(result);
    if (result === 'mismatch') {
      haptics.playEffect('error');
      announceText(t('safety.scanner.mismatchTitle'));
      await verification.clearVerified();
    }
  }
  const scan = useAsyncAction('applyScan', applyScan, showErrorToast);
  const isScanning = status === 'scanning' || status === 'unrelated';

  return (
    <ScrollScreen
      header={<Header title={t('safety.scan')} />}
      hasMargins={false}
      footer={
        !isScanning && (
          <Button label={t('safety.scanner.again')} onPress={() => setStatus('scanning')} />
        )
      }
    >
      {isScanning && (
        <Viewfinder
          hint={t('safety.scanner.hint', { name })}
          errorText={status === 'unrelated' ? t('safety.scanner.unrelated') : null}
          onCodeScanned={scan.run}
          onError={() => setStatus('cameraFailed')}
        />
      )}
      {status === 'mismatch' && (
        <EmptyState
          icon={ShieldAlert}
          isError
          title={t('safety.scanner.mismatchTitle')}
          body={t('safety.scanner.mismatchBody', { name })}
        />
      )}
      {status === 'cameraFailed' && (
        <EmptyState
          icon={CameraOff}
          title={t('safety.scanner.cameraFailed')}
          body={t('safety.scanner.cameraFailedBody')}
        />
      )}
    </ScrollScreen>
  );
}
