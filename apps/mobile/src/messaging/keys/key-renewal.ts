import { generateKemKeyPair } from '@twonook/crypto';
import type { Clock } from '../../platform/clock';
import { RetryingTask } from '../../utils/retrying-task';
import { observeStore, type Stoppable } from '../../utils/store';
import type { Conversation } from '../conversation';
import { offerNewKey } from './key-chains';

/** Generates each requested key pair outside any transaction, when the user is not interacting. */
export function startKeyRenewal(conversation: Conversation, clock: Clock): Stoppable {
  const task = new RetryingTask('renewKey', clock, async () => {
    if (!conversation.store.getState().needsKeyOffer) return;
    await clock.waitUntilIdle();
    const keyPair = generateKemKeyPair();
    await conversation.runTransaction((transaction) => offerNewKey(transaction, keyPair));
  });
  const unsubscribe = observeStore(
    conversation.store,
    (record) => record.needsKeyOffer,
    () => task.requestRun(),
  );
  return {
    stop(): void {
      unsubscribe();
      task.stop();
    },
  };
}
