import { describe, expect } from 'vitest';
import { DAY_MS, SECOND_MS } from '../../src/utils/time';
import { test as baseTest } from '../support';
import {
  deliverAndReadText,
  deliverText,
  getRecord,
  hasTextOnDisk,
  waitUntilSettled,
} from '../support/messaging-steps';

const TEXT = 'the key is under the mat';
const TIMER_SEC = 300;
const TIMER_MS = TIMER_SEC * SECOND_MS;

const test = baseTest.extend({
  couple: async ({ environment }, provide) => {
    const { alice, bob } = await environment.createCouple();
    await alice.chat.messages.setTimer(TIMER_SEC);
    await waitUntilSettled(alice, bob);
    await provide({ alice, bob });
  },
});

describe('a read message', () => {
  test.beforeEach(({ couple: { alice, bob } }) => deliverAndReadText(alice, bob, TEXT));

  test("leaves both databases' bytes at its deadline", async ({ couple, environment }) => {
    await environment.advanceClocks(TIMER_MS);

    await expect.poll(() => hasTextOnDisk(couple.alice, TEXT)).toBe(false);
    await expect.poll(() => hasTextOnDisk(couple.bob, TEXT)).toBe(false);
  });

  test('leaves the server at its deadline', async ({ couple, environment, server }) => {
    await environment.advanceClocks(TIMER_MS);
    await server.runCleanup();

    const { envelopes } = await server.fetchStoredData(couple.alice.pairId);
    expect(envelopes.filter(({ kind }) => kind === 'message')).toEqual([]);
  });

  test('is gone from the first page of an app that was closed', async ({ couple, environment }) => {
    couple.bob.kill();
    couple.bob.setOffline(true);
    await environment.advanceClocks(TIMER_MS);

    await couple.bob.launch();

    expect(couple.bob.getTexts()).toEqual([]);
  });

  test("expires on time when the phone's clock is set back", async ({ couple, environment }) => {
    couple.bob.setOffline(true);
    couple.bob.device.clock.shiftWallTime(-DAY_MS);

    await environment.advanceClocks(TIMER_MS);

    await expect.poll(() => couple.bob.getTexts()).toEqual([]);
  });
});

test('an unread message outlives its timer', async ({ couple: { alice, bob }, environment }) => {
  await deliverText(alice, TEXT);

  await environment.advanceClocks(DAY_MS);
  await waitUntilSettled(alice, bob);

  expect([alice.getTexts(), bob.getTexts()]).toEqual([[TEXT], [TEXT]]);
});

test("deleting an unread message starts the sender's timer", async ({ couple: { alice, bob } }) => {
  await bob.chat.messages.deleteForMe(await deliverText(alice, TEXT));

  await expect.poll(() => alice.getMessages().at(-1).expireAt).toEqual(expect.any(Number));
});

test('a message keeps its timer while the partner turns it off', async ({ couple }) => {
  const { alice, bob } = couple;
  alice.setOffline(true);
  const id = await alice.chat.messages.sendText(TEXT);
  await bob.chat.messages.setTimer(0);
  await waitUntilSettled(bob);

  alice.setOffline(false);

  expect(await bob.waitForMessage({ id })).toMatchObject({ expiresAfterSec: TIMER_SEC });
});

test('simultaneous timer changes end the same on both phones', async ({ couple }) => {
  const { alice, bob } = couple;
  alice.setOffline(true);
  await alice.chat.messages.setTimer(30);
  await bob.chat.messages.setTimer(3600);

  alice.setOffline(false);
  await waitUntilSettled(alice, bob);

  const listLines = (client) => client.getMessages().map(({ systemEvent }) => systemEvent);
  expect(getRecord(alice).timer).toEqual(getRecord(bob).timer);
  expect(listLines(alice)).toEqual(listLines(bob));
  expect(listLines(alice).at(-1).timerSec).toBe(getRecord(alice).timer.timerSec);
});
