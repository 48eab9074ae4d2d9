import { expect, test, type TestPhone } from '../support/browser';
import {
  createUnaskedPhone,
  getNotifications,
  leaveAndReopenApp,
  lockPhone,
} from '../support/browser/notifications';
import { getRow, openSettings } from '../support/browser/settings';

function getPermission({ page }: TestPhone) {
  return page.evaluate(() => window.phone.platform.permissions.getStatus('notifications'));
}

test('after pairing, the app gives a reason before it asks for notifications', async ({
  createPhone,
}) => {
  const alice = await createUnaskedPhone(createPhone);
  await expect(alice.getText('notifications.prompt.body', { name: 'Bob' })).toBeVisible();
  expect(await getPermission(alice)).toBe('requestable');

  await alice.getButton('notifications.prompt.allow').click();

  await expect(alice.page.getByRole('dialog')).toBeHidden();
  expect(await getPermission(alice)).toBe('granted');
});

test('after "Not now", only Settings offers notifications', async ({ createPhone }) => {
  const alice = await createUnaskedPhone(createPhone);
  await alice.getButton('common.notNow').click();
  await alice.launch();
  await expect(alice.getButton('chat.menu.open')).toBeVisible();

  await openSettings(alice);
  await alice.getButton('notifications.turnOn').click();

  await expect(alice.getText('notifications.disabled')).toBeHidden();
  expect(await getPermission(alice)).toBe('granted');
});

test('the banner for denied notifications leads to the system settings', async ({
  couple: { alice },
}) => {
  await alice.setPermission('notifications', 'blocked');
  await openSettings(alice);

  await alice.getButton('notifications.turnOn').click();
  await alice.page.waitForFunction(() => window.phone.platform.permissions.openSettingsCount === 1);
  await alice.setPermission('notifications', 'granted');
  await leaveAndReopenApp(alice);

  await expect(alice.getText('notifications.disabled')).toBeHidden();
});

test('Settings shows the battery exemption once it is granted', async ({ createPhone }) => {
  const phone = await createPhone('Alice');
  await phone.signIn();
  await openSettings(phone);
  const row = getRow(phone, 'notifications.batteryExemption.title');
  await expect(row).toContainText(phone.t('notifications.notAllowed'));

  await row.click();
  await leaveAndReopenApp(phone);

  await expect(row).toContainText(phone.t('notifications.allowed'));
});

test('a burst of messages is one notification without content', async ({
  couple: { alice, bob },
}) => {
  await lockPhone(bob);

  for (const text of ['One', 'Two', 'Three']) await alice.sendText(text);

  await expect(getNotifications(bob)).toHaveAccessibleName('Twonook New message');
});

test('tapping the notification opens the chat from another screen', async ({
  couple: { alice, bob },
}) => {
  await openSettings(bob, 'settings.language.title');
  await lockPhone(bob);
  await alice.sendText('Dinner at eight?');

  await getNotifications(bob).click();

  await expect(bob.page.getByText('Dinner at eight?')).toBeVisible();
});

test('tapping the notification launches a closed app into the chat', async ({
  couple: { alice, bob },
}) => {
  await lockPhone(bob);
  await bob.kill();
  await alice.sendText('Dinner at eight?');

  await getNotifications(bob).click();

  await expect(bob.page.getByText('Dinner at eight?')).toBeVisible();
});

test('reading the chat clears the notification', async ({ couple: { alice, bob } }) => {
  await lockPhone(bob);
  await alice.sendText('Dinner at eight?');
  await expect(getNotifications(bob)).toBeVisible();

  await bob.setDeviceState({ isLocked: false });
  await expect(bob.page.getByText('Dinner at eight?')).toBeVisible();

  await lockPhone(bob);
  await expect(getNotifications(bob)).toHaveCount(0);
});

test('nothing is posted while the chat is on screen', async ({ couple: { alice, bob } }) => {
  await bob.page.waitForFunction(() => window.phone.platform.push.store.getState().isConnected);

  await alice.sendText('Dinner at eight?');
  await bob.page.waitForFunction(() => window.phone.platform.push.receivedEvents.length > 0);

  await lockPhone(bob);
  await expect(getNotifications(bob)).toHaveCount(0);
});
