import type { HttpClient } from '../api/http-client';
import type { Locale } from '../api/types';
import type { Clock } from '../platform/clock';
import { RetryingTask } from '../utils/retrying-task';
import { observeStore, type ReadonlyStore, type Stoppable } from '../utils/store';

/** Tells the server the app's language, in which it writes e-mails and notifications. */
export function startLocaleSync(
  http: HttpClient,
  localizationStore: ReadonlyStore<{ isReady: boolean; language: Locale }>,
  clock: Clock,
): Stoppable {
  const task = new RetryingTask('syncLocale', clock, async () => {
    const { isReady, language } = localizationStore.getState();
    if (isReady) await http.sendRequest('patch', '/account', { body: { locale: language } });
  });
  const unsubscribe = observeStore(
    localizationStore,
    (state) => state.isReady && state.language,
    () => task.requestRun(),
  );
  return {
    stop(): void {
      unsubscribe();
      task.stop();
    },
  };
}
