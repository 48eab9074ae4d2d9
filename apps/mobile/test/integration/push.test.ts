import { expect } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { test, type TestClient, waitForState } from '../support';

async function enableNotifications({ device }: TestClient) {
  device.permissions.setStatus('notifications', 'granted');
  await waitForState(device.push.store, (state) => state.isConnected);
}

function getNotifications({ device }: TestClient) {
  return device.push.store.getState().notifications;
}

test('a message reaches a phone on which the app is not running', async ({ couple }) => {
  const { alice, bob } = couple;
  await enableNotifications(bob);
  bob.setAppStatus('background');
  bob.kill();

  await alice.chat.messages.sendText('Dinner at eight?');

  await expect.poll(() => getNotifications(bob)).toEqual({ message: 'New message' });
});

test('a push holds no content, name or address', async ({ couple: { alice, bob } }) => {
  await enableNotifications(bob);

  await alice.chat.messages.sendText('Dinner at eight?');

  await expect
    .poll(() => bob.device.push.receivedEvents)
    .toEqual([{ type: 'message', text: 'New message' }]);
});

test('a message that directly follows one read in the app is announced', async ({ couple }) => {
  const { alice, bob } = couple;
  await enableNotifications(bob);
  await alice.chat.messages.sendText('One');
  await expect.poll(() => bob.device.push.receivedEvents).toHaveLength(1);

  bob.setAppStatus('background');
  await alice.chat.messages.sendText('Two');

  await expect.poll(() => getNotifications(bob)).toEqual({ message: 'New message' });
});

test('a phone that was offline is told of the message that it missed', async ({ couple }) => {
  const { alice, bob } = couple;
  await enableNotifications(bob);
  bob.setAppStatus('background');
  bob.setOffline(true);
  const id = await alice.chat.messages.sendText('Landed?');
  await alice.waitForMessage({ id, state: 'sent' });

  bob.setOffline(false);

  await expect.poll(() => getNotifications(bob)).toEqual({ message: 'New message' });
});

test('pushes resume after a server restart, without the app', async ({ couple, server }) => {
  const { alice, bob } = couple;
  await enableNotifications(bob);
  bob.setAppStatus('background');
  bob.kill();

  await server.restart();
  await alice.chat.messages.sendText('Still there?');

  await expect.poll(() => getNotifications(bob)).toEqual({ message: 'New message' });
});

test('signing out ends the stream and removes the notification', async ({ couple }) => {
  const { alice, bob } = couple;
  await enableNotifications(bob);
  bob.setAppStatus('background');
  await alice.chat.messages.sendText('Hello');
  await waitForState(bob.device.push.store, (state) => state.notifications.message);

  await bob.services.account.signOut({ eraseData: false });

  await expect
    .poll(() => bob.device.push.store.getState())
    .toEqual({ isConnected: false, notifications: {} });
});

test('an iPhone registers a token that arrives after sign-in', async ({ environment, server }) => {
  const client = await environment.createClient('Alice');
  const tokens = createStore(() => ({}));
  Object.assign(client.device.push, { transport: { type: 'apns', tokens } });
  await client.signIn();
  const token = 'ab'.repeat(32);

  tokens.setState({ alert: null, voip: { type: 'voip', token, environment: 'sandbox' } });

  const script = `print(*PushToken.objects.filter(token="${token}").values_list("type", "environment"))`;
  await expect
    .poll(() => server.runCommand('shell', '-c', script))
    .toContain("('voip', 'sandbox')");
});
