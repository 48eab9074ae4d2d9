import { shallow } from 'zustand/vanilla/shallow';
import type { OwnProfile } from '../account/device-record';
import type { Platform } from '../platform';
import { RetryingTask } from '../utils/retrying-task';
import { observeStore, type ReadonlyStore, type Stoppable } from '../utils/store';
import type { Conversation } from './conversation';
import { enqueuePayload } from './sending/outbox';

/** Queues the user's profile whenever it differs from what the partner was last sent. */
export function startProfileSharing(
  conversation: Conversation,
  profileStore: ReadonlyStore<OwnProfile>,
  { clock, deviceLocale }: Pick<Platform, 'clock' | 'deviceLocale'>,
): Stoppable {
  const task = new RetryingTask('shareProfile', clock, async () => {
    const { name, photo, sharesTimeZone } = profileStore.getState();
    const timeZone = sharesTimeZone ? deviceLocale.getState().timeZone : null;
    const profile = { name, photo, timeZone };
    const { sentProfile, hasEnded } = conversation.store.getState();
    if (hasEnded || shallow(profile, sentProfile)) return;

    await conversation.runTransaction(async (transaction) => {
      transaction.updateRecord({ sentProfile: profile });
      await enqueuePayload(transaction, { type: 'profile', ...profile });
    });
  });
  const shareProfile = (): void => task.requestRun();
  const subscriptions = [
    profileStore.subscribe(shareProfile),
    deviceLocale.subscribe(shareProfile),
    observeStore(conversation.store, (record) => record.sentProfile, shareProfile),
  ];

  return {
    stop(): void {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      task.stop();
    },
  };
}
