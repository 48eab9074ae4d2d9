import { MINUTE_MS } from '../../src/utils/time';
import { expect, test } from '../support/browser';
import { startTrial } from '../support/browser/billing';
import { placeCall } from '../support/browser/calls';
import {
  getMessage,
  markVerified,
  openMessageSheet,
  sendFromComposer,
} from '../support/browser/chat';
import { renderPhoto, sendFromLibrary, waitForTransfers } from '../support/browser/media';
import { openSettings } from '../support/browser/settings';
import { sendVoiceNote, simulateSpeech } from './voice-notes';

test('the screens in the README', async ({ createPhone, advanceClocks }) => {
  const phones = await Promise.all([createPhone('Sam'), createPhone('Robin')]);
  const [sam, robin] = phones;
  await expect(sam.getButton('onboarding.welcome.continue')).toBeVisible();
  await sam.capture('welcome');

  await sam.pairWith(robin);
  await Promise.all([
    ...phones.map(markVerified),
    ...phones.map(startTrial),
    simulateSpeech(robin),
  ]);
  await sendFromLibrary(robin, [await renderPhoto(robin, 'sunset')], 'Wish you were here');
  await waitForTransfers(sam, 1);
  await openMessageSheet(sam, 'Wish you were here');
  await sam.page.getByRole('checkbox', { name: '❤️' }).click();
  await advanceClocks(2 * MINUTE_MS);
  await sam.sendText('Oh, that light. Save me a spot on those rocks');
  await sendVoiceNote(robin, 13);
  await waitForTransfers(sam, 2);
  await advanceClocks(3 * MINUTE_MS);
  await robin.sendText('Train gets in at 7 on Friday');
  await openMessageSheet(sam, 'Train gets in');
  await sam.getButton('chat.actions.reply').click();
  await sendFromComposer(sam, 'I’ll be on the platform');
  await expect(getMessage(sam, 'platform').getByTestId('tick-read')).toBeVisible();
  await sam.capture('chat');
  await robin.capture('partner-chat');

  await openSettings(sam, 'safety.title');
  await sam.capture('safety-code');
  await sam.getButton('common.back').click();
  await sam.getButton('common.back').click();

  await placeCall(sam, 'voice');
  await robin.getButton('calls.answer').click();
  await expect(sam.getText('calls.encryptedConnected')).toBeVisible();
  await advanceClocks(42 * MINUTE_MS);
  await sam.capture('call');
});
