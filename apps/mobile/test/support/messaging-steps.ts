import { vi } from 'vitest';
import { waitForChat } from '../../dev/test-logins';
import { waitForState } from '../../dev/wait-for-state';
import type { ConversationRecord } from '../../src/messaging/conversation-record';
import { listAllRows } from '../../src/messaging/sending/outbox';
import type { TestClient } from './test-client';
import type { TestEnvironment } from './test-environment';

export function getRecord(client: TestClient): ConversationRecord {
  return client.chat.conversation.store.getState();
}

export function getAccountId(client: TestClient): string {
  return client.session.account.accountId;
}

export async function hasTextOnDisk(client: TestClient, text: string): Promise<boolean> {
  return Buffer.from(await client.device.databaseStorage.readBytes()).includes(text);
}

async function syncAndCheckIdle(client: TestClient): Promise<boolean> {
  let hasSynced = false;
  const unsubscribe = client.chat.delivery.receiver.synced.subscribe(() => (hasSynced = true));
  await client.chat.delivery.syncNow();
  unsubscribe();
  const rows = await listAllRows(client.chat.conversation.database);
  return hasSynced && rows.length === 0 && !getRecord(client).needsKeyOffer;
}

/** Resolves after a round in which every client synced and none had anything to send. */
export async function waitUntilSettled(...clients: TestClient[]): Promise<void> {
  const getProgress = () => clients.map((client) => getRecord(client).lastSequenceNumber).join();
  await vi.waitUntil(
    async () => {
      const progress = getProgress();
      const results = await Promise.all(clients.map(syncAndCheckIdle));
      const confirmations = await Promise.all(clients.map(syncAndCheckIdle));
      return [...results, ...confirmations].every(Boolean) && getProgress() === progress;
    },
    { timeout: 60_000, interval: 50 },
  );
}

/** Resolves to the message's id once the sender knows that it was delivered. */
export async function deliverText(sender: TestClient, text: string): Promise<string> {
  const id = await sender.chat.messages.sendText(text);
  await sender.waitForMessage({ id, state: 'delivered' });
  return id;
}

export async function deliverAndReadText(
  sender: TestClient,
  reader: TestClient,
  text: string,
): Promise<string> {
  const id = await deliverText(sender, text);
  reader.chat.readTracker.setVisibleMessages([id]);
  await sender.waitForMessage({ id, state: 'read' });
  return id;
}

export async function acceptNewKey(client: TestClient, partner: TestClient): Promise<void> {
  const { conversation, verification } = client.chat;
  const expectedId = partner.chat.conversation.ownKey.id;
  await waitForState(conversation.store, (record) => record.pendingPartnerKey?.id === expectedId);
  await verification.acceptKey(getRecord(client).pendingPartnerKey);
}

export async function reinstallAndSignIn(client: TestClient): Promise<void> {
  await client.reinstall();
  await client.signIn();
  await waitForChat(client.services);
}

/** Signs in on a second phone and then on `client` again, which keeps its history. */
export async function replaceKey(environment: TestEnvironment, client: TestClient): Promise<void> {
  client.kill();
  const secondPhone = await environment.createSignedInClient(client.login.name, client.login.email);
  secondPhone.kill();
  client.setOffline(false);
  await client.launch();
  await waitForState(client.services.account.store, ({ status }) => status === 'signedOut');
  await client.signIn();
  await waitForChat(client.services);
}
