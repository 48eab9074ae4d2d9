import { expect } from 'vitest';
import { test } from '.';

// Tests elsewhere assert that something is absent. These show that the fixtures could detect it.

test('the database bytes contain a stored message', async ({ couple: { alice } }) => {
  await alice.chat.messages.sendText('findable text');

  const bytes = await alice.device.databaseStorage.readBytes();

  expect(bytes.includes('findable text')).toBe(true);
});

test('dropResponses loses the acknowledgement of a stored message', async ({
  couple: { alice, bob },
}) => {
  await alice.chat.delivery.syncNow();
  alice.link.dropResponses();

  const id = await alice.chat.messages.sendText('unacknowledged');
  await bob.waitForMessage({ id });

  expect(alice.getMessages()).toMatchObject([{ id, state: 'queued' }]);
});

test('kill rolls back an open transaction', async ({ couple: { alice } }) => {
  await alice.chat.messages.sendText('committed');
  await new Promise((resolve) => {
    void alice.chat.conversation.runTransaction(async ({ database }) => {
      await database.updateTable('messages').set({ body: 'uncommitted' }).execute();
      alice.kill();
      resolve();
    });
  });

  await alice.launch();

  expect(alice.getTexts()).toEqual(['committed']);
});
