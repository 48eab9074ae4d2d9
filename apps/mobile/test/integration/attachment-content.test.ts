import { randomBytes } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { basename, dirname } from 'node:path';
import { CHUNK_LENGTH } from '@twonook/crypto';
import { expect, vi } from 'vitest';
import { MAX_FILE_SIZE } from '../../src/attachments/limits';
import { test } from '../support';
import { RENDERED_JPEG } from '../support/fakes/fake-media';
import { NodeFileTransfers } from '../support/fakes/node-file-transfers';
import {
  listFiles,
  readAttachment,
  sendFile,
  sendMedia,
  waitForAttachment,
} from '../support/media/attachment-actions';
import { addLocation, createPicture, createVideo } from '../support/media/media-tools';

const ENCRYPTED_CHUNK_LENGTH = CHUNK_LENGTH + 16;

test.for([0, 1, CHUNK_LENGTH, CHUNK_LENGTH + 1, MAX_FILE_SIZE])(
  'a file of %i bytes arrives byte for byte',
  async (size, { couple: { alice, bob } }) => {
    const content = randomBytes(size);
    const id = await sendFile(alice, content);
    expect((await readAttachment(bob, id)).equals(content)).toBe(true);
  },
);

test('a larger file is refused before it is copied', async ({ couple: { alice } }) => {
  const picked = {
    name: 'film.mkv',
    mimeType: 'video/x-matroska',
    size: MAX_FILE_SIZE + 1,
    copyToTemporaryFile: vi.fn(),
  };
  await expect(alice.chat.attachments.sender.sendDocument(picked)).rejects.toMatchObject({
    code: 'file_too_large',
  });
  expect(picked.copyToTemporaryFile).not.toHaveBeenCalled();
});

test('files of nearby sizes give blobs of one length', async ({
  couple: { alice, bob },
  server,
}) => {
  for (const size of [1_000_000, 1_004_321, 1_015_000]) {
    await waitForAttachment(bob, await sendFile(alice, randomBytes(size)));
  }
  const { blobs } = await server.fetchStoredData(alice.pairId);
  expect(blobs.map((blob) => blob.size)).toEqual([1_015_872, 1_015_872, 1_015_872]);
});

test('a file stays encrypted on both phones', async ({ couple: { alice, bob } }) => {
  await waitForAttachment(bob, await sendFile(alice, 'the surprise is on Saturday'));
  const contents = [alice, bob].flatMap(listFiles).map((path) => readFileSync(path));
  expect(contents.map((content) => content.includes('surprise'))).toEqual([false, false]);
});

test.for([
  {
    name: `${'Договор аренды '.repeat(8)}.pdf`,
    expectedName: `${'Договор аренды '.repeat(8)}.pdf`,
  },
  { name: '../../documents/account.db', expectedName: '.._.._documents_account.db' },
])(
  'the file $name is decrypted inside the cache',
  async ({ name, expectedName }, { couple: { alice, bob } }) => {
    const message = await waitForAttachment(bob, await sendFile(alice, 'content', name));
    const path = await bob.chat.attachments.storage.copies.acquireCopy(message).path;
    expect(basename(path)).toBe(expectedName);
    expect(dirname(dirname(path))).toBe(bob.device.media.files.temporaryDirectory);
  },
);

test.for([
  { damage: 'truncated', applyDamage: (blob: Buffer) => blob.subarray(0, ENCRYPTED_CHUNK_LENGTH) },
  {
    damage: 'changed',
    applyDamage: (blob: Buffer) => blob.fill(0, blob.length - 40, blob.length - 20),
  },
  {
    damage: 'reordered',
    applyDamage: (blob: Buffer) =>
      Buffer.concat([
        blob.subarray(ENCRYPTED_CHUNK_LENGTH),
        blob.subarray(0, ENCRYPTED_CHUNK_LENGTH),
      ]),
  },
])('a $damage blob is never stored', async ({ applyDamage }, { couple: { alice, bob } }) => {
  vi.spyOn(bob.device.media.fileTransfers, 'downloadFile').mockImplementationOnce(
    async (request) => {
      const response = await new NodeFileTransfers().downloadFile(request);
      writeFileSync(request.path, applyDamage(readFileSync(request.path)));
      return response;
    },
  );
  const id = await sendFile(alice, randomBytes(3 * CHUNK_LENGTH));

  await waitForAttachment(bob, id, 'downloadFailed');
  expect(bob.chat.attachments.transfers.store.getState()[id]?.error).toMatchObject({
    code: 'blob_corrupted',
  });
  expect(listFiles(bob)).toEqual([]);
});

test('a photo whose location cannot be cut out is converted', async ({
  couple: { alice, bob },
}) => {
  const id = await sendMedia(alice, 'image', addLocation(createPicture('tiff')));
  expect(String(await readAttachment(bob, id))).toBe(RENDERED_JPEG);
});

test('a video whose location cannot be cut out is refused', async ({ couple: { alice } }) => {
  await expect(sendMedia(alice, 'video', createVideo('mkv'))).rejects.toMatchObject({
    code: 'media_unsupported',
  });
});
