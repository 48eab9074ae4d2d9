import { useTranslation } from 'react-i18next';
import { showToast } from '../components/Toasts';
import { useRejectionToast } from './use-rejection-toast';
import { useServices } from './use-services';

/** Returns a function that opens a URL in another app and reports a failure. */
export function useOpenUrl(): (url: string) => void {
  const { externalApps } = useServices().platform;
  const showRejection = useRejectionToast();
  return (url) => showRejection('openUrl', externalApps.openUrl(url));
}

/** Returns a function that copies text to the clipboard and reports the result. */
export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const { clipboard } = useServices().platform;
  const showRejection = useRejectionToast();
  const showConfirmation = (): void => showToast(t('common.copied'));
  return (text) => showRejection('copyText', clipboard.copyText(text).then(showConfirmation));
}
