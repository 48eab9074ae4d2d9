import { expect } from 'vitest';
import { enqueuePayload } from '../../src/messaging/sending/outbox';
import { MINUTE_MS } from '../../src/utils/time';
import { test, waitForState } from '../support';
import {
  deliverText,
  getRecord,
  hasTextOnDisk,
  waitUntilSettled,
} from '../support/messaging-steps';

const TEXT = 'the surprise is on saturday';
const REMOVED = [{ state: 'unsent', body: null }];

test('an unsent message leaves a placeholder on both phones', async ({
  couple: { alice, bob },
}) => {
  await alice.chat.messages.unsendMessage(await deliverText(alice, TEXT));
  await waitUntilSettled(alice, bob);

  expect([alice.getMessages(), bob.getMessages()]).toMatchObject([REMOVED, REMOVED]);
});

test("an unsent text is in neither database's bytes", async ({ couple: { alice, bob } }) => {
  const id = await deliverText(alice, TEXT);
  expect(await hasTextOnDisk(bob, TEXT)).toBe(true);

  await alice.chat.messages.unsendMessage(id);
  await waitUntilSettled(alice, bob);

  expect([await hasTextOnDisk(alice, TEXT), await hasTextOnDisk(bob, TEXT)]).toEqual([
    false,
    false,
  ]);
});

test('a queued message that is unsent is never transmitted', async ({ couple: { alice, bob } }) => {
  await waitUntilSettled(alice, bob);
  const { lastSequenceNumber } = getRecord(alice);
  alice.setOffline(true);

  await alice.chat.messages.unsendMessage(await alice.chat.messages.sendText(TEXT));
  alice.setOffline(false);
  await waitUntilSettled(alice, bob);

  expect(getRecord(alice).lastSequenceNumber).toBe(lastSequenceNumber);
  expect([alice.getMessages(), bob.getMessages()]).toEqual([[], []]);
});

test('an unsend that overtakes delivery ends the same on both phones', async ({ couple }) => {
  const { alice, bob } = couple;
  bob.setOffline(true);
  const id = await alice.chat.messages.sendText(TEXT);
  const { sortKey } = await alice.waitForMessage({ id, state: 'sent' });

  await alice.chat.messages.unsendMessage(id);
  await waitUntilSettled(alice);
  bob.setOffline(false);
  await waitUntilSettled(alice, bob);

  const expected = [{ id, sortKey, state: 'unsent' }];
  expect([alice.getMessages(), bob.getMessages()]).toMatchObject([expected, expected]);
});

test('a late unsend is refused, restored and reported', async ({ couple, environment }) => {
  const { alice, bob } = couple;
  const id = await deliverText(alice, TEXT);
  alice.setOffline(true);
  await alice.chat.messages.unsendMessage(id);

  await environment.advanceClocks(3 * MINUTE_MS);
  alice.setOffline(false);
  await waitUntilSettled(alice, bob);

  expect([alice.getTexts(), bob.getTexts()]).toEqual([[TEXT], [TEXT]]);
  expect(getRecord(alice).hasRefusedUnsend).toBe(true);
});

test('an unsend that is queued when the pair ends is reported', async ({ couple }) => {
  const { alice, bob } = couple;
  const id = await deliverText(alice, TEXT);
  alice.setOffline(true);
  await alice.chat.messages.unsendMessage(id);

  await bob.session.pairing.leavePair();
  alice.setOffline(false);
  await waitForState(alice.chat.conversation.store, (record) => record.hasEnded);

  expect(getRecord(alice).hasRefusedUnsend).toBe(true);
});

test('a list of unsends is ignored without a key change', async ({ couple: { alice, bob } }) => {
  const id = await deliverText(alice, TEXT);

  await alice.chat.conversation.runTransaction((transaction) =>
    enqueuePayload(transaction, { type: 'unsentMessages', messageIds: [id] }),
  );
  await waitUntilSettled(alice, bob);

  expect(bob.getTexts()).toEqual([TEXT]);
});

test("delete for me leaves the partner's copy", async ({ couple: { alice, bob } }) => {
  await alice.chat.messages.deleteForMe(await deliverText(alice, TEXT));
  await waitUntilSettled(alice, bob);

  expect([alice.getMessages(), bob.getTexts()]).toEqual([[], [TEXT]]);
});
