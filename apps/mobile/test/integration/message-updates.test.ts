import { describe, expect } from 'vitest';
import { MINUTE_MS } from '../../src/utils/time';
import { test } from '../support';
import {
  deliverAndReadText,
  deliverText,
  hasTextOnDisk,
  waitUntilSettled,
} from '../support/messaging-steps';

describe('an edit', () => {
  test('replaces the text and leaves no copy of the old one', async ({
    couple: { alice, bob },
  }) => {
    await alice.chat.messages.editMessage(await deliverText(alice, 'at seven'), 'at eight');
    await waitUntilSettled(alice, bob);

    expect(bob.getMessages()).toMatchObject([{ body: 'at eight', editedAt: expect.any(Number) }]);
    expect(await hasTextOnDisk(bob, 'at seven')).toBe(false);
  });

  test('is refused after 15 minutes', async ({ couple: { alice }, environment }) => {
    const id = await deliverText(alice, 'at seven');
    await environment.advanceClocks(16 * MINUTE_MS);

    expect(await alice.chat.messages.editMessage(id, 'at eight')).toBe(false);
  });

  test('does not restart the timer', async ({ couple: { alice, bob }, environment }) => {
    await alice.chat.messages.setTimer(3600);
    const id = await deliverAndReadText(alice, bob, 'at seven');
    await environment.advanceClocks(10 * MINUTE_MS);
    await alice.chat.messages.editMessage(id, 'at eight');
    await bob.waitForMessage({ body: 'at eight' });

    await environment.advanceClocks(50 * MINUTE_MS);

    await expect.poll(() => [alice.getTexts(), bob.getTexts()]).toEqual([[], []]);
  });

  test('does not bring back a deleted message', async ({ couple: { alice, bob } }) => {
    const id = await deliverText(alice, 'at seven');
    await bob.chat.messages.deleteForMe(id);

    await alice.chat.messages.editMessage(id, 'at eight');
    await waitUntilSettled(alice, bob);

    expect(bob.getMessages()).toEqual([]);
  });
});

test('a reaction that crosses an unsend is dropped on both phones', async ({ couple }) => {
  const { alice, bob } = couple;
  const id = await deliverText(alice, 'hello');
  bob.setOffline(true);
  await bob.chat.messages.setReaction(id, '❤️');
  await alice.chat.messages.unsendMessage(id);

  bob.setOffline(false);
  await waitUntilSettled(alice, bob);

  const expected = [{ state: 'unsent', ownReaction: null, partnerReaction: null }];
  expect([alice.getMessages(), bob.getMessages()]).toMatchObject([expected, expected]);
});

test('a quote empties with its message', async ({ couple: { alice, bob } }) => {
  const id = await deliverText(alice, 'dinner?');
  const replyId = await bob.chat.messages.sendText('yes', id);
  expect(await bob.waitForMessage({ id: replyId })).toMatchObject({ quote: { body: 'dinner?' } });

  await alice.chat.messages.unsendMessage(id);

  await expect.poll(() => bob.getMessages()[1]).toMatchObject({ replyToId: id, quote: null });
});
