import { SECOND_MS } from '../../src/utils/time';
import { expect, type TestPhone } from '../support/browser';
import { holdMicrophone } from '../support/browser/media';

/** Chromium's synthetic microphone only beeps, so the levels are replaced by those of speech. */
export async function simulateSpeech(phone: TestPhone) {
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

export async function sendVoiceNote(phone: TestPhone, durationSec: number) {
  await holdMicrophone(phone);
  await phone.advanceClock(durationSec * SECOND_MS);
  await phone.page.mouse.up();
  await expect(phone.getButton('voice.record')).toBeVisible();
}
