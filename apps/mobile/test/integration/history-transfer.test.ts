import { appendFileSync } from 'node:fs';
import { describe, expect, vi } from 'vitest';
import { hasContent } from '../../src/messaging/message-rules';
import { enqueuePayload } from '../../src/messaging/sending/outbox';
import { DAY_MS } from '../../src/utils/time';
import { test, waitForState } from '../support';
import { readAttachment, sendFile, waitForAttachment } from '../support/media/attachment-actions';
import {
  acceptNewKey,
  deliverAndReadText,
  deliverText,
  getRecord,
  reinstallAndSignIn,
  waitUntilSettled,
} from '../support/messaging-steps';

function waitForImport(client, predicate) {
  return waitForState(client.chat.conversation.store, ({ historyImport }) =>
    predicate(historyImport),
  );
}

function waitForCompletion(client) {
  return waitForImport(client, (transfer) => transfer.reason === 'completed');
}

async function replaceBobsPhone({ alice, bob }) {
  await waitUntilSettled(alice, bob);
  await reinstallAndSignIn(bob);
  await acceptNewKey(alice, bob);
}

async function requestHistory({ alice, bob }) {
  await bob.chat.history.requestHistory();
  await waitForState(
    alice.chat.conversation.store,
    ({ historyExport }) => historyExport?.status === 'requested',
  );
}

async function startTransfer(couple, includesFiles = true) {
  const { alice } = couple;
  await requestHistory(couple);
  await alice.chat.verification.markVerified(getRecord(alice).partnerKey);
  await alice.chat.history.approveRequest({ includesFiles });
}

async function restoreHistory(couple, includesFiles) {
  await startTransfer(couple, includesFiles);
  await waitForCompletion(couple.bob);
  await waitUntilSettled(couple.alice, couple.bob);
}

/** Leaves the first batch uploaded and not imported. Returns the id of its one message. */
async function startTransferOnFullDisk(couple) {
  const id = await deliverText(couple.alice, 'hello');
  await replaceBobsPhone(couple);
  couple.bob.device.media.files.freeSpace = 0;
  await startTransfer(couple);
  await waitForState(couple.bob.chat.history.importer.store, ({ error }) => error);
  couple.bob.device.media.files.freeSpace = Infinity;
  return id;
}

test('a new phone of a paired account is offered the history', async ({ couple }) => {
  await replaceBobsPhone(couple);
  expect(getRecord(couple.bob).historyImport).toEqual({ status: 'offered' });
});

test('a new pair is offered no history', ({ couple: { alice, bob } }) => {
  expect([getRecord(alice).historyImport, getRecord(bob).historyImport]).toEqual([null, null]);
});

describe('a restored history', () => {
  test('equals what the old phone showed', async ({ couple }) => {
    const { alice, bob } = couple;
    const id = await deliverAndReadText(alice, bob, 'dinner at seven?');
    await bob.chat.messages.setReaction(id, '❤️');
    await bob.chat.messages.sendText('make it eight', id);
    await alice.chat.messages.editMessage(id, 'dinner at eight?');
    await waitUntilSettled(alice, bob);
    const expectedMessages = bob.getMessages();
    await replaceBobsPhone(couple);

    await restoreHistory(couple);

    expect(bob.getMessages()).toEqual(expectedMessages);
  });

  test('has no timed or removed message', async ({ couple }) => {
    const { alice, bob } = couple;
    await alice.chat.messages.unsendMessage(await deliverText(alice, 'removed'));
    await alice.chat.messages.setTimer(604_800);
    await deliverText(alice, 'timed');
    await replaceBobsPhone(couple);

    await restoreHistory(couple);

    expect(bob.getMessages()).toMatchObject([{ type: 'system', fromMe: false }]);
  });

  test('has the files, and leaves no blob on the server', async ({
    couple,
    environment,
    server,
  }) => {
    const id = await sendFile(couple.bob, 'our lease');
    await waitForAttachment(couple.alice, id);
    await environment.advanceClocks(31 * DAY_MS);
    await server.runCleanup();
    await replaceBobsPhone(couple);

    await restoreHistory(couple);

    expect(String(await readAttachment(couple.bob, id))).toBe('our lease');
    await expect.poll(() => server.fetchStoredData(couple.bob.pairId)).toMatchObject({ blobs: [] });
  });

  test('has no files when the partner leaves them out', async ({ couple }) => {
    await waitForAttachment(couple.alice, await sendFile(couple.bob, 'our lease'));
    await replaceBobsPhone(couple);

    await restoreHistory(couple, false);

    expect(couple.bob.getMessages()).toMatchObject([
      { attachment: { transferState: 'unavailable' } },
    ]);
  });

  test('duplicates nothing and brings back nothing deleted', async ({ couple }) => {
    const { alice, bob } = couple;
    await deliverText(alice, 'kept');
    await bob.chat.messages.deleteForMe(await deliverText(alice, 'deleted'));

    await restoreHistory(couple);
    await restoreHistory(couple);

    expect(bob.getTexts()).toEqual(['kept']);
  });

  test('has an edit that overtook its batch', async ({ couple }) => {
    const { alice, bob } = couple;
    await alice.chat.messages.editMessage(await startTransferOnFullDisk(couple), 'hello, you');
    await waitUntilSettled(alice, bob);

    bob.chat.history.importer.requestStep();

    await expect.poll(() => bob.getTexts()).toEqual(['hello, you']);
  });
});

describe('nothing is transferred', () => {
  test('to an unverified key', async ({ couple, server }) => {
    const { alice, bob } = couple;
    await deliverText(alice, 'hello');
    await replaceBobsPhone(couple);
    await requestHistory(couple);
    const { transferId } = getRecord(bob).historyImport;
    const pull = { id: transferId, sortKey: '~', fileMessageId: null, doneCount: 0, totalCount: 1 };

    await expect(alice.chat.history.approveRequest({ includesFiles: true })).rejects.toThrow(
      'verified',
    );
    await bob.chat.conversation.runTransaction((transaction) =>
      enqueuePayload(transaction, { type: 'historyPull', transferId, pull }),
    );
    await waitUntilSettled(alice, bob);

    expect(await server.fetchStoredData(alice.pairId)).toMatchObject({ blobs: [] });
    expect(bob.getTexts()).toEqual([]);
  });

  test('after the partner declines', async ({ couple }) => {
    await requestHistory(couple);

    await couple.alice.chat.history.closeTransfer('historyExport');

    await expect
      .poll(() => getRecord(couple.bob).historyImport)
      .toEqual({ status: 'ended', reason: 'declined' });
  });

  test('after a further key change', async ({ couple, server }) => {
    const { alice, bob } = couple;
    await startTransferOnFullDisk(couple);

    await replaceBobsPhone(couple);
    await waitUntilSettled(alice, bob);

    expect(getRecord(alice).historyExport).toEqual({ status: 'ended', reason: 'cancelled' });
    expect(bob.getMessages().filter(hasContent)).toEqual([]);
    await expect.poll(() => server.fetchStoredData(alice.pairId)).toMatchObject({ blobs: [] });
  });
});

describe('a transfer', () => {
  test('reports a full disk, and continues on retry', async ({ couple }) => {
    await startTransferOnFullDisk(couple);
    const { history } = couple.bob.chat;
    expect(history.importer.store.getState().error).toMatchObject({ code: 'disk_full' });

    await history.retryImport();

    await expect.poll(() => couple.bob.getTexts()).toEqual(['hello']);
  });

  test('reports a damaged batch, and continues on retry', async ({ couple }) => {
    const { alice, bob } = couple;
    await deliverText(alice, 'hello');
    await replaceBobsPhone(couple);
    const { blobs } = alice.chat.attachments;
    vi.spyOn(blobs, 'uploadBlob').mockImplementationOnce((blob, options) => {
      appendFileSync(blob.path, 'damage');
      return blobs.uploadBlob(blob, options);
    });
    await startTransfer(couple);
    const { importer } = bob.chat.history;
    await expect
      .poll(() => importer.store.getState().error)
      .toMatchObject({ code: 'blob_corrupted' });

    await bob.chat.history.retryImport();

    await expect.poll(() => bob.getTexts()).toEqual(['hello']);
  });

  test.for([0, 2])(
    'resumes when both apps start after %i days',
    async (days, { couple, environment }) => {
      const { alice, bob } = couple;
      await startTransferOnFullDisk(couple);
      alice.kill();
      bob.kill();
      await environment.advanceClocks(days * DAY_MS);

      await Promise.all([alice.launch(), bob.launch()]);

      await waitForCompletion(bob);
      await expect.poll(() => bob.getTexts()).toEqual(['hello']);
    },
  );
});
