import { DAY_MS } from '../../src/utils/time';
import { expect, test, type TestPhone } from '../support/browser';
import { markVerified } from '../support/browser/chat';
import {
  chooseFiles,
  openAlbum,
  type PictureName,
  renderPhoto,
  renderVideo,
  sendFiles,
  sendFromLibrary,
  waitForTransfers,
} from '../support/browser/media';
import { SAMPLE_PICTURES } from '../support/media/sample-pictures';

function createDocument(name: string, size: number) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.alloc(size) };
}

function renderPhotos(phone: TestPhone, ...names: PictureName[]) {
  return Promise.all(names.map((name) => renderPhoto(phone, name)));
}

test('sending and viewing', async ({ couple: { alice, bob } }) => {
  await markVerified(alice);
  await sendFromLibrary(bob, await renderPhotos(bob, 'sunset'), 'Wish you were here');
  await sendFiles(bob, [createDocument('lease-2027.pdf', 1_200_000)]);
  await waitForTransfers(alice, 2);
  await sendFromLibrary(alice, [await renderVideo(alice, 'balloons')]);
  await sendFiles(alice, [createDocument('Packing list for the long weekend.xlsx', 48_000)]);
  await waitForTransfers(alice, 4);
  await alice.capture('bubbles');

  await alice.getButton('media.photo').click();
  await expect(alice.getButton('media.share')).toBeVisible();
  await alice.capture('viewer-photo');
  await alice.getButton('common.close').click();
  await alice.getButton('media.video').click();
  await alice.getByRole('slider', 'media.position').click();
  await alice.capture('viewer-video');
  await alice.getButton('common.close').click();

  await alice.getButton('media.attach').click();
  await alice.capture('attach-sheet');

  await chooseFiles(bob, 'library', [
    ...(await renderPhotos(bob, 'mountains', 'night', 'dunes')),
    await renderVideo(bob, 'sailboat'),
  ]);
  await bob.getField('media.caption').fill('The view from the cabin');
  await bob.capture('preview');
  await bob.page.evaluate(() => (window.phone.platform.files.freeSpace = 0));
  await bob.getButton('media.send').click();
  await expect(bob.getText('media.errors.diskFull')).toBeVisible();
  await bob.capture('preview-disk-full');
});

test('transfer states', async ({ couple: { alice, bob } }) => {
  await Promise.all([
    markVerified(alice),
    markVerified(bob),
    bob.setDeviceState({ isWifi: false }),
  ]);
  await bob.page.evaluate(() => (window.phone.platform.files.freeSpace = 0));
  await sendFromLibrary(alice, [
    await renderVideo(alice, 'sailboat'),
    await renderPhoto(alice, 'dunes'),
  ]);
  await chooseFiles(alice, 'files', [createDocument('Tickets.pdf', 320_000)]);
  await alice.capture('file-sheet');
  await alice.getButton('media.send').click();
  await expect(bob.getText('media.errors.diskFull')).toBeVisible();
  await expect(bob.page.getByText('Tickets.pdf')).toBeVisible();
  await bob.capture('downloads');

  await alice.page.evaluate(() => {
    const { fileTransfers, files } = window.phone.platform;
    fileTransfers.uploadFile = async ({ path, signal, onProgress }) => {
      onProgress((await files.getFileSize(path)) * 0.62);
      return new Promise((_, reject) => signal.addEventListener('abort', reject));
    };
  });
  await sendFromLibrary(alice, await renderPhotos(alice, 'sunset', 'night'));
  await alice.getButton('media.cancelUpload').first().click();
  await sendFiles(alice, [createDocument('Floor plan.pdf', 2_400_000)]);
  await expect(alice.page.getByText('Floor plan.pdf')).toBeVisible();
  await alice.capture('uploads');
});

test('camera', async ({ couple: { alice } }) => {
  const showPicture = (url: string) =>
    alice.page.evaluate((pictureUrl) => window.phone.platform.camera.showPicture(pictureUrl), url);
  await showPicture('data:image/png,');
  await alice.getButton('media.camera').click();
  await expect(alice.getText('media.errors.cameraBusy')).toBeVisible();
  await alice.capture('camera-unavailable');

  await showPicture(SAMPLE_PICTURES.mountains.url);
  await alice.getButton('common.retry').click();
  await expect(alice.getButton('media.takePhoto')).toBeEnabled();
  await alice.capture('camera');
  await alice.getByRole('tab', 'media.video').click();
  await alice.getByRole('switch', 'media.flash').click();
  await alice.getButton('media.startRecording').click();
  await alice.capture('camera-recording');
  await alice.getButton('media.stopRecording').click();
  await expect(alice.getButton('media.retake')).toBeVisible();
  await alice.capture('camera-retake');
});

test('album', async ({ couple: { alice, bob }, advanceClocks }) => {
  await openAlbum(alice);
  await expect(alice.getText('media.album.emptyMedia')).toBeVisible();
  await alice.capture('album-empty');

  await sendFromLibrary(bob, await renderPhotos(bob, 'dunes', 'night', 'balloons', 'mountains'));
  await bob.sendText('This one? https://example.com/cabins/lakeside-with-sauna');
  await waitForTransfers(alice, 4);
  await advanceClocks(32 * DAY_MS);
  await sendFromLibrary(bob, [
    await renderVideo(bob, 'balloons'),
    ...(await renderPhotos(bob, 'night', 'sailboat', 'mountains', 'sunset')),
  ]);
  await sendFiles(bob, [
    createDocument('lease-2027.pdf', 1_200_000),
    createDocument('Packing list for the long weekend.xlsx', 48_000),
  ]);
  await bob.sendText('Tonight: example.org/recipes/ramen');
  await waitForTransfers(alice, 11);
  await alice.capture('album');
  await alice.getByRole('tab', 'media.files').click();
  await alice.capture('album-files');
  await alice.getByRole('tab', 'media.album.links').click();
  await expect(alice.page.getByRole('link')).toHaveCount(2);
  await alice.capture('album-links');
});
