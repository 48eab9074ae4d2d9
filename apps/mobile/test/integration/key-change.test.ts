import { describe, expect, vi } from 'vitest';
import { HOUR_MS } from '../../src/utils/time';
import { test, waitForState } from '../support';
import {
  acceptNewKey,
  deliverText,
  getRecord,
  reinstallAndSignIn,
  replaceKey,
  waitUntilSettled,
} from '../support/messaging-steps';

describe('when the partner reinstalls', () => {
  test('verification resets with a warning line', async ({ couple: { alice, bob } }) => {
    await alice.chat.verification.markVerified(getRecord(alice).partnerKey);

    await reinstallAndSignIn(bob);

    await alice.waitForMessage({ systemEvent: { type: 'keyChanged' } });
    expect(getRecord(alice).isPartnerVerified).toBe(false);
  });

  test('an undelivered message fails, and arrives once on retry', async ({ couple }) => {
    const { alice, bob } = couple;
    bob.kill();
    const id = await alice.chat.messages.sendText('hello');
    await alice.waitForMessage({ id, state: 'sent' });
    await reinstallAndSignIn(bob);
    await acceptNewKey(alice, bob);
    await alice.waitForMessage({ id, state: 'failed' });

    await alice.chat.messages.retryMessage(id);
    await waitUntilSettled(alice, bob);

    expect(bob.getTexts()).toEqual(['hello']);
  });

  test('a queued message is sent to the accepted key', async ({ couple: { alice, bob } }) => {
    alice.setOffline(true);
    await alice.chat.messages.sendText('hello');
    await reinstallAndSignIn(bob);

    alice.setOffline(false);
    await acceptNewKey(alice, bob);

    await expect.poll(() => bob.getTexts()).toEqual(['hello']);
  });

  test('a queued message that was unsent is not sent to the new key', async ({ couple }) => {
    const { alice, bob } = couple;
    await waitUntilSettled(alice, bob);
    const { lastSequenceNumber } = getRecord(alice);
    alice.link.dropRequests();
    const id = await alice.chat.messages.sendText('oops');
    await expect.poll(() => getRecord(alice).lastSequenceNumber).toBe(lastSequenceNumber + 1);
    await reinstallAndSignIn(bob);
    await alice.chat.messages.unsendMessage(id);
    const onMessages = vi.fn();
    bob.chat.delivery.receiver.messagesReceived.subscribe(onMessages);

    alice.link.resetConnections();
    await acceptNewKey(alice, bob);
    await waitUntilSettled(alice, bob);

    expect(onMessages).not.toHaveBeenCalled();
    expect([alice.getTexts(), bob.getMessages()]).toEqual([[], []]);
  });

  test("the new phone's messages wait for the acceptance", async ({ couple: { alice, bob } }) => {
    await reinstallAndSignIn(bob);
    await bob.chat.messages.sendText('new phone');
    await waitUntilSettled(bob);
    await alice.chat.delivery.syncNow();
    expect(alice.getTexts()).toEqual([]);

    await acceptNewKey(alice, bob);

    await expect.poll(() => alice.getTexts()).toEqual(['new phone']);
  });

  test('the new phone gets the name and the timer again', async ({ couple: { alice, bob } }) => {
    await alice.chat.messages.setTimer(3600);
    await waitUntilSettled(alice, bob);
    await reinstallAndSignIn(bob);

    await acceptNewKey(alice, bob);

    const expected = { partnerProfile: { name: 'Alice' }, timer: { timerSec: 3600 } };
    await expect.poll(() => getRecord(bob)).toMatchObject(expected);
  });

  test('unread timed messages start their timers', async ({ couple, environment }) => {
    const { alice, bob } = couple;
    await alice.chat.messages.setTimer(3600);
    await deliverText(alice, 'hello');
    await reinstallAndSignIn(bob);
    await waitForState(alice.chat.conversation.store, (record) => record.pendingPartnerKey);

    await environment.advanceClocks(HOUR_MS);

    await expect.poll(() => alice.getTexts()).toEqual([]);
  });
});

describe('a phone whose key was replaced', () => {
  test('makes a new key and keeps its history', async ({ couple: { alice, bob }, environment }) => {
    await deliverText(alice, 'hello');
    const { publicKey } = bob.chat.conversation.ownKey;

    await replaceKey(environment, bob);

    expect(bob.chat.conversation.ownKey.publicKey).not.toBe(publicKey);
    expect(bob.getTexts()).toEqual(['hello']);
  });

  test('learns of the unsends and edits that it missed', async ({ couple, environment }) => {
    const { alice, bob } = couple;
    const unsentId = await deliverText(alice, 'oops');
    const editedId = await deliverText(alice, 'at seven');
    bob.kill();
    await alice.chat.messages.unsendMessage(unsentId);
    await alice.chat.messages.editMessage(editedId, 'at eight');
    await waitUntilSettled(alice);

    await replaceKey(environment, bob);
    await acceptNewKey(alice, bob);

    await expect.poll(() => bob.getTexts()).toEqual(['at eight']);
  });
});
