import { expect, test } from '../support/browser';
import { getRow, openSettings } from '../support/browser/settings';

const DARK_TEXT_COLOR = 'rgb(247, 238, 226)';

async function sendAndReceive(sender, recipient, text) {
  await sender.sendText(text);
  await expect(recipient.page.getByText(text)).toBeVisible();
}

test('the chosen appearance persists across a restart', async ({ createPhone }) => {
  const phone = await createPhone('Sam');
  await phone.signIn();
  await openSettings(phone, 'settings.appearance.title');
  await phone.getByRole('radio', 'settings.appearance.dark').click();

  await phone.launch();
  await openSettings(phone);

  await expect(phone.getByRole('heading', 'settings.title')).toHaveCSS('color', DARK_TEXT_COLOR);
});

test('dragging a sheet down closes it', async ({ createPhone }) => {
  const phone = await createPhone('Sam');
  await phone.signIn();
  await openSettings(phone, 'settings.deleteAccount.action');

  await phone.getByRole('heading', 'settings.deleteAccount.title').hover();
  await phone.page.mouse.down();
  await phone.page.mouse.move(160, phone.page.viewportSize().height - 1, { steps: 10 });
  await phone.page.mouse.up();

  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await expect(getRow(phone, 'settings.deleteAccount.action')).toBeVisible();
});

test('signing out keeps the history for the next sign-in', async ({ couple: { alice, bob } }) => {
  await sendAndReceive(bob, alice, 'Keep me');
  await openSettings(alice, 'settings.signOut.action');
  await alice.getButton('settings.signOut.keep').click();
  await expect(alice.getButton('onboarding.welcome.continue')).toBeVisible();

  await alice.signIn();

  await expect(alice.page.getByText('Keep me')).toBeVisible();
});

test('signing out with erase deletes the history', async ({ couple: { alice, bob } }) => {
  await sendAndReceive(bob, alice, 'Erase me');
  await openSettings(alice, 'settings.signOut.action');
  await getRow(alice, 'settings.signOut.eraseOption', 'switch').click();
  await alice.getButton('settings.signOut.erase').click();
  await expect(alice.getButton('onboarding.welcome.continue')).toBeVisible();

  await alice.signIn();

  await expect(alice.getText('chat.empty.title')).toBeVisible();
});

test('signing out offline shows the error and keeps the session', async ({ createPhone }) => {
  const phone = await createPhone('Sam');
  await phone.signIn();
  await openSettings(phone, 'settings.signOut.action');
  await phone.setOffline(true);

  await phone.getButton('settings.signOut.keep').click();

  await expect(phone.page.getByRole('alert')).toHaveText(phone.t('errors.network'));
});

test('unpairing returns to the pairing screen', async ({ couple: { alice } }) => {
  await openSettings(alice);
  await alice.getButton('settings.unpair.action', { name: 'Bob' }).click();
  await alice.getButton('settings.unpair.confirm').click();

  await expect(alice.getButton('pairing.share')).toBeEnabled();
});

test('deleting the account signs out and tells the partner', async ({ couple: { alice, bob } }) => {
  await openSettings(alice, 'settings.deleteAccount.action');
  await alice.getButton('settings.deleteAccount.confirm').click();

  await expect(alice.getButton('onboarding.welcome.continue')).toBeVisible();
  await expect(bob.getText('chat.ended.title').first()).toBeVisible();
});

test('a retry after a failed keychain read restores the history', async ({
  couple: { alice, bob },
}) => {
  await sendAndReceive(bob, alice, 'Still here');
  await alice.kill();
  await alice.page.evaluate(() => {
    const { secureStorage } = window.phone.platform;
    const { getItem } = secureStorage;
    secureStorage.getItem = () => {
      secureStorage.getItem = getItem;
      return Promise.reject(new Error('Keychain read failed'));
    };
    window.phone.launchApp();
  });

  await alice.getButton('common.retry').click();

  await expect(alice.page.getByText('Still here')).toBeVisible();
});
