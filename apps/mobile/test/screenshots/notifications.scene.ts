import { expect, test } from '../support/browser';
import { createUnaskedPhone, getNotifications, lockPhone } from '../support/browser/notifications';
import { getRow, openSettings } from '../support/browser/settings';

test('permission', async ({ createPhone }) => {
  const alice = await createUnaskedPhone(createPhone);
  await expect(alice.getButton('notifications.prompt.allow')).toBeVisible();
  await alice.capture('prompt');

  await alice.getButton('common.notNow').click();
  await openSettings(alice);
  await alice.capture('settings-banner');

  await getRow(alice, 'notifications.fullScreenCalls.title').scrollIntoViewIfNeeded();
  await alice.capture('android-rows');
});

test('locked phone', async ({ couple: { alice, bob } }) => {
  await lockPhone(alice);
  await bob.sendText('Dinner at eight?');
  await expect(getNotifications(alice)).toBeVisible();
  await alice.capture('lock-screen');
});
