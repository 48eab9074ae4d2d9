import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { expect, onTestFinished, vi } from 'vitest';
import { IDLE_TIMEOUT_MS } from '../../src/attachments/blob-client';
import type { FileTransfers, TransferRequest } from '../../src/platform/media';
import { DAY_MS } from '../../src/utils/time';
import { test } from '../support';
import { NodeFileTransfers } from '../support/fakes/node-file-transfers';
import {
  listFiles,
  readAttachment,
  sendFile,
  sendMedia,
  waitForAttachment,
} from '../support/media/attachment-actions';
import { createPicture } from '../support/media/media-tools';
import type { TestClient } from '../support/test-client';
import { TestEnvironment } from '../support/test-environment';
import { TestServer } from '../support/test-server';

/** Makes the next transfer hang until it is aborted. Resolves to its request once it starts. */
function stallNextTransfer(client: TestClient, method: keyof FileTransfers) {
  return new Promise<TransferRequest>((resolve) => {
    vi.spyOn(client.device.media.fileTransfers, method).mockImplementationOnce(async (request) => {
      resolve(request);
      await once(request.signal, 'abort');
      throw new Error('aborted');
    });
  });
}

function getActivity(client: TestClient, id: string) {
  return client.chat.attachments.transfers.store.getState()[id];
}

test('a stalled upload blocks neither text nor a photo', async ({ couple: { alice, bob } }) => {
  const stalled = stallNextTransfer(alice, 'uploadFile');
  await sendFile(alice, 'content');
  await stalled;

  await bob.waitForMessage({ id: await alice.chat.messages.sendText('On its way') });
  await waitForAttachment(bob, await sendMedia(alice, 'image', createPicture()));
  expect(bob.getMessages().map(({ type }) => type)).toEqual(['text', 'image']);
});

test('a stalled upload starts again after the idle timeout', async ({ couple: { alice, bob } }) => {
  const stalled = stallNextTransfer(alice, 'uploadFile');
  const id = await sendFile(alice, 'content');
  await stalled;
  alice.device.clock.advance(IDLE_TIMEOUT_MS);
  expect(String(await readAttachment(bob, id))).toBe('content');
});

test('a transfer reports its progress', async ({ couple: { alice, bob } }) => {
  const stalled = stallNextTransfer(bob, 'downloadFile');
  const id = await sendFile(alice, 'content');
  (await stalled).onProgress(2056);
  expect(getActivity(bob, id)?.percent).toBe(50);
});

test('a file and a text composed offline keep their order', async ({ couple: { alice, bob } }) => {
  alice.setOffline(true);
  const fileId = await sendFile(alice, randomBytes(2_000_000));
  const textId = await alice.chat.messages.sendText('Can you sign it?');
  alice.setOffline(false);

  await bob.waitForMessage({ id: textId });
  expect(bob.getMessages().map(({ id }) => id)).toEqual([fileId, textId]);
});

test('an upload continues after a restart', async ({ couple: { alice, bob } }) => {
  const stalled = stallNextTransfer(alice, 'uploadFile');
  const id = await sendFile(alice, 'content');
  await stalled;
  await alice.relaunch();
  expect(String(await readAttachment(bob, id))).toBe('content');
});

test('an upload in the background continues when the network returns', async ({
  couple: { alice, bob },
}) => {
  const stalled = stallNextTransfer(alice, 'uploadFile');
  const id = await sendFile(alice, 'content');
  await stalled;
  await alice.chat.delivery.syncNow();
  alice.setAppStatus('background');
  alice.setOffline(true);
  await expect.poll(() => getActivity(alice, id)?.percent).toBeUndefined();

  alice.setOffline(false);
  expect(String(await readAttachment(bob, id))).toBe('content');
});

test('the socket closes in the background after the last upload', async ({ couple: { alice } }) => {
  alice.setAppStatus('background');
  await waitForAttachment(alice, await sendFile(alice, 'content'));
  await expect.poll(() => alice.session.socket.isConnected).toBe(false);
});

test('a rate limit delays a download and does not fail it', async ({ couple: { alice, bob } }) => {
  const body = JSON.stringify({ code: 'rate_limited', detail: '', retryAfterSec: 1 });
  vi.spyOn(bob.device.media.fileTransfers, 'downloadFile')
    .mockResolvedValueOnce({ status: 429, body })
    .mockResolvedValueOnce({ status: 429, body })
    .mockResolvedValueOnce({ status: 429, body });
  expect(String(await readAttachment(bob, await sendFile(alice, 'content')))).toBe('content');
});

test('an upload whose response was lost is stored once', async ({
  couple: { alice, bob },
  server,
}) => {
  vi.spyOn(alice.device.media.fileTransfers, 'uploadFile').mockImplementationOnce(
    async (request) => {
      await new NodeFileTransfers().uploadFile(request);
      throw new Error('connection reset');
    },
  );
  await waitForAttachment(bob, await sendFile(alice, randomBytes(5_000_000)));
  expect((await server.fetchStoredData(alice.pairId)).blobs).toHaveLength(1);
});

test('a failed upload can be retried after a restart', async ({ couple: { alice, bob } }) => {
  const upload = vi
    .spyOn(alice.device.media.fileTransfers, 'uploadFile')
    .mockResolvedValue({ status: 502, body: '<h1>Bad gateway</h1>' });
  const id = await sendFile(alice, 'content');
  await alice.waitForMessage({ id, state: 'failed' });
  upload.mockRestore();

  await alice.relaunch();
  await alice.waitForMessage({ id, state: 'failed' });
  await alice.chat.messages.retryMessage(id);
  expect(String(await readAttachment(bob, id))).toBe('content');
});

test('a cancelled upload stops and can be sent later', async ({ couple: { alice, bob } }) => {
  const stalled = stallNextTransfer(alice, 'uploadFile');
  const id = await sendFile(alice, 'content');
  const { signal } = await stalled;
  await alice.chat.attachments.transfers.cancelUpload(id);
  await expect.poll(() => signal.aborted).toBe(true);

  await alice.chat.messages.retryMessage(id);
  expect(String(await readAttachment(bob, id))).toBe('content');
});

test('a cancelled download stays cancelled after a restart', async ({ couple: { alice, bob } }) => {
  const stalled = stallNextTransfer(bob, 'downloadFile');
  const id = await sendFile(alice, 'first');
  await stalled;
  await bob.chat.attachments.transfers.cancelDownload(id);

  await bob.relaunch();
  await waitForAttachment(bob, await sendFile(alice, 'second'));
  expect((await bob.waitForMessage({ id })).attachment?.transferState).toBe('downloadCancelled');
});

test('without Wi-Fi, a photo downloads by itself and a file on request', async ({
  couple: { alice, bob },
}) => {
  bob.device.network.setState({ isWifi: false });
  const fileId = await sendFile(alice, 'content');
  await bob.waitForMessage({ id: fileId });
  await waitForAttachment(bob, await sendMedia(alice, 'image', createPicture()));
  expect(listFiles(bob)).toHaveLength(1);

  await bob.chat.attachments.transfers.requestDownload(fileId);
  expect(String(await readAttachment(bob, fileId))).toBe('content');
});

test('a waiting file downloads when Wi-Fi returns', async ({ couple: { alice, bob } }) => {
  bob.device.network.setState({ isWifi: false });
  const id = await sendFile(alice, 'content');
  await bob.waitForMessage({ id });
  bob.device.network.setState({ isWifi: true });
  expect(String(await readAttachment(bob, id))).toBe('content');
});

test('a blob that the server has deleted is unavailable', async ({
  couple: { alice, bob },
  environment,
}) => {
  bob.device.network.setState({ isWifi: false });
  const id = await sendFile(alice, 'content');
  await alice.waitForMessage({ id, state: 'delivered' });
  await environment.advanceClocks(31 * DAY_MS);

  await bob.chat.attachments.transfers.requestDownload(id);
  await expect.poll(() => bob.getMessages()[0]?.attachment?.transferState).toBe('unavailable');
});

test('a disk that fills up during encryption leaves no message and no file', async ({
  couple: { alice },
}) => {
  const { files } = alice.device.media;
  const appendBytes = files.appendBytes.bind(files);
  vi.spyOn(files, 'appendBytes').mockImplementationOnce(async (path, bytes) => {
    await appendBytes(path, bytes);
    files.freeSpace = 0;
  });
  await expect(sendFile(alice, randomBytes(1_000_000))).rejects.toMatchObject({
    code: 'disk_full',
  });
  expect([...alice.getMessages(), ...listFiles(alice)]).toEqual([]);
});

test('a download onto a full disk succeeds once there is space', async ({
  couple: { alice, bob },
}) => {
  bob.device.media.files.freeSpace = 0;
  const id = await sendFile(alice, 'content');
  await waitForAttachment(bob, id, 'downloadFailed');
  expect(getActivity(bob, id)?.error).toMatchObject({ code: 'disk_full' });

  bob.device.media.files.freeSpace = Infinity;
  await bob.chat.attachments.transfers.requestDownload(id);
  expect(String(await readAttachment(bob, id))).toBe('content');
});

test('an upload beyond the pair’s quota fails with that reason', async () => {
  const environment = new TestEnvironment(await TestServer.create({ BLOB_QUOTA_BYTES: '1000000' }));
  onTestFinished(async () => {
    environment.killClients();
    await environment.server.destroy();
  });
  const { alice } = await environment.createCouple();

  const id = await sendFile(alice, randomBytes(5_000_000));
  await alice.waitForMessage({ id, state: 'failed' });
  expect(getActivity(alice, id)?.error).toMatchObject({ code: 'quota_exceeded' });
});
