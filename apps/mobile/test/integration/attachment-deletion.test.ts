import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { ORPHAN_SEARCH_DELAY_MS } from '../../src/attachments/attachment-storage';
import { UNUSED_COPY_TIMEOUT_MS } from '../../src/attachments/decrypted-copies';
import { SECOND_MS } from '../../src/utils/time';
import { test } from '../support';
import {
  listFiles,
  readAttachment,
  sendFile,
  waitForAttachment,
} from '../support/media/attachment-actions';
import type { Couple } from '../support/test-environment';

/** Leaves the encrypted file and a leased, decrypted copy on both phones. */
async function sendAndOpenFile({ alice, bob }: Couple) {
  const id = await sendFile(alice, 'content');
  for (const client of [alice, bob]) {
    const message = await waitForAttachment(client, id);
    await client.chat.attachments.storage.copies.acquireCopy(message).path;
    expect(listFiles(client)).toHaveLength(2);
  }
  return id;
}

test('an unsend removes the blob and every local copy', async ({ couple, server }) => {
  const { alice, bob } = couple;
  await alice.chat.messages.unsendMessage(await sendAndOpenFile(couple));

  await expect.poll(() => [alice, bob].flatMap(listFiles)).toEqual([]);
  await server.runCleanup();
  expect((await server.fetchStoredData(alice.pairId)).blobs).toEqual([]);
});

test('expiry removes the blob and every local copy', async ({ couple, environment, server }) => {
  const { alice, bob } = couple;
  await alice.chat.messages.setTimer(30);
  const id = await sendAndOpenFile(couple);
  await bob.chat.readTracker.markOpened(await waitForAttachment(bob, id));
  await alice.waitForMessage({ id, state: 'read' });
  await environment.advanceClocks(31 * SECOND_MS);

  await expect.poll(() => [alice, bob].flatMap(listFiles)).toEqual([]);
  await server.runCleanup();
  expect((await server.fetchStoredData(alice.pairId)).blobs).toEqual([]);
});

test('unpairing removes the files of whoever leaves', async ({ couple }) => {
  await sendAndOpenFile(couple);
  await couple.alice.session.pairing.leavePair();
  await expect.poll(() => listFiles(couple.alice)).toEqual([]);
  expect(listFiles(couple.bob)).toHaveLength(2);
});

test('deleting the account removes its files', async ({ couple }) => {
  await sendAndOpenFile(couple);
  await couple.alice.services.account.deleteAccount();
  await expect.poll(() => listFiles(couple.alice)).toEqual([]);
});

test('signing out keeps only the encrypted file', async ({ couple }) => {
  const { alice } = couple;
  const blobPath = alice.chat.attachments.storage.getBlobPath(await sendAndOpenFile(couple));
  await alice.services.account.signOut({ eraseData: false });
  await expect.poll(() => listFiles(alice)).toEqual([blobPath]);
});

test('a decrypted copy is deleted once nothing uses it', async ({ couple: { alice } }) => {
  const id = await sendFile(alice, 'content');
  await readAttachment(alice, id);
  alice.device.clock.advance(UNUSED_COPY_TIMEOUT_MS);
  await expect
    .poll(() => listFiles(alice))
    .toEqual([alice.chat.attachments.storage.getBlobPath(id)]);
});

test('what a killed app left behind is deleted after the next launch', async ({ couple }) => {
  const { alice } = couple;
  const { files } = alice.device.media;
  const { storage } = alice.chat.attachments;
  const id = await sendAndOpenFile(couple);
  await files.moveFile(await files.writeTemporaryFile('orphan'), storage.getBlobPath(randomUUID()));

  await alice.relaunch();
  alice.device.clock.advance(ORPHAN_SEARCH_DELAY_MS);
  await expect.poll(() => listFiles(alice)).toEqual([storage.getBlobPath(id)]);
});
