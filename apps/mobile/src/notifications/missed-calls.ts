import type { LocalizationService } from '../i18n/localization-service';
import type { Platform } from '../platform';
import { logRejection } from '../utils/errors';
import type { EventChannel } from '../utils/event-channel';
import type { Stoppable } from '../utils/store';

export function startMissedCallNotifications(
  callMissed: EventChannel,
  { i18n }: LocalizationService,
  { push, appState }: Pick<Platform, 'push' | 'appState'>,
): Stoppable {
  return {
    stop: callMissed.subscribe(() => {
      if (appState.getState().status !== 'background') return;
      logRejection('showMissedCall', push.showMissedCall(i18n.t('notifications.missedCall')));
    }),
  };
}
