import { showErrorToast } from '../../components';
import { useAsyncAction, useServices } from '../../hooks';

/** Returns a function that opens a URL in the browser and reports a failure. */
export function useOpenUrl(): (url: string) => void {
  const { externalApps } = useServices().platform;
  return useAsyncAction('Opening a URL', (url: string) => externalApps.openUrl(url), showErrorToast)
    .run;
}
