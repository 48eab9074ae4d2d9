import { randomUUID } from 'node:crypto';
import { decryptEnvelope, deriveSessionKey, generateIdentity } from '@twonook/crypto';
import { describe, expect } from 'vitest';
import { buildEnvelope } from '../../src/messaging/sending/outbox-encryption';
import { DAY_MS, HOUR_MS } from '../../src/utils/time';
import { waitForState } from '../support';
import { test } from '../support/dishonest-server-fixtures';
import {
  deliverAndReadText,
  deliverText,
  getAccountId,
  getRecord,
  waitUntilSettled,
} from '../support/messaging-steps';

/** Returns a validly signed key in the partner's name, and the session key that it would give. */
function forgePartnerKey(victim, keyIdIncrement) {
  const { pairId, partnerId, partnerKey } = getRecord(victim);
  const identity = generateIdentity(partnerId);
  const { publicKey, signingPublicKey, signature } = identity;
  const sessionKey = deriveSessionKey(
    pairId,
    { accountId: partnerId, key: identity },
    { accountId: getAccountId(victim), key: victim.chat.conversation.ownKey },
  );
  const id = partnerKey.id + keyIdIncrement;
  return { key: { id, publicKey, signingPublicKey, signature }, sessionKey };
}

describe('an envelope that the server', () => {
  test('changed is reported once to both people', async ({ couple: { alice, bob }, relay }) => {
    const nonce = Buffer.alloc(24).toString('base64');
    relay.transformEnvelope = (envelope) =>
      envelope.kind === 'message' ? { ...envelope, nonce } : envelope;

    await alice.chat.messages.sendText('hello');
    await waitUntilSettled(alice, bob);

    expect(bob.getMessages()).toMatchObject([{ type: 'undecryptable', body: null }]);
    expect(alice.getMessages()).toMatchObject([{ state: 'failed' }]);
  });

  test('reflected is not shown', async ({ couple: { alice, bob }, relay }) => {
    await deliverText(alice, 'hello');
    const [envelope] = relay.listRecordedMessages();

    relay.deliverEnvelope(getAccountId(alice), envelope);
    relay.deliverEnvelope(getAccountId(alice), {
      ...envelope,
      senderId: getAccountId(bob),
      senderKeyId: envelope.recipientKeyId,
      recipientKeyId: envelope.senderKeyId,
      sequenceNumber: getRecord(bob).lastSequenceNumber + 1,
    });
    await waitUntilSettled(alice, bob);

    expect(alice.getTexts()).toEqual(['hello']);
  });

  test('replayed is not shown again', async ({ couple: { alice, bob }, relay }) => {
    await bob.chat.messages.deleteForMe(await deliverText(alice, 'hello'));
    const [envelope] = relay.listRecordedMessages();
    const sequenceNumber = envelope.sequenceNumber + 1;

    relay.deliverEnvelope(getAccountId(bob), envelope);
    relay.deliverEnvelope(getAccountId(bob), { ...envelope, id: randomUUID(), sequenceNumber });
    await waitUntilSettled(alice, bob);

    expect(bob.getTexts()).toEqual([]);
  });

  test('dropped fails when a later one is delivered', async ({ couple: { alice }, relay }) => {
    void relay.dropNextEnvelope(({ kind }) => kind === 'message');
    await alice.chat.messages.sendText('dropped');

    await deliverText(alice, 'delivered');

    expect(alice.getMessages()).toMatchObject([{ state: 'failed' }, { state: 'delivered' }]);
  });
});

describe.for([
  ['the same id', 0],
  ['a new id', 1],
])('a server that substitutes a key under %s', ([, keyIdIncrement]) => {
  test('cannot read a queued message', async ({ couple: { alice, bob }, relay }) => {
    const { key, sessionKey } = forgePartnerKey(alice, keyIdIncrement);
    alice.setOffline(true);
    const id = await alice.chat.messages.sendText('secret');

    relay.substituteKey(getAccountId(bob), key);
    alice.setOffline(false);
    await waitForState(alice.chat.conversation.store, (record) => record.pendingPartnerKey);
    await alice.chat.delivery.syncNow();

    const readable = relay.recordedEnvelopes.filter((sent) => decryptEnvelope(sent, sessionKey));
    expect(readable).toEqual([]);
    expect(await alice.waitForMessage({ id })).toMatchObject({ state: 'queued' });
  });

  test('cannot have it adopted while the own key is set up again', async ({ couple, relay }) => {
    const { alice, bob } = couple;
    const { partnerKey } = getRecord(alice);
    const { key } = forgePartnerKey(alice, keyIdIncrement);
    const { deviceKey, pairing } = alice.session;
    const { ownKey } = deviceKey.store.getState();
    deviceKey.store.setState({ ownKey: null });
    relay.substituteKey(getAccountId(bob), key);
    await waitForState(pairing.store, ({ status }) => status === 'loading');

    const refresh = pairing.refreshPair();
    deviceKey.store.setState({ ownKey });
    await refresh;

    await expect.poll(() => getRecord(alice)).toMatchObject({ partnerKey, pendingPartnerKey: key });
  });

  test('cannot show a message under the verified badge', async ({ couple, relay }) => {
    const { alice, bob } = couple;
    await alice.chat.verification.markVerified(getRecord(alice).partnerKey);
    const { key, sessionKey } = forgePartnerKey(alice, keyIdIncrement);
    const senderId = getAccountId(bob);
    const record = { ...getRecord(bob), ownKeyId: key.id };
    const forged = buildEnvelope(
      { record, senderId, sequenceNumber: record.lastSequenceNumber + 1 },
      { type: 'text', messageId: randomUUID(), body: 'forged' },
      { chainId: 0, key: sessionKey },
    );

    relay.deliverEnvelope(record.partnerId, {
      ...forged,
      senderId,
      sentAt: new Date().toISOString(),
    });
    relay.substituteKey(senderId, key);
    await waitForState(alice.chat.conversation.store, (state) => state.pendingPartnerKey);
    await alice.chat.delivery.syncNow();

    expect(alice.getTexts()).toEqual([]);
    expect(getRecord(alice).isPartnerVerified).toBe(false);
  });
});

test('a server time that goes back extends no timer', async ({ couple, relay, environment }) => {
  const { alice, bob } = couple;
  await alice.chat.messages.setTimer(3600);
  await deliverAndReadText(alice, bob, 'hello');
  relay.clockErrorMs = -DAY_MS;
  await waitUntilSettled(alice, bob);

  await environment.advanceClocks(HOUR_MS);

  await expect.poll(() => [alice.getTexts(), bob.getTexts()]).toEqual([[], []]);
});
