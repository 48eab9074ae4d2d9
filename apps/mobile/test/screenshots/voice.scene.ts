import { expect, test } from '../support/browser';
import { markVerified } from '../support/browser/chat';
import { holdMicrophone } from '../support/browser/media';
import { sendVoiceNote, simulateSpeech } from './voice-notes';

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
