import { useRejectionToast, useServices } from '../../hooks';
import type { Preferences } from '../../preferences/preferences-service';

/** Returns a function that saves preferences and reports a failed save. */
export function usePreferenceUpdate(): (changes: Partial<Preferences>) => void {
  const { preferences } = useServices();
  const showRejection = useRejectionToast();
  return (changes) => showRejection('updatePreferences', preferences.updatePreferences(changes));
}
