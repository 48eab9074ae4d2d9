import { randomUUID } from 'node:crypto';
import { advanceChain, decryptEnvelope, startReceivingChain } from '@twonook/crypto';
import { describe, expect } from 'vitest';
import { RENEWAL_INTERVAL_MS } from '../../src/messaging/keys/key-chains';
import { buildEnvelope } from '../../src/messaging/sending/outbox-encryption';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../../src/utils/time';
import { waitForState } from '../support';
import { test } from '../support/dishonest-server-fixtures';
import { sendFile, waitForAttachment } from '../support/media/attachment-actions';
import {
  acceptNewKey,
  deliverAndReadText,
  deliverText,
  getAccountId,
  getRecord,
  hasTextOnDisk,
  reinstallAndSignIn,
  waitUntilSettled,
} from '../support/messaging-steps';

const RENEWAL_DELAY_MS = RENEWAL_INTERVAL_MS + 10 * SECOND_MS;

/** Returns every plaintext that the session key and the stored `records` can open. */
function decryptRecordedTraffic(envelopes, sessionKey, records) {
  const chains = records.flatMap((record) => [record.sendingChain, record.receivingChain]);
  const privateKeys = records.flatMap((record) => record.offeredKeyPair?.privateKey ?? []);
  return envelopes.flatMap((envelope) => {
    const chainKeys = chains.map(
      (chain) => advanceChain(chain, envelope.sequenceNumber)?.messageKey,
    );
    const plaintext = [sessionKey, ...chainKeys]
      .map((key) => key && decryptEnvelope(envelope, key))
      .find(Boolean);
    if (plaintext?.type === 'keyAccept') {
      const origin = { ...envelope, sessionKey, chainId: plaintext.chainId };
      chains.push(
        ...privateKeys.map((key) => startReceivingChain(key, plaintext.kemCiphertext, origin)),
      );
    }
    return plaintext ?? [];
  });
}

function isKeyUpdateFrom(client) {
  const accountId = getAccountId(client);
  return ({ kind, senderId }) => kind === 'keyUpdate' && senderId === accountId;
}

async function renewKeys(environment, { alice, bob }, text) {
  await environment.advanceClocks(RENEWAL_DELAY_MS);
  await alice.chat.messages.sendText(text);
  await waitUntilSettled(alice, bob);
}

/** Sends one more text, and expects it after `earlierTexts` and under `chainId`. */
async function expectRecovery({ alice, bob }, chainId, earlierTexts) {
  await waitUntilSettled(alice, bob);
  await deliverText(alice, 'last');
  expect(bob.getTexts()).toEqual([...earlierTexts, 'last']);
  expect(getRecord(bob).receivingChain).toMatchObject({ chainId });
}

describe('recorded traffic', () => {
  test('does not open with both identity keys and databases', async ({
    couple,
    relay,
    environment,
  }) => {
    const { alice, bob } = couple;
    await alice.chat.messages.setTimer(3600);
    await deliverAndReadText(alice, bob, 'secret');
    const file = await waitForAttachment(bob, await sendFile(alice, 'secret'));
    await bob.chat.readTracker.markOpened(file);
    await environment.advanceClocks(HOUR_MS);
    await waitUntilSettled(alice, bob);

    const sessionKey = alice.chat.conversation.getSessionKey();
    const records = [getRecord(alice), getRecord(bob)];
    const plaintexts = decryptRecordedTraffic(relay.recordedEnvelopes, sessionKey, records);

    const types = new Set(plaintexts.map(({ type }) => type));
    expect(types).toEqual(new Set(['profile', 'keyOffer', 'keyAccept']));
    expect(await hasTextOnDisk(alice, file.attachment.fileKey)).toBe(false);
    expect(await hasTextOnDisk(bob, file.attachment.fileKey)).toBe(false);
  });

  test("has no used chain key left in the databases' bytes", async ({ couple: { alice, bob } }) => {
    const { chainKey } = getRecord(alice).sendingChain;
    expect(await hasTextOnDisk(bob, chainKey)).toBe(true);

    await deliverText(alice, 'secret');

    expect(await hasTextOnDisk(alice, chainKey)).toBe(false);
    expect(await hasTextOnDisk(bob, chainKey)).toBe(false);
  });

  test('opens with a copied chain key only until the next renewal', async ({
    couple,
    relay,
    environment,
  }) => {
    const copiedRecord = getRecord(couple.bob);
    await renewKeys(environment, couple, 'before');
    await deliverText(couple.alice, 'after');

    const sessionKey = couple.bob.chat.conversation.getSessionKey();
    const plaintexts = decryptRecordedTraffic(relay.recordedEnvelopes, sessionKey, [copiedRecord]);

    expect(plaintexts.flatMap(({ body }) => body ?? [])).toEqual(['before']);
  });
});

describe('key renewal survives', () => {
  test('simultaneous offers', async ({ couple, environment }) => {
    const { alice, bob } = couple;
    await environment.advanceClocks(RENEWAL_DELAY_MS);

    await Promise.all([alice.chat.messages.sendText('hi'), bob.chat.messages.sendText('hi')]);

    await expectRecovery(couple, 2, ['hi', 'hi']);
    expect(getRecord(alice).receivingChain).toMatchObject({ chainId: 2 });
  });

  test('an offer that arrives while messages are queued', async ({ couple, environment }) => {
    const { alice, bob } = couple;
    await environment.advanceClocks(RENEWAL_DELAY_MS);
    bob.setOffline(true);
    await alice.chat.messages.sendText('first');
    await waitUntilSettled(alice);
    alice.setOffline(true);
    await alice.chat.messages.sendText('queued');
    bob.setOffline(false);
    await waitUntilSettled(bob);

    alice.setOffline(false);

    await expectRecovery(couple, 2, ['first', 'queued']);
  });

  test('a dropped offer', async ({ couple, relay, environment }) => {
    const droppedOffer = relay.dropNextEnvelope(isKeyUpdateFrom(couple.bob));
    await renewKeys(environment, couple, 'first');
    await droppedOffer;

    await renewKeys(environment, couple, 'second');

    await expectRecovery(couple, 2, ['first', 'second']);
  });

  test('a dropped accept, which fails the next message', async ({ couple, relay, environment }) => {
    void relay.dropNextEnvelope(isKeyUpdateFrom(couple.alice));
    await renewKeys(environment, couple, 'first');
    const id = await couple.alice.chat.messages.sendText('second');
    await couple.alice.waitForMessage({ id, state: 'failed' });
    await waitUntilSettled(couple.alice, couple.bob);

    await couple.alice.chat.messages.retryMessage(id);

    await expectRecovery(couple, 3, ['first', 'second']);
  });

  test('a dropped accept, after which an edit is repeated', async ({
    couple,
    relay,
    environment,
  }) => {
    const { alice, bob } = couple;
    void relay.dropNextEnvelope(isKeyUpdateFrom(alice));
    await renewKeys(environment, couple, 'at seven');

    await alice.chat.messages.editMessage(bob.getMessages()[0].id, 'at eight');

    await expectRecovery(couple, 3, ['at eight']);
  });

  test.for([
    ['bob', 'needsKeyOffer'],
    ['bob', 'offeredKeyPair'],
    ['alice', 'lastAcceptedChainId'],
    ['alice', 'sendingChainStartedAt'],
    ['bob', 'receivingChainStartedAt'],
  ])('a kill of %s right after it commits %s', async ([name, field], { couple, environment }) => {
    const client = couple[name];
    await environment.advanceClocks(RENEWAL_DELAY_MS);
    const killed = new Promise((resolve) => {
      client.chat.conversation.store.subscribe((record, previousRecord) => {
        if (record[field] !== previousRecord[field]) resolve(client.kill());
      });
    });

    await couple.alice.chat.messages.sendText('first');
    await killed;
    await client.launch();

    await expectRecovery(couple, 2, ['first']);
  });

  test('the gaps that unsent and expired envelopes leave', async ({
    couple,
    relay,
    environment,
  }) => {
    const { alice } = couple;
    relay.transformEnvelope = (envelope) => (envelope.kind === 'message' ? null : envelope);
    const unsentId = await alice.chat.messages.sendText('unsent');
    await alice.chat.messages.sendText('expired on the server');
    await waitUntilSettled(alice);
    await alice.chat.messages.unsendMessage(unsentId);
    relay.transformEnvelope = (envelope) => envelope;

    await renewKeys(environment, couple, 'first');

    await expectRecovery(couple, 2, ['first']);
    expect(alice.getMessages().slice(0, 2)).toMatchObject([
      { state: 'unsent' },
      { state: 'failed' },
    ]);
  });

  test('60 days offline', async ({ couple, environment }) => {
    couple.bob.kill();
    await environment.advanceClocks(60 * DAY_MS);
    await couple.alice.chat.messages.sendText('first');

    await couple.bob.launch();

    await expectRecovery(couple, 2, ['first']);
  });

  test('a reinstall', async ({ couple, environment }) => {
    await renewKeys(environment, couple, 'on the old phone');

    await reinstallAndSignIn(couple.bob);
    await acceptNewKey(couple.alice, couple.bob);

    await expectRecovery(couple, 1, []);
  });
});

test.for([
  ['a downgrade to chain 0', 0, 1],
  ['a huge sequence number', 1, 2 ** 31],
])('%s is refused and changes no key state', async ([, chainId, stepCount], { couple, relay }) => {
  const { alice, bob } = couple;
  const expectedRecord = getRecord(bob);
  const record = getRecord(alice);
  const senderId = getAccountId(alice);
  const envelope = buildEnvelope(
    { record, senderId, sequenceNumber: record.lastSequenceNumber + stepCount },
    { type: 'text', messageId: randomUUID(), body: 'forged' },
    { chainId, key: alice.chat.conversation.getSessionKey() },
  );

  relay.deliverEnvelope(record.partnerId, {
    ...envelope,
    senderId,
    sentAt: new Date().toISOString(),
  });
  await waitForState(bob.chat.timeline.store, ({ messages }) => messages.length > 0);

  const { cursor, receivingChain, lastOfferedChainId } = expectedRecord;
  expect(bob.getMessages()).toMatchObject([{ type: 'undecryptable' }]);
  expect(getRecord(bob)).toMatchObject({ cursor, receivingChain, lastOfferedChainId });
});
