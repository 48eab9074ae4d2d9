import { MAX_VIDEO_DURATION_MS } from '../../src/attachments/limits';
import { expect, test, type TestPhone } from '../support/browser';
import { exportFile, waitForTransfers } from '../support/browser/media';
import { probeVideo } from '../support/media/media-tools';

async function startVideo(phone: TestPhone) {
  await phone.getButton('media.camera').click();
  await phone.getByRole('tab', 'media.video').click();
  await phone.getButton('media.startRecording').click();
  await expect(phone.page.getByRole('timer')).toHaveText(/2:(5[0-8]|[0-4])/);
}

function listFiles(phone: TestPhone) {
  return phone.page.evaluate(() => window.phone.platform.files.listPaths());
}

test('a retaken photo is sent with the caption typed before', async ({
  couple: { alice, bob },
}) => {
  await alice.getButton('media.camera').click();
  await alice.getButton('media.takePhoto').click();
  await alice.getField('media.caption').fill('Good morning');
  await alice.getButton('media.retake').click();
  await alice.getButton('media.switchCamera').click();
  await alice.getButton('media.takePhoto').click();
  await alice.getButton('media.send').click();

  await expect(bob.page.getByText('Good morning')).toBeVisible();
  await expect(bob.page.getByTestId('full-image')).toHaveCount(1);
});

test('the shutter is disabled until the other camera has opened', async ({ couple: { alice } }) => {
  await alice.getButton('media.camera').click();
  await expect(alice.getButton('media.takePhoto')).toBeEnabled();
  await alice.page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.withResolvers().promise;
  });

  await alice.getButton('media.switchCamera').click();

  await expect(alice.getButton('media.takePhoto')).toBeDisabled();
});

test('a video stops at three minutes and arrives playable', async ({
  couple: { alice, bob },
  advanceClocks,
}) => {
  await startVideo(alice);
  await advanceClocks(MAX_VIDEO_DURATION_MS);
  await alice.getButton('media.send').click();

  await waitForTransfers(bob, 1);
  await bob.getButton('media.video').click();
  const { content } = await exportFile(bob, bob.getButton('common.save'));
  expect(probeVideo(content)).toContain('codec_type=video');
  expect(probeVideo(content)).toContain('codec_type=audio');
});

test('leaving the app keeps the video recorded so far', async ({ couple: { alice } }) => {
  await startVideo(alice);
  await alice.setDeviceState({ appStatus: 'background' });
  await alice.setDeviceState({ appStatus: 'active' });
  await expect(alice.getButton('media.retake')).toBeVisible();
});

test('a capture is discarded only after a question, and leaves no file', async ({
  couple: { alice },
}) => {
  await alice.getButton('media.camera').click();
  await alice.getButton('media.takePhoto').click();
  await expect(alice.getButton('media.retake')).toBeVisible();
  await alice.getButton('common.close').click();
  expect(await listFiles(alice)).toHaveLength(1);

  await alice.getButton('media.discard').click();
  await expect.poll(() => listFiles(alice)).toEqual([]);
});

test('a denied camera is explained, with a link to the settings', async ({ couple: { alice } }) => {
  await alice.setPermission('camera', 'blocked');
  await alice.getButton('media.camera').click();
  await expect(alice.getText('permissions.camera.body')).toBeVisible();
  await alice.getButton('common.openSettings').click();
  expect(await alice.page.evaluate(() => window.phone.platform.permissions.openSettingsCount)).toBe(
    1,
  );
});

test('a denied microphone is explained before a video', async ({ couple: { alice } }) => {
  await alice.setPermission('microphone', 'blocked');
  await alice.getButton('media.camera').click();
  await alice.getByRole('tab', 'media.video').click();
  await expect(alice.getText('permissions.microphone.body')).toBeVisible();
});
