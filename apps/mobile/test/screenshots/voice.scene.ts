import { SECOND_MS } from '../../src/utils/time';
import { expect, test, type TestPhone } from '../support/browser';
import { markVerified } from '../support/browser/chat';
import { holdMicrophone } from '../support/browser/media';

/** Chromium's synthetic microphone only beeps, so the levels are replaced by those of speech. */
async function simulateSpeech(phone: TestPhone) {
  await phone.page.evaluate(() => {
    const { audioRecorder } = window.phone.platform;
    const { startRecording } = audioRecorder;
    let index = 0;
    audioRecorder.startRecording = (onLevel) =>
      startRecording(() => {
        for (const end = index + 4; index < end; index++) {
          onLevel(-46 + 42 * Math.abs(Math.sin(index / 2.3) * Math.cos(index / 9)));
        }
      });
  });
}

async function sendVoiceNote(phone: TestPhone, durationSec: number) {
  await holdMicrophone(phone);
  await phone.advanceClock(durationSec * SECOND_MS);
  await phone.page.mouse.up();
  await expect(phone.getButton('voice.record')).toBeVisible();
}

test('voice notes', async ({ couple: { alice, bob } }) => {
  await Promise.all([markVerified(alice), simulateSpeech(alice), simulateSpeech(bob)]);
  await bob.sendText('How did it go?');
  await sendVoiceNote(alice, 13);
  await sendVoiceNote(bob, 7);
  await expect(alice.getButton('voice.play')).toHaveCount(2);

  const { x, y } = await holdMicrophone(alice);
  await alice.capture('holding');
  await alice.page.mouse.move(x, y - 100, { steps: 8 });
  await alice.page.mouse.up();
  await alice.capture('hands-free');
  await alice.getButton('media.stopRecording').click();
  await expect(alice.getButton('media.play')).toBeVisible();
  await alice.page.getByTestId('message').getByRole('slider').first().click();
  await alice.capture('draft');
  await alice.getButton('voice.discard').click();
  await alice.page.getByTestId('message').getByRole('slider').last().click();
  await alice.capture('paused');
});
