import { randomBytes } from 'node:crypto';
import { truncateSync, writeFileSync } from 'node:fs';
import { MAX_FILE_SIZE } from '../../src/attachments/limits';
import { expect, test } from '../support/browser';
import {
  chooseFiles,
  exportFile,
  renderPhoto,
  sendFiles,
  sendFromLibrary,
  waitForTransfers,
} from '../support/browser/media';
import {
  addLocation,
  createPicture,
  createVideo,
  listLocationTags,
  probeVideo,
  readTags,
} from '../support/media/media-tools';

const REPORT = {
  name: 'report.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.concat([Buffer.from('%PDF-1.7 report.pdf'), randomBytes(123_437)]),
};

test('acceptance 4: the server learns neither the name nor the size of a file', async ({
  couple: { alice, bob },
  server,
}) => {
  await sendFiles(alice, [REPORT]);
  await waitForTransfers(bob, 1);

  const { pairId, token } = await bob.page.evaluate(() => ({
    pairId: window.phone.chat.conversation.store.getState().pairId,
    token: window.phone.session.account.credentials.token,
  }));
  const { envelopes, blobs } = await server.fetchStoredData(pairId);
  const { data: blob } = await server.http.get(`/blobs/${blobs[0].key}`, {
    headers: { Authorization: `Bearer ${token}` },
    responseType: 'arraybuffer',
  });
  const storedBytes = Buffer.concat([
    blob,
    Buffer.from(JSON.stringify({ envelopes, blobs })),
    ...envelopes.map(({ ciphertext }) => Buffer.from(ciphertext, 'base64')),
  ]);
  expect(storedBytes.toString('latin1')).not.toMatch(
    /report\.pdf|application\/pdf|%PDF-1|\b123456\b/,
  );
  // Every file from 122,881 to 124,928 bytes gives this length.
  expect(blob).toHaveLength(124_944);

  const opened = await exportFile(bob, bob.page.getByRole('button', { name: /^report\.pdf/ }));
  expect(opened.name).toBe('report.pdf');
  expect(opened.content.equals(REPORT.buffer)).toBe(true);
});

test('without Wi-Fi, a file downloads on a tap and is read when opened', async ({
  couple: { alice, bob },
}) => {
  await bob.setDeviceState({ isWifi: false });
  await sendFiles(alice, [REPORT]);
  const file = bob.page.getByRole('button', { name: /^report\.pdf/ });
  await expect(file).toHaveAccessibleName(new RegExp(`${bob.t('media.download')}$`));

  await file.click();
  await waitForTransfers(bob, 1);
  await expect(alice.page.getByTestId('tick-delivered')).toBeVisible();
  await exportFile(bob, file);
  await expect(alice.page.getByTestId('tick-read')).toBeVisible();
});

test('a file over the limit is refused with the limit', async ({ couple: { alice } }, testInfo) => {
  const path = testInfo.outputPath('film.mkv');
  writeFileSync(path, '');
  truncateSync(path, MAX_FILE_SIZE + 1);
  await chooseFiles(alice, 'files', path);

  const size = alice.t('format.megabytes', { size: 100 });
  await expect(alice.getText('media.errors.tooLarge', { size })).toBeVisible();
  await expect(alice.page.getByTestId('message')).toHaveCount(0);
});

test('a library photo arrives upright and without its location', async ({
  couple: { alice, bob },
}) => {
  const buffer = addLocation(createPicture(), ['-Orientation#=6']);
  await sendFromLibrary(alice, [{ name: 'IMG_1.jpg', mimeType: 'image/jpeg', buffer }]);
  await waitForTransfers(bob, 1);
  expect(await bob.getButton('media.photo').boundingBox()).toMatchObject({
    width: 240,
    height: 320,
  });

  await bob.getButton('media.photo').click();
  const { name, content } = await exportFile(bob, bob.getButton('common.save'));
  expect(name).toMatch(/\.jpg$/);
  expect(listLocationTags(content)).toEqual([]);
  expect(readTags(content).Orientation).toBe(6);
});

test('a library video arrives upright and without its location', async ({
  couple: { alice, bob },
}) => {
  const buffer = addLocation(createVideo(), ['-Rotation=90']);
  await sendFromLibrary(alice, [{ name: 'VID_1.mp4', mimeType: 'video/mp4', buffer }]);
  await waitForTransfers(bob, 1);
  expect(await bob.getButton('media.video').boundingBox()).toMatchObject({
    width: 240,
    height: 320,
  });

  await bob.getButton('media.video').click();
  const { content } = await exportFile(bob, bob.getButton('media.share'));
  expect(listLocationTags(content)).toEqual([]);
  expect(probeVideo(content)).toContain('rotation=-90');
});

test('the preview sends the photos that remain, with one caption', async ({
  couple: { alice, bob },
}) => {
  const photos = await Promise.all(
    (['sunset', 'night', 'dunes'] as const).map((name) => renderPhoto(alice, name)),
  );
  await chooseFiles(alice, 'library', photos);
  await alice.getButton('media.remove').click();
  await alice.getField('media.caption').fill('Our weekend');
  await alice.getButton('media.send').click();

  await expect(bob.page.getByText('Our weekend')).toHaveCount(1);
  await expect(bob.getButton('media.photo')).toHaveCount(2);
});

test('a full disk keeps the photo and its caption for another try', async ({
  couple: { alice, bob },
}) => {
  await chooseFiles(alice, 'library', [await renderPhoto(alice, 'sunset')]);
  await alice.getField('media.caption').fill('Wish you were here');
  await alice.page.evaluate(() => (window.phone.platform.files.freeSpace = 0));
  await alice.getButton('media.send').click();
  await expect(alice.getText('media.errors.diskFull')).toBeVisible();

  await alice.page.evaluate(() => (window.phone.platform.files.freeSpace = Infinity));
  await alice.getButton('media.send').click();
  await expect(bob.page.getByText('Wish you were here')).toBeVisible();
});

test('a cancelled photo can be sent after a restart', async ({ couple: { alice, bob } }) => {
  await alice.setOffline(true);
  await sendFromLibrary(alice, [await renderPhoto(alice, 'sunset')]);
  await alice.getButton('media.cancelUpload').click();
  await expect(alice.getText('chat.notSent')).toBeVisible();

  await alice.setOffline(false);
  await alice.launch();
  await alice.getButton('common.retry').click();
  await expect(bob.page.getByTestId('full-image')).toBeVisible();
});
