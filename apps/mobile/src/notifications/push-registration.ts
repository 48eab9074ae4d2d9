import type { AccountState } from '../account/account-service';
import type { HttpClient } from '../api/http-client';
import type { SocketClient } from '../api/socket-client';
import type { Platform } from '../platform';
import type { Push } from '../platform/push';
import { logRejection } from '../utils/errors';
import { RetryingTask } from '../utils/retrying-task';
import { observeStore, type ReadonlyStore, type Stoppable } from '../utils/store';

/** Tells the server how to reach this phone: on each connection, and when a token changes. */
export function startPushRegistration(
  http: HttpClient,
  socket: SocketClient,
  { push: { transport }, config, clock }: Pick<Platform, 'push' | 'config' | 'clock'>,
): Stoppable {
  const task = new RetryingTask('registerPush', clock, async () => {
    if (!socket.isConnected) return;
    if (transport.type === 'stream') {
      const { token } = await http.sendRequest('post', '/push/stream-token');
      await transport.startStream({ url: `${config.apiUrl}/push/stream`, token });
      return;
    }
    for (const body of Object.values(transport.tokens.getState())) {
      if (body) await http.sendRequest('put', '/push/apns-token', { body });
    }
  });

  const register = (): void => void task.runNow();
  const subscriptions = [socket.connected.subscribe(register)];
  if (transport.type === 'apns') subscriptions.push(transport.tokens.subscribe(register));
  return {
    stop(): void {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      task.stop();
    },
  };
}

/** Ends pushes at sign-out. A session's services cannot, since they also stop when the app does. */
export function startPushCleanup(accountStore: ReadonlyStore<AccountState>, push: Push): Stoppable {
  async function endPushes(): Promise<void> {
    if (push.transport.type === 'stream') await push.transport.stopStream();
    await push.clearNotifications();
  }
  return {
    stop: observeStore(
      accountStore,
      (state) => state.status,
      (status) => {
        if (status === 'signedOut') logRejection('endPushes', endPushes());
      },
    ),
  };
}
