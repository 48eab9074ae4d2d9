import type { DeliveryService } from '../messaging/delivery-service';
import type { Push } from '../platform/push';
import type { Stoppable } from '../utils/store';

/** A push can announce a message whose socket event was lost. */
export function startPushSync(push: Push, delivery: DeliveryService): Stoppable {
  return {
    stop: push.subscribeToPayloads(({ type }) => {
      if (type === 'message') void delivery.syncNow();
    }),
  };
}
