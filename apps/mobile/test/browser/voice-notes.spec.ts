import { expect, test, type TestPhone } from '../support/browser';
import { startTrial } from '../support/browser/billing';
import { placeCall } from '../support/browser/calls';
import { holdMicrophone, waitForRecordedSecond } from '../support/browser/media';

async function startHandsFree(phone: TestPhone) {
  await phone.getButton('voice.record').click();
  await waitForRecordedSecond(phone);
}

test('a held recording is sent on release and read when played', async ({
  couple: { alice, bob },
}) => {
  await holdMicrophone(alice);
  await alice.page.mouse.up();
  await expect(bob.getButton('voice.play')).toBeVisible();
  await expect(alice.page.getByTestId('tick-delivered')).toBeVisible();

  await bob.getButton('voice.play').click();
  await expect(alice.page.getByTestId('tick-read')).toBeVisible();
  await expect(alice.getButton('voice.record')).toBeVisible();
});

test('sliding sideways cancels a recording', async ({ couple: { alice } }) => {
  const { x, y } = await holdMicrophone(alice);
  await alice.page.mouse.move(x - 160, y, { steps: 8 });
  await alice.page.mouse.up();

  await expect(alice.getButton('voice.record')).toBeVisible();
  expect(await alice.page.evaluate(() => window.phone.platform.files.listPaths())).toEqual([]);
});

test('sliding up locks a recording', async ({ couple: { alice, bob } }) => {
  const { x, y } = await holdMicrophone(alice);
  await alice.page.mouse.move(x, y - 100, { steps: 8 });
  await alice.page.mouse.up();

  await expect(alice.getButton('media.stopRecording')).toBeEnabled();
  await alice.getButton('voice.send').click();
  await expect(bob.getButton('voice.play')).toBeVisible();
});

test('a voice note can be sought and sped up', async ({ couple: { alice, bob } }) => {
  await startHandsFree(alice);
  await alice.getButton('voice.send').click();
  await expect(bob.getButton('voice.play')).toBeVisible();

  const slider = bob.getByRole('slider', 'media.position');
  await slider.click();
  await expect(slider).toHaveAttribute('aria-valuenow', /^(49|50|51)$/);
  await bob.getButton('voice.speed', { speed: '1×' }).click();
  await expect(bob.getButton('voice.speed', { speed: '1.5×' })).toBeVisible();
});

test('an incoming call does not lose a recording', async ({ couple: { alice, bob } }) => {
  await startTrial(bob);
  await startHandsFree(alice);
  await placeCall(bob, 'voice');
  await alice.getButton('calls.decline').click();

  await expect(alice.getButton('media.play')).toBeVisible();
  await alice.getButton('voice.send').click();
  await expect(alice.page.getByTestId('tick-delivered')).toBeVisible();
});

test('a denied microphone is explained', async ({ couple: { alice } }) => {
  await alice.setPermission('microphone', 'blocked');
  await alice.getButton('voice.record').click();
  await expect(alice.getText('permissions.microphone.body')).toBeVisible();
});
