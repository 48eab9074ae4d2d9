import { describe, expect, vi } from 'vitest';
import { KIND_BY_PAYLOAD_TYPE } from '../../src/messaging/payloads';
import { enqueuePayload } from '../../src/messaging/sending/outbox';
import { DAY_MS, SECOND_MS } from '../../src/utils/time';
import { test, waitForState } from '../support';
import { deliverText, getRecord, waitUntilSettled } from '../support/messaging-steps';

const TEXTS = ['one', 'two', 'three'];

async function sendTexts(client) {
  for (const text of TEXTS) await client.chat.messages.sendText(text);
}

async function expectOneCopyOfEach({ alice, bob }) {
  await waitUntilSettled(alice, bob);
  expect(bob.getTexts()).toEqual(TEXTS);
  expect(alice.getMessages()).toMatchObject(TEXTS.map((body) => ({ body, state: 'delivered' })));
}

describe('a message', () => {
  test('goes from queued to sent, delivered and read', async ({ couple: { alice, bob } }) => {
    const getState = () => alice.getMessages()[0]?.state;
    alice.setOffline(true);
    bob.setOffline(true);

    await alice.chat.messages.sendText('hello');
    await expect.poll(getState).toBe('queued');
    alice.setOffline(false);
    await expect.poll(getState).toBe('sent');
    bob.setOffline(false);
    await expect.poll(getState).toBe('delivered');
    bob.viewMessages();
    await expect.poll(getState).toBe('read');
  });

  test('is not read while the app is inactive', async ({ couple: { alice, bob } }) => {
    await deliverText(alice, 'hello');

    bob.setAppStatus('inactive');
    bob.viewMessages();
    await waitUntilSettled(alice, bob);

    expect(alice.getMessages()).toMatchObject([{ state: 'delivered' }]);
  });

  test('of 4,000 emoji arrives whole', async ({ couple: { alice, bob } }) => {
    await deliverText(alice, '😀'.repeat(4000));
    expect(bob.getTexts()).toEqual(['😀'.repeat(4000)]);
  });

  test('of 4,001 characters is refused and stays the draft', async ({ couple: { alice } }) => {
    const text = 'a'.repeat(4001);
    await alice.chat.messages.saveDraft(text);

    await expect(alice.chat.messages.sendText(text)).rejects.toThrow('4000');

    expect(getRecord(alice).draft).toBe(text);
  });

  test('still goes out when the user has left the app', async ({ couple: { alice, bob } }) => {
    alice.setAppStatus('background');
    await alice.chat.messages.sendText('bye');
    await expect.poll(() => bob.getTexts()).toEqual(['bye']);
  });

  test('of a later app version is kept as unsupported', async ({ couple, onTestFinished }) => {
    const { alice, bob } = couple;
    KIND_BY_PAYLOAD_TYPE.poll = 'message';
    onTestFinished(() => delete KIND_BY_PAYLOAD_TYPE.poll);

    await alice.chat.conversation.runTransaction((transaction) =>
      enqueuePayload(transaction, { type: 'poll' }),
    );

    await expect.poll(() => bob.getMessages()).toMatchObject([{ type: 'unsupported' }]);
  });

  test('fails after 30 days undelivered', async ({ couple: { alice, bob }, environment }) => {
    bob.kill();
    const id = await alice.chat.messages.sendText('hello');
    await alice.waitForMessage({ id, state: 'sent' });

    await environment.advanceClocks(31 * DAY_MS);

    await expect.poll(() => alice.getMessages()).toMatchObject([{ state: 'failed' }]);
  });
});

describe('each message arrives once and in order', () => {
  test('after a lost acknowledgement', async ({ couple }) => {
    await waitUntilSettled(couple.alice, couple.bob);
    couple.alice.link.dropResponses();
    await sendTexts(couple.alice);
    await couple.bob.waitForMessage({ body: 'one' });

    couple.alice.link.resetConnections();

    await expectOneCopyOfEach(couple);
  });

  test('after the sender is killed', async ({ couple }) => {
    await sendTexts(couple.alice);
    await couple.alice.relaunch();
    await expectOneCopyOfEach(couple);
  });

  test('after the recipient is killed', async ({ couple }) => {
    await sendTexts(couple.alice);
    await couple.bob.waitForMessage({ body: 'one' });
    await couple.bob.relaunch();
    await expectOneCopyOfEach(couple);
  });

  test('after a server restart', async ({ couple, server }) => {
    await sendTexts(couple.alice);
    await server.restart();
    await expectOneCopyOfEach(couple);
  });

  test('after a dropped event', async ({ couple: { alice, bob }, environment }) => {
    await waitUntilSettled(alice, bob);
    vi.spyOn(bob.chat.delivery.receiver, 'applyPushedEnvelopes').mockResolvedValue(true);
    await sendTexts(alice);
    await alice.waitForMessage({ body: 'three', state: 'sent' });

    await environment.advanceClocks(30 * SECOND_MS);

    await expect.poll(() => bob.getTexts()).toEqual(TEXTS);
  });

  test.for([-3, 3])('on a phone whose clock is %i days off', async (days, { couple }) => {
    const { alice, bob } = couple;
    bob.device.clock.shiftWallTime(days * DAY_MS);

    await deliverText(alice, 'one');
    await deliverText(bob, 'two');
    await deliverText(alice, 'three');

    expect([alice.getTexts(), bob.getTexts()]).toEqual([TEXTS, TEXTS]);
  });

  test('in a backlog of several pages', async ({ couple: { alice, bob } }) => {
    bob.kill();
    for (let index = 0; index < 600; index++) await alice.chat.messages.sendText(`${index}`);
    await waitUntilSettled(alice);

    await bob.launch();

    await expect.poll(() => bob.chat.timeline.store.getState().unreadCount).toBe(600);
    expect(bob.getTexts().slice(0, 3)).toEqual(['0', '1', '2']);
  });
});

describe('the partner', () => {
  test('shows as typing until 5 seconds after a keystroke', async ({ couple: { alice, bob } }) => {
    alice.chat.typing.reportTyping();
    await waitForState(bob.chat.typing.store, (state) => state.isPartnerTyping);

    bob.device.clock.advance(5 * SECOND_MS);

    expect(bob.chat.typing.store.getState().isPartnerTyping).toBe(false);
  });

  test('shows as online only while the app is open', async ({ couple: { alice, bob } }) => {
    const isAliceOnline = () => bob.session.socket.store.getState().isPartnerOnline;
    await expect.poll(isAliceOnline).toBe(true);
    alice.setAppStatus('background');
    await expect.poll(isAliceOnline).toBe(false);
  });
});
