import { showErrorToast } from '../../components';
import { useAsyncAction, useServices } from '../../hooks';
import type { Preferences } from '../../preferences/preferences-service';

/** Returns a function that saves preferences and reports a failed save. */
export function usePreferenceUpdate(): (changes: Partial<Preferences>) => void {
  const { preferences } = useServices();
  return useAsyncAction(
    'Saving preferences',
    (changes: Partial<Preferences>) => preferences.updatePreferences(changes),
    showErrorToast,
  ).run;
}
